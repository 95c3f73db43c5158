import { randomInt } from 'node:crypto';
import { readIpi } from '../../domain/identifiers';

/** A valid IPI that no other test's member has. */
export const freshIpi = () => readIpi(String(randomInt(1e11))) ?? freshIpi();
