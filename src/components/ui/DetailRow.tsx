import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Row } from './Flex';

/** A wrapping line of short details, such as a room and a lecturer. */
export function DetailRow({ children }: PropsWithChildren) {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md, rowGap: spacing.xxs }
});
