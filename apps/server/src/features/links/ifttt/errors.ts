import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, SERVER_FAULT } from '../../../http/errors';
import { ControlError } from '../control-error';
import { AccessTokenError } from '../oauth/tokens';

function getStatusCode(error: FastifyError | Error): number {
  if (error instanceof AccessTokenError)
    return 401;
  if (error instanceof ApiError)
    return error.status;
  return ('statusCode' in error && error.statusCode) || 500;
}

export function sendIftttError(error: FastifyError | Error, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  // IFTTT retries a failed action unless it is marked SKIP, and a retry would switch a device long after the Applet ran.
  if (error instanceof ControlError) {
    return reply.code(400).send({
      errors: [
        { status: 'SKIP', message: error.message },
      ],
    });
  }

  const statusCode = getStatusCode(error);
  if (statusCode < 500) {
    return reply.code(statusCode).send({
      errors: [
        { message: error.message },
      ],
    });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'An IFTTT request failed');
  return reply.code(503).send({
    errors: [
      { message: SERVER_FAULT.message },
    ],
  });
}
