import '../../alerts/support/android';
import { notifeeNative, phone } from '../../alerts/support/phone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  followDefaults,
  MASTER_SWITCH,
  openAlertSettings,
  press,
  quitApp,
  raise,
  saveForm,
  settledTitles,
  stored,
  switchAlerts,
  watchCalls,
  withPhone,
} from '../../alerts/support/steps';
import { renderApp, setAppState, setNetwork } from '../../support/renderApp';

const backend = withPhone();
const wire = watchCalls();

const masterSwitch = () => screen.getByRole('switch', { name: MASTER_SWITCH });
const chip = (name: string) => screen.getByRole('checkbox', { name });
const DENIED_NOTICE = /إشعارات التطبيق ممنوعة/;

async function visitSystemSettings(change: () => void) {
  await setAppState('background');
  change();
  await setAppState('active');
}

describe('before the first save', () => {
  it('offers the defaults, and has stored, sent and asked nothing', async () => {
    await openAlertSettings();
    await press('checkbox', 'جنيه إسترليني');
    await press('checkbox', 'الدولار · دائمًا');
    await press('button', 'تنبيه تجريبي');
    await screen.findByText('شغّل التنبيهات أولًا لتجربتها');

    expect(masterSwitch()).not.toBeChecked();
    ['الدولار · دائمًا', 'يورو', 'ريال سعودي'].forEach(name =>
      expect(chip(name)).toBeChecked(),
    );
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter(key => key.startsWith('alert'))).toEqual([]);
    expect([wire.calls, phone.job]).toEqual([[], null]);
    expect(notifeeNative.requestPermission).not.toHaveBeenCalled();
    expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
  });

  it('keeps choices on the phone while off, and sends them on switching on', async () => {
    await openAlertSettings();
    await press('checkbox', 'يورو');
    await press('checkbox', 'جنيه إسترليني');
    await saveForm();
    expect(wire.calls).toEqual([]);

    await switchAlerts(true);
    await raise(backend.demo, 'EUR');
    await raise(backend.demo, 'GBP');

    expect(await settledTitles()).toEqual([
      'ارتفع الجنيه الإسترليني في بنك مصر',
    ]);
  });
});

describe('the master switch', () => {
  it('is in step on both screens, and leaves unsaved edits unsaved', async () => {
    await openAlertSettings();
    await press('checkbox', 'يورو');
    await switchAlerts(true);
    expect((await stored('alerts')).currencies).toContain('EUR');
    expect(chip('يورو')).not.toBeChecked();

    await press('button', 'رجوع');
    await press('button', 'خروج دون حفظ');
    await screen.findByText('اللغة');
    expect(masterSwitch()).toBeChecked();

    await switchAlerts(false);
    await press('button', /^إعدادات التنبيهات/);
    expect(masterSwitch()).not.toBeChecked();
  });

  it('stays off when refused, and comes on once the settings allow it', async () => {
    phone.answersPromptWith = phone.DENIED;
    await openAlertSettings();
    await press('switch', MASTER_SWITCH);
    await press('button', 'فتح الإعدادات');
    expect(notifeeNative.openNotificationSettings).toHaveBeenCalled();
    expect(masterSwitch()).not.toBeChecked();
    expect(wire.calls).toEqual([]);

    await visitSystemSettings(() => (phone.permission = phone.AUTHORIZED));

    await waitFor(() => expect(masterSwitch()).toBeChecked());
    expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
  });

  it('says when the permission has been revoked', async () => {
    await followDefaults();
    await visitSystemSettings(() => (phone.permission = phone.DENIED));
    expect(await screen.findByText(DENIED_NOTICE)).toBeVisible();
  });

  it('stays on, and is mended at the next launch, when the reply to "off" is lost', async () => {
    await followDefaults();
    wire.losesReply = call => call === 'delete prefs';
    await press('switch', MASTER_SWITCH);
    await screen.findByText(/^تعذّر إيقاف التنبيهات/);
    expect(masterSwitch()).toBeChecked();

    await quitApp();
    wire.calls = [];
    await setAppState('active');
    await openAlertSettings();
    await waitFor(() => expect(wire.calls).toEqual(['put prefs']));
    await settledTitles();
    await raise(backend.demo, 'USD');

    expect(await settledTitles()).toEqual(['ارتفع الدولار في بنك مصر']);
  });

  it('sends nothing at an ordinary launch', async () => {
    await followDefaults();
    await quitApp();
    wire.calls = [];

    await setAppState('active');
    await renderApp();
    await press('button', /^إعدادات التنبيهات/);
    await settledTitles();

    expect(wire.calls).not.toContain('put prefs');
    expect(wire.calls).not.toContain('post register');
  });
});

describe('saving', () => {
  beforeEach(followDefaults);

  it('keeps the edits and says so when it fails, and works on a retry', async () => {
    wire.losesRequest = call => call === 'put prefs';
    await press('checkbox', 'دينار كويتي');
    await press('button', 'حفظ');
    await screen.findByText(/^لم تُحفظ التعديلات/);
    expect(chip('دينار كويتي')).toBeChecked();
    expect((await stored('alerts')).currencies).not.toContain('KWD');

    wire.losesRequest = () => false;
    await saveForm();

    expect(screen.queryByText(/^لم تُحفظ التعديلات/)).toBeNull();
    expect((await stored('alerts')).currencies).toContain('KWD');
  });

  it.each([
    ['25:00', 'اكتب وقتًا مثل 23:00'],
    ['', 'اكتب وقتًا مثل 23:00'],
    ['١١ م', 'اختر وقتًا غير وقت البداية'],
  ])('refuses quiet hours from 23:00 to "%s"', async (typed, message) => {
    wire.calls = [];
    await press('switch', /^ساعات الهدوء/);
    fireEvent.changeText(screen.getByLabelText('إلى الساعة'), typed);
    await press('button', 'حفظ');

    expect(await screen.findByText(message)).toBeVisible();
    expect(wire.calls).not.toContain('put prefs');
  });

  it('asks before leaving with edits, and not once they are undone', async () => {
    await press('checkbox', 'يورو');
    await press('button', 'رجوع');
    await press('button', 'متابعة التعديل');
    expect(chip('يورو')).not.toBeChecked();

    await press('checkbox', 'يورو');
    await press('button', 'رجوع');

    expect(await screen.findByText('اللغة')).toBeVisible();
  });

  it('is disabled offline, and the edits wait', async () => {
    await press('checkbox', 'يورو');
    await setNetwork(false);
    expect(masterSwitch()).toBeDisabled();
    expect(chip('ريال سعودي')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'حفظ' })).toBeDisabled();

    await setNetwork(true);
    await saveForm();

    expect((await stored('alerts')).currencies).toEqual(['SAR', 'USD']);
  });
});

it("links to Android's battery settings, and follows them", async () => {
  await openAlertSettings();
  await press('button', /توفير البطارية قد يؤخر/);
  expect(notifeeNative.openBatteryOptimizationSettings).toHaveBeenCalled();

  await visitSystemSettings(() => (phone.isSavingBattery = false));

  expect(await screen.findByText(/مستثنى من توفير البطارية/)).toBeVisible();
});
