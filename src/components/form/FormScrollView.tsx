import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { screenStyles } from '@components/ui/Screen';
import { spacing } from '@theme/tokens';
import { ErrorViewsContext } from './FieldError';

/** Leaves room above an error for its field and label. */
const ERROR_SCROLL_MARGIN = 160;

/** Scrolls to the topmost error whenever `submitCount` changes. */
export function FormScrollView({
  submitCount,
  children,
}: PropsWithChildren<{ submitCount: number }>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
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

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={[screenStyles.content, styles.content]}>
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
