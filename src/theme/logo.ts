import { fixedColors } from './colors';

/** The logo's shapes on a 100 x 100 canvas: two timetable blocks and the sun. */
export const LOGO_SHAPES = [
  { x: 22, y: 22, width: 23, height: 56, rx: 7, fill: fixedColors.white },
  { x: 52, y: 53, width: 26, height: 25, rx: 7, fill: fixedColors.white },
  { x: 53, y: 22, width: 24, height: 24, rx: 12, fill: fixedColors.brandDot }
];

export const LOGO_CORNER_RADIUS = 28;
