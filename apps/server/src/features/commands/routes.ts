import type { Command } from '@porchlight/contract/commands';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import type { Member } from '../access/admit';
import { commandRoutes } from '@porchlight/contract/commands';
import { fromApp } from '../events/origin';
import { findOwn } from '../homes/own-record';
import { sendCommand } from './send-command';
import { commands } from './tables';

function seenBy(caller: Member, command: Command): Command {
  return caller.role === 'owner'
    ? command
    : { ...command, hubId: null };
}

export function addCommands({ serve }: Api, ctx: Context): void {
  serve(commandRoutes.send, async ({ caller, body }) =>
    seenBy(caller, await sendCommand(ctx, {
      ...fromApp(caller),
      homeId: caller.homeId,
    }, body)));
  serve(commandRoutes.read, async ({ caller, params }) =>
    seenBy(caller, await findOwn({
      tx: ctx.db,
      home: { id: caller.homeId },
    }, commands, params.id)));
}
