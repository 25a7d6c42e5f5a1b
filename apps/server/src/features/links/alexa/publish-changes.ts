// Sends Alexa the difference between a home and what was last published. Running it again after a failure is safe.
import type { Source } from '@porchlight/contract/values';
import type { Context } from '../../../context';
import type { ActiveLink } from '../active-links';
import type { Endpoint } from '../reporting/published-endpoints';
import type { ChangeSummary } from '../reporting/reporter';
import { isDeepStrictEqual } from 'node:util';
import { MINUTE } from '@porchlight/contract/limits';
import { isoNow } from '../../../context';
import { readExposedHome } from '../exposed-home';
import { deletePublishedEndpoints, diffEndpoints, savePublishedDescriptions, savePublishedState } from '../reporting/published-endpoints';
import { requestVendor } from '../vendor-request';
import { formatProperties, HEALTH_NAMESPACE, listEndpoints, toDetectedState } from './endpoints';
import { buildHeader } from './messages';

export type ChangeHints = Pick<ChangeSummary, 'sources'> & { detections: ChangeSummary['sensorEvents'] };
type Target = { link: ActiveLink; gatewayUrl: string; accessToken: string };

/** An older detection is not replayed, as it would start the user's routine long after the event. */
const MAX_DETECTION_AGE = MINUTE;

const CAUSE_BY_SOURCE: Record<Source, string> = {
  app: 'APP_INTERACTION',
  voice: 'VOICE_INTERACTION',
  remote: 'PHYSICAL_INTERACTION',
  sensor: 'RULE_TRIGGER',
  timer: 'RULE_TRIGGER',
  ifttt: 'RULE_TRIGGER',
};

function getCause(changedNamespaces: string[], source: Source = 'remote'): string {
  if (changedNamespaces.every(namespace => namespace === HEALTH_NAMESPACE))
    return 'PERIODIC_POLL';
  return changedNamespaces.some(namespace => namespace.endsWith('Sensor'))
    ? 'PHYSICAL_INTERACTION'
    : CAUSE_BY_SOURCE[source];
}

export async function publishChanges(ctx: Context, { link, gatewayUrl, accessToken }: Target, { sources, detections }: ChangeHints): Promise<void> {
  const scope = { type: 'BearerToken', token: accessToken };
  const sendEvent = (json: object) => requestVendor(gatewayUrl, {
    headers: { authorization: `Bearer ${accessToken}` },
    json,
  });
  const sendDiscoveryEvent = (name: string, endpoints: object[]) => sendEvent({
    event: {
      header: buildHeader('Alexa.Discovery', name),
      payload: { endpoints, scope },
    },
  });

  async function sendChangeReport({ id, state }: Pick<Endpoint, 'id' | 'state'>, previousState: Endpoint['state'], timeOfSample: string): Promise<void> {
    const changed: Endpoint['state'] = {};
    const unchanged: Endpoint['state'] = {};
    for (const [namespace, value] of Object.entries(state)) {
      const group = isDeepStrictEqual(value, previousState[namespace])
        ? unchanged
        : changed;
      group[namespace] = value;
    }
    if (Object.keys(changed).length === 0)
      return;
    await sendEvent({
      event: {
        header: buildHeader('Alexa', 'ChangeReport'),
        endpoint: { endpointId: id, scope },
        payload: {
          change: {
            cause: {
              type: getCause(Object.keys(changed), sources[id]),
            },
            properties: formatProperties(changed, timeOfSample),
          },
        },
      },
      context: {
        properties: formatProperties(unchanged, timeOfSample),
      },
    });
    await savePublishedState(ctx.db, link.id, { id, state });
  }

  const endpoints = listEndpoints(await readExposedHome(ctx.db, link.homeId));
  const sampledAt = isoNow(ctx);
  const { addedOrUpdated, removedIds, known } = await diffEndpoints(ctx.db, link.id, endpoints);

  if (removedIds.length > 0) {
    await sendDiscoveryEvent('DeleteReport', removedIds.map(endpointId => ({ endpointId })));
    await deletePublishedEndpoints(ctx.db, link.id, removedIds);
  }
  if (addedOrUpdated.length > 0) {
    await sendDiscoveryEvent('AddOrUpdateReport', addedOrUpdated.map(endpoint => endpoint.description));
    await savePublishedDescriptions(ctx.db, link.id, addedOrUpdated);
  }

  for (const { id, state, publishedState } of [
    ...known,
    ...addedOrUpdated,
  ]) {
    // A door can open and close before this job runs. Alexa must still see it open, or the user's routine would not start.
    const detection = detections.findLast(({ deviceId, at }) => deviceId === id && ctx.clock.now() - Date.parse(at) < MAX_DETECTION_AGE);
    const intermediateState = detection
      ? toDetectedState(state)
      : publishedState;
    if (detection)
      await sendChangeReport({ id, state: intermediateState }, publishedState, detection.at);
    await sendChangeReport({ id, state }, intermediateState, sampledAt);
  }
}
