import type {TextStyle} from 'react-native';

const lightColors = {
  header: '#4f46e5',
  headerOverlay: 'rgba(255, 255, 255, 0.12)',
  headerBorder: 'rgba(255, 255, 255, 0.3)',
  /** Fill of primary controls. */
  primary: '#4f46e5',
  /** Text and icons on `header` and `primary`. */
  onPrimary: '#ffffff',
  /** The brand colour as text or icon. */
  accent: '#4f46e5',
  accentTint: '#e0e7ff',
  background: '#f8fafc',
  surface: '#ffffff',
  /** Fill of inputs and neutral badges. */
  surfaceMuted: '#f1f5f9',
  border: '#e5e7eb',
  switchTrack: '#8b94a3',
  text: '#1f2937',
  textSecondary: '#646b78',
  success: '#15803d',
  successTint: '#dcfce7',
  warning: '#92400e',
  warningTint: '#fef3c7',
  warningBorder: '#f59e0b',
  danger: '#c81e1e',
  dangerTint: '#fee2e2',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.1)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  header: '#312e81',
  primary: '#5b54e8',
  accent: '#a5b4fc',
  accentTint: '#2b2d63',
  background: '#0f1221',
  surface: '#1a1e32',
  surfaceMuted: '#252a42',
  border: '#2f354d',
  switchTrack: '#646d8a',
  text: '#f1f5f9',
  textSecondary: '#a3adc2',
  success: '#4ade80',
  successTint: '#12351f',
  warning: '#fcd34d',
  warningTint: '#3a2a0c',
  warningBorder: '#b45309',
  danger: '#fca5a5',
  dangerTint: '#451a1a',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

/** Colour pairs for categories, avatars and charts. */
const lightHues = {
  pink: {color: '#be185d', tint: '#fce7f3'},
  red: {color: '#b91c1c', tint: '#fee2e2'},
  orange: {color: '#c2410c', tint: '#ffedd5'},
  amber: {color: '#a16207', tint: '#fef9c3'},
  lime: {color: '#4d7c0f', tint: '#ecfccb'},
  green: {color: '#15803d', tint: '#dcfce7'},
  teal: {color: '#0f766e', tint: '#ccfbf1'},
  cyan: {color: '#0e7490', tint: '#cffafe'},
  blue: {color: '#1d4ed8', tint: '#dbeafe'},
  violet: {color: '#7c3aed', tint: '#ede9fe'},
  fuchsia: {color: '#a21caf', tint: '#fae8ff'},
  slate: {color: '#475569', tint: '#e2e8f0'},
};

export type HueName = keyof typeof lightHues;

const darkHues: typeof lightHues = {
  pink: {color: '#f472b6', tint: '#451530'},
  red: {color: '#f87171', tint: '#451a1a'},
  orange: {color: '#fb923c', tint: '#43220f'},
  amber: {color: '#facc15', tint: '#3a2e0c'},
  lime: {color: '#a3e635', tint: '#25350f'},
  green: {color: '#4ade80', tint: '#12351f'},
  teal: {color: '#2dd4bf', tint: '#0f3532'},
  cyan: {color: '#22d3ee', tint: '#0e3442'},
  blue: {color: '#60a5fa', tint: '#172b52'},
  violet: {color: '#a78bfa', tint: '#2e1f57'},
  fuchsia: {color: '#e879f9', tint: '#401748'},
  slate: {color: '#b6c2d4', tint: '#2b3347'},
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  hues: typeof lightHues;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  hues: lightHues,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  hues: darkHues,
};

/** Foreground and background of badges and notices. */
export const TONES = {
  neutral: {color: 'textSecondary', tint: 'surfaceMuted'},
  accent: {color: 'accent', tint: 'accentTint'},
  success: {color: 'success', tint: 'successTint'},
  warning: {color: 'warning', tint: 'warningTint'},
  danger: {color: 'danger', tint: 'dangerTint'},
} satisfies Record<string, {color: ColorName; tint: ColorName}>;

export type Tone = keyof typeof TONES;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32};

export const radii = {sm: 8, md: 12, lg: 16, xl: 24, round: 999};

export const sizes = {
  touchTarget: 44,
  headerHeight: 74,
  maxModalWidth: 520,
  /** Of a centred message. */
  maxMessageWidth: 360,
  /** Large text stops growing here, so that titles and amounts stay whole. */
  maxFontSize: 36,
};

/** The header and banners do not scroll, so like the system's own bars they leave the room to the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const FONT_FAMILY = 'Inter';

export const typography = {
  display: {fontSize: 36, fontWeight: '300'},
  title: {fontSize: 24, lineHeight: 30, fontWeight: '400'},
  figure: {fontSize: 24, fontWeight: '300'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '600'},
  subheading: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  detail: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '500',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
