import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { spacing } from '@theme/tokens';
import { RowGroupItem } from './RowGroup';
import { screenStyles } from './Screen';
import { SectionTitle } from './SectionTitle';

export interface ListGroup<Item> {
  key: string;
  title: string;
  caption?: string;
  data: readonly Item[];
}

interface GroupedListProps<Item> {
  groups: readonly ListGroup<Item>[];
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualised list of titled row cards, for a page with `isScrollable={false}`. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderRow,
  header,
  emptyState,
}: GroupedListProps<Item>): ReactNode {
  return (
    <SectionList
      sections={groups.filter((group) => group.data.length > 0)}
      initialNumToRender={14}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenStyles.listContent}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) => (
        <View style={styles.title}>
          <SectionTitle title={section.title} caption={section.caption} />
        </View>
      )}
      renderSectionFooter={() => <View style={styles.title} />}
      renderItem={({ item, index, section }) => (
        <RowGroupItem index={index} rowCount={section.data.length}>
          {renderRow(item)}
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  title: { marginBottom: spacing.md },
});
