import type { HistoryRange, Quote } from '@rates/contract';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { periodOf } from '../../chart/series';
import { PLOT_HEIGHT } from '../../components/chart/chartLook';
import HistoryChart from '../../components/chart/HistoryChart';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import { t } from '../../i18n';
import type { ChartSubject } from '../../navigation/routes';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { palette } from '../../theme';
import { useSeries } from './useSeries';

interface Props {
  subject: ChartSubject;
  range: HistoryRange;
  quote?: Quote;
}

/** One range's chart, or the reason why there is none. */
export default function RangeChart({ subject, range, quote }: Props) {
  const { series, whyMissing, retry } = useSeries(subject, range, quote);
  const now = useAppSelector(selectNow);

  if (series && series.points.length >= 2) {
    const period = periodOf(series, range, quote);
    return <HistoryChart points={series.points} period={period} now={now} />;
  }
  const reason = series ? 'tooShort' : whyMissing;
  if (reason === 'loading') {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator
          aria-label={t('chart.loading')}
          color={palette.gold}
        />
      </Card>
    );
  }
  return (
    <EmptyState
      title={t(`chart.${reason}.title`)}
      message={t(`chart.${reason}.message`)}
      action={
        reason === 'failed'
          ? { label: t('common.retry'), onPress: retry }
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  loading: { height: PLOT_HEIGHT, justifyContent: 'center' },
});
