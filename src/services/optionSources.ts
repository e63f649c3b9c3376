import { t } from '../i18n';
import { formatQuantity } from '../i18n/format';
import type {
  NamedRecord,
  Page,
  PageRequest,
  RecordOption,
} from '../types/common';
import type { ElephantFilter } from '../types/elephants';
import type { ItemCategory } from '../types/inventory';
import { joinDetails } from '../utils/text';
import type { QueryContext } from './command';

/** What a record picker offers. */
export interface OptionSource {
  emptyMessage: string;
  listOptions(
    context: QueryContext,
    request: PageRequest,
    search: string,
  ): Promise<Page<RecordOption>>;
  /** Also finds deleted records, which old forms still show. */
  listByIds(
    context: QueryContext,
    ids: readonly string[],
  ): Promise<NamedRecord[]>;
}

function toOptionPage<Row extends NamedRecord>(
  { rows, nextCursor }: Page<Row>,
  getDetail: (row: Row) => string,
): Page<RecordOption> {
  return {
    rows: rows.map((row) => ({
      id: row.id,
      name: row.name,
      detail: getDetail(row),
    })),
    nextCursor,
  };
}

export function createElephantOptions(
  filter: ElephantFilter = {},
): OptionSource {
  return {
    emptyMessage: t('elephants.noneToChoose'),
    listOptions: async ({ repo }, request, search) =>
      toOptionPage(
        await repo.elephants.listPage({ ...filter, search }, request),
        ({ idTag, herd, lifeStatus }) =>
          joinDetails(
            idTag,
            herd,
            lifeStatus !== 'active' && t(`enums.lifeStatus.${lifeStatus}`),
          ),
      ),
    listByIds: ({ repo }, ids) => repo.elephants.listByIds(ids),
  };
}

export function createItemOptions(category: ItemCategory): OptionSource {
  const stockLabel = t('inventory.stockLabel');
  return {
    emptyMessage: t('inventory.noneToChoose', {
      category: t(`enums.category.${category}`),
    }),
    listOptions: async ({ repo }, request, search) =>
      toOptionPage(
        await repo.items.listPage({ category, search }, request),
        ({ qty, unit }) => `${stockLabel}: ${formatQuantity(qty, unit)}`,
      ),
    listByIds: ({ repo }, ids) => repo.items.listByIds(ids),
  };
}

export const ELEPHANT_OPTIONS = createElephantOptions();
export const FOOD_OPTIONS = createItemOptions('food');
export const MEDICINE_OPTIONS = createItemOptions('medical');

export const STAFF_OPTIONS: OptionSource = {
  emptyMessage: t('staff.noneToChoose'),
  listOptions: async ({ repo }, request, search) =>
    toOptionPage(
      await repo.staff.listPage({ isActive: true, search }, request),
      ({ role, callSign }) => joinDetails(t(`enums.role.${role}`), callSign),
    ),
  listByIds: ({ repo }, ids) => repo.staff.listByIds(ids),
};

export const FENCE_OPTIONS: OptionSource = {
  emptyMessage: t('fences.noneToChoose'),
  listOptions: async ({ repo }, request, search) =>
    toOptionPage(
      await repo.fences.listPage({ search }, request),
      ({ currentStatus }) => t(`enums.fenceStatus.${currentStatus}`),
    ),
  listByIds: ({ repo }, ids) => repo.fences.listByIds(ids),
};
