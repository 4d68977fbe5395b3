import palette from './palette.json';

export type ColorScheme = 'light' | 'dark';

export type Colors = typeof palette.light;

export type HueName = keyof typeof palette.courseColors;

/** One of the 12 course colours. `solid` is the value that a class stores. */
export type Hue = { solid: string; fill: string; text: string };

export type Tone = 'neutral' | 'accent' | 'positive' | 'caution' | 'danger';

export type Theme = {
  scheme: ColorScheme;
  colors: Colors;
  hues: Record<HueName, Hue>;
  cancelledHue: Hue;
  tones: Record<Tone, Pick<Hue, 'fill' | 'text'>>;
};

export const HUE_NAMES = Object.keys(palette.courseColors) as HueName[];

/** Colours that are the same in both schemes. */
export const fixedColors = {
  brand: palette.light.accentFill,
  brandDot: '#FFC94D',
  white: '#FFFFFF',
  ink: palette.light.foreground,
  paper: '#FAF7EE',
  scrim: 'rgba(0, 0, 0, 0.5)',
  heroTrack: 'rgba(255, 255, 255, 0.25)'
} as const;

export function getSolidColor(name: HueName): string {
  return palette.courseColors[name].solid;
}

/** A colour outside the palette is shown as slate. */
export function getHueName(solidColor: string): HueName {
  return HUE_NAMES.find((name) => getSolidColor(name) === solidColor.toUpperCase()) ?? 'slate';
}

function buildTheme(scheme: ColorScheme): Theme {
  const colors = palette[scheme];
  const hues = HUE_NAMES.map((name) => [
    name,
    { solid: getSolidColor(name), ...palette.courseColors[name][scheme] }
  ]);
  return {
    scheme,
    colors,
    hues: Object.fromEntries(hues),
    cancelledHue: { solid: colors.outlineStrong, fill: colors.muted, text: colors.foregroundMuted },
    tones: {
      neutral: { fill: colors.muted, text: colors.foregroundMuted },
      accent: { fill: colors.accentSoft, text: colors.accent },
      positive: { fill: colors.positiveSoft, text: colors.positive },
      caution: { fill: colors.cautionSoft, text: colors.caution },
      danger: { fill: colors.dangerSoft, text: colors.danger }
    }
  };
}

export const themes = { light: buildTheme('light'), dark: buildTheme('dark') };
