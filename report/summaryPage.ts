import { getInstallationPlan } from '@/domain/plan/supplyStatus';
import { isOutsideRange } from '@/domain/warnings';
import { buildHeadBarSvg } from '@/graphics/buildHeadBarSvg';
import { buildSchematicSvg } from '@/graphics/buildSchematicSvg';
import { buildSupplyChart } from '@/graphics/monthlyCharts';
import type { Localizer } from '@/i18n/localizer';
import type { Project } from '@/types/project';
import type { ReportAuthor } from '@/types/settings';
import type { InstallationPlan } from '@/types/sizingResult';
import { describeHeatPeak } from '@/presenters/demand';
import { describeClimate, listKeyFigures } from '@/presenters/designPoint';
import { joinPhrases } from '@/presenters/detail';
import { describeHeadComponents } from '@/presenters/head';
import { formatStandardPipe } from '@/presenters/pipe';
import { describeInstallation } from '@/presenters/plan';
import {
  describeGravityFeed,
  describePumpNotes,
  findGravityFedMethod,
  formatDutyPoint,
} from '@/presenters/pump';
import { describeSchematic } from '@/presenters/schematic';
import { formatLocationWithCountry } from '@/presenters/site';
import { describeSupplyStatus, explainSupplyStatus } from '@/presenters/supplyStatus';
import { describeWarnings } from '@/presenters/warnings';
import { buildPageHeader } from './buildPageHeader';
import {
  buildAlert,
  buildColumns,
  buildDetailTable,
  buildHeadline,
  buildInstruction,
  buildSection,
  selectDensity,
} from './layout';
import { markup, trustMarkup, type Markup } from './markup';

const SUPPLY_CHART_FRAME = { width: 700, height: 120, medium: 'print' } as const;
const HEAD_BAR_WIDTH = 420;
const MAX_ALERT_COUNTS = { regular: 0, compact: 3 };

export type ReportSubject = { project: Project; author: ReportAuthor; date: Date };

function buildHeader(
  { project: { input, region }, author, date }: ReportSubject,
  localizer: Localizer,
): Markup {
  const { t, formatDate } = localizer;
  const location = formatLocationWithCountry(region, localizer);
  const subtitle = joinPhrases([t('report.title'), location, formatDate(date, 'long')]);
  return buildPageHeader({ title: input.name, subtitle, author }, localizer);
}

function buildArrayHeadline({ input, result }: Project, { t, formatQuantity }: Localizer): Markup {
  const plan = getInstallationPlan(result);
  const wp = formatQuantity(result.arrayWp, 'arrayPower');
  const kwp = formatQuantity(result.arrayWp, 'arrayPowerInKwp');
  if (!plan) return buildHeadline({ label: t('results.array'), figure: kwp, caption: wp });

  return buildHeadline({
    label: t('results.panels'),
    figure: `${formatQuantity(plan.panelCount, 'count')} × ${formatQuantity(input.panelWp, 'panelPower')}`,
    caption: t('report.minimumArray', { wp, kwp }),
    isAccented: true,
  });
}

function buildHeadlines(project: Project, localizer: Localizer): Markup {
  const { t, formatQuantity, formatMonthLabel } = localizer;
  const { result } = project;
  const plan = getInstallationPlan(result);
  const pump = buildHeadline({
    label: t(`pumpClasses.${result.pumpClass}.name`),
    figure: formatQuantity(result.pumpKw, 'power'),
    caption: joinPhrases([formatQuantity(result.pumpHp, 'horsepower'), formatDutyPoint(result, localizer)]),
  });
  const water = buildHeadline({
    label: t('figures.waterNeeded'),
    figure: formatQuantity(result.dailyVolumeM3, 'dailyVolume'),
    caption: plan
      ? describeSupplyStatus(plan, result.warnings, localizer).label
      : formatMonthLabel(result.usedMonth),
  });
  return markup`<div class="columns headlines">${buildArrayHeadline(project, localizer)}${pump}${water}</div>`;
}

function buildAlerts(project: Project, localizer: Localizer): Markup[] {
  const { t } = localizer;
  const alerts = describeWarnings(project, localizer).map(({ severity, title, message, recommendedSize }) => {
    const advice =
      recommendedSize && t('pipes.recommendation', { size: formatStandardPipe(recommendedSize, localizer) });
    return buildAlert(severity, title, advice ? `${message} ${advice}` : message);
  });
  const method = findGravityFedMethod(project);
  return method
    ? [...alerts, buildAlert('warning', t('outlet.gravityTitle'), describeGravityFeed(method, localizer))]
    : alerts;
}

function buildPumpRequest(project: Project, localizer: Localizer): Markup | null {
  if (isOutsideRange(project.result)) return null;
  const notes = describePumpNotes(project, localizer).join(' ');
  return markup`<p class="request">${localizer.t('pump.request')} <b>${formatDutyPoint(project.result, localizer)}</b>. ${notes}</p>`;
}

function buildSystemSection(project: Project, localizer: Localizer): Markup {
  const svg = buildSchematicSvg(describeSchematic(project, localizer), 'print');
  return buildSection(localizer.t('report.system'), markup`<div class="schematic">${trustMarkup(svg)}</div>`);
}

function buildDesignPointSection({ input, region, result }: Project, localizer: Localizer): Markup {
  const { t, formatMonthLabel, formatQuantity } = localizer;
  const designMonth = t(`designMonth.${input.designMonthMode}.month`, {
    month: formatMonthLabel(result.usedMonth),
  });
  const table = buildDetailTable([
    { label: t('designMonth.label'), value: designMonth },
    ...describeClimate(result, localizer),
    ...listKeyFigures(result).map(({ name, value, kind }) => ({
      label: t(`figures.${name}`),
      value: formatQuantity(value, kind),
    })),
    ...describeHeatPeak(input.demands, region, localizer),
  ]);
  return buildSection(t('report.designPoint'), markup`<div class="design-point">${table}</div>`);
}

function buildSupplyStatus(project: Project, plan: InstallationPlan, localizer: Localizer): Markup | null {
  const { tone, label } = describeSupplyStatus(plan, project.result.warnings, localizer);
  const explanation = explainSupplyStatus(project, plan, localizer);
  return explanation === null ? null : buildAlert(tone, label, explanation);
}

function buildSupplySection(project: Project, plan: InstallationPlan, localizer: Localizer): Markup {
  const { svg, subtitle, legend } = buildSupplyChart(
    { plan, designMonth: project.result.usedMonth },
    SUPPLY_CHART_FRAME,
    localizer,
  );
  const legendItems = legend.map(
    ({ swatchSvg, label }) => markup`<span>${trustMarkup(swatchSvg)}${label}</span>`,
  );
  return buildSection(
    localizer.t('supply.title'),
    markup`${trustMarkup(svg)}<div class="legend">${legendItems}<p>${subtitle}</p></div>${buildSupplyStatus(project, plan, localizer)}`,
  );
}

function buildHeadSection(project: Project, localizer: Localizer): Markup {
  const components = describeHeadComponents(project, localizer);
  const title = `${localizer.t('head.total')}: ${localizer.formatQuantity(project.result.tdhM, 'head')}`;
  const bar = trustMarkup(buildHeadBarSvg(components, HEAD_BAR_WIDTH));
  return buildSection(title, markup`<div class="head-bar">${bar}</div>${buildDetailTable(components)}`);
}

function buildInstallationSection(project: Project, plan: InstallationPlan, localizer: Localizer): Markup {
  const instructions = describeInstallation(project, plan, localizer).map(buildInstruction);
  return buildSection(localizer.t('results.installation'), markup`${instructions}`);
}

/** The first page: the recommendation, its warnings and the supply chart. */
export function buildSummaryPage(subject: ReportSubject, localizer: Localizer): Markup {
  const { t } = localizer;
  const { project } = subject;
  const plan = getInstallationPlan(project.result);
  const alerts = buildAlerts(project, localizer);
  return markup`<div class="summary ${selectDensity(alerts.length, MAX_ALERT_COUNTS)}">
    ${buildHeader(subject, localizer)}
    ${buildHeadlines(project, localizer)}
    ${alerts}
    ${buildPumpRequest(project, localizer)}
    ${buildColumns([buildSystemSection(project, localizer), buildDesignPointSection(project, localizer)])}
    ${plan && buildSupplySection(project, plan, localizer)}
    ${buildColumns([buildHeadSection(project, localizer), plan && buildInstallationSection(project, plan, localizer)])}
    <footer><b>${t('disclaimer.title')}.</b> ${t('disclaimer.message')} ${t('report.footer')}</footer>
  </div>`;
}
