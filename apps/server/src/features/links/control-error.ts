export type ControlErrorReason = 'hubOffline' | 'deviceOffline' | 'notFound' | 'unsupported' | 'protected' | 'outOfRange';

/** Why a linked service's request failed, in terms that each vendor's protocol can translate. Users may see `message`. */
export class ControlError extends Error {
  constructor(readonly reason: ControlErrorReason, message: string) {
    super(message);
  }
}
