// One app's socket, and the limits that keep it from costing the others.
import {
  MAX_ACKS,
  type ClientMessage,
  type RateAlert,
  type ServerMessage,
} from '@rates/contract';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import type { AlertService } from '../services/alerts/alertService';

export const LARGEST_FRAME = 8 * 1024;
const MOST_UNSENT_BYTES = 256 * 1024;
const MOST_FRAMES_PER_BEAT = 60;
const CLOSE_AS_INVALID = 1008;

const name = z.string().min(1).max(200);
const messageSchema: z.ZodType<ClientMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('identify'), deviceId: name, token: name }),
  z.object({ type: z.literal('ack'), ids: z.array(name).max(MAX_ACKS) }),
]);

export function encode(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

// Thousands of sockets are due the same alert, as one shared object.
const alertFrames = new WeakMap<RateAlert, Buffer>();

function encodeOnce(message: ServerMessage): Buffer {
  const alerts = message.type === 'alerts' ? message.alerts : [];
  const lone = alerts.length === 1 ? alerts[0] : undefined;
  if (!lone) {
    return encode(message);
  }
  const frame = alertFrames.get(lone) ?? encode(message);
  alertFrames.set(lone, frame);
  return frame;
}

function decode(frame: RawData): ClientMessage | null {
  try {
    return messageSchema.parse(JSON.parse(frame.toString()));
  } catch {
    return null;
  }
}

export class LiveConnection {
  private framesSinceBeat = 0;
  private owesPong = false;

  constructor(
    private readonly socket: WebSocket,
    readonly wantsPrices: boolean,
    alerts: AlertService,
  ) {
    const listener = alerts.attach(this);
    socket.on('close', () => listener.detach());
    socket.on('ping', () => this.admitFrame());
    socket.on('pong', () => {
      this.owesPong = false;
      this.admitFrame();
    });
    socket.on('message', frame => {
      if (!this.admitFrame()) {
        return;
      }
      const message = decode(frame);
      if (message) {
        listener.receive(message);
      } else {
        socket.close(CLOSE_AS_INVALID, 'expected an identify or ack message');
      }
    });
  }

  send(message: ServerMessage): void {
    this.sendFrame(encodeOnce(message));
  }

  /** An app that falls behind is cut off; it reconnects and calls `/sync`. */
  sendFrame(frame: Buffer): void {
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) {
      this.socket.terminate();
    } else {
      this.socket.send(frame, { binary: false });
    }
  }

  /** The beat shows the app that we are here, and the ping asks if it is. */
  pulse(beat: Buffer): void {
    if (this.owesPong) {
      this.socket.terminate();
      return;
    }
    this.owesPong = true;
    this.framesSinceBeat = 0;
    this.sendFrame(beat);
    this.socket.ping();
  }

  private admitFrame(): boolean {
    if (++this.framesSinceBeat > MOST_FRAMES_PER_BEAT) {
      this.socket.close(CLOSE_AS_INVALID, 'too many messages');
      this.socket.terminate();
    }
    return this.socket.readyState === this.socket.OPEN;
  }
}
