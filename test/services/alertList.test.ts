import { markAlertsRead } from '../../src/services/alerts/commands';
import {
  findAlertSummary,
  listAlertGroups,
} from '../../src/services/alerts/queries';
import { addFedElephant } from '../support/care';
import { START_DATE } from '../support/createTestDevice';
import { listAlerts, listColumn } from '../support/queries';
import { addIncident } from '../support/records';
import { TestReserve } from '../support/TestReserve';

let reserve;

/**
 * A critical incident at 06:00, then a group of two overdue feedings at noon.
 */
beforeEach(async () => {
  reserve = await TestReserve.create();
  await addFedElephant(reserve, { times: ['07:00', '10:00'] });
  await addIncident(reserve, { severity: 'critical' });
  await reserve.openAt(START_DATE, '12:00');
});

function listUnreadKinds() {
  return listColumn(reserve, 'kind', listAlertGroups, true);
}

test('groups are listed newest first', async () => {
  expect(await reserve.listRows(listAlertGroups, false)).toMatchObject([
    { kind: 'overdue_feeding', groupSize: 2 },
    { kind: 'incident', groupSize: 1 },
  ]);
});

test('the summary counts unread alerts and names the most severe', async () => {
  expect(await reserve.runQuery(findAlertSummary)).toMatchObject({
    kind: 'incident',
    unreadCount: 3,
  });
});

test('a group stays unread until each of its alerts is read', async () => {
  const [first, second] = await listAlerts(reserve, 'overdue_feeding');

  await reserve.saveCommand(markAlertsRead, { id: second.id });
  expect(await listUnreadKinds()).toEqual(['overdue_feeding', 'incident']);

  await reserve.saveCommand(markAlertsRead, { id: first.id });
  expect(await listUnreadKinds()).toEqual(['incident']);
});

test('marking a group read leaves the others unread', async () => {
  const [{ groupId }] = await listAlerts(reserve, 'overdue_feeding');

  await reserve.saveCommand(markAlertsRead, { groupId });

  expect(await listUnreadKinds()).toEqual(['incident']);
});

test('alerts marked read stay read while their conditions last', async () => {
  await reserve.saveCommand(markAlertsRead, {});
  await reserve.openAt(START_DATE, '13:00');

  expect(await reserve.runQuery(findAlertSummary)).toBeNull();
});
