import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateTimeInput } from '../../components/form/DateTimeField';
import { Inline, layoutStyles, Stack } from '../../components/layout';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import type { CareKind } from '../../types/care';
import type { Instant } from '../../types/common';

interface Props {
  kind: CareKind;
  dueAt: Instant;
  /** Undefined means the moment of saving. */
  value: Instant | undefined;
  onChange(doneAt: Instant | undefined): void;
}

/** The true time of a feeding or dose that is entered later, from paper. */
export function DoneAtField({
  kind,
  dueAt,
  value,
  onChange,
}: Props): ReactElement {
  const now = useNow();
  const label = t(`care.${kind}.doneAt`);
  const options = [
    { value: false, label: t('care.now') },
    { value: true, label: t('care.earlier') },
  ];
  const suggestedTime = dueAt < now ? dueAt : now;
  return (
    <Stack gap="sm">
      <Inline gap="md" isWrapping>
        <Text isBold>{label}</Text>
        <View style={layoutStyles.grow}>
          <Segments
            label={label}
            options={options}
            value={value !== undefined}
            onChange={(isEarlier) =>
              onChange(isEarlier ? suggestedTime : undefined)
            }
          />
        </View>
      </Inline>
      {value !== undefined && (
        <DateTimeInput label={label} value={value} onChange={onChange} />
      )}
    </Stack>
  );
}
