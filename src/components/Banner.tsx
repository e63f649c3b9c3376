import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../hooks/useAppearance';
import { RADIUS, SPACE } from '../theme/metrics';
import type { StatusStyle } from '../theme/statusStyles';
import { AlertText } from './AlertText';
import { Icon } from './Icon';
import { Inline } from './layout';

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
        <AlertText message={message} color={text} />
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
