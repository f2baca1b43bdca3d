export const SCREEN_MARGIN = 16;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const RADIUS = { control: 12, panel: 16, card: 24, pill: 999 } as const;

/** The largest text scale in controls whose width is fixed, such as keys and segments. */
export const DENSE_TEXT_SCALE = 1.3;
