export const BRAND = { light: '#6547E0', deep: '#3F27A8', ink: '#FFFFFF' };

/** A tally of five whose first stroke is the stem of a note, on a square of 100. */
export const MARK = {
  strokes: 'M30 16V74M47 16V84M64 16V84M81 16V84M18 54L93 34',
  strokeWidth: 8,
  noteHead: 'M34 74C34 82 26 88 17 88C10 88 5 84 5 79C5 71 13 65 22 65C29 65 34 69 34 74Z',
};
