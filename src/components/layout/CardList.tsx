import type { ReactElement } from 'react';
import { SectionList, StyleSheet, type ScrollViewProps } from 'react-native';
import { groupBy } from '../../lib/collections';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { Typography } from '../ui/Typography';

type Props<T> = Pick<ScrollViewProps, 'refreshControl'> & {
  items: T[];
  header: ReactElement;
  getKey: (item: T) => string;
  getSectionTitle: (item: T) => string;
  renderItem: (item: T) => ReactElement;
};

/** A virtualised list of cards under section titles. */
export function CardList<T>({
  items,
  header,
  getKey,
  getSectionTitle,
  renderItem,
  refreshControl
}: Props<T>) {
  return (
    <SectionList
      sections={[...groupBy(items, getSectionTitle)].map(([key, data]) => ({ key, data }))}
      keyExtractor={getKey}
      renderSectionHeader={({ section }) => (
        <Typography variant='section' role='heading' isMuted style={styles.sectionTitle}>
          {section.key}
        </Typography>
      )}
      renderItem={({ item }) => <Card style={styles.card}>{renderItem(item)}</Card>}
      ListHeaderComponent={header}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: FLOATING_BUTTON_CLEARANCE
  },
  sectionTitle: { marginTop: spacing.lg },
  card: { marginTop: spacing.sm }
});
