import { useState } from 'react';
import {
  differsFrom,
  draftOf,
  draftProblems,
  selectionOf,
  type AlertDraft,
} from '../../alerts/draft';
import { saveAlertPrefs } from '../../alerts/savePrefs';
import { t } from '../../i18n';
import { selectAlertPrefs } from '../../store/alertsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

export type SaveStep = 'editing' | 'saving' | 'invalid' | 'failed';

export function useAlertForm() {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(selectAlertPrefs);
  const [draft, setDraft] = useState(() => draftOf(saved));
  const [step, setStep] = useState<SaveStep>('editing');

  function edit(changes: Partial<AlertDraft>) {
    setDraft(current => ({ ...current, ...changes }));
    setStep(current => (current === 'invalid' ? 'editing' : current));
  }

  async function save() {
    if (draftProblems(draft).length > 0) {
      return setStep('invalid');
    }
    setStep('saving');
    if (!(await dispatch(saveAlertPrefs(selectionOf(draft))))) {
      return setStep('failed');
    }
    setStep('editing');
    const outcome = saved.enabled ? 'done' : 'doneWhileOff';
    dispatch(toastShown(t(`alerts.save.${outcome}`)));
  }

  return {
    saved,
    draft,
    step,
    hasEdits: differsFrom(draft, saved),
    edit,
    save,
  };
}
