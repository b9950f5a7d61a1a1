// This installation's standing with the server: its token, and the tags that
// the server ought to hold. Calls take turns, so however many meet a dead token
// together, the first registers again and the rest find its token.
import type { AlertChoices } from '@rates/contract';
import { isAlertChoices } from '../../alerts/guards';
import {
  deletePrefs,
  putPrefs,
  refusalStatus,
  requestToken,
  type DeviceIdentity,
} from '../../api/devices';
import { loadStored, saveStored } from '../../store/storage';
import type { StoredForm } from '../../store/storedForm';
import { isRecord } from '../../utils/guards';
import { takeTurns } from '../takeTurns';

interface Installation extends DeviceIdentity {
  /** The last that were saved with success; null while alerts are off. */
  tags: AlertChoices | null;
  /** False when the server may hold others, as after a save with no reply. */
  confirmed: boolean;
}

const form: StoredForm<Installation | null> = {
  key: 'alertInstallation',
  version: 1,
  lockstep: true,
  defaults: null,
  parse: (data, version) =>
    version === 1 &&
    isRecord(data) &&
    typeof data.deviceId === 'string' &&
    typeof data.token === 'string' &&
    (data.tags === null || isAlertChoices(data.tags))
      ? {
          deviceId: data.deviceId,
          token: data.token,
          tags: data.tags,
          confirmed: data.confirmed === true,
        }
      : null,
};

function inTurn<Result>(job: (stored: Installation | null) => Promise<Result>) {
  return takeTurns(form.key, async () => job(await loadStored(form)));
}

async function keep(installation: Installation) {
  if (!(await saveStored(form, installation))) {
    throw new Error('The installation could not be stored');
  }
  return installation;
}

async function enrol(deviceId: string, tags: AlertChoices | null) {
  const token = await requestToken(deviceId);
  return keep({ deviceId, token, tags, confirmed: tags === null });
}

async function send(installation: Installation, tags: AlertChoices | null) {
  await (tags ? putPrefs(installation, tags) : deletePrefs(installation));
  return keep({ ...installation, tags, confirmed: true });
}

async function renewingToken<Result>(
  installation: Installation,
  call: (installation: Installation) => Promise<Result>,
) {
  try {
    return await call(installation);
  } catch (error) {
    if (refusalStatus(error) !== 401) {
      throw error;
    }
    return call(await enrol(installation.deviceId, installation.tags));
  }
}

export async function registerOnce(deviceId: string): Promise<void> {
  await inTurn(async stored => stored ?? enrol(deviceId, null));
}

export function replaceTags(tags: AlertChoices | null): Promise<void> {
  return inTurn(async stored => {
    const held = stored?.tags ?? null;
    const isKnown = stored?.confirmed ?? true;
    // The server ignores changes from before a save, so a needless one loses.
    if (isKnown && JSON.stringify(held) === JSON.stringify(tags)) {
      return;
    }
    if (!stored) {
      throw new Error('Tags need a registered installation');
    }
    await renewingToken(stored, async current =>
      send(await keep({ ...current, confirmed: false }), tags),
    );
  });
}

/** Calls once the server holds the right tags. Null while alerts are off. */
export function asFollower<Result>(
  call: (who: DeviceIdentity) => Promise<Result>,
): Promise<Result | null> {
  return inTurn(async stored =>
    stored?.tags
      ? renewingToken(stored, async current =>
          call(current.confirmed ? current : await send(current, current.tags)),
        )
      : null,
  );
}
