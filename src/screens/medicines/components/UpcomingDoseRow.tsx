import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MEDICATION_ICONS } from '@components/doses/medicationIcons';
import { usePhoneClock } from '@components/doses/usePhoneClock';
import { usePlanOwnerName } from '@components/doses/usePlanOwnerName';
import { AppText } from '@components/ui/AppText';
import { Pill } from '@components/ui/Pill';
import { Row } from '@components/ui/Row';
import { HStack } from '@components/ui/Stack';
import type { Dose } from '@domain/doses/listDoses';
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow';
import { joinDetails } from '@i18n/format';
import { getDoseChangeText, getDoseDateTimeText, getDoseTitle } from '@i18n/medicineText';
import { spacing } from '@theme/tokens';

/** Has no checkbox, so that a later day's dose is not ticked in place of today's. */
export const UpcomingDoseRow = memo(function UpcomingDoseRow({ dose }: { dose: Dose }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const clock = usePhoneClock();
  const { type, isTimeCritical, ownerRole } = dose.plan;
  const name = usePlanOwnerName(ownerRole);
  const changeText = getDoseChangeText(dose);
  const pill = isTimeCritical ? (
    <Pill tone="retrieval" label={t('medicines.exactTime')} />
  ) : undefined;
  return (
    <Row
      icon={isTimeCritical ? AlarmClock : MEDICATION_ICONS[type]}
      tone={isTimeCritical ? 'retrieval' : 'primary'}
      title={getDoseTitle(dose)}
      detail={joinDetails([
        getDoseDateTimeText(dose, clock),
        name && t('medicines.forOwner', { name }),
      ])}
      footnote={
        <>
          {changeText !== '' && (
            <AppText variant="captionStrong" tone="warning">
              {changeText}
            </AppText>
          )}
          {isNarrow && pill && <HStack style={styles.pill}>{pill}</HStack>}
        </>
      }
      trailing={isNarrow ? undefined : pill}
      onPress={() => navigation.navigate('Dose', { doseId: dose.id })}
    />
  );
}, isEqual);

const styles = StyleSheet.create({
  pill: { marginTop: spacing.xs },
});
