import type { HomeEvent } from '@porchlight/contract/events';
import type { Source } from '@porchlight/contract/values';

/** Who asked: a person in the app, or a linked service by its name. */
export type Origin = { source: Source; userId: string | null; actor: string | null };

export function fromApp({ userId }: { userId: string }): Origin {
  return { source: 'app', userId, actor: null };
}

export function kindOf(source: Source): HomeEvent['kind'] {
  return source === 'voice' || source === 'ifttt'
    ? source
    : 'state';
}
