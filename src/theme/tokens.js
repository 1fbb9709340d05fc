/** Every colour, size and typeface of the app. LOOK.md says what each is for. */

export const colors = {
  brand: '#233E55',
  brandLight: '#4A657B',
  brandDark: '#1A2F42',
  slate: '#5D768B',
  accent: '#F06000',
  accentSoft: '#F6A066',
  accentPale: '#FCDFCC',
  page: '#F5F7FA',
  card: '#FFFFFF',
  cardShade: '#EBF7F6',
  border: '#E5E7EB',
  outline: '#C9D3DE',
  field: '#ECF1F7',
  text: '#242424',
  secondary: '#595A5C',
  placeholder: '#666C75',
  onBrand: '#FFFFFF',
  onBrandSoft: '#D3DDE6',
  onBrandWash: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(20, 34, 47, 0.55)',
};

/** A status: `ink` is text on its `tint`; `fill` is for dots, bars and badges. */
export const tones = {
  done: { ink: '#168035', tint: '#ECFDF5', fill: '#168035' },
  active: { ink: '#145DA0', tint: '#EBF2FF', fill: '#145DA0' },
  warning: { ink: '#B54800', tint: '#FFF7ED', fill: colors.accent },
  error: { ink: '#C21A23', tint: '#FDECEC', fill: '#D61F29' },
  neutral: { ink: colors.secondary, tint: '#EEF0F3', fill: '#6B7280' },
  brand: { ink: colors.brand, tint: colors.field, fill: colors.brand },
  accent: { ink: '#B54800', tint: '#FFF0E5', fill: colors.accent },
};

export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { chip: 8, card: 12, tile: 16, pill: 999 };

export const sizes = { touch: 44, control: 48, largeButton: 56, icon: 20 };

export const shadows = {
  card: '0 1px 4px rgba(35, 62, 85, 0.08)',
  raised: '0 4px 16px rgba(35, 62, 85, 0.2)',
  footer: '0 -2px 10px rgba(35, 62, 85, 0.1)',
};

export const fonts = {
  latin: {
    regular: 'Mulish-Regular',
    semiBold: 'Mulish-SemiBold',
    bold: 'Mulish-Bold',
  },
  korean: {
    regular: 'Pretendard-Regular',
    semiBold: 'Pretendard-SemiBold',
    bold: 'Pretendard-Bold',
  },
};

export const typeScale = {
  caption: { size: 12, line: 16, weight: 'regular', color: colors.secondary },
  chip: { size: 12, line: 16, weight: 'bold', color: colors.text },
  tile: { size: 12, line: 16, weight: 'semiBold', color: colors.text },
  secondary: { size: 13, line: 18, weight: 'regular', color: colors.secondary },
  label: { size: 13, line: 18, weight: 'semiBold', color: colors.text },
  body: { size: 15, line: 21, weight: 'regular', color: colors.text },
  strong: { size: 15, line: 21, weight: 'bold', color: colors.text },
  heading: { size: 17, line: 23, weight: 'bold', color: colors.text },
  title: { size: 20, line: 27, weight: 'bold', color: colors.text },
  display: { size: 28, line: 36, weight: 'bold', color: colors.text },
};

/** Text follows the phone's size setting up to this multiple. */
export const MAX_TEXT_SCALE = 1.6;
