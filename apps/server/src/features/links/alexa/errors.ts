import type { ControlErrorReason } from '../control-error';
import type { ResponseContent } from './messages';
import * as z from 'zod';
import { ControlError } from '../control-error';
import { AccessTokenError } from '../oauth/tokens';

type ErrorDetails = { type: string; currentDeviceMode?: 'COLOR' | 'OTHER' };

/** A failure that only Alexa's protocol has a name for. */
export class AlexaError extends Error {
  constructor(readonly details: ErrorDetails, message: string, readonly namespace = 'Alexa') {
    super(message);
  }

  toResponseContent(): ResponseContent {
    return {
      namespace: this.namespace,
      name: 'ErrorResponse',
      payload: { ...this.details, message: this.message },
    };
  }
}

const DETAILS_BY_REASON: Record<ControlErrorReason | AccessTokenError['reason'], ErrorDetails> = {
  hubOffline: { type: 'BRIDGE_UNREACHABLE' },
  deviceOffline: { type: 'ENDPOINT_UNREACHABLE' },
  notFound: { type: 'NO_SUCH_ENDPOINT' },
  unsupported: { type: 'INVALID_DIRECTIVE' },
  protected: { type: 'NOT_SUPPORTED_IN_CURRENT_MODE', currentDeviceMode: 'OTHER' },
  outOfRange: { type: 'VALUE_OUT_OF_RANGE' },
  expired: { type: 'EXPIRED_AUTHORIZATION_CREDENTIAL' },
  invalid: { type: 'INVALID_AUTHORIZATION_CREDENTIAL' },
};

/** Null for an unexpected error. */
export function toAlexaError(error: unknown): AlexaError | null {
  if (error instanceof AlexaError)
    return error;
  if (error instanceof ControlError || error instanceof AccessTokenError)
    return new AlexaError(DETAILS_BY_REASON[error.reason], error.message);
  if (error instanceof z.ZodError)
    return new AlexaError({ type: 'INVALID_DIRECTIVE' }, z.prettifyError(error));
  return null;
}
