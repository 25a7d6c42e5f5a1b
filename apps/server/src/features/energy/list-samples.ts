import type { energyRoutes } from '@porchlight/contract/energy';
import type { RouteReply, RouteRequest } from '@porchlight/contract/route';
import type { Context } from '../../context';
import { and, eq, gte, lt } from 'drizzle-orm';
import { invalid } from '../../http/errors';
import { getHistoryInterval } from './intervals';
import { energySamples, isSampleOfHome } from './tables';
import { getTimeZone } from './time-zone';

type ListRoute = typeof energyRoutes.list;

// Above the 74,400 samples that 100 outlets produce in 31 days.
const MAX_SAMPLE_COUNT = 80_000;

export async function listSamples({ db, clock }: Context, homeId: string, query: RouteRequest<ListRoute>['query']): Promise<RouteReply<ListRoute>> {
  const defaults = getHistoryInterval(query.to
    ? Date.parse(query.to) - 1
    : clock.now(), await getTimeZone(db, homeId));
  const { from = defaults.start, to = defaults.end, deviceId } = query;
  if (from > to)
    throw invalid(`\`from\` (${from}) must not be later than \`to\` (${to})`, 'from');

  const samples = await db
    .select()
    .from(energySamples)
    .where(and(
      isSampleOfHome(homeId),
      deviceId
        ? eq(energySamples.deviceId, deviceId)
        : undefined,
      gte(energySamples.hourStart, from),
      lt(energySamples.hourStart, to),
    ))
    .orderBy(energySamples.hourStart, energySamples.deviceId)
    .limit(MAX_SAMPLE_COUNT + 1);
  if (samples.length > MAX_SAMPLE_COUNT)
    throw invalid(`There are more than ${MAX_SAMPLE_COUNT} samples between \`from\` and \`to\`. Request a shorter range.`, 'from');
  return { samples, from, to };
}
