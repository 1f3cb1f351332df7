import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Colors } from '@theme/colors';
import { typography, type TextVariant } from '@theme/tokens';
import type { Tone } from '@theme/tones';
import { useTheme } from '@theme/useTheme';

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: keyof Colors;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: keyof typeof alignStyles;
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, tones } = useTheme();
  const colorStyle = { color: tone ? tones[tone].text : colors[color] };
  return (
    <Text
      lineBreakStrategyIOS="push-out"
      {...textProps}
      style={[variantStyles[variant], alignStyles[align], colorStyle, style]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
