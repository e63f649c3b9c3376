import type { ImportListName } from '../../../types/routes';
import type { ImportList } from '../types';
import { ELEPHANT_LIST } from './elephants';
import { FENCE_LIST } from './fences';
import { ITEM_LIST } from './items';
import { STAFF_LIST } from './staff';

export const IMPORT_LISTS: Record<ImportListName, ImportList> = {
  elephants: ELEPHANT_LIST,
  staff: STAFF_LIST,
  items: ITEM_LIST,
  fences: FENCE_LIST,
};

export const IMPORT_LIST_NAMES = Object.keys(IMPORT_LISTS) as ImportListName[];

export function getFieldLabel(list: ImportList, fieldName: string): string {
  return list.fields[fieldName]?.label ?? '';
}

export function listTemplateHeadings(listName: ImportListName): string[] {
  const list = IMPORT_LISTS[listName];
  return list.templateFields.map((name) => getFieldLabel(list, name));
}
