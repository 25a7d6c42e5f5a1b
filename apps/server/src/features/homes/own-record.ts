// An id from a request counts only within the caller's home.
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from '../../database/connect';
import { and, eq, getTableName } from 'drizzle-orm';
import { found } from '../../http/errors';

type Scope = { tx: Queries; home: { id: string } };
type HomeTable = PgTable & { id: PgColumn; homeId: PgColumn };

export async function findOwn<Table extends HomeTable>({ tx, home }: Scope, table: Table, id: string): Promise<Table['$inferSelect']> {
  const rows = await tx.select().from(table as HomeTable).where(and(eq(table.id, id), eq(table.homeId, home.id)));
  const plural: string = getTableName(table);
  return found(rows, plural.charAt(0).toUpperCase() + plural.slice(1, -1));
}

export async function deleteOwn<Table extends HomeTable>(scope: Scope, table: Table, id: string): Promise<Table['$inferSelect']> {
  const row = await findOwn(scope, table, id);
  await scope.tx.delete(table).where(eq(table.id, id));
  return row;
}
