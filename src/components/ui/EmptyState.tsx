import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { HueName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

type Props = PropsWithChildren<{ icon: IconName; hue: HueName; title: string; message: string }>;

/** `children` are the buttons that offer the next step. */
export function EmptyState({ icon, hue, title, message, children }: Props) {
  return (
    <Column gap='sm'>
      <Column align='center' gap='lg' style={styles.summary}>
        <IconTile icon={icon} hue={hue} size='large' />
        <Column gap='sm' style={styles.text}>
          <Typography variant='heading' role='heading' isCentered>
            {title}
          </Typography>
          <Typography isMuted isCentered>
            {message}
          </Typography>
        </Column>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.lg, paddingHorizontal: spacing.sm },
  text: { alignSelf: 'stretch' }
});
