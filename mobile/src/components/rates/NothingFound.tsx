import { t } from '../../i18n';
import EmptyState from '../common/EmptyState';

interface Props {
  title: string;
  onClear(): void;
}

export default function NothingFound({ title, onClear }: Props) {
  return (
    <EmptyState
      title={title}
      message={t('rates.searchAdvice')}
      action={{
        label: t('rates.clearSearch'),
        onPress: onClear,
        variant: 'secondary',
      }}
    />
  );
}
