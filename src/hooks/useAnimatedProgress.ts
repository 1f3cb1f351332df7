import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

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
  const [progress] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) {
        progress.setValue(target);
        return;
      }
      const easing = Easing.out(Easing.cubic);
      Animated.timing(progress, {
        toValue: target,
        duration: durationMs,
        easing,
        useNativeDriver,
      }).start();
    });
  }, [durationMs, progress, target, useNativeDriver]);

  return progress;
}
