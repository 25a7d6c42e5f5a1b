import type { ErrorReply, Route, RouteInput, RouteReply } from '@porchlight/contract/route';
import type { Listener } from './listener';
import { errorReplySchema, HOME_HEADER } from '@porchlight/contract/route';
import { listen } from './listener';

type AnyInput = { params?: Record<string, unknown>; query?: Record<string, unknown>; body?: unknown };
type InputOf<R extends Route> = keyof RouteInput<R> extends never ? [] : [input: RouteInput<R>];

export type Client = {
  /** Answers with the reply, checked against the contract. A refusal rejects with `{status, code, message, field}`. */
  call: <R extends Route>(route: R, ...input: InputOf<R>) => Promise<RouteReply<R>>;
  /** Sends anything, and answers with whatever came back. */
  attempt: (route: Pick<Route, 'method' | 'url'>, input?: AnyInput) => Promise<{ status: number; body: unknown }>;
  /** Opens the app's socket. */
  listen: () => Promise<Listener>;
};

export class Refusal extends Error {
  readonly code: string;
  readonly field?: string;

  constructor(readonly status: number, { error }: ErrorReply) {
    super(error.message);
    this.code = error.code;
    this.field = error.field;
  }
}

function pathOf(template: string, { params = {}, query = {} }: AnyInput): string {
  const path = template.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined)
      search.set(name, String(value));
  }
  return search.size > 0
    ? `${path}?${search}`
    : path;
}

/** Calls the API by the contract's routes, as the holder of `token`. */
export function createClient(serverUrl: string, { token, homeId }: { token?: string; homeId?: string } = {}): Client {
  const attempt: Client['attempt'] = async ({ method, url }, input = {}) => {
    const response = await fetch(serverUrl + pathOf(url, input), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(homeId && { [HOME_HEADER]: homeId }),
        ...(input.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(input.body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJson && text
        ? JSON.parse(text)
        : text || undefined,
    };
  };

  async function call<R extends Route>(route: R, ...[input]: InputOf<R>): Promise<RouteReply<R>> {
    const { status, body } = await attempt(route, input as AnyInput | undefined);
    if (status >= 400)
      throw new Refusal(status, errorReplySchema.parse(body));
    return route.response?.parse(body) as RouteReply<R>;
  }

  return {
    call,
    attempt,
    listen: () => listen(serverUrl, { token, homeId }),
  };
}
