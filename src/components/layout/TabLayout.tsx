import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SyncChip } from '../sync/SyncChip';
import { Column, Row } from '../ui/Flex';
import { Typography } from '../ui/Typography';
import { Screen } from './Screen';

type Props = PropsWithChildren<{ title: string; subtitle: string; action?: ReactNode }>;

export function TabLayout({ title, subtitle, action, children }: Props) {
  return (
    <Screen>
      <Column style={styles.header}>
        <Row gap='sm'>
          <Column fill>
            <Typography variant='title' role='heading' isFitted>
              {title}
            </Typography>
            <Typography variant='secondary' isMuted numberOfLines={2}>
              {subtitle}
            </Typography>
          </Column>
          {action}
        </Row>
        <SyncChip />
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xxs }
});
