import ScreenFrame from '../../components/common/ScreenFrame';
import { t } from '../../i18n';

export default function BankRatesScreen() {
  return <ScreenFrame title={t('rates.title')} />;
}
