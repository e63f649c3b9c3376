import { type ReactElement, useState } from 'react';
import { Disclosure } from '../../components/Disclosure';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Stack } from '../../components/layout';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { EarMarkKind } from '../../rules/earMarks';
import { SEEK_VALUES, type SeekAttribute } from '../../rules/seek';
import { describeMarkValue } from './describeMark';
import { HeadPicker, type MarksProps } from './HeadPicker';

const KIND_OPTIONS = (['Tear', 'Hole'] as const).map((kind) => ({
  value: kind,
  label: t(`identify.${kind}.tool`),
}));

const EXTRA_ATTRIBUTES: SeekAttribute[] = [
  'decade',
  'rightExtreme',
  'leftExtreme',
  'rightSpecial',
  'leftSpecial',
  'bodySpecial',
];

/**
 * Enters SEEK attributes, for a search or for an elephant's record. Any may
 * stay unknown.
 */
export function MarksPicker({ marks, onChange }: MarksProps): ReactElement {
  const [kind, setKind] = useState<EarMarkKind>('Tear');

  function renderAttribute(attribute: SeekAttribute): ReactElement {
    const options = [...SEEK_VALUES[attribute], undefined].map((value) => ({
      value,
      label: describeMarkValue(attribute, value),
    }));
    return (
      <Segments<string | undefined>
        label={t(`identify.attributes.${attribute}`)}
        options={options}
        value={marks[attribute]}
        onChange={(value) => onChange({ ...marks, [attribute]: value })}
      />
    );
  }

  return (
    <Stack>
      {renderAttribute('sex')}
      <Segments
        role="tab"
        label={t('identify.tool')}
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <HeadPicker marks={marks} kind={kind} onChange={onChange} />
      <Disclosure title={t('identify.moreMarks')}>
        <Text variant="detail" isMuted>
          {t('identify.moreHint')}
        </Text>
        {EXTRA_ATTRIBUTES.map((attribute) => (
          <FieldFrame
            key={attribute}
            label={t(`identify.attributes.${attribute}`)}
          >
            {renderAttribute(attribute)}
          </FieldFrame>
        ))}
      </Disclosure>
    </Stack>
  );
}
