import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { chooseOption } from '../../components/dialog/chooseOption';
import { FieldFrame } from '../../components/form/FieldFrame';
import { PickerButton } from '../../components/form/PickerButton';
import { Icon } from '../../components/Icon';
import { Inline, layoutStyles } from '../../components/layout';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { IMPORT_LIST_NAMES } from '../../rules/import/lists';
import {
  buildImportRequest,
  detectList,
  getHeader,
} from '../../rules/import/request';
import type { ImportRequest } from '../../rules/import/types';
import type { ImportListName } from '../../types/routes';
import type { ChosenFile } from './useImport';

const LIST_OPTIONS = IMPORT_LIST_NAMES.map((value) => ({
  value,
  label: t(`importing.lists.${value}`),
}));

interface Props {
  file: ChosenFile;
  request: ImportRequest | null;
  /** The list of a newly chosen sheet. Without it, the headings decide. */
  defaultList?: ImportListName;
  isBusy: boolean;
  onChooseFile(): unknown;
  onChange(request: ImportRequest): unknown;
}

/** The file, its sheet and the list that it holds. */
export function SourceCard({
  file,
  request,
  defaultList,
  isBusy,
  onChooseFile,
  onChange,
}: Props): ReactElement {
  const { dialogs } = useAppStores();
  const detectedList = useMemo(
    () => request && detectList(getHeader(request), request.listName),
    [request],
  );

  async function chooseSheet(): Promise<void> {
    const choice = await chooseOption(
      dialogs,
      t('importing.sheet'),
      file.sheets.map((sheet) => ({ value: sheet, label: sheet.name })),
      request?.sheet,
    );
    if (choice?.value) {
      await onChange(buildImportRequest(choice.value, defaultList));
    }
  }

  return (
    <Card>
      <Inline>
        <Icon name="file-table-outline" />
        <View style={layoutStyles.fill}>
          <Text isBold numberOfLines={2}>
            {file.name}
          </Text>
        </View>
        <Button
          label={t('importing.change')}
          accessibleName={t('importing.changeFile')}
          isDisabled={isBusy}
          onPress={onChooseFile}
        />
      </Inline>
      {request && file.sheets.length > 1 && (
        <FieldFrame label={t('importing.sheet')}>
          <PickerButton
            label={t('importing.sheet')}
            text={request.sheet.name}
            onPress={chooseSheet}
          />
        </FieldFrame>
      )}
      {request && (
        <FieldFrame label={t('importing.list')}>
          <Segments
            label={t('importing.list')}
            options={LIST_OPTIONS}
            value={request.listName}
            onChange={(listName) =>
              listName !== request.listName &&
              onChange(buildImportRequest(request.sheet, listName))
            }
          />
        </FieldFrame>
      )}
      {detectedList && detectedList !== request?.listName && (
        <Banner
          tone="amber"
          icon="help-circle-outline"
          message={t('importing.otherList', {
            list: t(`importing.lists.${detectedList}`),
          })}
        />
      )}
    </Card>
  );
}
