import WebSocket from 'ws';

function connectAs(url: string, deviceId: string): Promise<WebSocket> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  return new Promise((resolve, reject) => {
    socket.on('error', reject);
    socket.once('open', () =>
      socket.send(JSON.stringify({ type: 'identify', deviceId, token: 'old' })),
    );
    // One lasting listener, since several frames can arrive in one tick.
    socket.on('message', frame => {
      if (String(frame).includes('unauthorized')) {
        resolve(socket);
      }
    });
  });
}

/** Opens every socket at once; each resolves when its `identify` is answered. */
export function connectCrowd(url: string, size: number) {
  return Promise.all(
    Array.from({ length: size }, (_, index) =>
      connectAs(url, `phone-${index}`),
    ),
  );
}
