import { StyleSheet } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { minHeights, radii, spacing } from '../../theme/tokens';
import { Row } from './Flex';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

type Props = {
  message: string | null;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** Renders nothing without `message`. */
export function Notice({ message, tone = 'danger', icon = 'circleAlert', action }: Props) {
  const { fill, text } = useTheme().tones[tone];
  if (!message) return null;
  return (
    <Row
      role='alert'
      aria-live='polite'
      gap='sm'
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={18} color={text} />
      <Row fill wrap style={styles.content}>
        <Typography variant={action ? 'secondary' : 'label'} color={text} style={styles.message}>
          {message}
        </Typography>
        {action && <TextButton {...action} color={text} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: minHeights.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card
  },
  content: { columnGap: spacing.sm },
  message: { flexGrow: 1, flexBasis: 130, paddingVertical: spacing.sm }
});
