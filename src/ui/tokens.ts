export const DARK_COLORS = {
  background: "#12112B",
  surface: "#1E1C3F",
  surfaceVariant: "#2B2955",
  onSurface: "#F3F1FF",
  onSurfaceVariant: "#B4B0D6",
  outline: "#7C78A8",
  outlineVariant: "#302E5A",
  inactiveTrack: "#4A4778",
  primary: "#FFB454",
  onPrimary: "#3A2100",
  secondaryContainer: "#37337A",
  onSecondaryContainer: "#E0DDFF",
  tertiaryContainer: "#4A3420",
  onTertiaryContainer: "#FFDDB3",
  error: "#FFB0A8",
  onError: "#4A0C08",
  errorContainer: "#5A1F2B",
  onErrorContainer: "#FFDAD6",
  inverseSurface: "#F3F1FF",
  onInverseSurface: "#1C1A3A",
  scrim: "#06051299",
  // Content over a sky looks the same in both themes.
  onSky: "#FFFFFF",
  onSkyVariant: "#E9E5F7",
  onMorningSky: "#1C1A3A",
  skyHighlight: "#FFFFFF29",
  skyShade: "#0B0A2473",
  morningSkyHighlight: "#FFFFFF99",
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;

export const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: "#FBF6F0",
  surface: "#FFFFFF",
  surfaceVariant: "#F1EAE4",
  onSurface: "#1C1A3A",
  onSurfaceVariant: "#5D5A78",
  outline: "#85819E",
  outlineVariant: "#EEE7E1",
  inactiveTrack: "#D5D1E2",
  primary: "#5A53A8",
  onPrimary: "#FFFFFF",
  secondaryContainer: "#E3DFFF",
  onSecondaryContainer: "#241C78",
  tertiaryContainer: "#FFE3BD",
  onTertiaryContainer: "#4A2A00",
  error: "#B3261E",
  onError: "#FFFFFF",
  errorContainer: "#FFE0DB",
  onErrorContainer: "#6B120C",
  inverseSurface: "#26244A",
  onInverseSurface: "#F3F1FF",
};

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  card: 20,
  xl: 24,
  xxl: 32,
};

export const RADII = { chip: 12, toast: 16, card: 24, dialog: 28, full: 999 };

export const SHADOW = "0 6px 18px #00000040";

export const TOUCH_TARGET_DP = 48;
export const MAX_CONTENT_WIDTH_DP = 600;
export const TRANSITION_MS = 200;

/** Each name is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const FONTS = {
  light: "Outfit-Light",
  regular: "Outfit-Regular",
  medium: "Outfit-Medium",
  semiBold: "Outfit-SemiBold",
};

export const TEXT_SIZES = {
  stepCount: { fontSize: 84, lineHeight: 96 },
  clock: { fontSize: 72, lineHeight: 82 },
  wheel: { fontSize: 56, lineHeight: 68 },
  display: { fontSize: 44, lineHeight: 52 },
  title: { fontSize: 30, lineHeight: 38 },
  headline: { fontSize: 26, lineHeight: 32 },
  header: { fontSize: 22, lineHeight: 28 },
  subtitle: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 18 },
  caption: { fontSize: 13, lineHeight: 17 },
};

const MAX_SCALED_FONT_SIZE = 44;

/** The system font scale enlarges text up to MAX_SCALED_FONT_SIZE; larger text keeps its size. */
export function getMaxFontScale(fontSize: number): number {
  return Math.max(MAX_SCALED_FONT_SIZE / fontSize, 1);
}
