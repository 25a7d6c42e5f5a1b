import { homeRoutes } from '@porchlight/contract/homes';
import { setUpHome } from '@porchlight/dev/homes';
import { confirmEmail } from '@porchlight/dev/mail-codes';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

/** A home with two sensors and a light, whose owner has a confirmed address. */
export async function setUpMonitoredHome(stack, plan = {}) {
  const home = await setUpHome(stack, {
    devices: { Door: 'contact', Hall: 'motion', Lamp: 'light' },
    ...plan,
  });
  const { owner, hub, devices } = home;
  await confirmEmail(stack, owner);
  return {
    ...home,
    setMode: mode => owner.call(homeRoutes.change, {
      body: { mode },
    }),
    report: (name, reading) => hub.replay([
      { ieee: devices[name].zigbeeIeee, ...reading },
    ]),
    openAndCloseDoor: (ts?) => hub.replay([true, false].map(value => ({
      ieee: devices.Door.zigbeeIeee,
      attr: 'contactOpen',
      value,
      ts,
    }))),
  };
}

/** Waits for the job queue to drain first, so an empty result means that no mail will come. */
export async function listAlertMail(stack, person, mailbox = stack.mailbox) {
  await expect.poll(() => stack.db.$count(sql`graphile_worker.jobs`), { timeout: 60_000 }).toBe(0);
  return mailbox.messages.filter(mail => mail.to === person.email && mail.text.includes('You get alerts for'));
}

/** Sorted, because the queue sends mail concurrently. */
export async function listAlertHeadings(stack, person) {
  return (await listAlertMail(stack, person)).map(mail => mail.subject.replace(' – Test home', '')).sort();
}
