import type { Ledger } from '../ledger/ledger';

export const paymentDifferences = (_ledger: Ledger): string[] => [];
