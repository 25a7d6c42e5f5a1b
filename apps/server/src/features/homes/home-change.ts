import type { AppMessage } from '@porchlight/contract/app-socket';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { NewEvent } from '../events/store-events';
import type { HomeRow } from './tables';
import { eq } from 'drizzle-orm';
import { isoNow } from '../../context';
import { transaction } from '../../database/transaction';
import { found } from '../../http/errors';
import { eventMessages, storeEvents } from '../events/store-events';
import { refreshConfig } from '../hubs/config';
import { homes } from './tables';

/** One transaction on one home, under that home's lock. What it gathers is told to apps and the hub once it commits. */
export type HomeChange = {
  tx: Queries;
  home: HomeRow;
  now: string;
  /** For the home's open apps, in order. */
  messages: AppMessage[];
  events: NewEvent[];
  /** By event id, the users to whom that event is an alert. */
  alerted: Record<string, string[]>;
  /** Something that people set up has changed, so apps read the home again and the hub gets a new configuration. */
  setupChanged: boolean;
  /** Statements that go to the database together, at the end. */
  writes: (() => Promise<unknown>)[];
  afterCommit: (() => unknown)[];
};

function beginChange(ctx: Context, tx: Queries, home: HomeRow): HomeChange {
  return {
    tx,
    home,
    now: isoNow(ctx),
    messages: [],
    events: [],
    alerted: {},
    setupChanged: false,
    writes: [],
    afterCommit: [],
  };
}

/** Rejects only when every promise has settled, so that none sends a statement after the rollback. */
async function waitForAll(promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

async function finalizeChange(ctx: Context, change: HomeChange): Promise<void> {
  change.messages.push(...eventMessages(change));
  if (change.setupChanged) {
    change.messages.unshift([
      'home:changed',
      { homeId: change.home.id },
    ]);
    await refreshConfig(ctx, change);
  }
  for (const observe of ctx.observers)
    await observe(change);
}

async function announce(ctx: Context, { home, messages, alerted, afterCommit }: HomeChange): Promise<void> {
  if (messages.length > 0)
    await ctx.bus.publish('news', { homeId: home.id, messages, alerted });
  for (const step of afterCommit)
    await step();
}

/** For work that finds, locks or creates its homes itself. It calls `open` with each, and gets that home's change. */
export async function changeHomes<Result>(ctx: Context, work: (tx: Queries, open: (home: HomeRow) => HomeChange) => Promise<Result>): Promise<Result> {
  const changes: HomeChange[] = [];
  const result = await transaction(ctx.db, async (tx) => {
    const result = await work(tx, (home) => {
      const change = beginChange(ctx, tx, home);
      changes.push(change);
      return change;
    });
    const writes = changes.flatMap(change => change.writes).map(write => write());
    await waitForAll([
      ...writes,
      storeEvents(tx, changes.flatMap(change => change.events)),
    ]);
    await waitForAll(changes.map(change => finalizeChange(ctx, change)));
    return result;
  });
  for (const change of changes)
    await announce(ctx, change);
  return result;
}

/** Every edit of what people set up goes through here. The lock makes limits and references hold under concurrent edits. */
export function editHome<Result>(ctx: Context, homeId: string, work: (change: HomeChange) => Promise<Result>): Promise<Result> {
  return changeHomes(ctx, async (tx, open) => {
    const change = open(found(await tx.select().from(homes).where(eq(homes.id, homeId)).for('no key update'), 'Home'));
    change.setupChanged = true;
    return work(change);
  });
}
