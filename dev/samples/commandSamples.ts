import { CARE_COMMAND_SAMPLES } from './careCommands';
import type { CommandSample } from './CommandSample';
import { ELEPHANT_COMMAND_SAMPLES } from './elephantCommands';
import { INVENTORY_COMMAND_SAMPLES } from './inventoryCommands';
import { PATROL_COMMAND_SAMPLES } from './patrolCommands';
import { RESERVE_COMMAND_SAMPLES } from './reserveCommands';
import { TEAM_COMMAND_SAMPLES } from './teamCommands';

/** One sample for each exported command, keyed by the command's name. */
export const COMMAND_SAMPLES: Record<string, CommandSample> = {
  ...CARE_COMMAND_SAMPLES,
  ...ELEPHANT_COMMAND_SAMPLES,
  ...INVENTORY_COMMAND_SAMPLES,
  ...PATROL_COMMAND_SAMPLES,
  ...TEAM_COMMAND_SAMPLES,
  ...RESERVE_COMMAND_SAMPLES,
};
