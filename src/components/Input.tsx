import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import {
  defineThemedStyles,
  useAppearance,
  usePalette,
} from '../hooks/useAppearance';
import { useAppStores } from '../hooks/useAppStores';
import { FONT_SIZE, RADIUS, SPACE, TOUCH_SIZE } from '../theme/metrics';
import type { IconName } from '../theme/statusStyles';
import { Icon } from './Icon';

export const SECRET_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
}

export function Input({
  icon,
  trailing,
  hasError,
  onChangeText,
  ...props
}: InputProps): ReactElement {
  const styles = useInputStyles();
  const palette = usePalette();
  const { textScale } = useAppearance();
  const { session } = useAppStores();
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string): void {
    // Taps on the keyboard do not reach the app's own touch handler.
    session.recordActivity();
    onChangeText?.(text);
  }

  return (
    <View
      style={[
        styles.frame,
        props.readOnly && styles.readOnly,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color={palette.inkSoft} />}
      <TextInput
        placeholderTextColor={palette.outline}
        maxFontSizeMultiplier={1.2}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontSize: FONT_SIZE.body * textScale },
          props.multiline && styles.multiline,
        ]}
        {...props}
      />
      {hasError && (
        <Icon
          name="alert-circle-outline"
          size={22}
          color={palette.dangerText}
        />
      )}
      {trailing}
    </View>
  );
}

export const useInputStyles = defineThemedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  focused: { borderColor: palette.ink, boxShadow: `0 0 0 1px ${palette.ink}` },
  invalid: {
    borderColor: palette.dangerText,
    boxShadow: `0 0 0 1px ${palette.dangerText}`,
  },
  padded: { minHeight: TOUCH_SIZE + 2, paddingVertical: SPACE.sm },
  readOnly: { backgroundColor: palette.sunken },
  input: {
    color: palette.ink,
    flex: 1,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
  },
  multiline: { minHeight: 84, paddingVertical: SPACE.md, verticalAlign: 'top' },
  /** Lets a trailing button reach the frame's edge. */
  trailingButton: { marginLeft: -SPACE.sm, marginRight: -SPACE.md },
}));
