import type { Page, PageRequest } from '../../types/common';
import type {
  Elephant,
  ElephantFilter,
  ElephantRecordCounts,
  ElephantSummary,
  HealthStatus,
  Herd,
  IdentityRecord,
} from '../../types/elephants';
import { normalizeIdTag, normalizeText } from '../../utils/text';
import { NAME_COLUMNS } from './nameColumns';
import { type Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Elephant> = {
  name: 'elephant',
  columns: {
    id: 'text',
    name: 'text',
    idTag: 'text',
    sex: 'text',
    birthYear: 'number',
    birthDate: 'text',
    herd: 'text',
    marks: 'text',
    seekCode: 'text',
    motherId: { references: 'elephant' },
    photoUri: 'internal',
    healthStatus: 'text',
    lifeStatus: 'text',
    deceasedOn: 'text',
    lastContactAt: 'instant',
    notes: 'text',
    createdAt: 'instant',
  },
  derivedColumns: {
    ...NAME_COLUMNS,
    idTagKey: { source: 'idTag', compute: normalizeIdTag },
  },
  csv: { fileName: 'elephants' },
};

const SUMMARY_COLUMNS = sql`id, name, idTag, sex, birthYear, birthDate, herd,
  photoUri, healthStatus, lifeStatus, lastContactAt, sortKey`;

const IS_ACTIVE = sql`lifeStatus = 'active'`;

/** Seeks from one herd to the next in the index, skipping their members. */
export const SELECT_HERD_NAMES = sql`
  WITH RECURSIVE herds(value) AS (
    SELECT ''
    UNION ALL
    SELECT (SELECT min(herd) FROM elephant WHERE ${IS_ACTIVE} AND herd > value)
    FROM herds WHERE value IS NOT NULL)
  SELECT value FROM herds WHERE value <> ''`;

export function matchElephant(search: string): Sql {
  return sql`(instr(nameKey, ${normalizeText(search)})
    OR instr(idTagKey, ${normalizeIdTag(search)}))`;
}

export class ElephantRepo extends Table<Elephant> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  findByIdTag(idTag: string): Promise<Elephant | null> {
    return this.selectFirst(sql`
      SELECT ${this.columns} FROM elephant
      WHERE idTagKey = ${normalizeIdTag(idTag)}`);
  }

  listAll(): Promise<Elephant[]> {
    return this.selectAll(sql`SELECT ${this.columns} FROM elephant`);
  }

  listPage(
    { search, sex, herd, healthStatus, lifeStatus }: ElephantFilter,
    request: PageRequest,
  ): Promise<Page<ElephantSummary>> {
    return this.db.selectPage(
      {
        select: sql`SELECT ${SUMMARY_COLUMNS} FROM elephant`,
        where: [
          // A partial index matches only a literal.
          lifeStatus === 'active'
            ? IS_ACTIVE
            : lifeStatus && sql`lifeStatus = ${lifeStatus}`,
          search && matchElephant(search),
          sex && sql`sex = ${sex}`,
          herd && sql`herd = ${herd}`,
          healthStatus && sql`healthStatus = ${healthStatus}`,
        ],
        orderBy: ['sortKey', 'id'],
      },
      request,
    );
  }

  /** Active elephants, longest without contact first. */
  listByLastContact(request: PageRequest): Promise<Page<ElephantSummary>> {
    return this.db.selectPage(
      {
        select: sql`
          SELECT ${SUMMARY_COLUMNS}, coalesce(lastContactAt, '') AS contactKey
          FROM elephant`,
        where: [
          IS_ACTIVE,
          // A row value cannot seek in an index on an expression.
          sql`contactKey >= ${request.cursor?.[0] ?? ''}`,
        ],
        orderBy: ['contactKey', 'id'],
      },
      request,
    );
  }

  /** Active elephants that are not healthy, gravest first. */
  listUnwell(request: PageRequest): Promise<Page<ElephantSummary>> {
    return this.db.selectPage(
      {
        select: sql`
          SELECT ${SUMMARY_COLUMNS},
            instr('critical injured sick monitor', healthStatus) AS severityRank
          FROM elephant`,
        where: [
          IS_ACTIVE,
          sql`healthStatus IN ('critical', 'injured', 'sick', 'monitor')`,
        ],
        orderBy: ['severityRank', 'sortKey', 'id'],
      },
      request,
    );
  }

  listCalves(motherId: string): Promise<ElephantSummary[]> {
    return this.db.selectAll(sql`
      SELECT ${SUMMARY_COLUMNS} FROM elephant
      WHERE motherId = ${motherId} ORDER BY birthYear, birthDate, sortKey`);
  }

  /** The elephant, her mother, her grandmother and so on. */
  listLineageIds(id: string): Promise<string[]> {
    return this.db.selectValues(sql`
      SELECT value FROM (
        WITH RECURSIVE lineage(value) AS (
          SELECT ${id}
          UNION SELECT motherId FROM lineage JOIN elephant ON elephant.id = value)
        SELECT value FROM lineage WHERE value IS NOT NULL)`);
  }

  listHerdMemberIds(herd: string): Promise<string[]> {
    return this.db.selectValues(sql`
      SELECT id AS value FROM elephant WHERE ${IS_ACTIVE} AND herd = ${herd}`);
  }

  /** What the identifier ranks: one narrow row per active elephant. */
  listIdentityRecords(): Promise<IdentityRecord[]> {
    return this.db.selectAll(sql`
      SELECT id, sex, birthYear, seekCode FROM elephant NOT INDEXED WHERE ${IS_ACTIVE}`);
  }

  listHerdNames(): Promise<string[]> {
    return this.db.selectValues(sql`SELECT value FROM (${SELECT_HERD_NAMES})`);
  }

  async countActive(): Promise<number> {
    const { count } = await this.db.selectOne<{ count: number }>(
      sql`SELECT count(*) AS count FROM elephant WHERE ${IS_ACTIVE}`,
    );
    return count;
  }

  listHerds(request: PageRequest): Promise<Page<Herd>> {
    return this.db.selectPage(
      {
        select: sql`
          SELECT herd, herd AS id, herd AS name, count(*) AS elephantCount,
            sum(sex = 'F') AS femaleCount, sum(sex = 'M') AS maleCount,
            sum(healthStatus <> 'healthy') AS unwellCount
          FROM elephant`,
        where: [IS_ACTIVE, sql`herd > ''`],
        groupBy: 'herd',
        orderBy: ['herd'],
      },
      request,
    );
  }

  countRecords(id: string): Promise<ElephantRecordCounts> {
    return this.db.selectOne(sql`
      SELECT
        (SELECT count(*) FROM medicalRecord WHERE elephantId = ${id}) AS medicalRecords,
        (SELECT count(*) FROM feedingSchedule WHERE elephantId = ${id} AND deleted = 0) AS schedules,
        (SELECT count(*) FROM feedingLog WHERE elephantId = ${id}) AS feedings,
        (SELECT count(*) FROM treatmentCourse WHERE elephantId = ${id}) AS courses,
        (SELECT count(*) FROM sighting WHERE elephantId = ${id}) AS sightings,
        (SELECT count(*) FROM incident WHERE elephantId = ${id}) AS incidents,
        (SELECT count(*) FROM task WHERE elephantId = ${id}) AS tasks,
        (SELECT count(*) FROM elephant WHERE motherId = ${id}) AS calves`);
  }

  /** Starts a new alert episode when the status becomes critical. */
  setHealthStatus(id: string, status: HealthStatus): Promise<void> {
    return this.db.execute(sql`
      UPDATE elephant
      SET healthStatus = ${status},
        criticalEpisode = criticalEpisode + ${status === 'critical'}
      WHERE id = ${id} AND healthStatus <> ${status}`);
  }

  /** Recomputes `lastContactAt` from the records that count as contact. */
  refreshLastContact(ids: readonly string[]): Promise<void> {
    const selectLastDone = (table: Sql): Sql => sql`(
      SELECT doneAt FROM ${table}
      WHERE elephantId = elephant.id AND doneAt IS NOT NULL
      ORDER BY dueAt DESC LIMIT 1)`;
    return this.db.execute(sql`
      UPDATE elephant SET lastContactAt = nullif(max(
        coalesce((SELECT max(at) FROM sighting WHERE elephantId = elephant.id), ''),
        coalesce((SELECT max(date) FROM medicalRecord WHERE elephantId = elephant.id), ''),
        coalesce((SELECT max(occurredAt) FROM incident WHERE elephantId = elephant.id), ''),
        coalesce(${selectLastDone(sql`feedingLog`)}, ''),
        coalesce(${selectLastDone(sql`dose`)}, '')), '')
      WHERE id IN ${ids}`);
  }
}
