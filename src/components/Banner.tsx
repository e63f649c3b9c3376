import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../hooks/useAppearance';
import { RADIUS, SPACE } from '../theme/metrics';
import type { StatusStyle } from '../theme/statusStyles';
import { Icon } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';

/** A tinted message. Children are its buttons. */
export function Banner({
  tone,
  icon,
  message,
  children,
}: PropsWithChildren<StatusStyle & { message: string }>): ReactElement {
  const palette = usePalette();
  const { text, fill } = palette.tones[tone];
  return (
    <Inline
      isWrapping
      style={[
        styles.banner,
        { backgroundColor: fill, borderColor: palette.marks[tone] },
      ]}
    >
      <Inline style={styles.message}>
        <Icon name={icon} color={text} />
        <Text role="alert" variant="detail" isBold color={text}>
          {message}
        </Text>
      </Inline>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  message: { flexBasis: 180, flexGrow: 1 },
});
