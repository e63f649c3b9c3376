import { t } from '../../i18n';
import { formatList } from '../../i18n/format';
import {
  feedingScheduleSchema,
  getEditedLastDose,
  getLastDose,
  treatmentCourseSchema,
} from '../../rules/carePlans';
import { recordIdSchema } from '../../rules/fields';
import type { FeedingSchedule } from '../../types/care';
import { listIds } from '../../utils/collections';
import { getWeekday, toLocalDate } from '../../utils/dates';
import { createId } from '../../utils/ids';
import {
  type CommandContext,
  defineCommand,
  requireConfirmation,
  requireDeleteConfirmation,
} from '../command';
import { confirmExpiredUse } from '../inventory/stock';
import { getUndeletedRecord, requireItem } from '../records';
import { regenerateToday, requireCurrentOccurrences } from './catchUp';
import {
  chooseOmittedTimes,
  regenerateEditedPlan,
  startPlans,
} from './planTimes';

async function confirmRepeatedFood(
  context: CommandContext,
  elephantIds: readonly string[],
  itemId: string,
): Promise<void> {
  const schedules =
    await context.repo.feedingSchedules.listByElephants(elephantIds);
  const repeatedIds = schedules
    .filter((schedule) => schedule.active && schedule.itemId === itemId)
    .map(({ elephantId }) => elephantId);
  if (repeatedIds.length > 0) {
    const elephants = await context.repo.elephants.listByIds(repeatedIds);
    requireConfirmation(context, 'repeatedFood', {
      title: t('care.repeatedTitle'),
      message: t('care.repeatedMessage', {
        list: formatList(elephants, ({ name }) => name),
      }),
      confirmLabel: t('care.addAnyway'),
    });
  }
}

export const saveFeedingSchedule = defineCommand({
  access: 'manager',
  schema: feedingScheduleSchema,
  async execute(context, { id, elephantIds, ...fields }) {
    const { repo, now } = context;
    await requireItem(context, 'itemId', fields.itemId, 'food');
    await requireCurrentOccurrences(context);
    const existing = await repo.feedingSchedules.find(id);
    if (existing) {
      await repo.feedingSchedules.update(id, {
        ...fields,
        active: fields.active && !existing.deleted,
      });
      await regenerateEditedPlan(
        context,
        'feeding',
        {
          ...existing,
          ...fields,
        },
        existing.times,
      );
      return;
    }

    if (elephantIds.length > 1) {
      await confirmRepeatedFood(context, elephantIds, fields.itemId);
    }
    const runsToday =
      fields.active && fields.days.includes(getWeekday(toLocalDate(now)));
    const omittedTimes = runsToday
      ? chooseOmittedTimes(context, 'feeding', fields.times)
      : [];
    // The first copy takes the form's id, so a repeated save adds nothing.
    const schedules = elephantIds.map((elephantId, index): FeedingSchedule => ({
      ...fields,
      id: index === 0 ? id : createId(),
      elephantId,
      deleted: false,
    }));
    await repo.feedingSchedules.insertMany(schedules);
    await startPlans(context, 'feeding', listIds(schedules), omittedTimes);
  },
});

export const deleteFeedingSchedule = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    await getUndeletedRecord(context.repo.feedingSchedules, id);
    requireDeleteConfirmation(context, {
      title: t('care.deleteScheduleTitle'),
      message: t('care.deleteScheduleMessage'),
    });
    await requireCurrentOccurrences(context);
    await context.repo.feedingSchedules.update(id, {
      active: false,
      deleted: true,
    });
    await regenerateToday(context, 'feeding', { planIds: [id] });
  },
});

export const saveTreatmentCourse = defineCommand({
  access: 'manager',
  schema: treatmentCourseSchema,
  async execute(context, { elephantId, medicalRecordId, ...fields }) {
    const { repo, now } = context;
    confirmExpiredUse(context, [
      await requireItem(context, 'itemId', fields.itemId, 'medical'),
    ]);
    await requireCurrentOccurrences(context);
    const existing = await repo.treatmentCourses.find(fields.id);
    if (existing) {
      const course = { ...existing, ...fields };
      await repo.treatmentCourses.update(course.id, {
        ...fields,
        ...getEditedLastDose(existing, fields),
      });
      await regenerateEditedPlan(context, 'dose', course, existing.times);
      return;
    }

    const omittedTimes = chooseOmittedTimes(context, 'dose', fields.times);
    const course = {
      ...fields,
      elephantId,
      medicalRecordId,
      startDate: toLocalDate(now),
      active: true,
    };
    await repo.treatmentCourses.insert({
      ...course,
      ...getLastDose(course, omittedTimes.at(-1)),
    });
    await startPlans(context, 'dose', [course.id], omittedTimes);
  },
});

export const stopTreatmentCourse = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    await context.repo.treatmentCourses.get(id);
    requireConfirmation(context, 'stop', {
      title: t('care.stopCourseTitle'),
      message: t('care.stopCourseMessage'),
      confirmLabel: t('care.stopCourse'),
      isDestructive: true,
    });
    await requireCurrentOccurrences(context);
    await context.repo.treatmentCourses.update(id, { active: false });
    await regenerateToday(context, 'dose', { planIds: [id] });
  },
});

export const deleteTreatmentCourse = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    const course = await context.repo.treatmentCourses.get(id);
    requireDeleteConfirmation(context, {
      title: t('care.deleteCourseTitle'),
      message: t('care.deleteCourseMessage'),
    });
    await context.repo.alerts.removeByCourse(course);
    await context.repo.treatmentCourses.remove(id);
  },
});
