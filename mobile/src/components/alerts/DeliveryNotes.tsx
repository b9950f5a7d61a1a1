import { useEffect, useState } from 'react';
import { Linking, Platform, View } from 'react-native';
import { watchChecks, type LastChecks } from '../../alerts/lastChecks';
import { t } from '../../i18n';
import { backgroundPoll } from '../../platform/backgroundPoll';
import { batterySaver, keepAwake } from '../../platform/notifier';
import type { AlertPrefs } from '../../store/alertsSlice';
import { momentText } from '../../utils/timeText';
import AppText from '../common/AppText';
import Card from '../common/Card';
import LinkRow from '../common/LinkRow';
import Notice from '../common/Notice';
import { useSystemSetting } from './useSystemSetting';

const readBatterySaver = async () => batterySaver?.isOn();

interface Props {
  saved: AlertPrefs;
}

function limitsLine({ instant }: AlertPrefs): string {
  if (Platform.OS === 'android') {
    return t(`alerts.limits.${instant && keepAwake ? 'instant' : 'android'}`);
  }
  return t(`alerts.limits.${Platform.OS === 'ios' ? 'ios' : 'web'}`);
}

function checkLines({ at, backgroundAt }: LastChecks): string[] {
  const line = (key: 'at' | 'inBackground', time: number) =>
    t(`alerts.checked.${key}`, { time: momentText(time, Date.now()) });
  if (at === null) {
    return [t('alerts.checked.never')];
  }
  return backgroundAt === null
    ? [line('at', at)]
    : [line('at', at), line('inBackground', backgroundAt)];
}

/** What may hold an alert back, and whether the checks are in fact running. */
export default function DeliveryNotes({ saved }: Props) {
  const [checks, setChecks] = useState<LastChecks>();
  const [isSavingBattery] = useSystemSetting(readBatterySaver);
  const [mayRefresh] = useSystemSetting(backgroundPoll.isAllowed);
  useEffect(() => watchChecks(setChecks), []);

  const lines = [
    limitsLine(saved),
    ...(saved.enabled && checks ? checkLines(checks) : []),
  ];
  return (
    <>
      {batterySaver && (
        <Card divided>
          <LinkRow
            title={t('alerts.battery.title')}
            subtitle={t(
              `alerts.battery.${isSavingBattery === false ? 'free' : 'limited'}`,
            )}
            onPress={batterySaver.openSettings}
          />
        </Card>
      )}
      {mayRefresh === false && (
        <Notice
          text={t('alerts.refreshOff')}
          action={{
            label: t('alerts.openSettings'),
            onPress: () => Linking.openSettings(),
          }}
        />
      )}
      <View>
        {lines.map(line => (
          <AppText key={line} variant="caption" tone="secondary">
            {line}
          </AppText>
        ))}
      </View>
    </>
  );
}
