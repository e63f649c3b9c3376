import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { chooseOption } from '../../components/dialog/chooseOption';
import { OptionRow } from '../../components/dialog/OptionRow';
import { FieldFrame } from '../../components/form/FieldFrame';
import { PickerButton } from '../../components/form/PickerButton';
import { Columns, Inline } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { getFieldLabel, IMPORT_LISTS } from '../../rules/import/lists';
import {
  getColumnExample,
  getHeading,
  remapColumn,
} from '../../rules/import/request';
import type { ImportRequest } from '../../rules/import/types';

interface Props {
  request: ImportRequest;
  onChange(request: ImportRequest): unknown;
}

/** Which field each column fills. Any match can be changed. */
export function ColumnMatches({ request, onChange }: Props): ReactElement {
  const { dialogs } = useAppStores();
  const { mapping, keepsUnusedColumns } = request;
  const list = IMPORT_LISTS[request.listName];
  const unusedIndexes = mapping.flatMap((name, index) => (name ? [] : index));

  async function chooseField(columnIndex: number): Promise<void> {
    const options = Object.entries(list.fields)
      .filter(([name]) => name !== 'id' || mapping.includes(name))
      .map(([value, { label }]) => ({ value, label }));
    const choice = await chooseOption(
      dialogs,
      getHeading(request, columnIndex),
      [{ value: null, label: t('importing.notUsed') }, ...options],
      mapping[columnIndex] ?? null,
    );
    if (choice) {
      await onChange(remapColumn(request, columnIndex, choice.value));
    }
  }

  function renderMatch(fieldName: string, index: number): ReactElement {
    const heading = getHeading(request, index);
    const text = getColumnExample(request, index);
    return (
      <Columns key={index}>
        <View>
          <Text isBold numberOfLines={2}>
            {heading}
          </Text>
          {text !== '' && (
            <Text variant="detail" isMuted numberOfLines={1}>
              {t('importing.example', { text })}
            </Text>
          )}
        </View>
        <PickerButton
          label={heading}
          text={getFieldLabel(list, fieldName)}
          onPress={() => chooseField(index)}
        />
      </Columns>
    );
  }

  return (
    <Card title={t('importing.columns')}>
      {mapping.map((name, index) => (name ? renderMatch(name, index) : null))}
      {unusedIndexes.length > 0 && (
        <FieldFrame
          label={t('importing.unusedColumns')}
          hint={t('importing.unusedHint')}
        >
          <Inline isWrapping>
            {unusedIndexes.map((index) => (
              <Pill
                key={index}
                label={getHeading(request, index)}
                accessibleName={`${getHeading(request, index)}: ${t('importing.notUsed')}`}
                trailingIcon="chevron-down"
                onPress={() => chooseField(index)}
              />
            ))}
          </Inline>
        </FieldFrame>
      )}
      {unusedIndexes.length > 0 && list.fields.notes && (
        <OptionRow
          role="checkbox"
          label={t('importing.keepUnused')}
          isSelected={keepsUnusedColumns}
          onPress={() =>
            onChange({ ...request, keepsUnusedColumns: !keepsUnusedColumns })
          }
        />
      )}
    </Card>
  );
}
