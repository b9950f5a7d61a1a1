import type { BankId, CurrencyCode } from '@rates/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { selectBankOrder } from '../../rates/bankList';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme';
import { searchBanks } from '../../utils/search';
import { usePainted } from '../../utils/usePainted';
import Divider from '../common/Divider';
import PullToRefresh from '../prices/PullToRefresh';
import type { QuoteLayout } from '../prices/useQuoteLayout';
import BankRow from './BankRow';
import { useSteadyOrder } from './useSteadyOrder';

interface Props {
  currency: CurrencyCode;
  query: string;
  amount: number | null;
  layout: QuoteLayout;
  /** Scrolls with the rows. */
  header?: ReactElement;
  nothingFound: ReactElement;
  onOpenChart(bankId: BankId): void;
}

// By default the list follows its top row to wherever a sort puts it.
const STAY_IN_PLACE = { disabled: true };
// A screenful in one pass, where the default draws two rows at a time.
const FIRST_DRAW = { initialDrawBatchSize: 12 };

// Each row drawn off screen is drawn again by each sort and keystroke.
const DRAW_DISTANCE = 100;

const keyOf = (bankId: BankId) => bankId;

export default function BankList({
  currency,
  query,
  amount,
  layout,
  header,
  nothingFound,
  onOpenChart,
}: Props) {
  const list = useRef<FlashListRef<BankId>>(null);
  const painted = usePainted();
  const sort = useAppSelector(
    ({ uiPrefs }) => uiPrefs.sortKey + uiPrefs.sortDir,
  );
  const { order, touchProps, scrollProps } = useSteadyOrder(
    useAppSelector(state => selectBankOrder(state, currency), shallowEqual),
    `${currency} ${sort}`,
  );
  const banks = useMemo(() => {
    const found = searchBanks(query);
    return order.filter(bankId => found.includes(bankId));
  }, [order, query]);

  const [detailed, setDetailed] = useState<BankId | null>(null);
  const toggleDetails = useCallback(
    (bankId: BankId) => setDetailed(open => (open === bankId ? null : bankId)),
    [],
  );

  const hasHeader = header !== undefined;
  useEffect(() => {
    if (!hasHeader && list.current?.getAbsoluteLastScrollOffset()) {
      list.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [currency, sort, query, hasHeader]);

  const renderRow = useCallback(
    ({ item: bankId }: { item: BankId }) => (
      <BankRow
        bankId={bankId}
        currency={currency}
        amount={amount}
        layout={layout}
        detailsOpen={bankId === detailed}
        onToggleDetails={toggleDetails}
        onOpenChart={onOpenChart}
      />
    ),
    [amount, currency, detailed, layout, onOpenChart, toggleDetails],
  );

  return (
    <View {...touchProps} style={styles.frame}>
      <FlashList
        {...scrollProps}
        ref={list}
        testID="bank-list"
        data={banks}
        keyExtractor={keyOf}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={nothingFound}
        refreshControl={<PullToRefresh />}
        maintainVisibleContentPosition={STAY_IN_PLACE}
        overrideProps={FIRST_DRAW}
        drawDistance={painted ? DRAW_DISTANCE : 0}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -space.md },
  content: { paddingHorizontal: space.md },
});
