import type { Command, CommandInput } from '@porchlight/contract/commands';
import type { Context } from '../../context';
import type { Origin } from '../events/origin';
import { TIMINGS } from '@porchlight/contract/limits';
import { sql } from 'drizzle-orm';
import { isoNow } from '../../context';
import { newId } from '../../database/columns';
import { prepared } from '../../database/prepared';
import { hubOffline } from '../hubs/status';
import { planCommand } from './plan-command';
import { commands } from './tables';

// The hub's deadline precedes the server's by this much, so that a scene's outcome, which lists the lights that failed, arrives first.
const OUTCOME_TRANSIT_MS = 500;

const given = sql.placeholder;

// Stores nothing for an offline hub. The values follow the table's columns.
const insertIfOnline = prepared(db => db
  .insert(commands)
  .select(sql`select ${given('id')}, homes.id, hubs.id, ${given('deviceId')}, ${given('sceneId')}, ${given('payload')}, ${given('targets')},
      ${given('telling')}, ${given('source')}, ${given('userId')}, ${given('actor')}, 'pending', null, '{}', ${given('createdAt')}
    from homes join hubs on hubs.id = homes.hub_id where homes.id = ${given('homeId')} and hubs.online`)
  .returning({ hubId: commands.hubId }));

type Sender = Origin & {
  homeId: string;
  /** For a caller that must give its verdict sooner than a command's 10 s: the hub starts nothing after this many ms. */
  within?: number;
};

/** The one way to a device, for the app and every linked service. The outcome follows as `command:update`. */
export async function sendCommand(ctx: Context, sender: Sender, input: CommandInput): Promise<Command> {
  const { homeId, source, within = TIMINGS.commandLife - OUTCOME_TRANSIT_MS } = sender;
  const createdAt = isoNow(ctx);
  const expiresAt = isoNow(ctx, within);
  const { order, ...plan } = await planCommand({
    tx: ctx.db,
    home: { id: homeId },
    source,
  }, input);
  const command = {
    ...sender,
    ...plan,
    id: newId(),
    createdAt,
  };
  const [stored] = await insertIfOnline(ctx.db).execute(command);
  if (!stored)
    throw hubOffline();
  await ctx.bus.publish('command', {
    hubId: stored.hubId,
    command: {
      ...order,
      cmdId: command.id,
      source,
      expiresAt,
    },
  });
  return {
    ...command,
    hubId: stored.hubId,
    status: 'pending',
    error: null,
    failedDeviceIds: [],
  };
}
