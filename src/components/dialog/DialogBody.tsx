import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';

/** Scrolling dialog content. `footer` stays in view. */
export function DialogBody({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactElement {
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && (
        <View style={[styles.content, styles.footer]}>{footer}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.md },
  footer: { paddingTop: SPACE.xs },
});
