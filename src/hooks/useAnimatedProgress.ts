import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme as usePaperTheme } from 'react-native-paper';

interface AnimatedProgressOptions {
  target: number;
  durationMs: number;
  initialValue?: number;
  /** False for values that drive anything other than opacity or a transform. */
  useNativeDriver?: boolean;
}

/** A value that eases to `target`, or jumps to it when the system asks for reduced motion. */
export function useAnimatedProgress({
  target,
  durationMs,
  initialValue = target,
  useNativeDriver = true,
}: AnimatedProgressOptions): Animated.Value {
  // Paper sets `animation.scale` to 0 while reduced motion is enabled.
  const duration = durationMs * usePaperTheme().animation.scale;
  const [progress] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const animation = Animated.timing(progress, {
      toValue: target,
      duration,
      easing,
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [duration, progress, target, useNativeDriver]);

  return progress;
}
