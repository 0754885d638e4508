import { DATA_SOURCES } from '@/constants/dataSources';
import { MONTHS } from '@/constants/months';
import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import { ROUGHNESS_COEFFICIENT } from '@/constants/pipes';
import type { QuantityKind } from '@/constants/units';
import { computeLivestockVolumeM3 } from '@/domain/demand/designDemand';
import { findPipeSize } from '@/domain/hydraulics/pipeCatalog';
import type { Localizer } from '@/i18n/localizer';
import type { Project, ProjectInput } from '@/types/project';
import { describeCropWaterUse } from '@/presenters/designPoint';
import { joinPhrases, type Detail } from '@/presenters/detail';
import { formatRatedPipeSize } from '@/presenters/pipe';
import { buildFormulaSection } from './buildFormulaSection';
import { buildSection, buildSplitDetailTable } from './layout';
import { markup, type Markup } from './markup';

/** With more livestock lines, the page is set tighter so that it still fits on Letter paper. */
const MAX_REGULAR_LINE_COUNT = 6;

/** One line for each of `fields` that has a value. */
function describeFields(
  input: ProjectInput,
  fields: (NumberFieldName & keyof ProjectInput)[],
  { t, formatEnteredQuantity }: Localizer,
): Detail[] {
  return fields.flatMap((field) => {
    const value = input[field];
    return value === null
      ? []
      : { label: t(`fields.${field}.label`), value: formatEnteredQuantity(value, NUMBER_FIELDS[field].kind) };
  });
}

function describeLivestock({ livestockLines }: ProjectInput, { t, formatQuantity }: Localizer): Detail[] {
  return livestockLines.map((line) => {
    const product = `${formatQuantity(line.headCount, 'count')} × ${formatQuantity(line.litresPerHead, 'dailyVolumePerHead')}`;
    return {
      label: `${t(`animals.${line.animalType}`)}: ${product}`,
      value: formatQuantity(computeLivestockVolumeM3([line]), 'dailyVolume'),
    };
  });
}

function describeCrop({ input, result }: Project, localizer: Localizer): Detail[] {
  const { t, formatMonthLabel } = localizer;
  if (input.cropType === null || input.irrigationMethod === null) return [];
  return [
    { label: t('demand.crop.type'), value: t(`crops.${input.cropType}`) },
    ...describeFields(input, ['cropAreaHa'], localizer),
    { label: t('demand.crop.irrigation'), value: t(`irrigationMethods.${input.irrigationMethod}.name`) },
    {
      label: t('report.irrigationMonths'),
      value: input.irrigationMonths.map((month) => formatMonthLabel(month, 'abbreviated')).join(', '),
    },
    ...describeCropWaterUse(input, result, localizer),
  ];
}

function buildDemandSection(project: Project, localizer: Localizer): Markup {
  const { t, formatQuantity } = localizer;
  const { input, result } = project;
  const table = buildSplitDetailTable([
    ...describeFields(input, ['directVolumeM3'], localizer),
    ...describeLivestock(input, localizer),
    ...describeCrop(project, localizer),
  ]);
  const note = input.demandMethod === 'crop' && markup`<p class="note">${t('demand.crop.assumptions')}</p>`;
  return buildSection(
    `${t('demand.title')}: ${formatQuantity(result.dailyVolumeM3, 'dailyVolume')}`,
    markup`${table}${note}`,
  );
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
  const { t, formatDecimal, formatMagnitude } = localizer;
  const table = buildSplitDetailTable([
    {
      label: t('report.coordinates'),
      value: `${formatDecimal(region.lat, 2)}°; ${formatDecimal(region.lon, 2)}°`,
    },
    { label: t('hydraulics.source'), value: t(`sourceTypes.${input.sourceType}`) },
    ...describeFields(
      input,
      ['wellYieldM3h', 'staticHeadM', 'drawdownM', 'outletHeadM', 'pipeLengthM'],
      localizer,
    ),
    ...describePipe(input, localizer),
    ...describeFields(
      input,
      ['pipeDiameterMm', 'minorLossPct', 'efficiency', 'derate', 'panelWp'],
      localizer,
    ),
    { label: t('fields.storageDays.label'), value: formatMagnitude(input.storageDays, 'days') },
  ]);
  return buildSection(t('report.inputs'), table);
}

function buildMonthlySection({ region, result }: Project, localizer: Localizer): Markup {
  const { t, formatMagnitude, formatMonthLabel, formatUnit } = localizer;
  const plan = result.installationPlan;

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
  const note = plan && markup`<p class="note">${t('report.simulation')}</p>`;
  return buildSection(t('report.monthly'), markup`<table class="monthly">${rows}</table>${note}`);
}

function buildSourceSection({ t }: Localizer): Markup {
  const credits = DATA_SOURCES.map(
    (source) =>
      markup`<p class="note"><b>${t(`dataSources.${source}.name`)}.</b> ${t(`dataSources.${source}.credit`)}</p>`,
  );
  return buildSection(t('report.sources'), markup`${credits}`);
}

/** Page 2, from which an engineer can repeat the calculation. */
export function buildCalculationPage(project: Project, localizer: Localizer): Markup {
  const isCompact = project.input.livestockLines.length > MAX_REGULAR_LINE_COUNT;
  return markup`<div class="calculation ${isCompact && 'compact'}">
    <h1>${joinPhrases([localizer.t('report.calculation'), project.input.name])}</h1>
    ${buildDemandSection(project, localizer)}
    ${buildInputSection(project, localizer)}
    ${buildMonthlySection(project, localizer)}
    ${buildFormulaSection(project, localizer)}
    ${buildSourceSection(localizer)}
  </div>`;
}
