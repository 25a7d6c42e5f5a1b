import type { AlertOptions } from '@porchlight/contract/alerts';
import type { Role } from '@porchlight/contract/values';
import type { Queries } from '../../database/connect';
import type { Member } from '../access/admit';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../database/prepared';
import { found } from '../../http/errors';
import { users } from '../accounts/tables';
import { memberships } from '../members/tables';
import { alertOptions, DEFAULT_ALERT_OPTIONS } from './tables';

export type Recipient = {
  membershipId: string;
  userId: string;
  role: Role;
  options: AlertOptions;
  /** Null if the address is unconfirmed or the user has turned alert mail off. */
  mailAddress: string | null;
};

const selectMembers = prepared(db => db
  .select({
    membershipId: memberships.id,
    userId: users.id,
    role: memberships.role,
    email: users.email,
    emailVerified: users.emailVerified,
    storedOptions: alertOptions,
  })
  .from(memberships)
  .innerJoin(users, eq(users.id, memberships.userId))
  .leftJoin(alertOptions, eq(alertOptions.membershipId, memberships.id))
  .where(eq(memberships.homeId, sql.placeholder('homeId'))));

export async function listRecipients(db: Queries, homeId: string): Promise<Recipient[]> {
  const rows = await selectMembers(db).execute({ homeId });
  return rows.map(({ email, emailVerified, storedOptions, ...member }) => {
    const options = storedOptions ?? DEFAULT_ALERT_OPTIONS;
    return {
      ...member,
      options,
      mailAddress: emailVerified && options.email
        ? email
        : null,
    };
  });
}

export async function getRecipient(db: Queries, { homeId, userId }: Member): Promise<Recipient> {
  const recipients = await listRecipients(db, homeId);
  return found(recipients.filter(recipient => recipient.userId === userId), 'Member');
}
