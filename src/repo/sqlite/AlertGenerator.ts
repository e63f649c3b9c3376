import type { AlertCutoffs, AlertKind } from '../../types/alerts';
import { createId } from '../../utils/ids';
import { ALERT_SOURCES } from './alertSources';
import { joinConditions, joinSql, Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';

const ALERT_KINDS = Object.keys(ALERT_SOURCES) as AlertKind[];

/** INDEXED BY makes SQLite refuse the statement if the index stops matching. */
function getIndexedTable(kind: AlertKind): Sql {
  return new Sql(`${ALERT_SOURCES[kind].table} INDEXED BY unalerted_${kind}`);
}

function matchUnalerted(kind: AlertKind, cutoffs: AlertCutoffs): Sql {
  const { condition, marker, episode, matchCutoff } = ALERT_SOURCES[kind];
  return joinConditions([
    new Sql(`${condition} AND ${marker} IS NOT ${episode}`),
    matchCutoff?.(cutoffs),
  ]);
}

/** Turns the rows described by `ALERT_SOURCES` into alerts. */
export class AlertGenerator {
  constructor(private readonly db: SqlExecutor) {}

  /** One index probe per kind, whatever the size of the tables. */
  listPendingKinds(cutoffs: AlertCutoffs): Promise<AlertKind[]> {
    const probes = ALERT_KINDS.map(
      (kind) => sql`
        SELECT ${kind} AS value WHERE EXISTS (
          SELECT 1 FROM ${getIndexedTable(kind)} WHERE ${matchUnalerted(kind, cutoffs)})`,
    );
    return this.db.selectValues(joinSql(probes, ' UNION ALL '));
  }

  /** `messages` maps each variant of the kind to its text. */
  async insertPending(
    kind: AlertKind,
    cutoffs: AlertCutoffs,
    messages: Record<string, string>,
  ): Promise<void> {
    const source = ALERT_SOURCES[kind];
    const dedupeKey = source.dedupeKey ?? `id || ':' || ${source.episode}`;
    // The ids of one pass are one uuid whose last digits count upwards.
    const idFormat = `${createId().slice(0, -6)}%06x`;
    await this.db.execute(sql`
      INSERT INTO alert (id, groupId, groupSize, kind, createdAt,
        refId, message, subject, priority, dedupeKey)
      SELECT printf(${idFormat}, position),
        printf(${idFormat}, iif(${source.isGrouped}, 1, position)),
        iif(${source.isGrouped}, iif(position = 1, rowCount, NULL), 1),
        ${kind}, ${cutoffs.now}, refId, message, subject, priority, candidateKey
      FROM (
        SELECT row_number() OVER () AS position, count(*) OVER () AS rowCount,
          ${new Sql(source.refId ?? 'id')} AS refId,
          ${JSON.stringify(messages)} ->> ${source.selectVariant?.(cutoffs) ?? 'default'} AS message,
          ${new Sql(source.subject)} AS subject,
          ${new Sql(source.priority)} AS priority,
          ${kind} || ':' || ${new Sql(dedupeKey)} AS candidateKey
        FROM ${getIndexedTable(kind)}
        WHERE ${matchUnalerted(kind, cutoffs)} AND ${new Sql(source.filter ?? '1')}
          AND NOT EXISTS (SELECT 1 FROM alert WHERE dedupeKey = candidateKey))
      WHERE true
      ON CONFLICT (dedupeKey) DO NOTHING`);
    await this.db.execute(sql`
      UPDATE ${getIndexedTable(kind)}
      SET ${new Sql(`${source.marker} = ${source.episode}`)}
      WHERE ${matchUnalerted(kind, cutoffs)}`);
  }

  /**
   * Clears the marker of rows that a fast clock made look due, and returns the
   * dedupe keys of their alerts.
   */
  async unmarkPremature(cutoffs: AlertCutoffs): Promise<string[]> {
    const keys: string[][] = [];
    for (const kind of ALERT_KINDS) {
      const { table, marker, dedupeKey, matchCutoff } = ALERT_SOURCES[kind];
      if (matchCutoff) {
        const condition = sql`${new Sql(`${marker} = ${ALERT_SOURCES[kind].episode}`)}
          AND NOT (${matchCutoff(cutoffs)})`;
        keys.push(
          await this.db.selectValues(sql`
            SELECT ${kind} || ':' || ${new Sql(dedupeKey ?? `id || ':' || ${marker}`)} AS value
            FROM ${new Sql(table)} WHERE ${condition}`),
        );
        await this.db.execute(
          sql`UPDATE ${new Sql(`${table} SET ${marker}`)} = NULL WHERE ${condition}`,
        );
      }
    }
    return keys.flat();
  }
}
