import { useCallback, useEffect, useState } from 'react';
import { saveAlertPrefs } from '../../alerts/savePrefs';
import { notifier } from '../../platform/notifier';
import { selectAlertPrefs } from '../../store/alertsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useSystemSetting } from './useSystemSetting';

/** `refused`: the user switched alerts on, and the system has not allowed it. */
type Step = 'idle' | 'saving' | 'failed' | 'refused';

/** The switch shows what is saved, so it moves only once the server agrees. */
export function useMasterSwitch() {
  const dispatch = useAppDispatch();
  const enabled = useAppSelector(state => selectAlertPrefs(state).enabled);
  const [permission, setPermission] = useSystemSetting(notifier.permission);
  const [step, setStep] = useState<Step>('idle');

  const save = useCallback(
    async (on: boolean) => {
      setStep('saving');
      const saved = await dispatch(saveAlertPrefs({ enabled: on }));
      setStep(saved ? 'idle' : 'failed');
    },
    [dispatch],
  );

  // The other screen's switch may have done what this one could not.
  useEffect(() => setStep('idle'), [enabled]);

  // Coming back from the system's settings finishes what the user began.
  useEffect(() => {
    if (step === 'refused' && permission === 'granted') {
      save(true);
    }
  }, [permission, save, step]);

  async function switchTo(on: boolean) {
    if (on) {
      const answer = await notifier
        .askPermission()
        .catch(() => 'denied' as const);
      setPermission(answer);
      if (answer !== 'granted') {
        return setStep('refused');
      }
    }
    await save(on);
  }

  const needsPermission = enabled || step === 'refused';
  return {
    enabled,
    step,
    switchTo,
    missingPermission:
      needsPermission && permission !== 'granted' ? permission : undefined,
  };
}
