import { bankOf, type BankId } from '@rates/contract';
import { useState } from 'react';
import { t } from '../../i18n';
import LinkRow from '../common/LinkRow';
import BankSheet from './BankSheet';

interface Props {
  chosen: BankId[];
  onChange(chosen: BankId[]): void;
  disabled: boolean;
}

function summaryOf(chosen: BankId[]): string {
  const [first] = chosen;
  return first && chosen.length === 1
    ? bankOf(first).nameAr
    : t('alerts.banks.chosen', { count: chosen.length });
}

export default function BankFilter({ chosen, onChange, disabled }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        title={t('alerts.banks.title')}
        value={summaryOf(chosen)}
        onPress={() => setIsOpen(true)}
        disabled={disabled}
      />
      {isOpen && !disabled && (
        <BankSheet
          chosen={chosen}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
