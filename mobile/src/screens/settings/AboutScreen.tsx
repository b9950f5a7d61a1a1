import ScreenFrame from '../../components/common/ScreenFrame';
import { t } from '../../i18n';

export default function AboutScreen() {
  return <ScreenFrame title={t('settings.about')} />;
}
