import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import Card from '../common/Card';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';
import PermissionNotice from './PermissionNotice';
import { useMasterSwitch } from './useMasterSwitch';

/** The same switch on the Settings tab and on Notification settings. */
export default function MasterSwitch() {
  const isOnline = useAppSelector(selectIsOnline);
  const { enabled, step, switchTo, missingPermission } = useMasterSwitch();
  const state = enabled ? 'on' : 'off';
  return (
    <>
      <Card divided>
        <SwitchRow
          title={t('alerts.master.title')}
          subtitle={t(`alerts.master.${step === 'saving' ? 'saving' : state}`)}
          value={enabled}
          onValueChange={switchTo}
          disabled={!isOnline || step === 'saving'}
        />
      </Card>
      {!isOnline && <Notice text={t('alerts.offline')} />}
      {step === 'failed' && (
        <Notice text={t(`alerts.master.${enabled ? 'off' : 'on'}Failed`)} />
      )}
      {missingPermission && (
        <PermissionNotice
          permission={missingPermission}
          onAsk={() => switchTo(true)}
        />
      )}
    </>
  );
}
