import { customType, uuid } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Ids rise with time, so that they order records by creation and break ties between events. */
export const newId: () => string = v7;

export function primaryId() {
  return uuid().primaryKey().$defaultFn(newId);
}

/** A time, read and written as the API has it: ISO 8601 in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: text => new Date(text).toISOString(),
});
