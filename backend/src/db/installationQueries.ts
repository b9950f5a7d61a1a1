import { sql } from 'kysely';
import type { AlertState, Installation } from '../services/alerts/types';
import type { InstallationRow } from './alertTables';
import type { Db } from './engine';

function installationOf(row: InstallationRow): Installation {
  return {
    key: row.key,
    revision: row.revision,
    following: row.following === null ? null : JSON.parse(row.following),
    journal: JSON.parse(row.journal),
    seenAt: row.seen_at,
  };
}

export function stateColumns({ following, journal }: AlertState) {
  return {
    following: following && JSON.stringify(following),
    journal: JSON.stringify(journal),
  };
}

export async function addInstallation(
  db: Db,
  key: string,
  state: AlertState,
  now: number,
): Promise<void> {
  await db
    .insertInto('installations')
    .values({ key, revision: 0, seen_at: now, ...stateColumns(state) })
    .execute();
}

export async function loadInstallations(
  db: Db,
  keys: string[],
): Promise<Map<string, Installation>> {
  const query = db.selectFrom('installations').where('key', 'in', keys);
  const rows = keys.length > 0 ? await query.selectAll().execute() : [];
  return new Map(rows.map(row => [row.key, installationOf(row)]));
}

/** Locks the row while `edit` runs. Undefined if there is no such row. */
export async function editInstallation(
  transaction: Db,
  key: string,
  now: number,
  edit: (state: AlertState) => AlertState,
): Promise<Installation | undefined> {
  const update = transaction
    .updateTable('installations')
    .where('key', '=', key);
  const row = await update
    .set(eb => ({ revision: eb('revision', '+', 1), seen_at: now }))
    .returningAll()
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const installation = installationOf(row);
  const state = edit(installation);
  await update.set(stateColumns(state)).execute();
  return { ...installation, ...state };
}

/**
 * In one statement, writes each journal whose row has yet to reach its
 * revision, and returns the keys of those.
 */
export async function storeJournals(
  db: Db,
  installations: readonly Installation[],
): Promise<Set<string>> {
  if (installations.length === 0) {
    return new Set();
  }
  // Two processes that lock rows in one order do not deadlock.
  const values = installations
    .toSorted((a, b) => (a.key < b.key ? -1 : 1))
    .map(
      ({ key, revision, seenAt, journal }) =>
        sql`(${key}, ${sql.lit(revision)}, ${sql.lit(seenAt)}, ${JSON.stringify(journal)})`,
    );
  const { rows } = await sql<{ key: string }>`
    with given (id, next, seen, body) as (values ${sql.join(values)})
    update installations set revision = next, seen_at = seen, journal = body
    from given where key = id and revision < next
    returning key`.execute(db);
  return new Set(rows.map(row => row.key));
}

export async function countInstallations(db: Db) {
  const count = db
    .selectFrom('installations')
    .select(({ fn }) => fn.countAll<number>().as('count'));
  const { all, off } = await db
    .selectNoFrom([
      count.as('all'),
      count.where(sql<boolean>`(following is null) = true`).as('off'),
    ])
    .$castTo<{ all: number; off: number }>()
    .executeTakeFirstOrThrow();
  return { installations: all, alertsOn: all - off };
}

/** Looks only at the keys that begin with `prefix`, to keep each step short. */
export async function removeInstallations(
  db: Db,
  prefix: string,
  seenBefore: { alertsOn: number; alertsOff: number },
): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('installations')
    .where('key', '>=', prefix)
    .where('key', '<', `${prefix}g`)
    .where(eb =>
      eb('seen_at', '<', seenBefore.alertsOn).or(
        eb('seen_at', '<', seenBefore.alertsOff).and('following', 'is', null),
      ),
    )
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
