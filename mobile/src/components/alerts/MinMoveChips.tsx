import { t } from '../../i18n';
import { isolateLtr } from '../../utils/bidi';
import Chip from '../common/Chip';
import ChipGroup from './ChipGroup';

const PERCENTS = [0, 0.1, 0.5, 1];

interface Props {
  percent: number;
  onChange(percent: number): void;
  disabled: boolean;
}

export default function MinMoveChips({ percent, onChange, disabled }: Props) {
  return (
    <ChipGroup title={t('alerts.minMove.title')} role="radiogroup">
      {PERCENTS.map(option => (
        <Chip
          key={option}
          role="radio"
          label={option ? isolateLtr(`${option}%`) : t('alerts.minMove.any')}
          selected={option === percent}
          onPress={() => onChange(option)}
          disabled={disabled}
        />
      ))}
    </ChipGroup>
  );
}
