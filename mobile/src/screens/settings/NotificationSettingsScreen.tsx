import ScreenFrame from '../../components/common/ScreenFrame';
import { t } from '../../i18n';

export default function NotificationSettingsScreen() {
  return <ScreenFrame title={t('alerts.title')} />;
}
