import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import type { IconName } from '../../theme/icons';
import { minHeights, radii, spacing } from '../../theme/tokens';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Leave it out for a chip that is a plain button. */
  isChecked?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
};

export function Chip({ label, onPress, icon, isChecked, role, disabled }: Props) {
  const { colors } = useTheme();
  const textColor = isChecked ? colors.accent : colors.foreground;
  const iconName = isChecked ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row
        style={[
          styles.chip,
          {
            backgroundColor: isChecked ? colors.accentSoft : colors.background,
            borderColor: isChecked ? colors.accent : colors.outline
          }
        ]}
      >
        {iconName && <Icon name={iconName} size={16} color={textColor} />}
        <Typography variant='label' color={textColor}>
          {label}
        </Typography>
      </Row>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren) {
  return (
    <Row wrap style={styles.group}>
      {children}
    </Row>
  );
}

/** One scrolling line of chips, which runs into the screen's margins. */
export function ChipStrip({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: minHeights.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs
  },
  chip: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1
  },
  group: { columnGap: spacing.sm },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg }
});
