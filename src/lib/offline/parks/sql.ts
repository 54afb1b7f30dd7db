import type { SqlValue } from '@/lib/device/database';

/** A piece of SQL with the values of its `?` placeholders. */
export interface Clause {
  sql: string;
  params: SqlValue[];
}

export function createClause(sql: string, ...params: SqlValue[]): Clause {
  return { sql, params };
}

/** True when `clauses` is empty. */
export function joinWithAnd(clauses: Clause[]): Clause {
  return joinClauses(clauses, ' AND ', '1');
}

/** False when `clauses` is empty. */
export function joinWithOr(clauses: Clause[]): Clause {
  return joinClauses(clauses, ' OR ', '0');
}

function joinClauses(clauses: Clause[], operator: string, emptySql: string): Clause {
  return {
    sql: `(${clauses.map(({ sql }) => sql).join(operator) || emptySql})`,
    params: clauses.flatMap(({ params }) => params),
  };
}
