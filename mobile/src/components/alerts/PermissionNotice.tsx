import { t } from '../../i18n';
import { notifier } from '../../platform/notifier';
import type { NotifyPermission } from '../../platform/notifier/types';
import Notice from '../common/Notice';

interface Props {
  permission: Exclude<NotifyPermission, 'granted'>;
  onAsk(): void;
}

export default function PermissionNotice({ permission, onAsk }: Props) {
  const text = t(`alerts.permission.${permission}`);
  const { openSettings } = notifier;
  if (permission === 'unsupported') {
    return <Notice text={text} />;
  }
  if (permission === 'unasked') {
    const label = t('alerts.permission.ask');
    return <Notice text={text} action={{ label, onPress: onAsk }} />;
  }
  if (!openSettings) {
    return <Notice text={t('alerts.permission.deniedInBrowser')} />;
  }
  const label = t('alerts.openSettings');
  return <Notice text={text} action={{ label, onPress: openSettings }} />;
}
