import type { ReactElement } from 'react';
import { SectionList, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Typography } from '../ui/Typography';

// Fills a tall phone. Each section counts as two more items, for its header and footer.
const INITIAL_ITEM_COUNT = 12;

/** Each element of `data` is one row, and needs a `key`. */
export type RowSection = { key: string; title: string; data: ReactElement[] };

type Props = Pick<ScrollViewProps, 'refreshControl'> & {
  header: ReactElement;
  sections: RowSection[];
};

/** A virtualised list whose sections hold different kinds of row. It omits empty sections. */
export function RowList({ header, sections, refreshControl }: Props) {
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      renderSectionHeader={({ section }) => (
        <Typography variant='section' role='heading' isMuted style={styles.sectionTitle}>
          {section.title}
        </Typography>
      )}
      renderItem={({ item }) => item}
      ListHeaderComponent={header}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={3}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.md },
  sectionTitle: { marginTop: spacing.lg, marginBottom: spacing.sm }
});
