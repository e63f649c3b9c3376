import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';

export function ScrollBody({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
