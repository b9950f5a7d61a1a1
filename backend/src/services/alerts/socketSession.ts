import type { ClientMessage, RateAlert, ServerMessage } from '@rates/contract';
import { installationKey } from './credentials';
import type { Dispatcher } from './dispatcher';
import type { Listener } from './presence';

export interface Connection {
  send(message: ServerMessage): void;
}

class Identity implements Listener {
  sent: string[] | null = null;

  constructor(
    readonly key: string,
    private readonly connection: Connection,
  ) {}

  answer(alerts: RateAlert[]): void {
    this.connection.send({ type: 'alerts', alerts });
  }

  // The socket stays open: it carries prices, and may identify again.
  refuse(): void {
    this.connection.send({ type: 'unauthorized' });
  }
}

/** One socket's part in alerts. It speaks for one installation at a time. */
export class SocketSession {
  private identity?: Identity;

  constructor(
    private readonly connection: Connection,
    private readonly dispatcher: Dispatcher,
  ) {}

  receive(message: ClientMessage): void {
    if (message.type === 'identify') {
      this.detach();
      const key = installationKey(message.deviceId, message.token);
      this.identity = new Identity(key, this.connection);
      this.dispatcher.join(key, this.identity);
    } else if (this.identity) {
      this.dispatcher.acknowledge(this.identity.key, message.ids);
    }
  }

  detach(): void {
    if (this.identity) {
      this.dispatcher.leave(this.identity.key, this.identity);
      this.identity = undefined;
    }
  }
}
