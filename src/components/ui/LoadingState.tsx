import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Logo } from './Logo';
import { VStack } from './Stack';

export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <VStack accessible role="progressbar" aria-label={message} gap="lg" style={styles.container}>
      <Logo width={112} />
      <AppText color="textTertiary">{message}</AppText>
    </VStack>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
