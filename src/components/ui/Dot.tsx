import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@theme/tokens';
import type { Tone } from '@theme/tones';
import { useTheme } from '@theme/useTheme';

export function Dot({ tone }: { tone: Tone }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useTheme().tones[tone].accent }]} />;
}

const styles = StyleSheet.create({ dot: { width: 6, height: 6, borderRadius: radius.pill } });
