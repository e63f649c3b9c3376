import type { ReactElement } from 'react';
import { t } from '../i18n';
import type { DeliveryMethod } from '../services/temporaryFiles';
import { Button } from './Button';
import { Columns } from './layout';

/**
 * An offline phone may have no share target, so saving is offered beside
 * sharing.
 */
export function DeliveryButtons({
  onDeliver,
}: {
  onDeliver(method: DeliveryMethod): unknown;
}): ReactElement {
  return (
    <Columns>
      <Button
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => onDeliver('share')}
      />
      <Button
        variant="primary"
        icon="content-save-outline"
        label={t('common.saveToFile')}
        onPress={() => onDeliver('save')}
      />
    </Columns>
  );
}
