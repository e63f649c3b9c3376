import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  value: string | null | undefined | false;
}

/** A labelled value. An empty one is left out. */
export function LabeledValue({ label, value }: Props): ReactElement | null {
  if (!value) {
    return null;
  }
  return (
    <View>
      <Text variant="detail" isMuted isBold>
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}
