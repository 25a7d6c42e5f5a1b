// The hub's time is monotonic time plus an offset. The offset comes from the server; until then from the machine's
// clock, if that can be believed; and until then the hub counts on from the last time that it saw.
import type { Cancel } from '@porchlight/domain/clock';
import type { HubContext } from './context';
import { MINUTE, SECOND } from '@porchlight/contract/limits';

const BEFORE_ANY_HUB = Date.UTC(2025, 0, 1);
const JUMP = 2 * SECOND;

export type Machine = {
  /** Milliseconds that run on evenly when the clock is set. Without it, setting the clock counts as time passing. */
  monotonic?: () => number;
  /** What the clock read when the machine started, if no battery clock or time service is known to have set it. */
  unsetSince?: number;
};

export type HubTime = ReturnType<typeof createHubTime>;

export function createHubTime({ clock, store, events }: Pick<HubContext, 'clock' | 'store' | 'events'>, { monotonic = clock.now, unsetSince }: Machine) {
  const lastSeen = store.own.get('lastTime') ?? BEFORE_ANY_HUB;
  let lastWall = clock.now();
  // After a power cut a Raspberry Pi carries on from the time that it last saved, which looks right and is not.
  const resumed = unsetSince !== undefined && Math.abs(unsetSince - lastSeen) < 2 * MINUTE;
  let basis: 'none' | 'machine' | 'server' = lastWall >= lastSeen - JUMP && !resumed
    ? 'machine'
    : 'none';
  let offset = lastSeen - monotonic();
  let cancel: Cancel | undefined;

  const now = (): number => Math.floor(basis === 'machine'
    ? clock.now()
    : monotonic() + offset);
  const remember = (): void => store.own.set('lastTime', now());
  let lastTick = now();

  function rebase(next: typeof basis, nextOffset: number): void {
    const guessed = basis === 'none'
      ? now()
      : null;
    basis = next;
    offset = nextOffset;
    remember();
    if (guessed !== null)
      events.emit('dated', now() - guessed);
  }

  // A clock that started behind is still wrong when it has run past `lastSeen`: only being set redeems it.
  function watchMachineClock(): void {
    const wall = clock.now();
    if (wall - lastWall > 5 * JUMP && wall >= lastSeen)
      rebase('machine', 0);
    lastWall = wall;
  }

  function tick(): void {
    if (basis === 'none')
      watchMachineClock();
    const previous = lastTick;
    const at = lastTick = now();
    const jumped = at < previous || at - previous > JUMP;
    wait();
    if (jumped)
      events.emit('jumped');
    events.emit('tick', at);
    if (jumped || Math.floor(at / MINUTE) !== Math.floor(previous / MINUTE)) {
      remember();
      events.emit('minute', at);
    }
  }

  function wait(): void {
    cancel = clock.after(SECOND - now() % SECOND, tick);
  }

  return {
    now,
    monotonic,
    trusted: (): boolean => basis !== 'none',
    fromServer: (): boolean => basis === 'server',
    /** The server's clock read `serverTime` at some moment in the last `age` ms. */
    learn(serverTime: number, age: number): void {
      const ahead = now() - serverTime;
      const agrees = basis !== 'none' && ahead >= -1 && ahead <= age + 1;
      if (!agrees || basis !== 'server') {
        rebase('server', serverTime + (agrees
          ? ahead
          : age / 2) - monotonic());
      }
    },
    start(): void {
      // An earlier run may have ended without ever knowing the time.
      if (basis === 'machine')
        events.emit('dated', now() - lastSeen);
      remember();
      wait();
    },
    stop(): void {
      cancel?.();
      remember();
    },
  };
}
