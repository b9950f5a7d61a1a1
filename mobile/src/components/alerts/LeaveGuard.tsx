import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from './Sheet';

interface Props {
  hasEdits: boolean;
}

/** Asks before unsaved edits are lost. `Alert` does nothing in a browser. */
export default function LeaveGuard({ hasEdits }: Props) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasEdits, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (hasEdits && Platform.OS === 'web') {
      const ask = (event: Event) => event.preventDefault();
      window.addEventListener('beforeunload', ask);
      return () => window.removeEventListener('beforeunload', ask);
    }
  }, [hasEdits]);

  // A save that was under way has succeeded, so there is nothing to ask.
  useEffect(() => {
    if (leaving && !hasEdits) {
      navigation.dispatch(leaving);
    }
  }, [hasEdits, leaving, navigation]);

  if (!leaving) {
    return null;
  }
  const stay = () => setLeaving(null);
  return (
    <Sheet title={t('alerts.leave.title')} onClose={stay}>
      <AppText tone="secondary">{t('alerts.leave.body')}</AppText>
      <Button label={t('alerts.leave.stay')} onPress={stay} />
      <Button
        variant="secondary"
        label={t('alerts.leave.discard')}
        onPress={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
      />
    </Sheet>
  );
}
