// A child process. It adds stock items without end and prints each saved id.
import fs from 'node:fs';
import { createNodeDevice } from '../../../dev/node/createNodeDevice';
import { ManualClock } from '../../../dev/node/ManualClock';
import { toItemValues } from '../../../src/rules/inventory';
import { getSavedValue } from '../../../src/services/command';
import { createServices } from '../../../src/services/createServices';
import { saveItem } from '../../../src/services/inventory/commands';
import { VERIFIED_MANAGER } from '../../../src/types/staff';

async function saveUntilKilled(directory, now) {
  const { storage, runner } = createServices(
    createNodeDevice(directory, new ManualClock(now)),
    {
      onTablesChanged: () => {},
      onAlertPass: () => {},
    },
  );
  await storage.open();
  for (;;) {
    const item = {
      ...toItemValues(null),
      name: 'Hay',
      unit: 'kg',
      qty: '5',
      reorderLevel: '10',
    };
    getSavedValue(await runner.runCommand(VERIFIED_MANAGER, saveItem, item));
    fs.writeSync(1, `${item.id}\n`);
  }
}

void saveUntilKilled(...process.argv.slice(2));
