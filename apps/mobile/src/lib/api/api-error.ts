import type { ErrorReply } from '@porchlight/contract/route';

export const UNREACHABLE = 'unreachable';

/** Its message is always fit to show. Without a reply, the status is 0. */
export class ApiError extends Error {
  readonly code: string;
  readonly field: string | undefined;
  readonly status: number;

  constructor({ code, message, field }: ErrorReply['error'], status: number) {
    super(message);
    this.code = code;
    this.field = field;
    this.status = status;
  }
}
