import type { SampleHome } from './create-sample-home';
import { accountRoutes } from '@porchlight/contract/accounts';
import { captureCode, MAIL_SUBJECTS } from '../mail-codes';
import { addMember } from '../members';
import { ensureAccount } from './create-sample-home';
import { MEMBER_LOGIN } from './sample-data';

/** Requests a new code, because the sign-up mail may have gone to the mailbox of an earlier run. */
async function confirmOwnerEmail({ stack, owner }: SampleHome): Promise<void> {
  const mailFilter = { to: owner.email, subject: MAIL_SUBJECTS.emailConfirmation };
  const code = await captureCode(stack.mailbox, mailFilter, () => owner.call(accountRoutes.requestEmailConfirmation));
  await owner.call(accountRoutes.confirmEmail, {
    body: { code },
  });
}

/** Adds the sample member, and confirms the owner's address because alerts are mailed only to confirmed addresses. */
export async function seedMembers(home: SampleHome): Promise<void> {
  const { stack, owner } = home;
  if (!owner.user.emailConfirmed)
    await confirmOwnerEmail(home);
  await addMember(stack, owner, await ensureAccount(stack, MEMBER_LOGIN));
}
