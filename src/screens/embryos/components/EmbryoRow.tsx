import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Row } from '@components/ui/Row';
import { UnsentLabel } from '@components/UnsentLabel';
import type { Embryo } from '@domain/records';
import { useRecord } from '@hooks/queries/useRecords';
import { getEmbryoDescription } from '@i18n/embryoText';
import { formatDate } from '@i18n/format';
import { EMBRYO_APPEARANCE } from '../embryoAppearance';

interface EmbryoRowProps {
  embryo: Embryo;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A stored embryo, with the date of its transfer or else of its retrieval. */
export function EmbryoRow({ embryo, ...rowProps }: EmbryoRowProps): ReactNode {
  const { t } = useTranslation();
  const ivfRecord = useRecord('ivfRecord', embryo.ivfRecordId);
  const dateText = embryo.transferDate
    ? t('embryos.transferredOn', { date: formatDate(embryo.transferDate, 'full') })
    : ivfRecord && t('embryos.retrievedOn', { date: formatDate(ivfRecord.retrievalDate, 'full') });
  return (
    <Row
      {...rowProps}
      {...EMBRYO_APPEARANCE[embryo.status]}
      title={embryo.grade ?? t('embryos.noGrade')}
      detail={getEmbryoDescription(embryo)}
      footnote={
        <>
          <AppText variant="caption" color="textTertiary">
            {dateText}
          </AppText>
          <UnsentLabel recordType="embryo" id={embryo.id} />
        </>
      }
    />
  );
}
