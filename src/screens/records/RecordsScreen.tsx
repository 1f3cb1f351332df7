import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabPage } from '@components/TabPage';
import { SegmentedControl } from '@components/ui/SegmentedControl';
import { useActiveCycle, useCycles } from '@hooks/queries/useCycles';
import { useRecords } from '@hooks/queries/useRecords';
import { EmbryosView } from '@screens/embryos/EmbryosView';
import { TrendsView } from '@screens/trends/TrendsView';
import { spacing } from '@theme/tokens';
import { AddRecordSheet } from './components/AddRecordSheet';
import { CyclePicker } from './components/CyclePicker';
import { NoCycleState } from './components/NoCycleState';
import { TimelineView } from './components/TimelineView';

const VIEWS = ['timeline', 'trends', 'embryos'] as const;

type ViewName = (typeof VIEWS)[number];

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const cycles = useCycles();
  const activeCycle = useActiveCycle();
  const embryos = useRecords('embryo');
  const [selectedView, setSelectedView] = useState<ViewName>('timeline');
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  // A selection ends when another cycle becomes active, so that new records go into that one.
  const [selection, setSelection] = useState<{ cycleId: string; activeCycleId?: string }>();
  const selectedId = selection?.activeCycleId === activeCycle?.id ? selection?.cycleId : undefined;
  const cycle = cycles.find(({ id }) => id === selectedId) ?? activeCycle ?? cycles[0];

  const showsEmbryos = embryos.length > 0 || cycles.some(({ step }) => step === 'ivf');
  const views: ViewName[] = VIEWS.filter((name) => showsEmbryos || name !== 'embryos');
  const view = views.includes(selectedView) ? selectedView : 'timeline';
  const addAction = { label: t('records.add.title'), onPress: () => setIsAddSheetVisible(true) };

  if (!cycle) {
    return (
      <TabPage title={t('common.tabs.Records')}>
        <NoCycleState />
      </TabPage>
    );
  }
  return (
    <TabPage
      title={t('common.tabs.Records')}
      isScrollable={false}
      headerActions={
        <CyclePicker
          cycle={cycle}
          onChange={(cycleId) => setSelection({ cycleId, activeCycleId: activeCycle?.id })}
        />
      }
      addAction={view === 'timeline' ? addAction : undefined}>
      <View style={styles.segments}>
        <SegmentedControl
          options={views.map((value) => ({ value, label: t(`records.views.${value}`) }))}
          value={view}
          onChange={setSelectedView}
        />
      </View>
      {view === 'timeline' && <TimelineView key={cycle.id} cycle={cycle} />}
      {view === 'trends' && <TrendsView key={cycle.id} cycle={cycle} />}
      {view === 'embryos' && <EmbryosView key={cycle.id} cycleId={cycle.id} />}
      {isAddSheetVisible && (
        <AddRecordSheet cycle={cycle} onClose={() => setIsAddSheetVisible(false)} />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
