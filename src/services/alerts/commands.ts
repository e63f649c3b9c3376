import { z } from 'zod';
import { recordId } from '../../rules/fields';
import { defineCommand } from '../command';

/** Marks one alert, one group or, with neither, every alert. */
export const markAlertsRead = defineCommand({
  access: 'staff',
  isBookkeeping: true,
  schema: z.object({ id: recordId.optional(), groupId: recordId.optional() }),
  execute: ({ repo }, selection) => repo.alerts.markRead(selection),
});
