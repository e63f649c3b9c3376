export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = {
  plate: 8,
  control: 10,
  card: 12,
  tile: 14,
  dialog: 16,
  round: 999,
} as const;

/** The smallest width and height of anything that can be tapped. */
export const TOUCH_SIZE = 48;

export const FONT_SIZE = {
  caption: 13,
  detail: 14,
  body: 16,
  heading: 18,
  title: 20,
  figure: 28,
} as const;

export const TITLE_FONT = 'Bitter-Bold';

export const TEXT_SCALES = { normal: 1, large: 1.2, largest: 1.4 } as const;

export const CARD_SHADOW = '0 2px 4px rgba(40, 30, 20, 0.22)';
