import ScreenFrame from '../../components/common/ScreenFrame';
import { t } from '../../i18n';

export default function GoldScreen() {
  return <ScreenFrame title={t('gold.title')} />;
}
