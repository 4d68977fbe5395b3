/** Seven columns leave no room for larger text. The Day view has no such limit. */
export const WEEK_GRID_MAX_FONT_SCALE = 1.2;

export const WEEK_GUTTER_WIDTH = 38;

export type TimetableMode = 'day' | 'week';

export function getGridMetrics(
  mode: TimetableMode,
  textScale: number
): { hourHeight: number; gutterWidth: number } {
  return mode === 'week'
    ? { hourHeight: 44, gutterWidth: WEEK_GUTTER_WIDTH }
    : { hourHeight: 56 * textScale, gutterWidth: 16 + 38 * textScale };
}
