import ScreenFrame from '../../components/common/ScreenFrame';
import { t } from '../../i18n';

export default function RateChartScreen() {
  return <ScreenFrame title={t('chart.title')} />;
}
