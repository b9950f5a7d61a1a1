import { once } from 'node:events';
import WebSocket from 'ws';

/** Opens every socket at once; each resolves when its `identify` is answered. */
export function connectCrowd(url: string, size: number) {
  return Promise.all(
    Array.from({ length: size }, async (_, index) => {
      const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
      await once(socket, 'message');
      const deviceId = `phone-${index}`;
      socket.send(JSON.stringify({ type: 'identify', deviceId, token: 'old' }));
      while (!String(await once(socket, 'message')).includes('unauthorized')) {
        // A price or a heartbeat came first.
      }
      return socket;
    }),
  );
}
