import type { Socket } from 'node:net';
import type { Air } from '../air-types';
import type { Handlers } from './commands';
import type { Flash } from './flash';
import type { StickState } from './stick-state';
import { Buffer } from 'node:buffer';
import { applicationHandlers } from './application';
import { RPC_ERROR, Status } from './commands';
import { deviceObjectHandlers } from './device-object';
import { flashHandlers, Item } from './flash';
import { createFrameReader, encodeFrame, FrameType } from './framing';
import { powerDown, systemHandlers } from './system';

export type Stick = {
  /** Serves one host at a time: a new one takes the line from the last. */
  attach: (host: Socket) => void;
  powerDown: () => void;
};

const Product = { zStack3x0: 1, zStack30x: 2 };

export function createStick(flash: Flash, air: Air): Stick {
  let host: Socket | undefined;
  let waiting: Buffer[] = [];

  // Frames made in one turn leave in one write.
  function flush(): void {
    if (waiting.length && host?.writable)
      host.write(Buffer.concat(waiting));
    waiting = [];
  }

  const state: StickState = {
    flash,
    air,
    descriptors: [],
    indicate(command, parts) {
      if (waiting.push(encodeFrame(FrameType.indication, command, parts)) === 1)
        queueMicrotask(flush);
    },
  };
  const handlers: Handlers = {
    ...flashHandlers(flash),
    ...systemHandlers(state, flash[Item.addresses] ? Product.zStack30x : Product.zStack3x0),
    ...applicationHandlers(state),
    ...deviceObjectHandlers(state),
  };

  function serve(command: number, data: Buffer): void {
    const handler = handlers[command];
    if (!handler) {
      waiting.push(encodeFrame(FrameType.response, RPC_ERROR, [Status.invalid, command >> 8, command]));
      return;
    }
    // The response goes ahead of whatever the request sets off.
    const place = waiting.length;
    const response = handler(data);
    if (response)
      waiting.splice(place, 0, encodeFrame(FrameType.response, command, response));
  }

  return {
    attach(socket) {
      host?.destroy();
      host = socket;
      const read = createFrameReader(serve);
      socket.on('data', (chunk: Buffer) => {
        read(chunk);
        flush();
      });
      socket.on('error', () => socket.destroy());
    },
    powerDown() {
      host?.destroy();
      powerDown(state);
    },
  };
}
