import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { t } from '../../i18n';
import type { Plan } from '../../platform/billing/types';
import { palette } from '../../theme';
import ListRow from '../common/ListRow';

interface Props {
  plan: Plan;
  selected: boolean;
  onPress(): void;
}

export default function PlanRow({ plan, selected, onPress }: Props) {
  const Mark = selected ? CircleCheck : Circle;
  // The store may write its price in either direction.
  const price = `\u2068${plan.price}\u2069`;
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      badge={<Mark color={selected ? palette.gold : palette.secondary} />}
      title={t(`subscription.plan.${plan.productId}.price`, { price })}
      subtitle={t(`subscription.plan.${plan.productId}.name`)}
    />
  );
}
