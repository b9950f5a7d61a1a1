import ScreenFrame from '../../components/common/ScreenFrame';
import { t } from '../../i18n';

export default function SettingsScreen() {
  return <ScreenFrame title={t('settings.title')} />;
}
