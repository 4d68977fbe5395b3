import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Column } from './Flex';
import { Typography } from './Typography';

type Props = PropsWithChildren<{ title: string }>;

export function Section({ title, children }: Props) {
  return (
    <Column gap='sm' style={styles.section}>
      <Typography variant='section' role='heading' isMuted>
        {title}
      </Typography>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs }
});
