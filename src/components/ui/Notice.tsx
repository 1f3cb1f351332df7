import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '@theme/tokens';
import type { Tone } from '@theme/tones';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
}

export function Notice({
  message,
  tone = 'primary',
  icon: Icon = Info,
  onPress,
}: NoticeProps): ReactNode {
  const { fill, text } = useTheme().tones[tone];
  const style = [styles.notice, { backgroundColor: fill }];
  const content = (
    <>
      <Icon size={sizes.icon} color={text} />
      <AppText
        accessibilityLiveRegion="polite"
        variant="captionStrong"
        tone={tone}
        style={styles.message}>
        {message}
      </AppText>
      {onPress && <ChevronRight size={sizes.icon} color={text} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});
