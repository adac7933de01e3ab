import { sql } from 'drizzle-orm';
import { check } from 'drizzle-orm/sqlite-core';
import type { CheckBuilder } from 'drizzle-orm/sqlite-core';

export const LOCAL_TIME_GLOB = "'[0-2][0-9]:[0-5][0-9]'";

/** A CHECK constraint cannot have bound parameters, so `expression` is plain SQL. */
export function defineCheck(name: string, expression: string): CheckBuilder {
  return check(name, sql.raw(expression));
}

export function defineEnumCheck(
  columnName: string,
  values: readonly (string | number)[],
): CheckBuilder {
  const literals = values.map((value) => (typeof value === 'string' ? `'${value}'` : value));
  return defineCheck(`${columnName}_value`, `${columnName} IN (${literals.join(', ')})`);
}
