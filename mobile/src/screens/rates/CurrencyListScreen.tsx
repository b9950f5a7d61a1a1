import ScreenFrame from '../../components/common/ScreenFrame';
import { t } from '../../i18n';

export default function CurrencyListScreen() {
  return <ScreenFrame title={t('rates.title')} />;
}
