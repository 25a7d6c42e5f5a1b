import type { ConsoleRoutes, OfHub } from './context';
import { readingWith } from '@porchlight/contract/reports';
import { clampKelvin } from '@porchlight/domain/device-state';
import * as z from 'zod';
import { findDevice, findHub, ieeeInput, timeInput } from './context';

/** Brings a value into the contract's range, as the hub's radio would. */
function tidied(report: Record<string, unknown>): unknown {
  const { attr, value } = report;
  if (typeof value !== 'number')
    return report;
  switch (attr) {
    case 'level':
      return value === 0
        ? { ...report, attr: 'on', value: false }
        : {
            ...report,
            value: Math.round(value),
          };
    case 'hue':
      return { ...report, value: Math.round(value) % 360 };
    case 'sat':
    case 'battery':
      return {
        ...report,
        value: Math.round(value),
      };
    case 'ctKelvin':
      return {
        ...report,
        value: clampKelvin(value, null),
      };
    default:
      return report;
  }
}

const reportsInput = z.array(z.looseObject({}).transform(tidied).pipe(readingWith({
  ieee: ieeeInput,
  endpoint: z.int().optional(),
  ts: timeInput.nullish().transform(ts => ts ?? undefined),
})));

export const reportRoutes: ConsoleRoutes = (app, { stack }) => {
  app.post<OfHub>('/hubs/:id/reports', async ({ params, body }) => {
    const hub = findHub(stack, params.id);
    const reports = reportsInput.parse([body].flat());
    reports.forEach(report => findDevice(hub, report));
    await hub.replay(reports);
    return { replayed: reports.length };
  });
};
