import { Zcl, Zdo } from 'zigbee-herdsman';

/** The device answered, and said no. */
export function isRefusal(error: unknown): boolean {
  return error instanceof Zcl.StatusError || error instanceof Zdo.StatusError;
}

export function unlessRefused(error: unknown): void {
  if (!isRefusal(error))
    throw error;
}

/** The frame never left the stick, which says nothing of the device. herdsman gives the status only as text. */
export function isCongestion(error: unknown): boolean {
  return /BUFFER_FULL|MEM_ERROR|NO_RESOURCES|CHANNEL_ACCESS_FAILURE|BUSY/.test(String(error));
}

/** The stick itself left a request unanswered, though its port is still open. */
export function isStickSilent(error: unknown): boolean {
  return /SRSP - .* after \d+ms/.test(String(error));
}
