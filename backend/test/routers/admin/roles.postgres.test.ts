import { expect, test } from 'vitest';
import { startTestBackend } from '../../support/testBackend';
import { ADMIN_TOKEN, startWithHolds } from './heldBackend';

test('an API process shows and accepts holds, but polls nothing', async () => {
  const collector = await startWithHolds();
  const { env, clock } = collector;
  const api = await startTestBackend({ env: { ...env, ROLE: 'api' }, clock });
  const post = (path, fields) =>
    fetch(api.url + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${ADMIN_TOKEN}` },
      body: new URLSearchParams(fields),
    });

  expect((await post('/admin/collect', {})).status).toBe(409);
  const jump = { sourceId: 'cib', code: 'USD', buy: 70.5, sell: 70.75 };
  expect((await post('/admin/accept', jump)).status).toBe(200);
  await expect.poll(() => collector.quote('cib')).toMatchObject({ buy: 70.5 });
});
