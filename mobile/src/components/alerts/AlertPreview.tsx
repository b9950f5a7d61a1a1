import type { AlertChoices } from '@rates/contract';
import { StyleSheet, View } from 'react-native';
import { alertText } from '../../alerts/alertText';
import { sampleAlert } from '../../alerts/sampleAlert';
import { t } from '../../i18n';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectBankQuotes } from '../../store/rateSelectors';
import { palette, radius, space } from '../../theme';
import AppText from '../common/AppText';
import Section from './Section';

type Props = Pick<AlertChoices, 'currencies' | 'bankIds'>;

export default function AlertPreview(following: Props) {
  const rates = useAppSelector(state => state.rates);
  const now = useAppSelector(selectNow);
  const sample = sampleAlert(
    following,
    currency => selectBankQuotes({ rates }, currency),
    now,
  );
  const text = sample && alertText(sample, now);
  return (
    <Section title={t('alerts.preview.title')}>
      <View accessible testID="alert-preview" style={styles.notification}>
        {text ? (
          <>
            <AppText strong>{text.title}</AppText>
            <AppText>{text.lines.join('\n')}</AppText>
          </>
        ) : (
          <AppText tone="secondary">{t('alerts.preview.empty')}</AppText>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  notification: {
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: palette.raised,
  },
});
