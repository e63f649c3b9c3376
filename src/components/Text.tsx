import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { useAppearance } from '../hooks/useAppearance';
import { FONT_SIZE, TITLE_FONT } from '../theme/metrics';
import { PALETTES } from '../theme/palette';

/** The app's text size and the system's multiply, up to this much in all. */
const MAX_TOTAL_SCALE = 1.7;

interface Props extends TextProps {
  variant?: keyof typeof FONT_SIZE;
  color?: string;
  isBold?: boolean;
  /** Bitter. Headings and titles always use it. */
  isSlab?: boolean;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isBold,
  isSlab = variant === 'heading' || variant === 'title',
  isMuted,
  isCentered,
  style,
  ...props
}: Props): ReactElement {
  const { scheme, textScale } = useAppearance();
  const fontSize = Math.round(FONT_SIZE[variant] * textScale);
  const textStyle: TextStyle = {
    color: color ?? PALETTES[scheme][isMuted ? 'inkSoft' : 'ink'],
    flexShrink: 1,
    fontFamily: isSlab ? TITLE_FONT : undefined,
    fontSize,
    fontWeight: isBold && !isSlab ? '700' : undefined,
    lineHeight: Math.round(fontSize * 1.3),
    textAlign: isCentered ? 'center' : undefined,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TOTAL_SCALE / textScale}
      style={[textStyle, style]}
      {...props}
    />
  );
}
