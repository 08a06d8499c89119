// The design tokens. No other file of the app names a colour; LOOK.md explains the choices.
import { Platform } from 'react-native';

const bothSchemes = {
  petal: '#8B5CF6',
  gold: '#FBBF24',
  // On gradients and photos, which are dark in either scheme.
  onDark: '#FFFFFF',
  onDarkSoft: '#F5F3FF',
  glass: 'rgba(255, 255, 255, 0.16)',
  glassStrong: 'rgba(255, 255, 255, 0.45)',
  scrim: 'rgba(20, 10, 46, 0.68)',
};

export const palettes = {
  light: {
    ...bothSchemes,
    page: '#F8FAFC',
    card: '#FFFFFF',
    inset: '#F8FAFC',
    wash: '#FAF8FF',
    text: '#1E293B',
    secondary: '#475569',
    quiet: '#64748B',
    hairline: '#E2E8F0',
    outline: '#8793A6',
    accent: '#7C3AED',
    onAccent: '#FFFFFF',
    accentTint: '#F2EBFD',
    accentLine: '#D4C2F9',
    success: '#047857',
    successTint: '#E6F5EF',
    warning: '#B45309',
    warningTint: '#FFF6E5',
    error: '#C81E1E',
    errorTint: '#FDEEEE',
  },
  dark: {
    ...bothSchemes,
    page: '#0F0F0F',
    card: '#1F1F1F',
    inset: '#2A2A2A',
    wash: '#14111B',
    text: '#FFFFFF',
    secondary: '#E5E5E5',
    quiet: '#B3B3B3',
    hairline: '#333333',
    outline: '#777777',
    accent: '#BB86FC',
    onAccent: '#0F0F0F',
    accentTint: '#322A3E',
    accentLine: '#5B4778',
    success: '#4CAF50',
    successTint: '#19281B',
    warning: '#FF9800',
    warningTint: '#33260F',
    error: '#F87171',
    errorTint: '#361F1F',
  },
};

export const gradients = {
  header: ['#7C2B86', '#5D5FEF'],
  paywall: ['#1F1147', '#2D1B69'],
  questionCard: ['#7C2B86', '#2D1B69'],
  photoShade: [0, 0.14, 0.5, 0.68, 0.78, 0.84].map((alpha) => `rgba(20, 10, 46, ${alpha})`),
};

export const shadows = {
  card: '0 4px 14px rgba(15, 23, 42, 0.06)',
  raised: '0 10px 28px rgba(20, 10, 46, 0.16)',
  glow: '0 8px 20px rgba(139, 92, 246, 0.32)',
};

// Poppins has no Japanese. Phones fall back to their own sans serif; browsers must be told to.
const face = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fonts = {
  regular: face('Poppins_400Regular'),
  medium: face('Poppins_500Medium'),
  semibold: face('Poppins_600SemiBold'),
  bold: face('Poppins_700Bold'),
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34, letterSpacing: -0.5 },
  section: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radius = { tile: 12, field: 14, card: 20, sheet: 24, header: 28, pill: 999 };

export const sizes = { touch: 44, narrowColumn: 440, column: 560, wideColumn: 1120 };

export const motion = { duration: 220 };
