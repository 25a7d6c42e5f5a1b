import type { PushTokenInput } from '@porchlight/contract/alerts';
import type { Database } from '../../database/connect';
import { eq, or } from 'drizzle-orm';
import { transaction } from '../../database/transaction';
import { pushTokens } from './tables';

/** Replaces the session's previous token, and takes the token from any earlier session on the same phone. */
export function registerPushToken(db: Database, sessionId: string, input: PushTokenInput): Promise<void> {
  return transaction(db, async (tx) => {
    await tx.delete(pushTokens).where(or(eq(pushTokens.sessionId, sessionId), eq(pushTokens.token, input.token)));
    await tx.insert(pushTokens).values({ ...input, sessionId }).onConflictDoNothing();
  });
}
