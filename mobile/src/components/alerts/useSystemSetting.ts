import { useEffect, useState } from 'react';
import { notifier } from '../../platform/notifier';

/** A setting that the user changes outside the app. Undefined until read. */
export function useSystemSetting<Value>(read: () => Promise<Value>) {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    const refresh = () => read().then(setValue, () => {});
    refresh();
    return notifier.onSettingsChange(refresh);
  }, [read]);
  return [value, setValue] as const;
}
