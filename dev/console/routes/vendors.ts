import type { Vendor, VendorAccount, VendorView } from '../../vendors/vendor';
import type { ConsoleRoutes } from './context';
import { serviceSchema } from '@porchlight/contract/links';
import * as z from 'zod';
import { ConsoleError } from '../console-error';

type AccountRoute = { Params: { service: string; accountId: string } };

const SHOWN_MESSAGE_COUNT = 12;

const commandInput = z.object({
  id: z.string(),
  action: z.enum(['on', 'off', 'brightness', 'scene']),
  brightness: z.number().optional(),
});

export const vendorRoutes: ConsoleRoutes = (app, { stack }) => {
  const getVendor = (service: string): Vendor => stack.vendors[serviceSchema.parse(service)];

  /** Runs `operation` as that account, and turns the server's refusal into a console error. */
  async function runAsAccount({ service, accountId }: AccountRoute['Params'], operation: (vendor: Vendor, account: VendorAccount) => Promise<object | void>): Promise<object> {
    const vendor = getVendor(service);
    const account = vendor.accounts.find(({ id }) => id === accountId);
    if (!account)
      throw new ConsoleError(404, 'account_not_found', `The ${service} stand-in has no account ${accountId}`);
    try {
      return await operation(vendor, account) ?? {};
    }
    catch (error) {
      throw new ConsoleError(409, 'refused', `The server refused the request. ${(error as Error).message}`);
    }
  }

  app.get<{ Params: { service: string } }>('/vendors/:service', ({ params }): VendorView => {
    const { linkUrl, accounts } = getVendor(params.service);
    return {
      linkUrl,
      accounts: accounts.map(({ id, devices, messages }) => ({
        id,
        devices,
        messages: messages.slice(-SHOWN_MESSAGE_COUNT),
      })),
    };
  });
  app.post<AccountRoute>('/vendors/:service/accounts/:accountId/discovery', ({ params }) => runAsAccount(params, (vendor, account) => vendor.discoverDevices(account)));
  app.post<AccountRoute>('/vendors/:service/accounts/:accountId/commands', ({ params, body }) => {
    const command = commandInput.parse(body);
    return runAsAccount(params, (vendor, account) => vendor.sendCommand(account, command));
  });
  app.delete<AccountRoute>('/vendors/:service/accounts/:accountId', ({ params }) => runAsAccount(params, (vendor, account) => vendor.unlinkAccount(account)));
};
