import type { ReactElement } from 'react';
import { t } from '../i18n';
import { Banner } from './Banner';

/**
 * Replaces the actions of a deleted record that an old alert or link has
 * opened.
 */
export function DeletedBanner(): ReactElement {
  return (
    <Banner
      tone="stone"
      icon="trash-can-outline"
      message={t('common.deletedRecord')}
    />
  );
}
