export const FONT_FAMILY = 'Inter';

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export type FontWeightName = keyof typeof fontWeights;

/**
 * `maxScale` limits the system's font scale. As in Dynamic Type, large styles
 * grow less, so that "Paracetamol" still fits on one line of a 320-point screen.
 */
export const textVariants = {
  display: { size: 48, lineHeight: 54, weight: 'bold', maxScale: 1.4 },
  pageTitle: { size: 28, lineHeight: 34, weight: 'bold', maxScale: 1.6 },
  heading: { size: 24, lineHeight: 30, weight: 'bold', maxScale: 1.6 },
  title: { size: 18, lineHeight: 24, weight: 'semibold', maxScale: 2 },
  body: { size: 16, lineHeight: 22, weight: 'medium', maxScale: 2.1 },
  text: { size: 14, lineHeight: 20, weight: 'regular', maxScale: 2.2 },
  caption: { size: 13, lineHeight: 18, weight: 'regular', maxScale: 2.3 },
  tabLabel: { size: 12, lineHeight: 16, weight: 'medium', maxScale: 1.6 },
} as const;

export type TextVariant = keyof typeof textVariants;
