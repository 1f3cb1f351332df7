import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { HStack } from '@components/ui/Stack';
import { TextButton } from '@components/ui/TextButton';
import { Touchable } from '@components/ui/Touchable';
import { UnsentLabel } from '@components/UnsentLabel';
import { isOverdue } from '@domain/doses/doseAgenda';
import type { Dose } from '@domain/doses/listDoses';
import { useCouple, useUser } from '@hooks/queries/useAccount';
import { joinDetails } from '@i18n/format';
import {
  getDoseChangeText,
  getDoseDateTimeText,
  getDoseStateText,
  getDoseTimeText,
  getDoseTitle,
} from '@i18n/medicineText';
import { sizes, spacing } from '@theme/tokens';
import { DoseCheckbox } from './DoseCheckbox';
import { useLogDose } from './useLogDose';
import { useOverdueQuestion } from './useOverdueQuestion';
import { usePhoneClock } from './usePhoneClock';
import { usePlanOwnerName } from './usePlanOwnerName';

/** At the default text size. With less room, Skip or Undo wraps below the text. */
const MIN_TEXT_WIDTH = 140;

interface DoseRowProps {
  dose: Dose;
  /**
   * `day` is a list under one date. `agenda` names any day but today, and leaves the question
   * about an overdue dose to its section. `history` is one plan's, and leads with the day.
   */
  list?: 'day' | 'agenda' | 'history';
}

/** A row for a `RowGroup`. Its circle logs the dose, and the rest of it opens the dose. */
export const DoseRow = memo(function DoseRow({ dose, list = 'day' }: DoseRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const clock = usePhoneClock();
  const logDose = useLogDose();
  const user = useUser();
  const { members } = useCouple();
  const ownerName = usePlanOwnerName(dose.plan.ownerRole);
  const question = useOverdueQuestion([dose]);

  const isPending = dose.state === 'pending';
  const isHistory = list === 'history';
  const title = getDoseTitle(dose);
  const timeText =
    list === 'day'
      ? getDoseTimeText(dose, clock.timeZone)
      : getDoseDateTimeText(dose, clock, { omitsToday: list === 'agenda' });
  const accessibilityLabel = `${title}, ${timeText}`;
  const detail = joinDetails([
    isHistory ? dose.dose : timeText,
    isPending ? t(`medicines.types.${dose.plan.type}`) : getDoseStateText(dose, user.id, members),
    isPending && ownerName && t('medicines.forOwner', { name: ownerName }),
  ]);
  const warning = joinDetails([
    isPending && dose.plan.isTimeCritical && t('medicines.exactTime'),
    getDoseChangeText(dose),
    list !== 'agenda' && isOverdue(dose, clock.now) && question,
  ]);
  const action = isPending ? 'skip' : 'undo';

  return (
    <HStack gap="xs">
      <DoseCheckbox
        state={dose.state}
        accessibilityLabel={accessibilityLabel}
        onPress={() => void logDose(dose, dose.state === 'done' ? 'pending' : 'done')}
      />
      <HStack gap="xs" wrap style={styles.body}>
        <Touchable
          onPress={() => navigation.navigate('Dose', { doseId: dose.id })}
          style={[styles.content, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText
            variant="bodyStrong"
            color={dose.state === 'skipped' ? 'textTertiary' : 'text'}
            style={dose.state === 'skipped' && styles.skipped}>
            {isHistory ? timeText : title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
          {warning ? (
            <AppText variant="captionStrong" tone="warning">
              {warning}
            </AppText>
          ) : null}
          <UnsentLabel recordType="doseLog" id={dose.id} />
        </Touchable>
        <TextButton
          label={t(`medicines.dose.${action}`)}
          accessibilityLabel={t(`medicines.dose.${action}Label`, { dose: accessibilityLabel })}
          onPress={() => void logDose(dose, isPending ? 'skipped' : 'pending')}
        />
      </HStack>
    </HStack>
  );
}, isEqual);

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingVertical: spacing.sm + 2,
  },
  skipped: { textDecorationLine: 'line-through' },
});
