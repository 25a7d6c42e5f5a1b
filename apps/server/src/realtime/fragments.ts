// The Postgres adapter keeps a message of over 8000 bytes in a table for up to a minute, where the ids and names in it
// would outlive a deleted account. Fragments fit in a notification, so nothing is stored.
import { Buffer } from 'node:buffer';
import { LRUCache } from 'lru-cache';

/** `data` is base64, so its length in characters is its size in the notification. */
export type Fragment = { messageId: string; index: number; count: number; data: string };

/** Leaves room for the other fields and the adapter's header. */
const MAX_DATA_LENGTH = 7500;
const MAX_INCOMPLETE_MESSAGES = 1000;

export function splitMessage(messageId: string, message: unknown): Fragment[] {
  const encoded = Buffer.from(JSON.stringify(message)).toString('base64');
  const count = Math.ceil(encoded.length / MAX_DATA_LENGTH);
  return Array.from({ length: count }, (_, index) => ({
    messageId,
    index,
    count,
    data: encoded.slice(index * MAX_DATA_LENGTH, (index + 1) * MAX_DATA_LENGTH),
  }));
}

/** Returns a receiver that accepts fragments in any order, and calls `deliver` with each complete message. */
export function createReassembler<Message>(deliver: (message: Message) => void): (fragment: Fragment) => void {
  const incompleteMessages = new LRUCache<string, Fragment[]>({ max: MAX_INCOMPLETE_MESSAGES });
  return (fragment) => {
    const fragments = incompleteMessages.get(fragment.messageId) ?? [];
    fragments.push(fragment);
    if (fragments.length < fragment.count) {
      incompleteMessages.set(fragment.messageId, fragments);
      return;
    }
    incompleteMessages.delete(fragment.messageId);
    const encoded = fragments.sort((first, second) => first.index - second.index).map(({ data }) => data).join('');
    deliver(JSON.parse(Buffer.from(encoded, 'base64').toString()));
  };
}
