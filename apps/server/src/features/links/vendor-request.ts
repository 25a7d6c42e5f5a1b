import { SECOND } from '@porchlight/contract/limits';

const REQUEST_TIMEOUT = 5 * SECOND;

/** `responseText` is kept out of `message`, which is logged, as a vendor may echo a token. */
export class VendorError extends Error {
  constructor(url: string, readonly status: number, readonly responseText: string) {
    super(`${url} responded with status ${status}`);
  }
}

export function isVendorError(error: unknown, status: number, errorCode = ''): boolean {
  return error instanceof VendorError && error.status === status && error.responseText.includes(errorCode);
}

type VendorRequest = { method?: 'POST' | 'DELETE'; headers?: Record<string, string>; json?: object; form?: Record<string, string> };

/** Returns the response body. Throws a VendorError for any status outside 2xx. */
export async function requestVendor(url: string, { method = 'POST', headers, json, form }: VendorRequest): Promise<string> {
  const response = await fetch(url, {
    method,
    headers: {
      accept: 'application/json',
      ...json && { 'content-type': 'application/json' },
      ...headers,
    },
    body: form
      ? new URLSearchParams(form)
      : JSON.stringify(json),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT),
  });
  const responseText = await response.text();
  if (!response.ok)
    throw new VendorError(url, response.status, responseText);
  return responseText;
}
