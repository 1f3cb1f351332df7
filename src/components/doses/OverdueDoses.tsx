import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@components/ui/Row';
import { SectionTitle } from '@components/ui/SectionTitle';
import type { DoseAgenda } from '@domain/doses/doseAgenda';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';
import { DoseRow } from './DoseRow';
import { useOverdueQuestion } from './useOverdueQuestion';

interface OverdueDosesProps extends Pick<DoseAgenda, 'older' | 'overdue'> {
  /** Puts the title inside the tinted card, as Home's cards have it. */
  hasInnerTitle?: boolean;
}

/** Asks about the doses that are past their time. It renders nothing if there are none. */
export function OverdueDoses({
  older,
  overdue,
  hasInnerTitle = false,
}: OverdueDosesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const question = useOverdueQuestion([...overdue, ...older]);

  if (overdue.length === 0 && older.length === 0) {
    return null;
  }
  const title = (
    <SectionTitle
      title={t('medicines.agenda.overdue')}
      caption={question}
      isInCard={hasInnerTitle}
    />
  );
  return (
    <>
      {!hasInnerTitle && title}
      <View style={styles.card}>
        {hasInnerTitle && <View style={styles.innerTitle}>{title}</View>}
        {overdue.map((dose) => (
          <DoseRow key={dose.id} dose={dose} list="agenda" />
        ))}
        {older.length > 0 && (
          <Row
            title={t('medicines.agenda.older', { count: older.length })}
            onPress={() => navigation.navigate('OverdueDoses')}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: tones.warning.fill,
  },
  innerTitle: { paddingTop: spacing.md },
}));
