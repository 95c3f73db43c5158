import { create } from 'zustand';
import type { Facet } from '@/utils/facets';
import type { Period } from '@domain/calendar';
import type { Medium } from '@domain/usage';

interface ReportView {
  medium: Medium;
  /** Left out for the latest year that has usages. */
  period?: Period;
  currency?: string;
  facets: Facet[];
}

export const useReportViewStore = create<ReportView>(() => ({ medium: 'broadcast', facets: [] }));
