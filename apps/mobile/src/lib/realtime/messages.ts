import type { AppMessages } from '@porchlight/contract/app-socket';
import { appMessageSchemas } from '@porchlight/contract/app-socket';
import { useEffect, useEffectEvent } from 'react';

type Handler<Name extends keyof AppMessages> = (message: AppMessages[Name]) => void;

// Subscriptions outlive any one socket: signing in and changing home each open another.
const subscriptions = new Set<{ name: string; handler: (message: never) => void }>();

export function onMessage<Name extends keyof AppMessages>(name: Name, handler: Handler<Name>): () => void {
  const subscription = { name, handler };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

export function useMessage<Name extends keyof AppMessages>(name: Name, handler: Handler<Name>): void {
  const handle = useEffectEvent(handler);
  useEffect(() => onMessage(name, message => handle(message)), [name]);
}

/** A message that this version of the app cannot read is dropped. */
export function deliver(name: string, payload: unknown): void {
  const parsed = Object.hasOwn(appMessageSchemas, name) && appMessageSchemas[name as keyof AppMessages].safeParse(payload);
  if (!parsed || !parsed.success)
    return;
  for (const subscription of [...subscriptions]) {
    if (subscription.name === name)
      subscription.handler(parsed.data as never);
  }
}
