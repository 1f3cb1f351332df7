import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '@theme/tokens';
import type { Tone } from '@theme/tones';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  tone?: Tone;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  tone = 'primary',
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <AppText variant="bodyStrong" tone={tone} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
