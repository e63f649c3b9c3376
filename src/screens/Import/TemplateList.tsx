import type { ReactElement } from 'react';
import { DeliveryButtons } from '../../components/DeliveryButtons';
import { DialogBody } from '../../components/dialog/DialogBody';
import { Heading } from '../../components/Heading';
import { Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAppStores } from '../../hooks/useAppStores';
import { useJob } from '../../hooks/useJob';
import { t } from '../../i18n';
import {
  IMPORT_LIST_NAMES,
  listTemplateHeadings,
} from '../../rules/import/lists';
import { createTemplate } from '../../services/import/createTemplate';
import {
  deliverFile,
  type DeliveryMethod,
} from '../../services/temporaryFiles';
import type { IconName } from '../../theme/statusStyles';
import type { ImportListName } from '../../types/routes';

const LIST_ICONS: Record<ImportListName, IconName> = {
  elephants: 'elephant',
  staff: 'account-group-outline',
  items: 'package-variant-closed',
  fences: 'fence',
};

/** Offers the template of `listName`, or of every list. */
export function TemplateList({
  listName,
}: {
  listName?: ImportListName;
}): ReactElement {
  const { services, dialogs, notices } = useAppStores();
  const job = useJob({
    failureTitle: t('importing.templateFailed'),
    cancelled: t('importing.templateCancelled'),
  });

  function renderTemplate(name: ImportListName): ReactElement {
    const title = t('importing.template', {
      list: t(`importing.lists.${name}`),
    });
    const headings = listTemplateHeadings(name).join(', ');

    async function deliverTemplate(): Promise<void> {
      const method = await dialogs.showContent<DeliveryMethod>(
        title,
        (close) => (
          <DialogBody>
            <Text>{t('importing.templateContents', { headings })}</Text>
            <DeliveryButtons onDeliver={close} />
          </DialogBody>
        ),
      );
      if (method) {
        await job.run(async () => {
          const file = await createTemplate(services.device.files, name);
          await deliverFile(services.device, file, method);
          notices.show(t('importing.templateReady', { name: file.name }));
        });
      }
    }

    return (
      <ListRow
        key={name}
        icon={LIST_ICONS[name]}
        title={title}
        subtitle={headings}
        onPress={deliverTemplate}
      />
    );
  }

  return (
    <Stack gap="sm">
      <Heading title={t('importing.templates')} />
      <Text isMuted>{t('importing.templatesHint')}</Text>
      {(listName ? [listName] : IMPORT_LIST_NAMES).map(renderTemplate)}
    </Stack>
  );
}
