import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type Spacing = keyof typeof spacing;

export const radii = { block: 7, tile: 10, card: 14, hero: 20, pill: 999 } as const;

/** Minimum heights. Controls grow with the font scale. */
export const minHeights = { touchTarget: 44, input: 50, button: 52 } as const;

export const shadows = {
  card: '0 1px 3px rgba(16, 24, 40, 0.06)',
  raised: '0 1px 4px rgba(16, 24, 40, 0.14)',
  accent: '0 6px 16px rgba(27, 98, 227, 0.26)',
  illustration: '0 12px 28px rgba(16, 24, 40, 0.14)'
} as const;

export const MOTION_DURATION_MS = 200;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold'
} as const;

const { regular, semibold, bold, extrabold } = fontFamilies;

export const textVariants = {
  display: { fontFamily: extrabold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: extrabold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  figure: { fontFamily: bold, fontSize: 16, lineHeight: 20 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 20 },
  input: { fontFamily: regular, fontSize: 16 },
  rowTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase'
  },
  tag: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
  caption: { fontFamily: regular, fontSize: 11, lineHeight: 14 }
} satisfies Record<string, TextStyle>;
