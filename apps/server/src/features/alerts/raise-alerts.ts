import type { Context } from '../../context';
import type { HomeChange } from '../homes/home-change';
import type { Alert } from './decide-alerts';
import { DAY } from '@porchlight/contract/limits';
import { buildAlertMail } from './alert-mail';
import { loadAlertState, saveLastAlertTimes } from './alert-state';
import { decideAlerts, isDetection, isFault } from './decide-alerts';

const MAIL_TTL = 3 * DAY;

/** Flags each recipient's copy of `event:new`. A backlog that arrives in one change makes one mail for each recipient. */
export async function deliverAlerts(ctx: Context, change: HomeChange, alerts: Alert[]): Promise<void> {
  for (const { event, recipient } of alerts)
    (change.alerted[event.id] ??= []).push(recipient.userId);

  for (const recipient of new Set(alerts.map(alert => alert.recipient))) {
    if (!recipient.mailAddress)
      continue;
    const events = alerts.filter(alert => alert.recipient === recipient).map(alert => alert.event);
    const mail = {
      ...buildAlertMail(ctx.settings, change, events),
      to: recipient.mailAddress,
    };
    await ctx.mailQueue.enqueue(change.tx, mail, { ttl: MAIL_TTL, homeId: change.home.id });
  }
}

/** Runs under the home's row lock, which serialises repeat suppression across server processes. */
export async function raiseAlerts(ctx: Context, change: HomeChange): Promise<void> {
  if (!change.events.some(event => isDetection(event) || isFault(event)))
    return;
  const alerts = decideAlerts(change.events, await loadAlertState(change));
  await saveLastAlertTimes(change, alerts);
  await deliverAlerts(ctx, change, alerts);
}
