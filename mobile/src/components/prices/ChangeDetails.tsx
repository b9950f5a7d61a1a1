import { SIDES, type Side, type SidePrice } from '@rates/contract';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { palette, radius, space } from '../../theme';
import { priceText } from '../../utils/priceText';
import { momentText } from '../../utils/timeText';
import AppText from '../common/AppText';

interface Props {
  quote: Record<Side, SidePrice>;
}

/** Each side's previous price and its own time of change. */
export default function ChangeDetails({ quote }: Props) {
  const now = useAppSelector(selectNow);
  return (
    <View style={styles.details}>
      {SIDES.map(side => {
        const { previous, changedAt } = quote[side];
        const words = {
          side: t(`prices.side.${side}`),
          time: momentText(changedAt, now),
        };
        return (
          <AppText key={side} variant="caption">
            {previous === null
              ? t('prices.unchanged', words)
              : t('prices.changed', {
                  ...words,
                  previous: priceText(previous),
                })}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: space.xs,
    marginBottom: space.sm,
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: palette.page,
  },
});
