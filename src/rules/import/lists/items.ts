import { t } from '../../../i18n';
import { listEnumOptions } from '../../../i18n/enumLabels';
import { type InventoryItem, ITEM_CATEGORIES } from '../../../types/inventory';
import { type ItemFields, itemSchema, toItemValues } from '../../inventory';
import type { ImportForm } from '../types';
import {
  defineChoiceField,
  defineField,
  DELETED_FIELD,
  RECORD_ID_FIELD,
} from './commonFields';

export const ITEM_LIST: ImportForm<InventoryItem, ItemFields> = {
  fields: {
    id: RECORD_ID_FIELD,
    name: defineField(
      'text',
      t('common.name'),
      `name, item name, product name, item description, item, stock item,
      product, article, medicine, drug, description`,
    ),
    category: defineChoiceField(
      t('inventory.category'),
      'category, item category, type, item type, kind, group, class',
      listEnumOptions('category', ITEM_CATEGORIES),
      {
        food: 'food, foods, feed, feeds, fodder, forage, supplement, supplements',
        medical: `medical, medicine, medicines, medication, meds, drug, drugs,
          vet, veterinary, medical equipment, medical supplies`,
        supplies: 'supplies, supply, equipment, tools, fuel, general, other',
      },
    ),
    unit: defineField(
      'text',
      t('inventory.unit'),
      'unit, units, uom, unit of measure, measure',
    ),
    qty: {
      ...defineField(
        'number',
        t('common.quantity'),
        `quantity, qty, quantity on hand, qty on hand, stock on hand, on hand,
        quantity in stock, qty in stock, in stock, stock, stock level, balance,
        opening stock, count, amount`,
      ),
      isQuantity: true,
    },
    reorderLevel: {
      ...defineField(
        'number',
        t('inventory.reorderLevel'),
        `reorder level, reorder point, reorder at, reorder, minimum stock,
        min stock, minimum level, min level, min qty, minimum, min`,
      ),
      isQuantity: true,
    },
    expiry: defineField(
      'expiry',
      t('inventory.expiry'),
      'expiry date, expiry, expires, expiration date, expiration, exp date, exp, use by, best before',
    ),
    deleted: DELETED_FIELD,
  },
  exportHeadings: ['reorderLevel', 'deleted'],
  requiredFields: ['unit'],
  keyFields: ['unit', 'expiry'],
  defaults: { category: 'supplies', qty: '0' },
  templateFields: ['name', 'category', 'unit', 'qty', 'reorderLevel', 'expiry'],
  schema: itemSchema,
  toFormValues: (values, existing) => ({
    ...toItemValues(existing),
    ...values,
  }),
};
