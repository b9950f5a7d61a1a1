import type { AlertChoices } from '@rates/contract';
import axios from 'axios';
import { http } from './client';

export interface DeviceIdentity {
  deviceId: string;
  token: string;
}

function pathOf(deviceId: string, route: string): string {
  return `/devices/${encodeURIComponent(deviceId)}/${route}`;
}

async function call(
  { deviceId, token }: DeviceIdentity,
  method: 'put' | 'delete' | 'post',
  route: string,
  data?: object,
) {
  const reply = await http.request({
    method,
    url: pathOf(deviceId, route),
    headers: { Authorization: `Bearer ${token}` },
    data,
  });
  return reply.data;
}

// A network's sign-in page answers 200 too, and must not pass for a success.
function expectReply(isFromServer: boolean): asserts isFromServer {
  if (!isFromServer) {
    throw new Error('The reply is not the one that the server gives');
  }
}

export async function requestToken(deviceId: string): Promise<string> {
  const { data } = await http.post(pathOf(deviceId, 'register'), {});
  expectReply(typeof data?.token === 'string');
  return data.token;
}

export async function putPrefs(who: DeviceIdentity, choices: AlertChoices) {
  const saved = await call(who, 'put', 'prefs', choices);
  expectReply(typeof saved?.updatedAt === 'string');
}

export async function deletePrefs(who: DeviceIdentity) {
  expectReply(!(await call(who, 'delete', 'prefs')));
}

export async function requestInbox(
  who: DeviceIdentity,
  ack: string[],
): Promise<unknown[]> {
  const inbox = await call(who, 'post', 'inbox', { ack });
  expectReply(Array.isArray(inbox?.alerts));
  return inbox.alerts;
}

export async function requestTestAlert(who: DeviceIdentity) {
  expectReply(!(await call(who, 'post', 'test', {})));
}

/** The HTTP status of a refusal, if `error` is one. */
export function refusalStatus(error: unknown): number | undefined {
  return axios.isAxiosError(error) ? error.response?.status : undefined;
}
