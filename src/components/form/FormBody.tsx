import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useRef,
} from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { ScrollBody } from '../page/ScrollBody';
import { FieldRevealContext } from './FieldFrame';

/**
 * Scrolling fields. After a failed submit it scrolls to the first invalid one.
 */
export function FormBody<Values extends FieldValues>({
  control,
  children,
}: PropsWithChildren<{ control: Control<Values> }>): ReactElement {
  const { submitCount } = useFormState({ control });
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealedSubmitCount = useRef(0);

  const revealField = useCallback(
    (field: View) => {
      if (content.current && revealedSubmitCount.current !== submitCount) {
        revealedSubmitCount.current = submitCount;
        field.measureLayout(content.current, (_x, y) =>
          scrollView.current?.scrollTo({ y }),
        );
      }
    },
    [submitCount],
  );

  return (
    <ScrollBody ref={scrollView}>
      <View ref={content} collapsable={false} style={styles.fields}>
        <FieldRevealContext value={revealField}>{children}</FieldRevealContext>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.lg } });
