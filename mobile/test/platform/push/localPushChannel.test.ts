import { phone, resetPhone } from '../../alerts/support/phone';
import { createLocalPushChannel as mockChannel } from '../../../src/platform/push/localPushChannel';
import { startAlerts } from '../../../src/app/startAlerts';
import { saveAlertPrefs } from '../../../src/alerts/savePrefs';
import { pushChannel } from '../../../src/platform/push';
import { createAppStore } from '../../../src/store';
import { anAlert } from '../../alerts/support/anAlert';

jest.mock('../../../src/platform/push', () => ({
  pushChannel: mockChannel(),
}));

let store;
let stop: () => void;

beforeEach(() => {
  resetPhone();
  phone.permission = phone.AUTHORIZED;
  store = createAppStore();
  stop = startAlerts(store);
});

afterEach(() => stop());

it("records the app's tags, and loses them when alerts go off", async () => {
  await store.dispatch(saveAlertPrefs({ enabled: true, bankIds: ['cib'] }));
  expect(pushChannel.deviceId).toBe('dd96dec43fb81c97');
  expect(pushChannel.tags).toMatchObject({ enabled: true, bankIds: ['cib'] });

  await store.dispatch(saveAlertPrefs({ enabled: false }));

  expect(pushChannel.tags).toBeNull();
  expect(store.getState().alerts.bankIds).toEqual(['cib']);
});

it('shows an emitted alert once, however often and fast it comes', async () => {
  const emit = () => pushChannel.emit(anAlert());

  expect(await Promise.all([emit(), emit()])).toEqual([true, true]);

  expect(phone.displayed.map(({ title }) => title)).toEqual([
    'ارتفع الدولار في بنك مصر',
  ]);
});
