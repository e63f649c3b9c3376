import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/**
 * Text that a screen reader speaks when it appears. On a phone the role alone
 * does not.
 */
export function AlertText({
  message,
  color,
}: {
  message: string;
  color: string;
}): ReactElement {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <Text role="alert" variant="detail" isBold color={color}>
      {message}
    </Text>
  );
}
