import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MEDICATION_ICONS } from '@components/doses/medicationIcons';
import { useOverdueQuestion } from '@components/doses/useOverdueQuestion';
import { usePhoneClock } from '@components/doses/usePhoneClock';
import { usePlanOwnerName } from '@components/doses/usePlanOwnerName';
import { Card } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { PageIntro } from '@components/ui/PageIntro';
import { Pill } from '@components/ui/Pill';
import { HStack } from '@components/ui/Stack';
import { UnsentLabel } from '@components/UnsentLabel';
import { isOverdue } from '@domain/doses/doseAgenda';
import type { Dose } from '@domain/doses/listDoses';
import { useCouple, useUser } from '@hooks/queries/useAccount';
import { joinDetails } from '@i18n/format';
import {
  getDoseChangeText,
  getDoseDateTimeText,
  getDoseStateText,
  getDoseTitle,
} from '@i18n/medicineText';

export function DoseSummaryCard({ dose }: { dose: Dose }): ReactNode {
  const { t } = useTranslation();
  const clock = usePhoneClock();
  const user = useUser();
  const { members } = useCouple();
  const { plan, state } = dose;
  const name = usePlanOwnerName(plan.ownerRole);
  const question = useOverdueQuestion([dose]);
  const changeText = getDoseChangeText(dose);
  const details = joinDetails([
    t(`medicines.types.${plan.type}`),
    name && t('medicines.forOwner', { name }),
  ]);
  return (
    <Card isProminent>
      <PageIntro
        icon={MEDICATION_ICONS[plan.type]}
        title={getDoseTitle(dose)}
        message={`${getDoseDateTimeText(dose, clock)}\n${details}`}
      />
      <HStack gap="sm" wrap style={styles.pills}>
        <Pill
          tone={state === 'done' ? 'success' : 'neutral'}
          label={getDoseStateText(dose, user.id, members)}
        />
        {plan.isTimeCritical && <Pill tone="retrieval" label={t('medicines.exactTime')} />}
        {changeText !== '' && <Pill tone="warning" label={changeText} />}
        <UnsentLabel recordType="doseLog" id={dose.id} />
      </HStack>
      {isOverdue(dose, clock.now) && (
        <Notice tone="warning" message={t('medicines.dose.overdueAdvice', { question })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: { justifyContent: 'center' },
});
