import type { Route, RouteInput, RouteReply } from '@porchlight/contract/route';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { SECOND } from '@porchlight/contract/limits';
import { errorReplySchema, HOME_HEADER } from '@porchlight/contract/route';
import axios from 'axios';
import { toast } from '@/components/ui';
import { i18n } from '@/lib/i18n';
import { getServices } from '@/lib/services';
import { changeSession, endSession } from '@/lib/session';
import { useReach } from '@/stores/connection-store';
import { useSession } from '@/stores/session-store';
import { ApiError, UNREACHABLE } from './api-error';

const READ_TIMEOUT = 5 * SECOND;
const WRITE_TIMEOUT = 15 * SECOND;

const client = axios.create({ validateStatus: null });

type Parts = { params?: Record<string, string>; query?: unknown; body?: unknown; timeout?: number };
type Input<R extends Route> = RouteInput<R> & { timeout?: number };

/** The input may be left out for a route that takes none. */
type Arguments<R extends Route> = keyof RouteInput<R> extends never ? [input?: Input<R>] : [input: Input<R>];

async function exchange(request: AxiosRequestConfig): Promise<AxiosResponse<unknown> | null> {
  const attempt = () => client.request<unknown>(request).catch(() => null);
  const reply = await attempt();
  return request.method === 'GET' && (!reply || reply.status >= 500)
    ? attempt()
    : reply;
}

function errorOf(reply: AxiosResponse<unknown> | null): ApiError {
  // Anything but our own error is a proxy or a captive portal answering in the server's place.
  const refusal = errorReplySchema.safeParse(reply?.data).data?.error;
  return new ApiError(refusal ?? {
    code: UNREACHABLE,
    message: i18n.t('shell:errors.unreachable'),
  }, reply?.status ?? 0);
}

async function actOn(error: ApiError): Promise<void> {
  if (error.code === UNREACHABLE) {
    useReach.setState({ server: 'serverUnreachable' });
  }
  else if (error.status === 401) {
    toast.info(i18n.t('shell:sessionEnded'));
    await endSession();
  }
  else if (error.code === 'not_a_member' && useSession.getState().homeId !== null) {
    toast.info(i18n.t('shell:membershipEnded'));
    changeSession({ homeId: null });
  }
}

export async function call<R extends Route>(route: R, ...[input]: Arguments<R>): Promise<RouteReply<R>> {
  const { params, query, body, timeout } = (input ?? {}) as Parts;
  const { token, homeId } = useSession.getState();
  const signed = route.access !== 'public' && token !== null;
  const reply = await exchange({
    baseURL: getServices().serverUrl,
    method: route.method,
    url: route.url.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? '')),
    params: query,
    data: body,
    headers: {
      // axios would call a POST without a body a form, which the server refuses.
      'Content-Type': body !== undefined && 'application/json',
      ...(signed && { Authorization: `Bearer ${token}`, [HOME_HEADER]: homeId }),
    },
    timeout: timeout ?? (route.method === 'GET'
      ? READ_TIMEOUT
      : WRITE_TIMEOUT),
  });

  if (reply && reply.status >= 200 && reply.status < 300) {
    const parsed = route.response?.safeParse(reply.data);
    if (parsed?.success === false) {
      throw new ApiError({
        code: 'bad_reply',
        message: i18n.t('shell:errors.badReply'),
      }, reply.status);
    }
    return parsed?.data as RouteReply<R>;
  }

  const error = errorOf(reply);
  const session = useSession.getState();
  if (signed && session.token === token && session.homeId === homeId)
    await actOn(error);
  throw error;
}
