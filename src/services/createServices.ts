import type { Device } from '../device/ports';
import type { RepoDatabase } from '../repo/Repo';
import { SqliteDatabase } from '../repo/sqlite/SqliteDatabase';
import { CommandRunner, type RunnerListener } from './CommandRunner';
import { PinGate } from './reserve/PinGate';
import { ReserveStorage } from './storage/ReserveStorage';

export interface Services {
  device: Device;
  database: RepoDatabase;
  runner: CommandRunner;
  pinGate: PinGate;
  storage: ReserveStorage;
}

export function createServices(
  device: Device,
  listener: RunnerListener,
  database: RepoDatabase = new SqliteDatabase(device.databases),
): Services {
  return {
    device,
    database,
    runner: new CommandRunner(database, device.clock, listener),
    pinGate: new PinGate(database, device),
    storage: new ReserveStorage(database, device),
  };
}
