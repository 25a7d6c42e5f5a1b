import { hash } from 'node:crypto';
import { setUpHome } from '@porchlight/dev/homes';

export const VERIFIER = 'v'.repeat(43);
export const PKCE_QUERY = {
  code_challenge: hash('sha256', VERIFIER, 'base64url'),
  code_challenge_method: 'S256',
};

export const readText = async response => (await response).text();
export const getRedirectQuery = response => Object.fromEntries(new URL(response.headers.get('location')).searchParams);
export const extractTicket = page => /name="ticket" value="([^"]+)"/.exec(page)[1];

/** The single steps of account linking, as the client `ifttt` unless a request overrides it. */
export function createOAuthRequests(stack) {
  const { ifttt } = stack.vendors;

  function buildAuthorizeUrl(query = {}) {
    const defaults = {
      client_id: 'ifttt',
      redirect_uri: ifttt.redirectUri,
      response_type: 'code',
      scope: 'ifttt',
      state: 'a+b/c=',
    };
    return `${stack.url}/oauth/authorize?${new URLSearchParams({
      ...defaults,
      ...query,
    })}`;
  }

  function submitForm(form, query) {
    return fetch(buildAuthorizeUrl(query), {
      method: 'POST',
      body: new URLSearchParams(form),
      redirect: 'manual',
    });
  }

  const submitLogin = ({ email, password }, query) => submitForm({ email, password }, query);

  /** Signs in a new owner of two homes. `form` selects the second home. */
  async function openHomeSelection() {
    const { owner } = await setUpHome(stack);
    const { homeId } = await setUpHome(stack, { owner });
    return {
      owner,
      form: {
        homeId,
        ticket: extractTicket(await readText(submitLogin(owner))),
      },
    };
  }

  async function requestToken(form) {
    const response = await fetch(`${stack.url}/oauth/token`, {
      method: 'POST',
      body: new URLSearchParams({ client_id: 'ifttt', client_secret: ifttt.clientSecret, ...form }),
    });
    return {
      status: response.status,
      ...await response.json(),
    };
  }

  function exchangeCode(code, form) {
    return requestToken({
      grant_type: 'authorization_code',
      code,
      redirect_uri: ifttt.redirectUri,
      ...form,
    });
  }

  return {
    buildAuthorizeUrl,
    submitForm,
    submitLogin,
    openHomeSelection,
    requestToken,
    exchangeCode,
  };
}
