// Every text colour reaches a contrast of 5:1 on every surface and tint of its theme.

export const DARK_COLORS = {
  background: '#000000',
  surface: '#0F0F13',
  surfaceRaised: '#1A1A20',
  border: '#2B2923',
  text: '#EBE9DF',
  textMuted: '#9F9C8F',
  accent: '#D4A93F',
  accentText: '#E6BE57',
  accentTint: '#231C0B',
  onAccent: '#141003',
  success: '#86C483',
  successTint: '#122012',
  danger: '#F0796E',
  dangerFill: '#B3261E',
  onDangerFill: '#FFFFFF',
  key: '#1A1A20',
  sheet: '#17171C',
  scrim: '#000000B8',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

export const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#F5F1E6',
  surface: '#FFFDF8',
  surfaceRaised: '#EFE9D9',
  border: '#DCD3BC',
  text: '#1B1913',
  textMuted: '#655E4E',
  accentText: '#7A570A',
  accentTint: '#F8ECC8',
  success: '#25683A',
  successTint: '#E0EEDB',
  danger: '#B3261E',
  key: '#FFFDF8',
  sheet: '#F5F1E6',
  scrim: '#1B191380',
};

export const DARK_PLAYER_COLORS = [
  '#7FB2E5',
  '#EE9A85',
  '#8FCB9B',
  '#BCA4EC',
  '#6FCFCB',
  '#E89FC8',
];
export const LIGHT_PLAYER_COLORS = [
  '#235E9C',
  '#A5432A',
  '#2A6B3C',
  '#6544AE',
  '#0F6865',
  '#9E3672',
];

/** The gold of buttons and artwork, the same in both themes. */
export const GOLD = {
  highlight: '#FBE7A1',
  light: '#F6DC8C',
  bright: '#E9C45E',
  base: '#D4A93F',
  dark: '#BE932F',
  shadow: '#A87C1E',
  engraving: '#7A570A',
  ink: '#2A1F04',
  buttonGradient: ['#EBC55C', '#CFA238'],
  winnerCardGradient: ['#4A3910', '#0B0A07'],
} as const;

export const CARD_COLORS = {
  ivoryGradient: ['#FFFCF2', '#EFE7D0'],
  goldGradient: ['#F8DF8E', '#D4A93F'],
  low: '#1F6B3B',
  middle: '#22518A',
  high: '#9C2B25',
} as const;
