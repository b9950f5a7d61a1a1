import { changedAtOf, GOLD_ID, isStale, type GoldItem } from '@rates/contract';
import { t } from '../../i18n';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectQuote } from '../../store/rateSelectors';
import { dotted } from '../../utils/bidi';
import { momentText } from '../../utils/timeText';
import Badge from '../common/Badge';
import QuoteRow from '../prices/QuoteRow';
import type { QuoteLayout } from '../prices/useQuoteLayout';

const BADGES: Record<GoldItem, string> = {
  k24: '24',
  k21: '21',
  k18: '18',
  pound: '8g',
  ounce: 'oz',
};

interface Props {
  item: GoldItem;
  layout: QuoteLayout;
  onPress?(): void;
}

export default function GoldRow({ item, layout, onPress }: Props) {
  const quote = useAppSelector(state => selectQuote(state, GOLD_ID, item));
  const now = useAppSelector(selectNow);
  const stale = quote && isStale(quote, now);
  return (
    <QuoteRow
      testID={`gold-${item}`}
      subject={item}
      badge={<Badge gold text={BADGES[item]} />}
      title={t(`gold.item.${item}`)}
      subtitle={dotted(
        stale && t('prices.stale'),
        quote?.kind === 'computed' && t('gold.computed'),
        quote && momentText(changedAtOf(quote), now),
      )}
      quote={quote}
      stale={stale}
      showMove
      layout={layout}
      onPress={quote && onPress}
    />
  );
}
