import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import type { SaveStep } from './useAlertForm';

interface Props {
  step: SaveStep;
  onSave(): void;
  onTest(): Promise<void>;
  disabled: boolean;
}

export default function FormActions({ step, onSave, onTest, disabled }: Props) {
  const [isTesting, setIsTesting] = useState(false);
  return (
    <View style={styles.actions}>
      {(step === 'failed' || step === 'invalid') && (
        <AppText role="alert" variant="caption" tone="down">
          {t(`alerts.save.${step}`)}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          label={t('alerts.save.action')}
          onPress={onSave}
          busy={step === 'saving'}
          disabled={disabled}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('alerts.test.action')}
          onPress={async () => {
            setIsTesting(true);
            await onTest();
            setIsTesting(false);
          }}
          busy={isTesting}
          disabled={disabled}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
