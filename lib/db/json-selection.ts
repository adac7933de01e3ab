import { getTableName, sql } from 'drizzle-orm';
import type { InferColumnsDataTypes, SQL } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

type ScalarColumn = AnySQLiteColumn<{ dataType: 'string' | 'number' | 'boolean' }>;

function formatJsonValue(column: ScalarColumn): string {
  const columnName = `${getTableName(column.table)}.${column.name}`;
  if (column.dataType !== 'boolean') return columnName;
  return `json(case ${columnName} when 1 then 'true' when 0 then 'false' end)`;
}

/**
 * Selects `columns` as one object. `JSON.parse` builds it in native code, several times as fast as
 * drizzle, which maps each value in JavaScript.
 */
export function selectAsJson<Columns extends Record<string, ScalarColumn>>(
  columns: Columns,
): SQL<InferColumnsDataTypes<Columns>> {
  const members = Object.entries(columns).map(
    ([fieldName, column]) => `'${fieldName}', ${formatJsonValue(column)}`,
  );
  return sql.raw(`json_object(${members.join(', ')})`).mapWith(JSON.parse);
}
