export const MEGABYTE = 1024 * 1024;

export const PAGE_SIZE = 50;

export const LIMITS = {
  /** Titles, and the names of parties, channels, shows and DSPs. */
  nameLength: 200,
  referenceLength: 64,
  reasonLength: 1000,
  partiesPerSong: 50,
  songsPerMember: 50_000,
  /** Of titles, parties, ISRCs and tags, so that the `api` function can always pack a member's songs. */
  repertoireBytes: 64 * MEGABYTE,
  statementsPerMember: 5000,
  linesPerStatement: 2_000_000,
  /** Distinct combinations of channel, show and country. */
  sourcesPerStatement: 100_000,
  linesPerPart: 125_000,
  countPerLine: 1_000_000_000_000,
  linesPerExport: 100_000,
  fileBytes: 25 * MEGABYTE,
  memberRequestBytes: MEGABYTE,
  officeRequestBytes: 16 * MEGABYTE,
  answerBytes: 30 * MEGABYTE,
} as const;
