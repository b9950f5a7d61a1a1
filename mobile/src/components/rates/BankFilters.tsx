import { SIDES, type CurrencyCode } from '@rates/contract';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useTextScale } from '../../platform/textScale';
import type { AmountReading } from '../../rates/amount';
import type { SortOrder } from '../../store/uiPrefsSlice';
import { space } from '../../theme';
import AppText from '../common/AppText';
import SearchField from '../common/SearchField';
import TextField from '../common/TextField';
import TextTabs from '../common/TextTabs';

interface Props {
  currency: CurrencyCode;
  query: string;
  onQueryChange(query: string): void;
  typedAmount: string;
  reading: AmountReading;
  onAmountChange(typed: string): void;
  sort: SortOrder;
  onSortChange(sort: SortOrder): void;
}

const NARROWEST_FIELD = 140;

const SORTS = SIDES.flatMap(sortKey =>
  (['desc', 'asc'] as const).map(sortDir => ({
    value: { sortKey, sortDir },
    label: t(`rates.sort.${sortKey}.${sortDir}`),
  })),
);

function problemWith(reading: AmountReading): string | null {
  switch (reading.kind) {
    case 'none':
    case 'amount':
      return null;
    case 'ambiguous':
      return t('rates.amount.ambiguous', reading);
    default:
      return t(`rates.amount.${reading.kind}`);
  }
}

export default function BankFilters({
  currency,
  query,
  onQueryChange,
  typedAmount,
  reading,
  onAmountChange,
  sort,
  onSortChange,
}: Props) {
  const field = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: NARROWEST_FIELD * useTextScale(),
  };
  const problem = problemWith(reading);
  const chosen = SORTS.find(
    ({ value }) =>
      value.sortKey === sort.sortKey && value.sortDir === sort.sortDir,
  );
  return (
    <View style={styles.filters}>
      <View style={styles.fields}>
        <View style={field}>
          <SearchField
            label={t('rates.searchBank')}
            value={query}
            onChangeText={onQueryChange}
          />
        </View>
        <View style={field}>
          <TextField
            label={t('rates.amount.label', { code: currency })}
            inputMode="decimal"
            enterKeyHint="done"
            invalid={problem !== null}
            value={typedAmount}
            onChangeText={onAmountChange}
          />
        </View>
      </View>
      {problem && (
        <AppText role="alert" variant="caption" tone="down">
          {problem}
        </AppText>
      )}
      <TextTabs
        label={t('rates.sort.label')}
        options={SORTS}
        value={chosen?.value ?? sort}
        onChange={onSortChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingBottom: space.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
