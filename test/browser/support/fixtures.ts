import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import {
  generateReserve,
  STRICT_LISTENER,
} from '../../../dev/demo/generateReserve';
import { RESERVE_SIZES } from '../../../dev/demo/sizes';
import { createNodeDevice } from '../../../dev/node/createNodeDevice';
import { ManualClock } from '../../../dev/node/ManualClock';
import { createServices } from '../../../src/services/createServices';
import { createBackup } from '../../../src/services/storage/createBackup';
import { VERIFIED_MANAGER } from '../../../src/types/staff';
import { toInstant } from '../../../src/utils/dates';
import { AppDriver, TODAY } from './AppDriver';

/** 30 calves, 40 rangers, 24 fence sections and 30 days. */
const FULL_SIZE = {
  ...RESERVE_SIZES.demo,
  staffCount: 41,
  dayCount: 30,
  activity: 1,
};

/** The 09:00 round is due and not yet logged. */
const FULL_RESERVE_TIME = '09:05';

export async function openNodeServices(directory) {
  const services = createServices(
    createNodeDevice(
      directory,
      new ManualClock(toInstant(TODAY, FULL_RESERVE_TIME)),
    ),
    STRICT_LISTENER,
  );
  await services.storage.open();
  return services;
}

export const test = base.extend({
  /**
   * A fresh install. A console error or a request to another origin fails the
   * test.
   */
  freshApp: async ({ page, context, baseURL }, provide) => {
    const problems = [];
    page.on(
      'console',
      (message) => message.type() === 'error' && problems.push(message.text()),
    );
    page.on('pageerror', (error) => problems.push(error.message));
    context.on(
      'request',
      (request) =>
        new URL(request.url()).origin !== baseURL &&
        problems.push(request.url()),
    );
    await provide(new AppDriver(page));
    expect(problems).toEqual([]);
  },

  /** An empty reserve at 06:00, with the manager unlocked on the Dashboard. */
  app: async ({ freshApp }, provide) => {
    await freshApp.completeFirstRun();
    await provide(freshApp);
  },

  fullBackupPath: [
    async ({ browserName }, provide) => {
      const directory = mkdtempSync(join(tmpdir(), `tuskline-${browserName}-`));
      const services = await openNodeServices(directory);
      await generateReserve(
        services.database,
        FULL_SIZE,
        1,
        services.device.clock.getNow(),
      );
      const { path } = await createBackup(services, VERIFIED_MANAGER, '');
      await provide(path);
      rmSync(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  /** A generated reserve, with the manager unlocked on the Dashboard. */
  fullApp: async ({ freshApp, fullBackupPath }, provide) => {
    await freshApp.openAt(FULL_RESERVE_TIME);
    await freshApp.restoreOnNewPhone(fullBackupPath);
    await freshApp.completePinSetup();
    freshApp.tapCount = 0;
    await provide(freshApp);
  },
});
