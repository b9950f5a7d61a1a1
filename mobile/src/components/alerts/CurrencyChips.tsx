import {
  ALWAYS_FOLLOWED,
  CURRENCIES,
  type CurrencyCode,
} from '@rates/contract';
import { useState } from 'react';
import { withToggled } from '../../alerts/draft';
import { t } from '../../i18n';
import Chip from '../common/Chip';
import ChipGroup from './ChipGroup';

const ALWAYS_LISTED = 6;

interface Props {
  chosen: CurrencyCode[];
  onChange(chosen: CurrencyCode[]): void;
  onLockedPress(): void;
  disabled: boolean;
}

export default function CurrencyChips({
  chosen,
  onChange,
  onLockedPress,
  disabled,
}: Props) {
  // A chip that is switched off stays under the thumb.
  const [chosenAtFirst] = useState(chosen);
  const [showsAll, setShowsAll] = useState(false);
  const listed = CURRENCIES.filter(
    ({ code, sortOrder }) =>
      showsAll || sortOrder <= ALWAYS_LISTED || chosenAtFirst.includes(code),
  );
  return (
    <ChipGroup title={t('alerts.currencies.title')} role="group">
      {listed.map(({ code, nameAr }) =>
        code === ALWAYS_FOLLOWED ? (
          <Chip
            key={code}
            label={t('alerts.currencies.always')}
            selected
            onPress={onLockedPress}
            disabled={disabled}
          />
        ) : (
          <Chip
            key={code}
            label={nameAr}
            selected={chosen.includes(code)}
            onPress={() => onChange(withToggled(chosen, code))}
            disabled={disabled}
          />
        ),
      )}
      {listed.length < CURRENCIES.length && (
        <Chip
          role="button"
          label={t('alerts.currencies.more')}
          onPress={() => setShowsAll(true)}
          disabled={disabled}
        />
      )}
    </ChipGroup>
  );
}
