/**
 * Tables whose size follows the reserve's size. Every other table grows with
 * time.
 */
const BOUNDED_TABLES = [
  'draft',
  'elephant',
  'feedingSchedule',
  'fenceSection',
  'inventoryItem',
  'metadata',
  'reserve',
  'staff',
];

const TABLE_ACCESS_PATTERN = /^(?:SCAN|SEARCH) (\w+)(?:.* INDEX (\w+))?/;

function explainStatement(reserve, text) {
  // An INSERT's plan lists child table scans that run only after a foreign key
  // violation.
  const isInsert = /^\s*INSERT/.test(text);
  reserve.selectRows(`PRAGMA foreign_keys = ${isInsert ? 'OFF' : 'ON'}`);
  const params = Array.from(text.matchAll(/\?/g), () => '');
  const steps = reserve.selectRows(`EXPLAIN QUERY PLAN ${text}`, ...params);
  reserve.selectRows('PRAGMA foreign_keys = ON');
  return steps;
}

function getDefinition(reserve, name = '') {
  const [row] = reserve.selectRows(
    'SELECT sql FROM sqlite_schema WHERE name = ?',
    name,
  );
  return row?.sql ?? '';
}

/** A plan names a table by its alias, if it has one. */
function isGrowingTable(reserve, text, alias) {
  const aliasedNames = Array.from(
    text.matchAll(new RegExp(`(\\w+) AS ${alias}\\b`, 'g')),
    ([, name]) => name,
  );
  return [alias, ...aliasedNames].some(
    (name) =>
      getDefinition(reserve, name).startsWith('CREATE TABLE') &&
      !BOUNDED_TABLES.includes(name),
  );
}

/**
 * The plan steps of the statement `text` that read a whole growing table. A
 * step is bounded by an index range, by a partial index, or by a LIMIT in index
 * order.
 */
export function listUnboundedScans(reserve, text) {
  const steps = explainStatement(reserve, text);
  const unboundedSteps = steps.filter(({ detail, parent }) => {
    const [, alias, indexName] = TABLE_ACCESS_PATTERN.exec(detail) ?? [];
    const siblings = steps
      .filter((step) => step.parent === parent)
      .map((step) => step.detail);
    const isSubquery =
      siblings.includes(`CO-ROUTINE ${alias}`) ||
      siblings.includes(`MATERIALIZE ${alias}`);
    if (!alias || isSubquery || !isGrowingTable(reserve, text, alias)) {
      return false;
    }
    const hasIndexRange =
      detail.includes('?') && !/AUTOMATIC|ANY\(/.test(detail);
    const hasPartialIndex = getDefinition(reserve, indexName).includes('WHERE');
    const needsSort = siblings.some((step) => step.includes('TEMP B-TREE'));
    const stopsAtLimit =
      indexName && !needsSort && /ORDER BY [\w., ]+\s+LIMIT/.test(text);
    return !hasIndexRange && !hasPartialIndex && !stopsAtLimit;
  });
  return unboundedSteps.map(({ detail }) => detail);
}
