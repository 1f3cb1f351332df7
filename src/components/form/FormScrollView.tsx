import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { screenStyles } from '@components/ui/Screen';
import { spacing } from '@theme/tokens';
import { ErrorViewsContext } from './FieldError';

/** Leaves room above an error for its field and label. */
const ERROR_SCROLL_MARGIN = 160;

/** Scrolls to the topmost error when `submitCount` changes, and keeps the focused input visible. */
export function FormScrollView({
  submitCount,
  children,
}: PropsWithChildren<{ submitCount: number }>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (!content) {
      return;
    }
    let topmostY = Infinity;
    for (const errorView of errorViews) {
      errorView.measureLayout(content, (_x, y) => {
        topmostY = Math.min(topmostY, y);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, topmostY - ERROR_SCROLL_MARGIN) });
      });
    }
  }, [errorViews, submitCount]);

  /** The keyboard shrinks the viewport. Android then reveals the focused input; iOS does not. */
  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const minOffset = y + height + spacing.xl - layout.height;
        if (scrollOffsetRef.current < minOffset) {
          scrollViewRef.current?.scrollTo({ y: minOffset });
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={Platform.OS === 'ios' ? revealFocusedInput : undefined}>
      <View ref={contentRef} collapsable={false} style={[screenStyles.content, styles.content]}>
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
