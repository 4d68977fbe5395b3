import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../domain/formatting';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { useTextScale } from '../../store/TextScaleProvider';
import { useTheme } from '../../store/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import type { OccurrenceText } from '../timetable/describeOccurrence';
import { DetailRow } from '../ui/DetailRow';
import { Column, Row } from '../ui/Flex';
import { IconText } from '../ui/IconText';
import { SplitRow } from '../ui/SplitRow';
import { Typography } from '../ui/Typography';

const TIME_WIDTHS = { hours24: 46, hours12: 70 };
const MIN_BLOCK_WIDTH = 140;

type Props = PropsWithChildren<
  Omit<OccurrenceText, 'lecturer'> & {
    start: string;
    end: string;
    tag?: ReactNode;
    isCancelled?: boolean;
  }
>;

function useTimeWidth(): number {
  const { use24h } = useDisplayPreferences();
  return (use24h ? TIME_WIDTHS.hours24 : TIME_WIDTHS.hours12) * useTextScale();
}

/** A note between two rows, indented like their blocks. */
export function AgendaGap({ children }: PropsWithChildren) {
  return <View style={{ paddingLeft: useTimeWidth() + spacing.lg }}>{children}</View>;
}

/** `children` are drawn behind the text. */
export function AgendaRow({
  title,
  code,
  location,
  hue,
  start,
  end,
  tag,
  isCancelled,
  children
}: Props) {
  const { hues, cancelledHue } = useTheme();
  const { use24h } = useDisplayPreferences();
  const textScale = useTextScale();
  const { fill, text, solid } = isCancelled ? cancelledHue : hues[hue];
  const timeWidth = useTimeWidth();

  return (
    <Row gap='sm' wrap>
      <Column style={{ minWidth: timeWidth }}>
        <Typography variant='control' isTabular isStruck={isCancelled}>
          {formatTime(start, use24h)}
        </Typography>
        <Typography variant='secondary' isMuted isTabular>
          {formatTime(end, use24h)}
        </Typography>
      </Column>
      <Row
        gap='md'
        style={[styles.block, { backgroundColor: fill, flexBasis: MIN_BLOCK_WIDTH * textScale }]}
      >
        {children}
        <View style={[styles.bar, { backgroundColor: solid }]} />
        <Column fill>
          <SplitRow trailing={tag}>
            <Typography variant='rowTitle' color={text} isStruck={isCancelled} numberOfLines={3}>
              {title}
            </Typography>
            <DetailRow>
              {code !== title && (
                <Typography variant='secondary' color={text}>
                  {code}
                </Typography>
              )}
              <IconText icon='mapPin' text={location} color={text} numberOfLines={1} />
            </DetailRow>
          </SplitRow>
        </Column>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.card,
    overflow: 'hidden'
  },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: radii.pill }
});
