import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '@components/ui/AppText';
import { HStack, VStack } from '@components/ui/Stack';
import { FieldError } from './FieldError';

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
  const hintText = hint ? (
    <AppText variant="caption" color="textTertiary">
      {hint}
    </AppText>
  ) : null;

  if (isInline) {
    return (
      <VStack gap="xs">
        <HStack gap="md">
          <VStack grow>
            <AppText variant="bodyStrong">{label}</AppText>
            {hintText}
          </VStack>
          <VStack grow>{children}</VStack>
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
