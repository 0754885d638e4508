import { DATA_SOURCES } from '@/constants/dataSources';
import { MONTHS } from '@/constants/months';
import { HYDRAULICS_FIELDS } from '@/constants/numberFields';
import { ROUGHNESS_COEFFICIENT } from '@/constants/pipes';
import type { QuantityKind } from '@/constants/units';
import { findHeatPeak } from '@/domain/demand/heatAllowance';
import { findPipeSize } from '@/domain/hydraulics/pipeCatalog';
import { computeSum } from '@/domain/math/statistics';
import { getInstallationPlan } from '@/domain/plan/supplyStatus';
import type { Localizer } from '@/i18n/localizer';
import { joinPhrases, type Detail } from '@/presenters/detail';
import { describeField } from '@/presenters/fieldText';
import { formatRatedPipeSize } from '@/presenters/pipe';
import type { Project, ProjectInput } from '@/types/project';
import { mapFields } from '@/utils/numberEntry';
import { buildDemandSection, describeDemandInputs } from './buildDemandSection';
import { buildFormulaSection } from './buildFormulaSection';
import { buildSection, buildSplitDetailTable, selectDensity } from './layout';
import { markup, type Markup } from './markup';

const MAX_DEMAND_ROW_COUNTS = { regular: 3, compact: 11 };

/** One line for each numeric Hydraulics field that has a value and affects the result. */
function describeNumberFields(input: ProjectInput, localizer: Localizer): Detail[] {
  const hasAutomaticTank = input.outletType === 'tank' && input.equipment.tankVolumeM3 === null;
  const detailsByField = mapFields(HYDRAULICS_FIELDS, (field): Detail[] => {
    const value = input[field];
    if (value === null || (field === 'storageDays' && !hasAutomaticTank)) return [];
    // The label of `storageDays` already names its unit.
    const kind = field === 'storageDays' ? 'ratio' : HYDRAULICS_FIELDS[field].kind;
    return [
      {
        label: describeField(field, input, localizer).label,
        value: localizer.formatEnteredQuantity(value, kind),
      },
    ];
  });
  return Object.values(detailsByField).flat();
}

function describePipe(input: ProjectInput, localizer: Localizer): Detail[] {
  const { t } = localizer;
  const material = `${t(`pipeMaterials.${input.pipeMaterial}`)}, C = ${ROUGHNESS_COEFFICIENT[input.pipeMaterial]}`;
  const details = [{ label: t('hydraulics.material'), value: material }];
  const size = findPipeSize(input.pipeSizeId);
  if (size)
    details.push({ label: t(`pipeSeries.${size.seriesId}`), value: formatRatedPipeSize(size, localizer) });
  return details;
}

function buildInputSection({ input, region }: Project, localizer: Localizer): Markup {
  const { t, formatDecimal } = localizer;
  const table = buildSplitDetailTable([
    {
      label: t('report.coordinates'),
      value: `${formatDecimal(region.lat, 2)}°; ${formatDecimal(region.lon, 2)}°`,
    },
    { label: t('hydraulics.source'), value: t(`sourceTypes.${input.sourceType}`) },
    ...describePipe(input, localizer),
    ...describeNumberFields(input, localizer),
  ]);
  return buildSection(t('report.inputs'), table);
}

function buildMonthlySection({ input, region, result }: Project, localizer: Localizer): Markup {
  const { t, formatMagnitude, formatMonthLabel, formatUnit } = localizer;
  const plan = getInstallationPlan(result);

  function buildRow(label: string, texts: string[]): Markup {
    const cells = texts.map((text, index) =>
      index === result.usedMonth - 1
        ? markup`<td class="design-month">${text}</td>`
        : markup`<td>${text}</td>`,
    );
    return markup`<tr><th>${label}</th>${cells}</tr>`;
  }

  function buildQuantityRow(label: string, values: number[] | undefined, kind: QuantityKind): Markup | null {
    if (!values?.length) return null;
    return buildRow(
      `${label} (${formatUnit(kind)})`,
      values.map((value) => formatMagnitude(value, kind)),
    );
  }

  const rows = [
    buildRow(
      '',
      MONTHS.map((month) => formatMonthLabel(month, 'abbreviated')),
    ),
    buildQuantityRow(t('figures.psh'), region.psh, 'sunHours'),
    buildQuantityRow('ET0', region.et0, 'evapotranspiration'),
    buildQuantityRow(t('supply.needed'), plan?.monthlyDemandM3Day, 'dailyVolume'),
    buildQuantityRow(t('supply.pumped'), plan?.monthlySupplyM3Day, 'dailyVolume'),
  ];
  const heatNote = findHeatPeak(input.demands, region) && t('report.heatAllowance');
  const note = plan && markup`<p class="note">${t('report.simulation')} ${heatNote}</p>`;
  return buildSection(t('report.monthly'), markup`<table class="monthly">${rows}</table>${note}`);
}

function buildSourceSection({ t }: Localizer): Markup {
  const credits = DATA_SOURCES.map(
    (source) => markup`<b>${t(`dataSources.${source}.name`)}.</b> ${t(`dataSources.${source}.credit`)} `,
  );
  return buildSection(t('report.sources'), markup`<p class="note">${credits}</p>`);
}

/** The last page: the inputs, monthly values, formulas and sources. */
export function buildCalculationPage(project: Project, localizer: Localizer): Markup {
  // Each demand takes a heading, and its lines in two columns.
  const rowCounts = project.input.demands.map(
    (demand) => 1 + Math.ceil(describeDemandInputs(demand, project, localizer).length / 2),
  );
  return markup`<div class="calculation ${selectDensity(computeSum(rowCounts), MAX_DEMAND_ROW_COUNTS)}">
    <h1>${joinPhrases([localizer.t('report.calculation'), project.input.name])}</h1>
    ${buildDemandSection(project, localizer)}
    ${buildInputSection(project, localizer)}
    ${buildMonthlySection(project, localizer)}
    <div class="unbroken">${buildFormulaSection(project, localizer)}${buildSourceSection(localizer)}</div>
  </div>`;
}
