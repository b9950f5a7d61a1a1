import { MINUTE } from '@rates/contract';
import { expect, it, onTestFinished } from 'vitest';
import { Phone } from '../services/alerts/phone';
import { startPostgres } from '../support/postgresServer';
import { collectAt, dollarAt, newInstallation } from './installation';

function isLeading({ logged }) {
  const last = logged.findLast(line => line.msg?.endsWith('collecting'));
  return last?.msg === 'collecting';
}

const healthAt = async ({ url }) => (await fetch(`${url}/health`)).json();

it(
  'outlives the death of its leader and a restart of its database',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(() => postgres.remove());
    const installation = await newInstallation({ DATABASE_URL: postgres.url });
    await installation.setDollar(48.1);
    const [apiOne, apiTwo, ...collectors] = await Promise.all(
      ['api', 'api', 'collector', 'collector'].map(ROLE =>
        installation.start({ ROLE }),
      ),
    );
    const bothShow = buy =>
      expect
        .poll(() => Promise.all([apiOne, apiTwo].map(dollarAt)), {
          timeout: MINUTE,
        })
        .toEqual([buy, buy]);
    await bothShow(48.1);
    expect(collectors.filter(isLeading)).toHaveLength(1);
    const phone = await Phone.install(apiOne);

    const leader = collectors.find(isLeading);
    const standby = collectors.find(collector => collector !== leader);
    await installation.setDollar(48.2);
    await leader.kill();
    await bothShow(48.2);
    expect(isLeading(standby)).toBe(true);

    expect(await phone.poll()).toEqual(['USD cib 48.1>48.2']);
    expect(await phone.at(apiTwo).poll()).toEqual([]);

    await postgres.stop();
    await bothShow(48.2);
    expect(await healthAt(apiOne)).toMatchObject({ database: 'unreachable' });
    expect(await phone.save()).toMatchObject({
      status: 503,
      body: { error: { code: 'database_unavailable' } },
    });

    await installation.setDollar(48.3);
    await postgres.start();
    await bothShow(48.3);
    await expect.poll(() => healthAt(apiTwo)).toMatchObject({ status: 'ok' });
    await installation.setDollar(48.4);
    await collectAt(standby);
    await bothShow(48.4);
    expect(await phone.at(apiTwo).poll()).toEqual([]);
  },
  4 * MINUTE,
);
