import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Column } from '../ui/Flex';
import { Typography } from '../ui/Typography';

type Props = PropsWithChildren<{ title: ReactNode; isCentered?: boolean }>;

export function Headline({ title, isCentered, children }: Props) {
  return (
    <Column gap='sm' style={styles.headline}>
      <Typography variant='title' role='heading' isCentered={isCentered}>
        {title}
      </Typography>
      <Typography isMuted isCentered={isCentered}>
        {children}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { paddingTop: spacing.lg, paddingBottom: spacing.sm }
});
