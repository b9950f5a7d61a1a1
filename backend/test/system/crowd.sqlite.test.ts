import { once } from 'node:events';
import { MINUTE } from '@rates/contract';
import { expect, it } from 'vitest';
import { connectCrowd } from '../support/crowd';
import { collectAt, newInstallation } from './installation';

it(
  'serves 5,000 sockets that connect at once, and still stops cleanly',
  async () => {
    const installation = await newInstallation();
    const server = await installation.start();
    const sockets = await connectCrowd(server.url, 5000);
    let told = 0;
    for (const socket of sockets) {
      socket.on('message', frame => (told += frame.includes('481000') ? 1 : 0));
    }
    await installation.setDollar(48.1);
    await collectAt(server);
    await expect.poll(() => told).toBe(5000);

    const closed = sockets.map(socket => once(socket, 'close'));
    expect(await server.kill('SIGTERM')).toBe(0);
    await Promise.all(closed);
  },
  2 * MINUTE,
);
