import type { CurrencyCode } from '@rates/contract';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useTextScale } from '../../platform/textScale';
import type { AmountReading } from '../../rates/amount';
import { space } from '../../theme';
import AppText from '../common/AppText';
import SearchField from '../common/SearchField';
import TextField from '../common/TextField';

interface Props {
  currency: CurrencyCode;
  query: string;
  onQueryChange(query: string): void;
  typedAmount: string;
  reading: AmountReading;
  onAmountChange(typed: string): void;
}

const NARROWEST_FIELD = 140;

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

export default function BankFields({
  currency,
  query,
  onQueryChange,
  typedAmount,
  reading,
  onAmountChange,
}: Props) {
  const field = [styles.field, { flexBasis: NARROWEST_FIELD * useTextScale() }];
  const problem = problemWith(reading);
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
