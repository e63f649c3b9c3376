import { markAlertsRead } from '../../src/services/alerts/commands';
import * as drafts from '../../src/services/drafts/commands';
import * as settings from '../../src/services/reserve/commands';
import { createId } from '../../src/utils/ids';
import { DEMO_PIN } from '../demo/seedReserve';
import {
  defineSample,
  defineSampleOnRecord,
  saveSample,
} from './CommandSample';
import { PATROL_COMMAND_SAMPLES } from './patrolCommands';

const NEW_PIN = { pin: DEMO_PIN, repeatedPin: DEMO_PIN };
const ONE_PIXEL_GIF =
  'data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';

const saveDraft = defineSample(drafts.saveDraft, () => ({
  id: createId(),
  title: 'New incident',
  routeName: 'IncidentForm',
  routeParams: {},
  formValues: { location: 'East Dam' },
}));

export const RESERVE_COMMAND_SAMPLES = {
  markAlertsRead: defineSample(markAlertsRead, async (reserve) => {
    await saveSample(reserve, PATROL_COMMAND_SAMPLES.saveIncident);
    return {};
  }),
  saveDraft,
  discardDraft: defineSampleOnRecord(drafts.discardDraft, saveDraft),
  addDraftPhoto: defineSample(drafts.addDraftPhoto, async (reserve) => ({
    draftId: (await saveSample(reserve, saveDraft)).id,
    dataUri: ONE_PIXEL_GIF,
  })),
  createReserve: defineSample(settings.createReserve, async (reserve) => {
    const { id, name } = await reserve.runRepoJob((repo) =>
      repo.reserve.getCurrent(),
    );
    await reserve.runRepoJob((repo) => repo.reserve.remove(id));
    return { ...NEW_PIN, name };
  }),
  setInitialPin: defineSample(settings.setInitialPin, async (reserve) => {
    await reserve.runRepoJob(async (repo) => {
      const { id } = await repo.reserve.getCurrent();
      await repo.reserve.update(id, { pinHash: '', pinSalt: '' });
    });
    return NEW_PIN;
  }),
  renameReserve: defineSample(settings.renameReserve, () => ({
    name: `Reserve ${createId()}`,
  })),
  changePin: defineSample(settings.changePin, () => NEW_PIN),
  resetPin: defineSample(settings.resetPin, () => NEW_PIN),
  createRecoveryCode: defineSample(settings.createRecoveryCode, () => ({})),
  recordBackup: defineSample(settings.recordBackup, async (reserve) => {
    await saveSample(reserve, PATROL_COMMAND_SAMPLES.saveInspection);
    return { createdAt: reserve.now };
  }),
  confirmClock: defineSample(settings.confirmClock, () => ({})),
};
