import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@components/ui/AppText';
import { Notice } from '@components/ui/Notice';
import { VStack } from '@components/ui/Stack';
import { useSession } from '@hooks/queries/useSession';
import type { AuthScreenProps } from '@navigation/types';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';
import { EmailForm } from './components/EmailForm';
import { FeatureList } from './components/FeatureList';
import { WelcomeArtwork } from './components/WelcomeArtwork';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const expiredSession = session.status === 'signedOut' && session.isExpired ? session : null;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      <ScrollView
        style={styles.introduction}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <WelcomeArtwork />
        <View style={styles.card}>
          <VStack>
            <AppText role="heading" variant="display">
              Tomoni
            </AppText>
            <AppText variant="input" color="textSecondary">
              {t('auth.welcome.tagline')}
            </AppText>
          </VStack>
          <FeatureList />
        </View>
      </ScrollView>
      {/* Scrolls only when large text and the keyboard leave too little height. */}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.form}
        contentContainerStyle={[styles.formContent, { paddingBottom: insets.bottom + spacing.lg }]}>
        {expiredSession && <Notice tone="warning" message={t('auth.welcome.sessionExpired')} />}
        <EmailForm
          initialEmail={expiredSession?.lastEmail ?? ''}
          onCodeSent={(email) => navigation.navigate('SignInCode', { email })}
        />
        <AppText variant="caption" color="textTertiary" align="center">
          {t('auth.welcome.privacy')}
        </AppText>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  introduction: { flex: 1 },
  content: { flexGrow: 1 },
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  form: { flexGrow: 0 },
  formContent: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
