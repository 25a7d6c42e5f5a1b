import type { CommandInput, CommandUpdate } from '@porchlight/contract/commands';
import type { ApiError } from '@/lib/api/api-error';
import type { Patches } from '@/stores/overlay-store';
import { commandRoutes } from '@porchlight/contract/commands';
import { SECOND, TIMINGS } from '@porchlight/contract/limits';
import { call } from '@/lib/api/call';
import { raceWithTimeout } from '@/lib/race-with-timeout';
import { onMessage } from '@/lib/realtime/messages';
import { useReach } from '@/stores/connection-store';
import { layOver } from '@/stores/overlay-store';
import { useSession } from '@/stores/session-store';
import { enqueue } from './lanes';

export type Outcome = {
  /** `dropped` no longer matters: a newer value took its place, or the person has left the home. */
  status: 'done' | 'failed' | 'silent' | 'dropped';
  error?: string | null;
  failedDeviceIds?: string[];
};

type Dispatched = {
  /** How it stood when the overlay was lifted, 5 s after the tap at the latest. */
  shown: Promise<Outcome>;
  /** The server's last word, which takes up to 10 s. */
  final: Promise<Outcome>;
};

const SILENT: Outcome = { status: 'silent' };
const DRAGGED = new Set(['level', 'color', 'ct']);

/** Shows the patches at once, sends the command, and lifts them when it has ended or taken too long. */
export function dispatch(body: CommandInput, patches: Patches): Dispatched {
  const lift = layOver(patches);
  const deadline = Date.now() + TIMINGS.rollback;
  const stops: (() => void)[] = [];

  const outcome = new Promise<Outcome>((resolve) => {
    const settle = ({ status, error, failedDeviceIds }: CommandUpdate) => {
      if (status === 'done' || status === 'failed')
        resolve({ status, error, failedDeviceIds });
    };

    let dropped = false;
    const drop = () => {
      dropped = true;
      resolve({ status: 'dropped' });
    };
    stops.push(useSession.subscribe((session, before) => session.homeId !== before.homeId && drop()));

    async function run(): Promise<void> {
      const { phoneOnline, server } = useReach.getState();
      // What has waited behind a stalled request was rolled back on screen, so it must not happen after all.
      if (dropped || Date.now() >= deadline || !phoneOnline || server !== 'live')
        return resolve(SILENT);
      let id: string | undefined;
      const early = new Map<string, CommandUpdate>();
      stops.push(onMessage('command:update', update => (update.id === id
        ? settle(update)
        : early.set(update.id, update))));
      try {
        const command = await call(commandRoutes.send, { body, timeout: TIMINGS.rollback });
        id = command.id;
        // "Done" is taken only from the socket, where it follows the reports that replace the overlay.
        if (early.has(id) || command.status === 'failed')
          settle(early.get(id) ?? command);
      }
      catch (error) {
        resolve({ status: 'failed', error: (error as ApiError).message, failedDeviceIds: [] });
      }
    }

    enqueue('deviceId' in body
      ? body.deviceId
      : 'groups', {
      stream: 'cluster' in body && DRAGGED.has(body.cluster)
        ? body.cluster
        : null,
      run,
      replaced: drop,
    });
  });
  const final = raceWithTimeout(outcome, TIMINGS.commandLife + SECOND, SILENT).finally(() => stops.forEach(stop => stop()));

  return {
    shown: raceWithTimeout(final, TIMINGS.rollback, SILENT).finally(lift),
    final,
  };
}
