import { usePreventRemove } from '@react-navigation/native';
import { type FieldValues, useFormState } from 'react-hook-form';
import { t } from '../i18n';
import type { AppForm } from './useAppForm';
import { useAppNavigation } from './useAppNavigation';
import { useAppStores } from './useAppStores';
import type { DraftHandle } from './useDraft';

/**
 * Asks before a changed form is left, and discards its draft on the way out.
 */
export function useDiscardGuard<Values extends FieldValues>(
  { control, isSaved }: AppForm<Values>,
  draft?: DraftHandle,
): void {
  const { dialogs } = useAppStores();
  const navigation = useAppNavigation();
  const { isDirty } = useFormState({ control });

  function confirmDiscard(): Promise<boolean> {
    return dialogs.askConfirmation({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('drafts.discard'),
      cancelLabel: t('drafts.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty || draft?.isStored === true, async ({ data }) => {
    if (isSaved.current || !isDirty || (await confirmDiscard())) {
      draft?.discard();
      navigation.dispatch(data.action);
    }
  });
}
