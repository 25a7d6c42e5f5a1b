import type { HubCommand } from '@porchlight/contract/hub-socket';
import type { HubRow } from '@porchlight/server/features/hubs/tables';
import { createHub } from '@porchlight/hub/create-hub';

/** One run of the hub's program, with ways to tell how far it and the server have got. */
export function startWatchedCore(options: Parameters<typeof createHub>[0], commands: HubCommand[]) {
  const core = createHub(options);
  const { socket } = core;
  let welcomed = false;
  let pairingUntil: string | null = null;

  socket.on('command', command => commands.push(command));
  socket.on('welcome', () => welcomed = true);
  socket.on('disconnect', () => welcomed = false);
  socket.on('pairing', ({ until }) => pairingUntil = until);

  const ifOpen = (until: string | null): string | null => (until && Date.parse(until) > options.clock.now()
    ? until
    : null);

  return {
    ...core,
    /** Whether the hub has been told all that the server's record of it holds. */
    isUpToDate: (record: HubRow): boolean => welcomed && record.online && !record.releasePending
      && (record.configHash === null || (record.configHash === record.confirmedHash && ifOpen(record.pairingUntil) === ifOpen(pairingUntil))),
    /** Resolves once the server has dealt with all that the hub knows. */
    async handIn(): Promise<void> {
      await core.flush();
      // The server answers a batch, even an empty one, only after the live readings and news before it.
      if (welcomed)
        await socket.emitWithAck('outbox', { runId: '', items: [] }).catch(() => {});
    },
  };
}
