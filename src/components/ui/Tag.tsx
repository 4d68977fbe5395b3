import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { radii, spacing } from '../../theme/tokens';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Typography } from './Typography';

type Props = { label: string; tone?: Tone | 'filled'; icon?: IconName };

export function Tag({ label, tone = 'neutral', icon }: Props) {
  const { colors, tones } = useTheme();
  const { fill, text } =
    tone === 'filled' ? { fill: colors.accentFill, text: colors.onAccentFill } : tones[tone];
  return (
    <Row gap='xs' style={[styles.tag, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Typography variant='tag' color={text}>
        {label}
      </Typography>
    </Row>
  );
}

/** Renders nothing without a tag. */
export function TagGroup({ children }: PropsWithChildren) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Row gap='xs' wrap style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.xs },
  tag: {
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.hero
  }
});
