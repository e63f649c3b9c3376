import {
  listAlertGroups,
  listAlertsInGroup,
} from '../../src/services/alerts/queries';
import {
  findItem,
  listStockMovements,
} from '../../src/services/inventory/queries';

/** Every alert of one kind, with groups expanded, newest first. */
export async function listAlerts(reserve, kind) {
  const groups = await reserve.listRows(listAlertGroups, false);
  const members = await Promise.all(
    groups
      .filter((group) => group.kind === kind)
      .map(({ groupId }) => reserve.listRows(listAlertsInGroup, groupId)),
  );
  return members.flat();
}

/** One column of every row of a paged query. */
export async function listColumn(reserve, column, query, ...args) {
  const rows = await reserve.listRows(query, ...args);
  return rows.map((row) => row[column]);
}

/**
 * The quantity in the item's unit. Also asserts that it equals the sum of the
 * movements.
 */
export async function getStock(reserve, { id }) {
  const { qty } = await reserve.runQuery(findItem, id);
  const deltas = await listColumn(reserve, 'delta', listStockMovements, id);
  expect(deltas.reduce((sum, delta) => sum + delta, 0)).toBe(qty);
  return qty / 1000;
}
