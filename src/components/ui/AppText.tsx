import type { ReactNode } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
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
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, tones } = useTheme();
  const textStyle = { color: tone ? tones[tone].text : colors[color], textAlign: align ?? 'auto' };
  return (
    <Text
      lineBreakStrategyIOS="push-out"
      {...textProps}
      style={[typography[variant], textStyle, style]}
    />
  );
}
