import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/controls/Chip';
import { WellSwitch } from '@/components/controls/WellSwitch';
import { CurrencySwitch } from '@/components/filters/CurrencySwitch';
import { FacetChips } from '@/components/filters/FacetChips';
import { ScrollPage } from '@/components/page/ScrollPage';
import { WhenLoaded } from '@/components/page/WhenLoaded';
import { useReportViewStore } from '@/store/reportViewStore';
import { MEDIA } from '@domain/usage';
import { PeriodSwitch, YearStepper } from './PeriodPicker';
import { ReportedUntil } from './ReportedUntil';
import { ReportFigures } from './ReportFigures';
import { useReport } from './useReport';

const setView = useReportViewStore.setState;

export function ReportsScreen() {
  const { t } = useTranslation();
  const { medium, facets } = useReportViewStore();
  const { loaded, period, choosePeriod, suggestedTags } = useReport();
  const media = MEDIA.map((value) => ({ value, label: t(value) }));

  return (
    <ScrollPage
      isTab
      title={t('reports')}
      loaded={loaded}
      actions={<YearStepper period={period} onChange={choosePeriod} />}
    >
      <WellSwitch
        label={t('reportKind')}
        options={media}
        value={medium}
        onChange={(medium) => setView({ medium })}
      />
      <PeriodSwitch period={period} onChange={choosePeriod} />
      <ChipRow>
        <FacetChips facets={facets} suggested={suggestedTags} onChange={(facets) => setView({ facets })} />
      </ChipRow>
      <WhenLoaded loaded={loaded} skeleton="figures">
        {(report) => (
          <>
            <CurrencySwitch
              currencies={report.currencies}
              value={report.currency}
              onChange={(currency) => setView({ currency })}
            />
            <ReportedUntil report={report} />
            <ReportFigures report={report} facets={facets} />
          </>
        )}
      </WhenLoaded>
    </ScrollPage>
  );
}
