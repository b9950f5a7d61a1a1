import ScreenFrame from '../../components/common/ScreenFrame';
import { t } from '../../i18n';

export default function SubscriptionScreen() {
  return <ScreenFrame title={t('subscription.title')} />;
}
