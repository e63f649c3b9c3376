import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppearance } from '../hooks/useAppearance';
import { SPACE } from '../theme/metrics';

interface SpacedProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

/** Children from top to bottom. */
export function Stack({
  gap = 'md',
  style,
  ...props
}: SpacedProps): ReactElement {
  return <View style={[{ gap: SPACE[gap] }, style]} {...props} />;
}

/** Children from left to right. */
export function Inline({
  gap = 'sm',
  isWrapping,
  style,
  ...props
}: SpacedProps & { isWrapping?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.inline,
        { gap: SPACE[gap] },
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

/** Equal columns, which stack when the text is large. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  const { isCompact } = useAppearance();
  if (isCompact) {
    return <Stack>{children}</Stack>;
  }
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) => child && <View style={layoutStyles.fill}>{child}</View>,
      )}
    </View>
  );
}

export const layoutStyles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
});

const styles = StyleSheet.create({
  inline: { alignItems: 'center', flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', gap: SPACE.md },
});
