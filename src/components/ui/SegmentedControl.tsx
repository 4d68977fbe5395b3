import { StyleSheet } from 'react-native';
import { useIsTextLarge } from '../../store/TextScaleProvider';
import { useTheme } from '../../store/ThemeProvider';
import { minHeights, radii, shadows, spacing } from '../../theme/tokens';
import { Column, Row } from './Flex';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type Option<T> = { value: T; label: string };

export type ChoiceProps<T> = {
  label: string;
  options: Option<T>[];
  value: T;
  onChange: (value: T) => void;
};

type Props<T> = ChoiceProps<T> & {
  /** Sizes the segments by their labels, instead of sharing the parent's width equally. */
  isCompact?: boolean;
};

export function SegmentedControl<T extends string | boolean>({
  label,
  options,
  value,
  onChange,
  isCompact
}: Props<T>) {
  const hasEqualSegments = !useIsTextLarge() && !isCompact;
  const { colors, scheme } = useTheme();
  const thumbColor = scheme === 'dark' ? colors.outline : colors.card;
  return (
    <Row
      role='radiogroup'
      aria-label={label}
      align='stretch'
      wrap
      style={[styles.track, { backgroundColor: colors.muted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role='radio'
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualSegments && styles.equalSegment]}
          >
            <Column
              justify='center'
              style={[
                styles.thumb,
                isSelected && { backgroundColor: thumbColor, boxShadow: shadows.raised }
              ]}
            >
              <Typography variant='control' isMuted={!isSelected} isCentered>
                {option.label}
              </Typography>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.card },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: minHeights.touchTarget, padding: 3 },
  equalSegment: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card - 3
  }
});
