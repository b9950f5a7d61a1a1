import {
  currencyOf,
  GOLD_ID,
  HISTORY_RANGES,
  type HistoryRange,
} from '@rates/contract';
import { useState } from 'react';
import Card from '../../components/common/Card';
import ScreenFrame from '../../components/common/ScreenFrame';
import TextTabs from '../../components/common/TextTabs';
import GoldRow from '../../components/gold/GoldRow';
import QuoteHeading from '../../components/prices/QuoteHeading';
import { useQuoteLayout } from '../../components/prices/useQuoteLayout';
import Flag from '../../components/rates/Flag';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/screenProps';
import { useAppSelector } from '../../store/hooks';
import { selectQuote } from '../../store/rateSelectors';
import { priceText } from '../../utils/priceText';
import BankPrice from './BankPrice';
import RangeChart from './RangeChart';

const RANGE_TABS = HISTORY_RANGES.map(value => ({
  value,
  label: t(`chart.range.${value}`),
}));

export default function RateChartScreen({
  route: { params: subject },
}: StackScreenProps<'RateChart'>) {
  const [range, setRange] = useState<HistoryRange>('1D');
  const isGold = 'item' in subject;
  const quote = useAppSelector(state =>
    isGold
      ? selectQuote(state, GOLD_ID, subject.item)
      : selectQuote(state, subject.bankId, subject.currency),
  );
  const layout = useQuoteLayout(quote && priceText(quote.sell.price));

  return (
    <ScreenFrame
      title={isGold ? t('gold.title') : currencyOf(subject.currency).nameAr}
      badge={!isGold && <Flag currency={subject.currency} />}
    >
      <Card divided testID="chart-price">
        <QuoteHeading title={t('chart.latest')} layout={layout} />
        {isGold ? (
          <GoldRow item={subject.item} layout={layout} />
        ) : (
          <BankPrice {...subject} layout={layout} />
        )}
      </Card>
      <TextTabs
        label={t('chart.ranges')}
        options={RANGE_TABS}
        value={range}
        onChange={setRange}
      />
      <RangeChart key={range} subject={subject} range={range} quote={quote} />
    </ScreenFrame>
  );
}
