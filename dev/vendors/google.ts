// Google: sends smart home intents to the fulfillment endpoint.
import type { VendorHost } from './oauth-client';
import type { VendorAccount, VendorAction, VendorCommand, VendorDevice } from './vendor';
import { randomUUID } from 'node:crypto';
import { createHomeGraph } from './google-home-graph';
import { createOAuthClient } from './oauth-client';
import { recordMessage } from './vendor';

export type SyncDevice = { id: string; type: string; name: { name: string }; traits: string[]; attributes: object };
export type CommandResult = { ids: string[]; status: string; states?: object; errorCode?: string };
export type Execution = { command: string; params: object };

const ACTIONS_BY_TRAIT: Record<string, VendorAction[]> = {
  'action.devices.traits.OnOff': ['on', 'off'],
  'action.devices.traits.Brightness': ['brightness'],
  'action.devices.traits.Scene': ['scene'],
};

function toExecution({ action, brightness }: VendorCommand): Execution {
  if (action === 'scene') {
    return {
      command: 'ActivateScene',
      params: { deactivate: false },
    };
  }
  return action === 'brightness'
    ? {
        command: 'BrightnessAbsolute',
        params: { brightness },
      }
    : {
        command: 'OnOff',
        params: { on: action === 'on' },
      };
}

export async function createGoogle(host: VendorHost) {
  const homeGraphEnv = await createHomeGraph(host, discoverDevices);
  const client = createOAuthClient(host, { service: 'google', scope: 'home', onLinked: discoverDevices });

  /** `intent` has no `action.devices.` prefix. Returns the response's payload. */
  async function sendIntent<Payload>(account: VendorAccount, intent: string, payload?: object): Promise<Payload> {
    const request = {
      requestId: randomUUID(),
      inputs: [
        { intent: `action.devices.${intent}`, payload },
      ],
    };
    const response = await client.fetchWithToken(account, '/google/fulfillment', request);
    if (!response.ok)
      throw new Error(`${intent} failed with status ${response.status}`);
    const body = await response.json() as { payload: Payload };
    recordMessage(account, { name: intent, request, body });
    return body.payload;
  }

  async function discoverDevices(account: VendorAccount): Promise<VendorDevice[]> {
    const { agentUserId, devices } = await sendIntent<{ agentUserId: string; devices: SyncDevice[] }>(account, 'SYNC');
    account.serverUserId = agentUserId;
    account.devices = devices.map(({ id, name, traits }) => ({
      id,
      name: name.name,
      actions: traits.flatMap(trait => ACTIONS_BY_TRAIT[trait] ?? []),
    }));
    return account.devices;
  }

  /** The executions' commands have no `action.devices.commands.` prefix. */
  async function executeCommands(account: VendorAccount, deviceIds: string[], executions: Execution[]): Promise<CommandResult[]> {
    const execution = executions.map(({ command, params }) => ({ command: `action.devices.commands.${command}`, params }));
    const { commands } = await sendIntent<{ commands: CommandResult[] }>(account, 'EXECUTE', {
      commands: [
        {
          devices: deviceIds.map(id => ({ id })),
          execution,
        },
      ],
    });
    return commands;
  }

  async function sendCommand(account: VendorAccount, command: VendorCommand): Promise<void> {
    const [result] = await executeCommands(account, [command.id], [
      toExecution(command),
    ]);
    if (result?.status !== 'SUCCESS')
      throw new Error(result?.errorCode);
  }

  async function unlinkAccount(account: VendorAccount): Promise<void> {
    await client.removeAccount(account);
    await sendIntent(account, 'DISCONNECT');
  }

  const env = {
    ...homeGraphEnv,
    GOOGLE_HOME_CLIENT_SECRET: client.clientSecret,
    GOOGLE_HOME_PROJECT_ID: 'stand-in',
    GOOGLE_HOME_LINK_URL: client.linkUrl,
    GOOGLE_HOME_REDIRECT_URI: client.redirectUri,
  };
  return {
    ...client,
    env,
    sendIntent,
    executeCommands,
    discoverDevices,
    sendCommand,
    unlinkAccount,
  };
}
