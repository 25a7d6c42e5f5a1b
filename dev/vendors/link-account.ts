import type { Login } from '../people';
import type { Vendor, VendorAccount } from './vendor';

/** Does a browser's part of account linking, for the owner of exactly one home. */
export async function linkAccount(vendor: Vendor, { email, password }: Login): Promise<VendorAccount> {
  const consentPage = await fetch(vendor.linkUrl);
  const resultPage = await fetch(consentPage.url, {
    method: 'POST',
    body: new URLSearchParams({ email, password }),
  });
  const account = vendor.accounts.find(({ id }) => id === resultPage.headers.get('x-account-id'));
  if (!account)
    throw new Error(`Account linking ended with status ${resultPage.status}: ${await resultPage.text()}`);
  return account;
}
