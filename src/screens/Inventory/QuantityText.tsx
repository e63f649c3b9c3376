import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';

/** A quantity at the end of a row. */
export function QuantityText({ text }: { text: string }): ReactElement {
  return (
    <Text isBold style={styles.figure}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: 170 } });
