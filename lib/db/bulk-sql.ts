// These helpers bind a whole list as one JSON parameter. That avoids SQLite's limit on parameters,
// and drizzle's cost per parameter, which would dominate a large import or restore.
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Orm, Statement } from '@/lib/db/database';

const ROWS_PER_STATEMENT = 1000;

export function matchAnyValue(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

function buildBulkInserts<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferSelect'][],
  conflictClause: string,
): Statement[] {
  const columns = getTableColumns<SQLiteTable>(table);
  const fieldNames = Object.keys(columns);
  const columnList = Object.values(columns)
    .map((column) => column.name)
    .join(', ');
  const valueList = fieldNames.map((_, index) => `tuple ->> ${index}`).join(', ');

  const statements: Statement[] = [];
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const tuples = rows
      .slice(offset, offset + ROWS_PER_STATEMENT)
      .map((row) => fieldNames.map((fieldName) => row[fieldName]));
    // Materializing parses each tuple once, not once per column.
    // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
    statements.push(
      orm.run(sql`insert into ${table} (${sql.raw(columnList)})
        with tuples as materialized
          (select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)}))
        select ${sql.raw(valueList)} from tuples where true ${sql.raw(conflictClause)}`),
    );
  }
  return statements;
}

/** Fails if a row conflicts with a stored row. */
export function buildInserts<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferSelect'][],
): Statement[] {
  return buildBulkInserts(orm, table, rows, '');
}

/** Skips each row that conflicts with a stored row. */
export function buildInsertsIfAbsent<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferSelect'][],
): Statement[] {
  return buildBulkInserts(orm, table, rows, 'on conflict do nothing');
}

/** Overwrites each stored row that has the same `keyColumn` value. */
export function buildUpserts<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferSelect'][],
  keyColumn: SQLiteColumn,
): Statement[] {
  const assignments = Object.values(getTableColumns<SQLiteTable>(table))
    .filter((column) => column !== keyColumn)
    .map((column) => `${column.name} = excluded.${column.name}`);
  const conflictClause = `on conflict (${keyColumn.name}) do update set ${assignments.join(', ')}`;
  return buildBulkInserts(orm, table, rows, conflictClause);
}
