import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { Context } from '../../../context';
import type { PasswordVersion } from '../../accounts/password-version';
import type { ServiceConfigs } from '../service-config';
import type { AuthorizationRequest } from './authorization-request';
import OAuth2Server from '@node-oauth/oauth2-server';
import { accountRoutes } from '@porchlight/contract/accounts';
import { LINKED_SERVICES_PATH } from '@porchlight/contract/links';
import * as z from 'zod';
import { ApiError, forbidden, invalid, SERVER_FAULT } from '../../../http/errors';
import { readInput } from '../../../http/read-input';
import { isCurrentPassword } from '../../accounts/password-version';
import { closeSession, createSignIn } from '../../accounts/sign-in';
import { listOwnedHomes } from '../owned-homes';
import { PROTOCOL_ROUTE } from '../protocol-route';
import { parseAuthorizationRequest } from './authorization-request';
import { sendFailurePage, sendHomeSelectionPage, sendSignInPage } from './consent-pages';
import { issueTicket, verifyTicket } from './sign-in-ticket';

const EXPIRED_PAGE_MESSAGE = 'This page has expired. Sign in again.';

const formSchema = z.object({
  email: z.string(),
  password: z.string(),
  ticket: z.string(),
  homeId: z.string(),
}).partial();
type Submission = { request: AuthorizationRequest; form: z.infer<typeof formSchema>; ip: string };

export function addAuthorizationEndpoint(http: FastifyInstance, ctx: Context, { oauth, configs }: { oauth: OAuth2Server; configs: ServiceConfigs }): void {
  const signIn = createSignIn(ctx);

  async function authenticateUser({ request, form, ip }: Submission): Promise<PasswordVersion> {
    if (form.ticket) {
      const passwordVersion = await verifyTicket(ctx, form.ticket, request.client_id);
      if (!passwordVersion)
        throw invalid(EXPIRED_PAGE_MESSAGE);
      return passwordVersion;
    }
    const { session, passwordVersion } = await signIn(readInput(accountRoutes.signIn.body, form), ip);
    // Only the password check is needed, not the app session that it opens.
    await closeSession(ctx, session);
    return passwordVersion;
  }

  /** Returns the vendor's redirect URI, with either a code or an OAuth error. */
  async function issueCode(query: AuthorizationRequest, membershipId: string): Promise<string> {
    const response = new OAuth2Server.Response();
    try {
      await oauth.authorize(new OAuth2Server.Request({ method: 'GET', headers: {}, query }), response, {
        authenticateHandler: {
          handle: () => ({ membershipId }),
        },
      });
    }
    catch (error) {
      if (error instanceof OAuth2Server.ServerError)
        throw error.inner ?? error;
    }
    return response.get('location');
  }

  async function handleSubmission(submission: Submission, reply: FastifyReply): Promise<FastifyReply> {
    const { request, form } = submission;
    const passwordVersion = await authenticateUser(submission);
    const homes = await listOwnedHomes(ctx.db, passwordVersion.userId);
    if (homes.length === 0)
      throw forbidden('owner_only', 'Only the owner of a home can link it. Sign in with the owner\'s account.');

    const home = form.homeId || homes.length > 1
      ? homes.find(({ id }) => id === form.homeId)
      : homes[0];
    if (!home)
      return sendHomeSelectionPage(reply, request, { homes, ticket: form.ticket || await issueTicket(ctx, passwordVersion, request.client_id) });

    const redirectUrl = await issueCode(request, home.membershipId);
    // A concurrent reset may have missed the new code, which is useless as long as it is not disclosed.
    if (!await isCurrentPassword(ctx.db, passwordVersion))
      throw invalid(EXPIRED_PAGE_MESSAGE);
    return reply.redirect(redirectUrl, 303);
  }

  const routeOptions = {
    ...PROTOCOL_ROUTE,
    // A vendor's website opens this page in a pop-up, and Helmet's policy would cut it off from its opener.
    async onSend(_request: unknown, reply: FastifyReply) {
      reply.header('cross-origin-opener-policy', 'unsafe-none');
    },
    errorHandler(err: FastifyError | ApiError, _request: unknown, reply: FastifyReply) {
      const statusCode = err instanceof ApiError
        ? err.status
        : err.statusCode ?? 500;
      if (statusCode >= 500)
        ctx.log.error({ err }, 'An authorization request failed');
      const message = statusCode >= 500
        ? SERVER_FAULT.message
        : 'This request is not valid. Start again from the app of the service that you want to link.';
      return sendFailurePage(reply.code(statusCode), { message, appUrl: `${ctx.settings.APP_URL}${LINKED_SERVICES_PATH}` });
    },
  };

  http.get('/oauth/authorize', routeOptions, ({ query }, reply) => sendSignInPage(reply, parseAuthorizationRequest(query, configs)));

  http.post('/oauth/authorize', routeOptions, async ({ query, body, ip }, reply) => {
    const request = parseAuthorizationRequest(query, configs);
    const form = readInput(formSchema, body);
    try {
      return await handleSubmission({ request, form, ip }, reply);
    }
    catch (error) {
      if (!(error instanceof ApiError))
        throw error;
      return sendSignInPage(reply, request, { email: form.email, error: error.reply });
    }
  });
}
