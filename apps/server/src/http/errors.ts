import type { ErrorReply } from '@porchlight/contract/route';

/** A refusal whose message is fit to show to the person. */
export class ApiError extends Error {
  /** Seconds, for the Retry-After header. */
  retryAfter?: number;

  constructor(readonly status: number, readonly reply: ErrorReply['error']) {
    super(reply.message);
  }
}

export function invalid(message: string, field?: string): ApiError {
  return new ApiError(400, { code: 'invalid', message, field });
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, { code: 'unauthorized', message: 'Sign in to continue' });
}

export function forbidden(code: string, message: string): ApiError {
  return new ApiError(403, { code, message });
}

export function conflict(code: string, message: string): ApiError {
  return new ApiError(409, { code, message });
}

export function limitReached(limit: number, things: string): ApiError {
  return conflict('limit_reached', `A home can have at most ${limit} ${things}`);
}

/** The first row. Another home's record is not found either, so that its id reveals nothing. */
export function found<Row>([row]: (Row | undefined)[], thing: string): Row {
  if (!row)
    throw new ApiError(404, { code: 'not_found', message: `${thing} not found` });
  return row;
}

export const SERVER_FAULT = { code: 'server_error', message: 'Something went wrong on the server. Try again.' };

export function byId<Row extends { id: string }>(rows: Row[], id: string, thing: string): Row {
  return found([
    rows.find(row => row.id === id),
  ], thing);
}
