import { type ReactElement, useEffect, useRef } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { defineThemedStyles, usePalette } from '../hooks/useAppearance';
import { MAX_PIN_LENGTH } from '../rules/reserve';
import { RADIUS, SPACE } from '../theme/metrics';

interface Props {
  label: string;
  value: string;
  autoFocus?: boolean;
  isDisabled?: boolean;
  onChange(pin: string): void;
  onSubmit?: () => void;
}

export function PinInput({
  label,
  value,
  autoFocus = false,
  isDisabled,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const input = useRef<OtpInputRef>(null);

  // The library keeps its own text, so an emptied value has to be passed on.
  useEffect(() => {
    if (value === '') {
      input.current?.clear();
    }
  }, [value]);

  return (
    <OtpInput
      ref={input}
      numberOfDigits={MAX_PIN_LENGTH}
      type="numeric"
      secureTextEntry
      hideStick
      autoFocus={autoFocus}
      disabled={isDisabled}
      focusColor={palette.ink}
      onTextChange={onChange}
      textInputProps={{
        'aria-label': label,
        onSubmitEditing: onSubmit,
        submitBehavior: 'submit',
        autoComplete: 'off',
        textContentType: 'none',
        importantForAutofill: 'no',
      }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: styles.box,
        focusedPinCodeContainerStyle: styles.focused,
        disabledPinCodeContainerStyle: styles.disabled,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const useStyles = defineThemedStyles((palette) => ({
  row: { gap: SPACE.sm },
  box: {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderRadius: RADIUS.control,
    flex: 1,
    height: 52,
  },
  focused: { borderWidth: 3 },
  disabled: { backgroundColor: palette.sunken },
  digit: { color: palette.ink },
}));
