import './support/android';
import { phone, runPeriodicJob } from './support/phone';
import { waitFor } from '@testing-library/react-native';
import {
  followDefaults,
  press,
  quitApp,
  raise,
  saveForm,
  settledTitles,
  startFreshProcess,
  switchAlerts,
  titles,
  wakeClosedApp,
  withPhone,
} from './support/steps';

const backend = withPhone();

const EURO_ROSE = 'ارتفع اليورو في بنك مصر';

describe('instant mode', () => {
  const SPECIAL_USE = 0x40000000;

  beforeEach(async () => {
    await followDefaults();
    await press('switch', /^تنبيهات فورية/);
    await saveForm();
    await waitFor(() => expect(phone.service).not.toBeNull());
  });

  it('delivers to a closed app with no job, from a specialUse service', async () => {
    await quitApp();

    await raise(backend.demo, 'EUR');

    await waitFor(() => expect(titles()).toEqual([EURO_ROSE]));
    expect(phone.service.android.foregroundServiceTypes).toEqual([SPECIAL_USE]);
  });

  it('shows an alert once while the open app listens too', async () => {
    await raise(backend.demo, 'EUR');
    expect(await settledTitles()).toEqual([EURO_ROSE]);
  });

  it('stops and starts with the master switch', async () => {
    await switchAlerts(false);
    await waitFor(() => expect(phone.service).toBeNull());
    await switchAlerts(true);
    await waitFor(() => expect(phone.service).not.toBeNull());
  });

  it('is revived by the job only where Android allows it', async () => {
    await quitApp();

    await wakeClosedApp();
    expect(phone.service).toBeNull();

    phone.isSavingBattery = false;
    const revived = startFreshProcess();
    await runPeriodicJob('headless');
    expect(phone.service).not.toBeNull();
    await revived.keepAwake.stop();
  });
});
