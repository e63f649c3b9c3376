import { t } from '../../i18n';
import { sightingSchema } from '../../rules/elephants';
import { recordIdSchema } from '../../rules/fields';
import { createId } from '../../utils/ids';
import {
  assertNotFuture,
  defineCommand,
  requireDeleteConfirmation,
} from '../command';
import { assertElephantsExist, findRecordToEdit } from '../records';

/** A new sighting writes one row per elephant. An edit changes one row. */
export const saveSighting = defineCommand({
  access: 'staff',
  schema: sightingSchema,
  async execute(context, { id, elephantIds, ...fields }) {
    const { repo, actor, now } = context;
    const existing = await findRecordToEdit(context, repo.sightings, id);
    assertNotFuture('at', fields.at, now);
    if (existing) {
      await repo.sightings.update(id, fields);
    } else {
      await assertElephantsExist(context, 'elephantIds', elephantIds);
      await repo.sightings.insertMany(
        elephantIds.map((elephantId, index) => ({
          ...fields,
          id: index === 0 ? id : createId(),
          elephantId,
          byId: actor.id,
        })),
      );
    }
    await repo.elephants.refreshLastContact(
      existing ? [existing.elephantId] : elephantIds,
    );
  },
});

export const deleteSighting = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    const { repo } = context;
    const { elephantId } = await repo.sightings.get(id);
    requireDeleteConfirmation(context, {
      title: t('sightings.deleteTitle'),
      message: t('common.irreversible'),
    });
    await repo.sightings.remove(id);
    await repo.elephants.refreshLastContact([elephantId]);
  },
});
