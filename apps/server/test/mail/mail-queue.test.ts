import { accountRoutes } from '@porchlight/contract/accounts';
import { HOUR, MINUTE } from '@porchlight/contract/limits';
import { memberRoutes } from '@porchlight/contract/members';
import { setUpHome } from '@porchlight/dev/homes';
import { extractCode } from '@porchlight/dev/mail-codes';
import { startMailbox } from '@porchlight/dev/mailbox';
import { signUp } from '@porchlight/dev/people';
import { startStack } from '@porchlight/dev/stack';
import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { listMailJobs } from '../support/tables';

let stack;

// Every test starts with the SMTP server down.
beforeEach(async () => {
  stack = await startStack();
  await stack.mailbox.close();
});

afterEach(async () => {
  vi.useRealTimers();
  await stack.close();
});

function rescheduleFailedJobs(delay) {
  return stack.db.execute(sql`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where last_error is not null), run_at => now() + ${delay}::interval)`);
}

/** Also postpones their retries, so that no job is running while the test continues. */
async function waitForFailedJobs(jobCount) {
  await expect.poll(async () => (await rescheduleFailedJobs('1 hour')).rowCount).toBe(jobCount);
}

/** Restarts the SMTP server, runs the pending retries now, and returns what was delivered. */
async function recoverSmtpServer() {
  const mailbox = await startMailbox({
    port: Number(new URL(stack.mailbox.url).port),
  });
  onTestFinished(mailbox.close);
  await rescheduleFailedJobs('0');
  await expect.poll(() => listMailJobs(stack)).toEqual([]);
  return mailbox.messages;
}

it('delivers queued mail after an SMTP outage and a server restart', async () => {
  const { email } = await signUp(stack);
  await waitForFailedJobs(1);
  await stack.stopServer();
  await stack.startServer();
  expect(await recoverSmtpServer()).toMatchObject([
    { to: email, subject: 'Confirm your e-mail address' },
  ]);
});

it('retries within 3 minutes however long the SMTP outage has lasted', async () => {
  await signUp(stack);
  await waitForFailedJobs(1);
  await stack.setClock(stack.clock.now() + MINUTE);
  const selectJobsDueSoon = () => stack.db.execute(sql`select from graphile_worker.jobs where run_at <= now() + interval '3 minutes'`);
  await expect.poll(selectJobsDueSoon).toMatchObject({ rowCount: 1 });
});

it('stores neither the address nor the code in a job row', async () => {
  const { email } = await signUp(stack);
  await waitForFailedJobs(1);
  const { rows } = await stack.db.execute(sql`select * from graphile_worker._private_jobs`);
  const [mail] = await recoverSmtpServer();
  expect(JSON.stringify(rows)).not.toContain(email);
  expect(JSON.stringify(rows)).not.toContain(extractCode(mail));
});

it('discards mail whose code has expired', async () => {
  const person = await signUp(stack);
  await person.call(accountRoutes.requestPasswordReset, {
    body: { email: person.email },
  });
  await waitForFailedJobs(2);
  vi.setSystemTime(Date.now() + 2 * HOUR);
  expect(await recoverSmtpServer()).toMatchObject([
    { subject: 'Confirm your e-mail address' },
  ]);
});

it('discards queued mail to a deleted account only', async () => {
  const [deleted, remaining] = await Promise.all([
    signUp(stack),
    signUp(stack),
  ]);
  await waitForFailedJobs(2);
  await deleted.call(accountRoutes.remove, {
    body: { password: deleted.password },
  });
  expect(await recoverSmtpServer()).toMatchObject([
    { to: remaining.email },
  ]);
});

it('discards queued mail about a home when its recipient is removed from it', async () => {
  const [{ owner }, invitee] = await Promise.all([
    setUpHome(stack),
    signUp(stack),
  ]);
  const { id } = await owner.call(memberRoutes.invite, {
    body: { invitedEmail: invitee.email },
  });
  await waitForFailedJobs(3);
  await owner.call(memberRoutes.remove, {
    params: { id },
  });
  const messages = await recoverSmtpServer();
  expect(messages.filter(mail => mail.to === invitee.email)).toMatchObject([
    { subject: 'Confirm your e-mail address' },
  ]);
});
