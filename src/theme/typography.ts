import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Inter_400Regular',
  bold: 'Inter_600SemiBold',
  headline: 'Raleway_700Bold',
  amount: 'Manrope_800ExtraBold',
  devanagari: 'NotoSansDevanagari_400Regular',
  devanagariBold: 'NotoSansDevanagari_600SemiBold',
} as const;

interface VariantMetrics {
  font: 'regular' | 'bold' | 'headline' | 'amount';
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

const variants = {
  headline: { font: 'headline', fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  title: { font: 'headline', fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
  subtitle: { font: 'bold', fontSize: 17, lineHeight: 23 },
  body: { font: 'regular', fontSize: 16, lineHeight: 24 },
  label: { font: 'bold', fontSize: 16, lineHeight: 22 },
  small: { font: 'regular', fontSize: 14, lineHeight: 20 },
  pill: { font: 'bold', fontSize: 13, lineHeight: 18 },
  tab: { font: 'regular', fontSize: 12, lineHeight: 16 },
  amountSmall: { font: 'amount', fontSize: 19, lineHeight: 26 },
  amount: { font: 'amount', fontSize: 24, lineHeight: 30 },
  amountLarge: { font: 'amount', fontSize: 44, lineHeight: 54, letterSpacing: -0.5 },
} satisfies Record<string, VariantMetrics>;

export type TextVariant = keyof typeof variants;

// Devanagari to Sinhala. These scripts set marks above and below the line.
const INDIC_SCRIPT = /[\u0900-\u0DFF]/;
const INDIC_LINE_HEIGHT_RATIO = 1.55;
const INDIC_HEADLINE_SIZE = 26;

/** Returns the font and metrics of variant for the script that text is written in. */
export function getTextStyle(variant: TextVariant, text: string, bold = false): TextStyle {
  const { font, ...metrics }: VariantMetrics = variants[variant];
  if (INDIC_SCRIPT.test(text)) {
    const fontSize = variant === 'headline' ? INDIC_HEADLINE_SIZE : metrics.fontSize;
    return {
      fontFamily: bold || font !== 'regular' ? fonts.devanagariBold : fonts.devanagari,
      fontSize,
      lineHeight: Math.ceil(fontSize * INDIC_LINE_HEIGHT_RATIO),
    };
  }
  return {
    ...metrics,
    fontFamily: fonts[bold && font === 'regular' ? 'bold' : font],
    // Raleway's default digits are old-style.
    fontVariant: font === 'headline' ? ['lining-nums'] : undefined,
  };
}

/** Limits the system font scale of the large variants, so that one word fits a line. */
export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'title') return 1.7;
  return variants[variant].fontSize >= variants.amount.fontSize ? 1.4 : 2;
}
