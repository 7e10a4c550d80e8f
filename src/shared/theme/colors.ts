/** A text colour and the background tint on which it reaches a contrast of 4.5. */
export type Tone = { text: string; tint: string };

export type Gradient = readonly [start: string, end: string];

const BRAND_GRADIENT: Gradient = ['#7A3FD8', '#1F6FD0'];

const LIGHT_BLUE: Tone = { text: '#1565C0', tint: '#E4F1FD' };
const DARK_BLUE: Tone = { text: '#7DBDFF', tint: '#17304F' };

export const lightColors = {
  background: '#F7F6FB',
  surface: '#FFFFFF',
  inputBackground: '#F1F0F9',
  divider: '#F1F0F9',
  progressTrack: '#E8E7F2',
  textPrimary: '#1D1A49',
  textSecondary: '#625F87',
  iconMuted: '#C7C6D9',
  onGradient: '#FFFFFF',
  headerCard: 'rgba(29, 26, 73, 0.32)',
  headerHighlight: 'rgba(255, 255, 255, 0.08)',
  backdrop: 'rgba(17, 15, 36, 0.55)',
  destructiveFill: '#C21B2B',
  headerGradient: BRAND_GRADIENT,
  buttonGradient: BRAND_GRADIENT,
  tones: {
    neutral: { text: '#625F87', tint: '#F1F0F9' },
    accent: LIGHT_BLUE,
    paracetamol: LIGHT_BLUE,
    ibuprofen: { text: '#7337D0', tint: '#F1EAFD' },
    success: { text: '#0B7358', tint: '#E0F6EF' },
    warning: { text: '#8A5A00', tint: '#FFF3D1' },
    high: { text: '#AD4300', tint: '#FFE9D9' },
    danger: { text: '#C21B2B', tint: '#FDE7E9' },
  },
};

export type Colors = typeof lightColors;
export type ToneName = keyof Colors['tones'];

export const darkColors: Colors = {
  ...lightColors,
  background: '#110F24',
  surface: '#1D1B38',
  inputBackground: '#2A2750',
  divider: '#2A2750',
  progressTrack: '#2A2750',
  textPrimary: '#F1F0F9',
  textSecondary: '#A9A6CC',
  iconMuted: '#4A4775',
  headerCard: 'rgba(17, 15, 36, 0.32)',
  headerHighlight: 'rgba(255, 255, 255, 0.05)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  headerGradient: ['#3B2378', '#143E78'],
  tones: {
    neutral: { text: '#A9A6CC', tint: '#2A2750' },
    accent: DARK_BLUE,
    paracetamol: DARK_BLUE,
    ibuprofen: { text: '#C4A5FF', tint: '#32255A' },
    success: { text: '#5FDDB5', tint: '#12382F' },
    warning: { text: '#FFD166', tint: '#3D3216' },
    high: { text: '#FFA566', tint: '#452814' },
    danger: { text: '#FF929B', tint: '#481C28' },
  },
};

/** Fill colours for badges and chart marks, the same in both themes. Never used for text. */
export const hues = {
  paracetamol: '#238EEB',
  ibuprofen: '#9965ED',
  orange: '#FF8000',
  teal: '#00BE9E',
  pink: '#D848CE',
  yellow: '#FFB800',
  green: '#74B700',
  indigo: '#4638FF',
  red: '#E5394A',
} as const;
