import { toQuantityText } from '../../src/rules/fields';
import { toItemValues } from '../../src/rules/inventory';
import * as inventory from '../../src/services/inventory/commands';
import { defineSample, defineSampleOnRecord } from './CommandSample';

const saveItem = defineSample(inventory.saveItem, () => ({
  ...toItemValues(null),
  name: 'Hay',
  unit: 'kg',
  qty: '100',
}));

export const INVENTORY_COMMAND_SAMPLES = {
  saveItem,
  adjustStock: defineSample(inventory.adjustStock, ({ ids }) => ({
    itemId: ids.foodId,
    direction: 'remove' as const,
    qty: '1',
    reason: 'loss' as const,
    note: 'Spilled.',
  })),
  saveStockCount: defineSample(inventory.saveStockCount, async (reserve) => {
    const { id, qty } = await reserve.runRepoJob((repo) =>
      repo.items.get(reserve.ids.foodId),
    );
    return { counts: { [id]: toQuantityText(qty + 1000) } };
  }),
  deleteItem: defineSampleOnRecord(inventory.deleteItem, saveItem),
};
