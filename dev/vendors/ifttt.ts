// IFTTT: calls the service API, and polls every trigger after a Realtime notification.
import type { VendorHost } from './oauth-client';
import type { VendorAccount, VendorAction, VendorCommand, VendorDevice } from './vendor';
import { createOAuthClient, generateSecret } from './oauth-client';
import { recordMessage } from './vendor';

type ResponseBody<Data> = { data: Data; errors?: { message: string }[] };

const TRIGGER_SLUGS = [
  'motion_detected',
  'sensor_opened',
  'sensor_closed',
  'alert_raised',
];

const ACTIONS: Record<VendorAction, { slug: string; field: string }> = {
  on: { slug: 'turn_on', field: 'device' },
  off: { slug: 'turn_off', field: 'device' },
  brightness: { slug: 'set_brightness', field: 'device' },
  scene: { slug: 'activate_scene', field: 'scene' },
};

export function createIfttt(host: VendorHost) {
  const serviceKey = generateSecret();
  const client = createOAuthClient(host, {
    service: 'ifttt',
    scope: 'ifttt',
    async onLinked(account) {
      account.serverUserId = (await requestData<{ id: string }>(account, 'user/info')).id;
    },
  });

  /** `path` follows `/ifttt/v1/`. */
  async function sendRequest<Data>(account: VendorAccount, path: string, request?: object): Promise<{ status: number; body: ResponseBody<Data> }> {
    const response = await client.fetchWithToken(account, `/ifttt/v1/${path}`, request);
    const body = await response.json() as ResponseBody<Data>;
    recordMessage(account, { name: path, request, body });
    return { status: response.status, body };
  }

  async function requestData<Data>(account: VendorAccount, path: string, request?: object): Promise<Data> {
    const { body } = await sendRequest<Data>(account, path, request);
    if (body.errors)
      throw new Error(body.errors[0]?.message);
    return body.data;
  }

  async function discoverDevices(account: VendorAccount): Promise<VendorDevice[]> {
    const devices = new Map<string, VendorDevice>();
    for (const action of Object.keys(ACTIONS) as VendorAction[]) {
      const { slug, field } = ACTIONS[action];
      for (const { label, value } of await requestData<{ label: string; value: string }[]>(account, `actions/${slug}/fields/${field}/options`, {})) {
        devices.set(value, {
          id: value,
          name: label,
          actions: [
            ...devices.get(value)?.actions ?? [],
            action,
          ],
        });
      }
    }
    account.devices = [
      ...devices.values(),
    ];
    return account.devices;
  }

  async function sendCommand(account: VendorAccount, { id, action, brightness }: VendorCommand): Promise<void> {
    const { slug, field } = ACTIONS[action];
    await requestData(account, `actions/${slug}`, {
      actionFields: {
        [field]: id,
        brightness: brightness?.toString(),
      },
      user: { timezone: 'UTC' },
    });
  }

  host.app.post<{ Body: { data: { user_id: string }[] } }>('/ifttt/v1/notifications', async ({ headers, body }, reply) => {
    if (headers['ifttt-service-key'] !== serviceKey) {
      return reply.code(401).send({
        errors: [
          { message: 'IFTTT-Service-Key is invalid' },
        ],
      });
    }
    const notifiedAccounts = body.data.flatMap(({ user_id }) => client.accounts.findLast(account => account.serverUserId === user_id) ?? []);
    for (const account of notifiedAccounts) {
      recordMessage(account, { name: 'Realtime', body });
      // The real service polls later, so a failed poll does not fail the notification.
      await Promise.allSettled(TRIGGER_SLUGS.map(slug => sendRequest(account, `triggers/${slug}`, {
        trigger_identity: slug,
        triggerFields: { sensor: 'any' },
        limit: 3,
      })));
    }
    return {};
  });

  const env = {
    IFTTT_CLIENT_SECRET: client.clientSecret,
    IFTTT_SERVICE_ID: 'stand_in',
    IFTTT_SERVICE_KEY: serviceKey,
    IFTTT_LINK_URL: client.linkUrl,
    IFTTT_REDIRECT_URI: client.redirectUri,
    IFTTT_REALTIME_URL: `${host.url}/ifttt/v1/notifications`,
  };
  return {
    ...client,
    env,
    sendRequest,
    discoverDevices,
    sendCommand,
    unlinkAccount: client.removeAccount,
  };
}
