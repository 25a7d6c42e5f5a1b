import type { Queries } from '../../database/connect';
import { eq } from 'drizzle-orm';
import { found } from '../../http/errors';
import { homes } from '../homes/tables';

export async function getTimeZone(db: Queries, homeId: string): Promise<string> {
  return found(await db.select({ timeZone: homes.timeZone }).from(homes).where(eq(homes.id, homeId)), 'Home').timeZone;
}
