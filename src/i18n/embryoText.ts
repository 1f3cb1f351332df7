import type { Embryo, IvfRecord, PregnancyTest } from '@domain/records';
import { formatNumber, joinDetails } from './format';
import { i18n } from './i18n';

export function getEmbryoDescription({
  day,
  stage,
}: {
  day: number | string;
  stage: Embryo['stage'];
}): string {
  return i18n.t('embryos.description', { day, stage: i18n.t(`embryos.stageNames.${stage}`) });
}

export function getIvfSummary(ivfRecord: IvfRecord): string {
  const counts = (['retrieved', 'mature', 'fertilised', 'frozen'] as const).map((name) => {
    const count = ivfRecord[name];
    return count !== null && i18n.t(`embryos.summary.${name}`, { count });
  });
  return joinDetails(counts) || i18n.t('embryos.summary.noCounts');
}

export function getTransferSummary(embryos: readonly Embryo[]): string {
  return joinDetails(
    embryos.map((embryo) => `${getEmbryoDescription(embryo)} ${embryo.grade ?? ''}`.trim()),
  );
}

export function getPregnancyTestTitle({ kind }: PregnancyTest): string {
  return i18n.t(`pregnancyTests.titles.${kind}`);
}

export function getPregnancyTestSummary(test: PregnancyTest): string {
  const { urineResult, hcg, sacMm, heartbeat } = test;
  const summary = joinDetails([
    urineResult && i18n.t(`pregnancyTests.results.${urineResult}`),
    hcg !== null && i18n.t('pregnancyTests.hcgValue', { value: formatNumber(hcg) }),
    sacMm !== null && i18n.t('pregnancyTests.sacValue', { value: formatNumber(sacMm) }),
    heartbeat !== 'unchecked' && i18n.t(`pregnancyTests.heartbeatSummaries.${heartbeat}`),
  ]);
  return summary || i18n.t('pregnancyTests.noResult');
}
