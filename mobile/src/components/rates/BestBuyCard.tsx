import { bankOf, currencyOf, type CurrencyCode } from '@rates/contract';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { t } from '../../i18n';
import { useTextScale } from '../../platform/textScale';
import { selectBestBuyCard } from '../../rates/currencyList';
import { useAppSelector } from '../../store/hooks';
import { palette, radius, space } from '../../theme';
import AppText from '../common/AppText';
import Tappable from '../common/Tappable';
import ArrowPrice from '../prices/ArrowPrice';
import Flag from './Flag';

interface Props {
  currency: CurrencyCode;
  onOpen(currency: CurrencyCode): void;
}

const NARROWEST_CARD = 92;
const ROOMY_SCREEN = 360;

function BestBuyCard({ currency, onOpen }: Props) {
  const { bankId, buy, kind, tied } = useAppSelector(
    state => selectBestBuyCard(state, currency),
    shallowEqual,
  );
  const scale = useTextScale();
  const isRoomy = useWindowDimensions().width / scale >= ROOMY_SCREEN;
  const bank = bankId && bankOf(bankId).nameAr;
  return (
    <Tappable
      testID={`best-${currency}`}
      onPress={() => onOpen(currency)}
      style={[styles.card, { flexBasis: NARROWEST_CARD * scale }]}
    >
      <View style={[styles.line, styles.name]}>
        <Flag currency={currency} size={16} />
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {currencyOf(currency).nameAr}
        </AppText>
      </View>
      {buy ? (
        <ArrowPrice
          subject={`${bankId} ${currency}`}
          side="buy"
          value={buy}
          variant={isRoomy ? 'figure' : 'price'}
          heading={kind === 'transfer' ? t('prices.transfer') : undefined}
        />
      ) : (
        <AppText tone="secondary" style={styles.line}>
          {t('prices.unavailable')}
        </AppText>
      )}
      <AppText variant="caption" tone="secondary" style={styles.line}>
        {bank && tied
          ? t('rates.tiedBanks', { bank })
          : (bank ?? t('rates.noBest'))}
      </AppText>
    </Tappable>
  );
}

export default memo(BestBuyCard);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  line: { paddingHorizontal: space.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
