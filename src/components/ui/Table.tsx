import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { RowGroup } from './Card';
import { Row } from './Flex';
import { Typography } from './Typography';

type Props = { headers: string[]; rows: string[][] };

export function Table({ headers, rows }: Props) {
  return (
    <RowGroup>
      {[headers, ...rows].map((cells, rowIndex) => (
        <Row key={rowIndex} accessible gap='sm' style={styles.row}>
          {cells.map((cell, index) => (
            <Typography
              key={index}
              variant={rowIndex === 0 ? 'label' : 'body'}
              isMuted={rowIndex === 0}
              isTabular
              style={[styles.cell, index > 0 && styles.figure]}
            >
              {cell}
            </Typography>
          ))}
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  cell: { flex: 1.5 },
  figure: { flex: 1, textAlign: 'right' }
});
