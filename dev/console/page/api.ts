import type { ErrorReply } from '@porchlight/contract/route';

/** `acted` follows each action, with its error's message or null. */
export const actions = new EventTarget();

async function request<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
  const response = await fetch(path, {
    method,
    body: JSON.stringify(body),
  }).catch(() => {
    throw new Error('The console has stopped. Start it again with npm run dev.');
  });
  const reply: unknown = await response.json();
  if (!response.ok)
    throw new Error((reply as ErrorReply).error.message);
  return reply as Reply;
}

export function read<Reply>(path: string): Promise<Reply> {
  return request('GET', path);
}

/** Does something, then redraws the page. A failure is shown, and answers undefined. */
export async function act<Reply>(method: 'POST' | 'PUT' | 'PATCH' | 'DELETE', path: string, body?: unknown): Promise<Reply | undefined> {
  let failure: string | null = null;
  const reply = await request<Reply>(method, path, body).catch((error: Error) => void (failure = error.message));
  actions.dispatchEvent(new CustomEvent('acted', { detail: failure }));
  return reply;
}

/** A form's submit handler, given its fields by name. */
export function submitted(handle: (fields: Record<string, string>) => unknown): (event: SubmitEvent) => void {
  return (event) => {
    event.preventDefault();
    handle(Object.fromEntries(new FormData(event.target as HTMLFormElement)) as Record<string, string>);
  };
}
