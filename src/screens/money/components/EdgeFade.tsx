import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@theme/useTheme';
import { OVERFLOW_HINT_WIDTH } from '../chartLayout';

/** Fades a card's content at the left edge, so that a clipped number does not read as a whole one. */
export function EdgeFade(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.card} stopOpacity={1} />
            <Stop offset="1" stopColor={colors.card} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: OVERFLOW_HINT_WIDTH,
    pointerEvents: 'none',
  },
});
