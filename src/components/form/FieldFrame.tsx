import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { HStack, VStack } from '@components/ui/Stack';
import { FieldError } from './FieldError';

const MAX_INLINE_FONT_SCALE = 1.3;

export interface FieldLayoutProps {
  hint?: string;
  /** Puts the label and hint beside the control, for a list of measurements. */
  isInline?: boolean;
}

interface FieldFrameProps extends FieldLayoutProps, PropsWithChildren {
  label: string;
  error?: string;
}

export function FieldFrame({ label, hint, isInline, error, children }: FieldFrameProps): ReactNode {
  const hasLargeText = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const hintText = hint ? (
    <AppText variant="caption" color="textTertiary">
      {hint}
    </AppText>
  ) : null;

  if (isInline && !hasLargeText) {
    return (
      <VStack gap="xs">
        <HStack gap="md">
          <VStack grow>
            <AppText variant="bodyStrong">{label}</AppText>
            {hintText}
          </VStack>
          <VStack style={styles.inlineControl}>{children}</VStack>
        </HStack>
        <FieldError message={error} />
      </VStack>
    );
  }
  return (
    <VStack gap="xs">
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? <FieldError message={error} /> : hintText}
    </VStack>
  );
}

const styles = StyleSheet.create({ inlineControl: { flex: 1.3 } });
