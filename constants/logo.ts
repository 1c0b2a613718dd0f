/** Two running-track lanes that form an S, in a 100 × 100 box. */
export const LOGO_LANES = [
  { path: 'M84 8H38a24.5 24.5 0 0 0 0 49H62a10.5 10.5 0 0 1 0 21H26', color: 'accent' },
  { path: 'M74 22H38a10.5 10.5 0 0 0 0 21H62a24.5 24.5 0 0 1 0 49H16', color: 'course' },
] as const;

export const LOGO_STROKE_WIDTH = 9;
