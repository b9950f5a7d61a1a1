import { GOLD_ID, GOLD_ITEMS, GOLD_SOURCE_NAMES } from '@rates/contract';
import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ScreenFrame from '../../components/common/ScreenFrame';
import GoldRow from '../../components/gold/GoldRow';
import NoPrices from '../../components/prices/NoPrices';
import PullToRefresh from '../../components/prices/PullToRefresh';
import QuoteHeading from '../../components/prices/QuoteHeading';
import { useQuoteLayout } from '../../components/prices/useQuoteLayout';
import { t } from '../../i18n';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectGoldOrigin, selectGoldQuotes } from '../../store/rateSelectors';
import { isolateLtr } from '../../utils/bidi';
import { priceText } from '../../utils/priceText';
import { momentText } from '../../utils/timeText';

export default function GoldScreen() {
  const navigation = useNavigation();
  const quotes = useAppSelector(selectGoldQuotes);
  const origin = useAppSelector(selectGoldOrigin);
  // Gold's own read: a bank's would hide that this source has gone silent.
  const readAt = useAppSelector(state => state.rates.readAt[GOLD_ID]);
  const now = useAppSelector(selectNow);
  const prices = Object.values(quotes).flatMap(({ buy, sell }) => [buy, sell]);
  const [widest] = prices
    .map(({ price }) => priceText(price))
    .sort((a, b) => b.length - a.length);
  const layout = useQuoteLayout(widest);
  const sourceName = origin && GOLD_SOURCE_NAMES[origin];
  const notes = [
    t('gold.notes.units'),
    t('gold.notes.sides'),
    quotes.ounce?.kind === 'computed' && t('gold.notes.computedOunce'),
    sourceName && t('gold.notes.source', { name: isolateLtr(sourceName) }),
  ];

  return (
    <ScreenFrame
      title={t('gold.title')}
      aside={
        readAt ? (
          <AppText variant="caption" tone="secondary">
            {t('common.lastUpdated', { time: momentText(readAt, now) })}
          </AppText>
        ) : null
      }
      refreshControl={<PullToRefresh />}
    >
      {widest ? (
        <>
          <Card divided>
            <QuoteHeading title={t('gold.heading')} layout={layout} />
            {GOLD_ITEMS.map(item => (
              <GoldRow
                key={item}
                item={item}
                layout={layout}
                onPress={() => navigation.navigate('RateChart', { item })}
              />
            ))}
          </Card>
          <AppText variant="caption" tone="secondary">
            {notes.filter(Boolean).join('\n')}
          </AppText>
        </>
      ) : (
        <NoPrices />
      )}
    </ScreenFrame>
  );
}
