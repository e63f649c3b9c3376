import { useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AppState } from 'react-native';
import { t } from '../i18n';
import { describeError } from '../services/describeError';
import { discardDraft, saveDraft } from '../services/drafts/commands';
import { findDraft } from '../services/drafts/queries';
import { createId } from '../utils/ids';
import type { AppForm } from './useAppForm';
import { useActor, useAppStores } from './useAppStores';
import { useLatestCallback } from './useLatestCallback';

const AUTOSAVE_DELAY_MS = 800;

export interface DraftHandle {
  isStored: boolean;
  /** Resolves to the draft's id, or to null if it could not be written. */
  save(pendingValues?: object): Promise<string | null>;
  discard(): void;
}

/**
 * Keeps a changed form in the encrypted database until it is discarded. A route
 * opened with a `draftId` parameter starts from that draft.
 */
export function useDraft<Values extends FieldValues>(
  { getValues, reset, subscribe, isSaved }: AppForm<Values>,
  title: string,
  isAutosaved: boolean,
): DraftHandle {
  const { services, commands, dialogs, notices } = useAppStores();
  const actor = useActor();
  const { name: routeName, params: routeParams = {} } = useRoute();
  const resumedId =
    'draftId' in routeParams ? String(routeParams.draftId) : null;
  const [id] = useState(resumedId ?? createId);
  const [isStored, setIsStored] = useState(resumedId !== null);
  const autosaveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function storeDraft(pendingValues?: object): Promise<string | null> {
    setIsStored(true);
    const result = await services.runner.runCommand(actor, saveDraft, {
      id,
      title,
      routeName,
      routeParams,
      formValues: { ...getValues(), ...pendingValues },
    });
    if (result.status === 'failed') {
      // A dialog would interrupt typing at every autosave.
      notices.show(t('drafts.failed', { reason: describeError(result.error) }));
    }
    return result.status === 'saved' ? id : null;
  }

  function removeDraft(): void {
    clearTimeout(autosaveTimer.current);
    void commands.run(discardDraft, { id });
  }

  const autosaveDraft = useLatestCallback(
    () => isSaved.current || storeDraft(),
  );

  const resumeDraft = useLatestCallback(async () => {
    const { value: draft } = await services.runner.runQuery(actor, (context) =>
      findDraft(context, id),
    );
    if (draft) {
      reset(
        { ...getValues(), ...draft.formValues },
        { keepDefaultValues: true },
      );
    }
  });

  useEffect(() => {
    if (resumedId) {
      resumeDraft().catch((error: unknown) => dialogs.showError(error));
    }
  }, [dialogs, resumeDraft, resumedId]);

  useEffect(() => {
    if (!isAutosaved) {
      return undefined;
    }
    const unsubscribe = subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(autosaveTimer.current);
        autosaveTimer.current = setTimeout(
          () => autosaveDraft(),
          AUTOSAVE_DELAY_MS,
        );
      },
    });
    // Android pauses timers in the background, and may then kill the app.
    const appStateListener = AppState.addEventListener(
      'change',
      () => autosaveTimer.current && autosaveDraft(),
    );
    return () => {
      appStateListener.remove();
      clearTimeout(autosaveTimer.current);
      unsubscribe();
    };
  }, [autosaveDraft, isAutosaved, subscribe]);

  return { isStored, save: storeDraft, discard: removeDraft };
}
