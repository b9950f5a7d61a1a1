import { t } from '../../i18n';
import EmptyState from '../common/EmptyState';

interface Props {
  title: string;
  borderless?: boolean;
  onClear(): void;
}

export default function NothingFound({ onClear, ...look }: Props) {
  return (
    <EmptyState
      {...look}
      message={t('rates.searchAdvice')}
      action={{
        label: t('rates.clearSearch'),
        onPress: onClear,
        variant: 'secondary',
      }}
    />
  );
}
