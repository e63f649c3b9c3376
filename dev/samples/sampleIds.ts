import type { Repo } from '../../src/repo/Repo';
import type { LocalDate, Page } from '../../src/types/common';

export const SAMPLE_ROUND_TIME = '06:00';

const FIRST_ROW = { limit: 1 };

/** Records that every generated reserve has from its first day. */
export type SampleIds = Record<
  | 'calfId'
  | 'adultId'
  | 'herd'
  | 'feedingId'
  | 'scheduleId'
  | 'foodId'
  | 'medicineId'
  | 'fenceId'
  | 'rangerId',
  string
>;

export function getFirstRow<Row>({
  rows: [row],
}: Pick<Page<Row>, 'rows'>): Row {
  if (row === undefined) {
    throw new Error('The reserve lacks a record that the samples refer to');
  }
  return row;
}

export async function findSampleIds(
  repo: Repo,
  today: LocalDate,
): Promise<SampleIds> {
  const feeding = getFirstRow(
    await repo.feedingLogs.listRoundPage(
      { dueDate: today, dueTime: SAMPLE_ROUND_TIME },
      FIRST_ROW,
    ),
  );
  const { rows: elephants } = await repo.elephants.listPage({}, { limit: 50 });
  const adult = getFirstRow({
    rows: elephants.filter(({ birthDate }) => birthDate === null),
  });
  const staff = await repo.staff.listAll();
  return {
    calfId: feeding.elephantId,
    adultId: adult.id,
    herd: adult.herd,
    feedingId: feeding.id,
    scheduleId: feeding.scheduleId,
    foodId: feeding.itemId,
    medicineId: getFirstRow(
      await repo.items.listPage({ category: 'medical' }, FIRST_ROW),
    ).id,
    fenceId: getFirstRow(await repo.fences.listPage({}, FIRST_ROW)).id,
    rangerId: getFirstRow({
      rows: staff.filter(({ role }) => role === 'ranger'),
    }).id,
  };
}
