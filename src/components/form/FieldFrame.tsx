import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useAppearance';
import { SPACE } from '../../theme/metrics';
import { AlertText } from '../AlertText';
import { Text } from '../Text';
import type { FieldLabelProps } from './useField';

/**
 * Scrolls an invalid field into view. The function changes at each failed
 * submit.
 */
export const FieldRevealContext = createContext<((field: View) => void) | null>(
  null,
);

export function FieldFrame({
  label,
  hint,
  isRequired,
  error,
  children,
}: PropsWithChildren<FieldLabelProps & { error?: string }>): ReactElement {
  const palette = usePalette();
  const revealField = useContext(FieldRevealContext);
  const frame = useRef<View>(null);
  const hasError = error !== undefined;

  useEffect(() => {
    if (hasError && frame.current) {
      revealField?.(frame.current);
    }
  }, [hasError, revealField]);

  return (
    <View ref={frame} style={styles.frame}>
      <Text isBold>
        {isRequired ? `${label} *` : label}
        {hint !== undefined && (
          <Text variant="detail" isMuted style={styles.hint}>{` ${hint}`}</Text>
        )}
      </Text>
      {children}
      {hasError && <AlertText message={error} color={palette.dangerText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.xs },
  hint: { fontWeight: '400' },
});
