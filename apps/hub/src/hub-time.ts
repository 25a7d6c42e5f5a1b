// Hub time is monotonic time plus an offset. Its source is the server; before the first connection, the system clock if
// that is trustworthy; and otherwise an untrusted estimate that continues from the last persisted time.
import type { Cancel } from '@porchlight/domain/clock';
import type { HubContext } from './context';
import { MINUTE, SECOND } from '@porchlight/contract/limits';

const EARLIEST_VALID_TIME = Date.UTC(2025, 0, 1);
const JUMP_THRESHOLD = 2 * SECOND;
const MIN_CLOCK_STEP = 10 * SECOND;
const BOOT_TIME_TOLERANCE = 2 * MINUTE;
/** A slow reply has usually waited in the server's queue, before the server read its clock. */
const MAX_ESTIMATED_LATENCY = SECOND;

export type Machine = {
  /** Milliseconds, unaffected by steps of the system clock. If omitted, a clock step counts as elapsed time. */
  monotonic?: () => number;
  /** The system clock's value at boot. Omitted if a battery-backed clock or NTP is known to have set the clock. */
  unsyncedBootTime?: number;
};

export type HubTime = ReturnType<typeof createHubTime>;

export function createHubTime({ clock, store, events }: Pick<HubContext, 'clock' | 'store' | 'events'>, machine: Machine) {
  const { monotonic = clock.now, unsyncedBootTime } = machine;
  const persistedTime = store.own.get('lastTime') ?? EARLIEST_VALID_TIME;
  const readClockOffset = (): number => clock.now() - (machine.monotonic?.() ?? 0);

  // After a power cut a Raspberry Pi resumes from its last saved time, which is plausible but wrong.
  // `untrustedBootTime` keeps that verdict across restarts of the process within one boot.
  const isClockResumed = unsyncedBootTime !== undefined && [
    persistedTime,
    store.own.get('untrustedBootTime'),
  ]
    .some(time => time !== undefined && Math.abs(unsyncedBootTime - time) < BOOT_TIME_TOLERANCE);
  let source: 'none' | 'machine' | 'server' = clock.now() >= persistedTime - JUMP_THRESHOLD && !isClockResumed
    ? 'machine'
    : 'none';
  let offset = Math.max(persistedTime, clock.now()) - monotonic();
  let lastClockOffset = readClockOffset();
  let maxLag = 0;
  let cancelTick: Cancel | undefined;

  const now = (): number => Math.floor(source === 'machine'
    ? clock.now()
    : monotonic() + offset);
  const persistTime = (): void => store.own.set('lastTime', now());
  let lastTick = now();

  function setSource(nextSource: typeof source, nextOffset: number): void {
    const untrustedTime = source === 'none'
      ? now()
      : null;
    source = nextSource;
    offset = nextOffset;
    persistTime();
    if (untrustedTime !== null)
      events.emit('dated', now() - untrustedTime);
  }

  // A clock that started behind is still wrong after it passes `persistedTime`. Only a step shows that it was set.
  function detectClockStep(): void {
    const clockOffset = readClockOffset();
    if (clockOffset - lastClockOffset > MIN_CLOCK_STEP && clock.now() >= persistedTime)
      setSource('machine', 0);
    lastClockOffset = clockOffset;
  }

  function handleTick(): void {
    if (source === 'none')
      detectClockStep();
    const previous = lastTick;
    const at = lastTick = now();
    const jumped = at < previous || at - previous > JUMP_THRESHOLD;
    scheduleTick();
    if (jumped)
      events.emit('jumped');
    events.emit('tick', at);
    if (jumped || Math.floor(at / MINUTE) !== Math.floor(previous / MINUTE)) {
      persistTime();
      events.emit('minute', at);
    }
  }

  function scheduleTick(): void {
    cancelTick = clock.after(SECOND - now() % SECOND, handleTick);
  }

  return {
    now,
    monotonic,
    trusted: (): boolean => source !== 'none',
    fromServer: (): boolean => source === 'server',
    /** The upper bound of the server's current time, for deadlines that the server set. */
    getLatestServerTime: (): number => now() + maxLag,
    /** Applies a sample: the server's clock read `serverTime` at some point in the last `roundTrip` ms. */
    applyServerTime(serverTime: number, roundTrip: number): void {
      const lead = now() - serverTime;
      const isConsistent = source !== 'none' && lead >= -1 && lead <= roundTrip + 1;
      if (isConsistent && source === 'server') {
        maxLag = Math.max(0, Math.min(maxLag, roundTrip - lead));
        return;
      }
      const latency = isConsistent
        ? lead
        : Math.min(roundTrip / 2, MAX_ESTIMATED_LATENCY);
      maxLag = Math.max(0, roundTrip - latency);
      setSource('server', serverTime + latency - monotonic());
    },
    start(): void {
      // An earlier run may have ended with an untrusted time, leaving undated records.
      if (source === 'machine')
        events.emit('dated', now() - persistedTime);
      else if (unsyncedBootTime !== undefined)
        store.own.set('untrustedBootTime', unsyncedBootTime);
      persistTime();
      scheduleTick();
    },
    stop(): void {
      cancelTick?.();
      persistTime();
    },
  };
}
