import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision matches JavaScript's Date, so values survive a round trip in a cursor. */
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });
