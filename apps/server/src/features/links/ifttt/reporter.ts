import type { Context } from '../../../context';
import type { Reporter } from '../reporting/reporter';
import type { IftttConfig } from '../service-config';
import { randomUUID } from 'node:crypto';
import { getJobOptions } from '../reporting/reporter';
import { linkAlerts } from '../tables';
import { requestVendor } from '../vendor-request';

/** IFTTT polls about hourly. A Realtime notification carries no events, and makes it poll that user's triggers now. */
export function createIftttReporter(ctx: Context, { realtimeUrl, serviceKey }: IftttConfig): Reporter {
  const enqueueNotification = ctx.jobs.define<{ linkId: string }>('ifttt-realtime', async ({ linkId }) => {
    await requestVendor(realtimeUrl, {
      headers: {
        'ifttt-service-key': serviceKey,
        'x-request-id': randomUUID(),
      },
      json: {
        data: [
          { user_id: linkId },
        ],
      },
    });
  });

  return {
    async reportChange(tx, link, { sensorEvents, alerted }) {
      const alerts = Object.entries(alerted)
        .filter(([, userIds]) => link.userId && userIds.includes(link.userId))
        .map(([eventId]) => ({ linkId: link.id, eventId }));
      if (alerts.length > 0)
        await tx.insert(linkAlerts).values(alerts).onConflictDoNothing();
      if (alerts.length > 0 || sensorEvents.length > 0)
        await enqueueNotification(tx, { linkId: link.id }, getJobOptions(link));
    },
  };
}
