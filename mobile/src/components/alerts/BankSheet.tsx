import { bankOf, type BankId } from '@rates/contract';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { withToggled } from '../../alerts/draft';
import { t } from '../../i18n';
import { dotted } from '../../utils/bidi';
import { searchBanks } from '../../utils/search';
import AppText from '../common/AppText';
import Button from '../common/Button';
import SearchField from '../common/SearchField';
import BankLogo from '../rates/BankLogo';
import CheckRow from './CheckRow';
import Sheet from './Sheet';

interface Props {
  /** Empty means every bank. */
  chosen: BankId[];
  onChange(chosen: BankId[]): void;
  onClose(): void;
}

export default function BankSheet({ chosen, onChange, onClose }: Props) {
  const [query, setQuery] = useState('');
  const found = [...searchBanks(query)];
  return (
    <Sheet tall title={t('alerts.banks.title')} onClose={onClose}>
      <SearchField
        label={t('alerts.banks.search')}
        value={query}
        onChangeText={setQuery}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {query === '' && (
          <CheckRow
            title={t('alerts.banks.all')}
            checked={chosen.length === 0}
            onPress={() => onChange([])}
          />
        )}
        {found.map(bankId => (
          <CheckRow
            key={bankId}
            title={bankOf(bankId).nameAr}
            badge={<BankLogo bankId={bankId} />}
            checked={chosen.includes(bankId)}
            onPress={() => onChange(withToggled(chosen, bankId))}
          />
        ))}
        {found.length === 0 && (
          <AppText tone="secondary" centered>
            {t('alerts.banks.noMatch')}
          </AppText>
        )}
      </ScrollView>
      <Button
        label={dotted(
          t('alerts.banks.done'),
          t('alerts.banks.chosen', { count: chosen.length }),
        )}
        onPress={onClose}
      />
    </Sheet>
  );
}
