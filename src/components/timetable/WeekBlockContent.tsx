import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontFamilies, spacing } from '../../theme/tokens';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';
import { WEEK_GRID_MAX_FONT_SCALE } from './gridMetrics';

// The room that the warning badge takes above a turned label.
const BADGE_HEIGHT = 22;
const TURNED_LABEL_HEIGHT = 16;
// The height of the label's capitals. A narrower block would cut through each turned letter.
const MIN_LABELLED_WIDTH = 8;

type Props = {
  label: string;
  detail: string | null;
  color: string;
  width: number;
  height: number;
  minutes: number;
  isNarrow: boolean;
  isCancelled: boolean;
  hasOverlap: boolean;
};

// No prop depends on the date, so a weekly class is not rendered again for another week.
export const WeekBlockContent = memo(function WeekBlockContent({
  label,
  detail,
  color,
  width,
  height,
  minutes,
  isNarrow,
  isCancelled,
  hasOverlap
}: Props) {
  if (width < MIN_LABELLED_WIDTH) return null;

  const textProps = {
    color,
    isStruck: isCancelled,
    maxFontSizeMultiplier: WEEK_GRID_MAX_FONT_SCALE
  };

  if (isNarrow) {
    const length = Math.max(0, height - BADGE_HEIGHT);
    return (
      <Column fill align='center' style={styles.narrow}>
        {hasOverlap && <Icon name='triangleAlert' size={12} color={color} />}
        <View
          style={[
            styles.turned,
            { width: length, top: BADGE_HEIGHT + (length - TURNED_LABEL_HEIGHT) / 2 - spacing.xs }
          ]}
        >
          <Typography {...textProps} variant='captionStrong' numberOfLines={1} style={styles.code}>
            {label}
          </Typography>
        </View>
      </Column>
    );
  }

  return (
    <Column gap='xxs' style={styles.week}>
      <Typography
        {...textProps}
        variant='captionStrong'
        numberOfLines={minutes < 50 ? 1 : 2}
        style={styles.code}
      >
        {minutes < 50 ? label : label.replace(/^([A-Z]+)(\d)/, '$1 $2')}
      </Typography>
      {detail && minutes >= 80 ? (
        <Typography
          {...textProps}
          variant='caption'
          numberOfLines={minutes < 110 ? 1 : 2}
          style={styles.detail}
        >
          {detail}
        </Typography>
      ) : null}
    </Column>
  );
});

const styles = StyleSheet.create({
  week: { paddingTop: 3, paddingLeft: 3 },
  narrow: { paddingTop: 3 },
  turned: {
    position: 'absolute',
    height: TURNED_LABEL_HEIGHT,
    justifyContent: 'center',
    transform: [{ rotate: '90deg' }]
  },
  code: { fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  detail: { fontSize: 10, lineHeight: 12 }
});
