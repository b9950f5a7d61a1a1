import { sendTestAlert } from '../../alerts/sendTestAlert';
import AlertPreview from '../../components/alerts/AlertPreview';
import BankFilter from '../../components/alerts/BankFilter';
import CurrencyChips from '../../components/alerts/CurrencyChips';
import DeliveryNotes from '../../components/alerts/DeliveryNotes';
import FormActions from '../../components/alerts/FormActions';
import LeaveGuard from '../../components/alerts/LeaveGuard';
import MasterSwitch from '../../components/alerts/MasterSwitch';
import MinMoveChips from '../../components/alerts/MinMoveChips';
import QuietHours from '../../components/alerts/QuietHours';
import { useAlertForm } from '../../components/alerts/useAlertForm';
import Card from '../../components/common/Card';
import ScreenFrame from '../../components/common/ScreenFrame';
import SwitchRow from '../../components/common/SwitchRow';
import { t } from '../../i18n';
import { keepAwake } from '../../platform/notifier';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import { toastShown } from '../../store/toastSlice';

export default function NotificationSettingsScreen() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { saved, draft, step, hasEdits, edit, save } = useAlertForm();
  const disabled = !isOnline || step === 'saving';

  async function test() {
    const outcome = await sendTestAlert(saved.enabled);
    dispatch(toastShown(t(`alerts.test.${outcome}`)));
  }

  return (
    <ScreenFrame
      title={t('alerts.title')}
      footer={
        <FormActions
          step={step}
          onSave={save}
          onTest={test}
          disabled={!isOnline}
        />
      }
    >
      <MasterSwitch />
      <CurrencyChips
        chosen={draft.currencies}
        onChange={currencies => edit({ currencies })}
        onLockedPress={() =>
          dispatch(toastShown(t('alerts.currencies.alwaysWhy')))
        }
        disabled={disabled}
      />
      <MinMoveChips
        percent={draft.minMovePercent}
        onChange={minMovePercent => edit({ minMovePercent })}
        disabled={disabled}
      />
      <Card divided>
        <BankFilter
          chosen={draft.bankIds}
          onChange={bankIds => edit({ bankIds })}
          disabled={disabled}
        />
        <QuietHours
          draft={draft}
          onChange={edit}
          insists={step === 'invalid'}
          disabled={disabled}
        />
        <SwitchRow
          title={t('alerts.catchUp.title')}
          subtitle={t('alerts.catchUp.note')}
          value={draft.catchUp}
          onValueChange={catchUp => edit({ catchUp })}
          disabled={disabled}
        />
        {keepAwake && (
          <SwitchRow
            title={t('alerts.instant.title')}
            subtitle={t('alerts.instant.note')}
            value={draft.instant}
            onValueChange={instant => edit({ instant })}
            disabled={disabled}
          />
        )}
      </Card>
      <AlertPreview currencies={draft.currencies} bankIds={draft.bankIds} />
      <DeliveryNotes saved={saved} />
      <LeaveGuard hasEdits={hasEdits} />
    </ScreenFrame>
  );
}
