import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { ruleRoutes, timerRoutes } from '@porchlight/contract/automations';
import { editHome } from '../homes/home-change';
import { deleteOwn } from '../homes/own-record';
import { createRule, updateRule } from './rules';
import { rules, timers } from './tables';
import { createTimer, updateTimer } from './timers';

export function addAutomations({ serve }: Api, ctx: Context): void {
  serve(timerRoutes.create, ({ caller, body }) => editHome(ctx, caller.homeId, change => createTimer(change, body)));
  serve(timerRoutes.change, ({ caller, params, body }) => editHome(ctx, caller.homeId, change => updateTimer(change, params.id, body)));
  serve(timerRoutes.remove, async ({ caller, params }) => {
    await editHome(ctx, caller.homeId, change => deleteOwn(change, timers, params.id));
  });

  serve(ruleRoutes.create, ({ caller, body }) => editHome(ctx, caller.homeId, change => createRule(change, body)));
  serve(ruleRoutes.change, ({ caller, params, body }) => editHome(ctx, caller.homeId, change => updateRule(change, params.id, body)));
  serve(ruleRoutes.remove, async ({ caller, params }) => {
    await editHome(ctx, caller.homeId, change => deleteOwn(change, rules, params.id));
  });
}
