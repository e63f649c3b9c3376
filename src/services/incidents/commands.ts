import { z } from 'zod';
import { t } from '../../i18n';
import { recordId, recordIdSchema } from '../../rules/fields';
import {
  buildNewIncident,
  carcassSchema,
  incidentSchema,
  isMoreSevere,
  listAllowedStatuses,
} from '../../rules/incidents';
import { assertAccess, assertAllowed } from '../../rules/permissions';
import { INCIDENT_STATUSES } from '../../types/incidents';
import { toLocalDate } from '../../utils/dates';
import { createId } from '../../utils/ids';
import {
  assertNotFuture,
  type CommandContext,
  defineCommand,
  rejectField,
  requireDeleteConfirmation,
} from '../command';
import { replacePhotos } from '../photos';
import {
  assertElephantsExist,
  assertValidLinks,
  findRecordToEdit,
} from '../records';

async function refreshContacts(
  { repo }: CommandContext,
  elephantIds: readonly (string | null | undefined)[],
): Promise<void> {
  const ids = elephantIds.filter((id) => typeof id === 'string');
  if (ids.length > 0) {
    await repo.elephants.refreshLastContact(ids);
  }
}

async function assertNoOtherCarcass(
  { repo }: CommandContext,
  elephantId: string | null,
  incidentId: string,
): Promise<void> {
  const carcass = elephantId
    ? await repo.carcasses.findByElephant(elephantId)
    : null;
  if (carcass && carcass.incidentId !== incidentId) {
    rejectField('elephantId', t('carcasses.duplicate'));
  }
}

export const saveIncident = defineCommand({
  access: 'staff',
  schema: incidentSchema,
  async execute(context, fields) {
    const { repo, actor, now } = context;
    const { id, elephantId } = fields;
    const existing = await findRecordToEdit(context, repo.incidents, id);
    assertNotFuture('occurredAt', fields.occurredAt, now);
    await assertValidLinks(context, fields, existing);
    const carcass = existing && (await repo.carcasses.findByIncident(id));
    if (carcass) {
      if (fields.type !== 'death') {
        rejectField('type', t('carcasses.typeLocked'));
      }
      await assertNoOtherCarcass(context, elephantId, id);
      await repo.carcasses.update(carcass.id, { elephantId });
    }
    if (existing) {
      await repo.incidents.update(id, {
        ...fields,
        escalationCount:
          existing.escalationCount +
          Number(isMoreSevere(fields.severity, existing.severity)),
      });
    } else {
      await repo.incidents.insert(buildNewIncident(fields, actor.id));
    }
    await replacePhotos(context, 'incidentId', id, fields.photoUris);
    await refreshContacts(context, [elephantId, existing?.elephantId]);
  },
});

export const setIncidentStatus = defineCommand({
  access: 'staff',
  schema: z.object({ id: recordId, status: z.enum(INCIDENT_STATUSES) }),
  async execute({ repo, actor, now }, { id, status }) {
    const incident = await repo.incidents.get(id);
    if (incident.status !== status) {
      assertAllowed(listAllowedStatuses(actor, incident).includes(status));
      await repo.incidents.update(id, {
        status,
        resolvedAt: status === 'resolved' ? now : null,
      });
    }
  },
});

export const deleteIncident = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    const { repo } = context;
    const { elephantId } = await repo.incidents.get(id);
    requireDeleteConfirmation(context, {
      title: t('incidents.deleteTitle'),
      message: t('incidents.deleteMessage'),
    });
    await repo.alerts.removeByRef(id);
    await repo.incidents.remove(id);
    await refreshContacts(context, [elephantId]);
  },
});

/**
 * A death incident has at most one carcass, and both name the same elephant.
 */
export const saveCarcass = defineCommand({
  access: 'staff',
  schema: carcassSchema,
  async execute(context, fields) {
    const { repo, actor, now } = context;
    const { incidentId, elephantId } = fields;
    const incident = await repo.incidents.get(incidentId);
    if (incident.type !== 'death') {
      rejectField('root', t('carcasses.notDeath'));
    }
    assertNotFuture('foundOn', fields.foundOn, toLocalDate(now));
    await assertElephantsExist(context, 'elephantId', [elephantId]);
    await assertNoOtherCarcass(context, elephantId, incidentId);
    const existing = await repo.carcasses.findByIncident(incidentId);
    if (existing) {
      assertAccess(actor, 'manager');
      await repo.carcasses.update(existing.id, fields);
    } else {
      await repo.carcasses.insert({
        ...fields,
        id: createId(),
        byId: actor.id,
      });
    }
    await repo.incidents.update(incidentId, { elephantId });
    await refreshContacts(context, [elephantId, incident.elephantId]);
  },
});

export const deleteCarcass = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    await context.repo.carcasses.get(id);
    requireDeleteConfirmation(context, {
      title: t('carcasses.deleteTitle'),
      message: t('carcasses.deleteMessage'),
    });
    await context.repo.carcasses.remove(id);
  },
});
