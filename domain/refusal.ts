/** Every reason that the server gives for not doing what was asked, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid: 400,
  unsupported_file: 400,
  unauthenticated: 401,
  not_a_member: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  stale_cursor: 409,
  too_large: 413,
  too_often: 429,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A request that is understood and turned down. Its message names the cause and is safe to show. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}

/** Another member's record gets the same answer as one that does not exist. */
export const notFound = (thing: string) => new Refusal('not_found', `No such ${thing}.`);
