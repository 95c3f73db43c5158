import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useAnswer } from '@/hooks/useAnswer';
import { useReportViewStore } from '@/store/reportViewStore';
import { facetFilter } from '@/utils/facets';
import { localDate } from '@/utils/localDate';
import { yearOf, yearPeriod, type Period } from '@domain/calendar';
import { getBroadcastReport, getOnlineReport } from '@domain/calls/reports';

const CALLS = { broadcast: getBroadcastReport, online: getOnlineReport };

/** The report that the view asks for, and what its controls show meanwhile. */
export function useReport() {
  const { medium, period, currency, facets } = useReportViewStore();
  const loaded = useAnswer(CALLS[medium], { ...period, currency, ...facetFilter(facets) });

  // The controls keep what the last report told them while the next one loads. Its figures are never kept.
  const [lastSeen, setLastSeen] = useState(loaded.data);
  if (loaded.data && loaded.data !== lastSeen) setLastSeen(loaded.data);
  const latestYear = yearPeriod(yearOf(lastSeen?.reported?.to ?? localDate()));

  return {
    loaded,
    period: period ?? latestYear,
    suggestedTags: lastSeen?.commonTags,
    // The latest year is asked for as at launch, so that its saved answer serves offline.
    choosePeriod: (chosen: Period) =>
      useReportViewStore.setState({ period: isEqual(chosen, latestYear) ? undefined : chosen }),
  };
}
