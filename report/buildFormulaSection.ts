import type { QuantityKind } from '@/constants/units';
import { getFlowSource, selectDesignFlow } from '@/domain/hydraulics/designFlow';
import type { Localizer } from '@/i18n/localizer';
import { roundHeadTerms } from '@/presenters/head';
import type { Demand, DemandMethod } from '@/types/demand';
import type { Project } from '@/types/project';
import { buildSection } from './layout';
import { markup, type Markup } from './markup';

const VOLUME_TERMS: Record<DemandMethod, string> = {
  direct: 'Vd',
  livestock: 'Σ (n × w) ÷ 1000',
  people: 'Σ (n × w) ÷ 1000',
  crop: 'Σ (Kc × ET0 × A × 10 ÷ η)',
};

function buildVolumeFormula(demands: Demand[]): string {
  const terms = [...new Set(demands.map((demand) => VOLUME_TERMS[demand.demandMethod]))].join(' + ');
  return terms === VOLUME_TERMS.direct ? 'V' : `V = ${terms}`;
}

const US_CONVERSIONS = '1 ft = 0.3048 m; 1 in = 25.4 mm; 1 gal = 3.785 L; 1 ac = 0.4047 ha; 1 psi = 0.7028 m';

/** Turns each `^1.852` into a superscript. `split` puts the captured exponents at the odd indexes. */
function raiseExponents(formula: string): (Markup | string)[] {
  return formula
    .split(/\^([\d.,]+)/)
    .map((part, index) => (index % 2 === 1 ? markup`<sup>${part}</sup>` : part));
}

export function buildFormulaSection(project: Project, localizer: Localizer): Markup {
  const { t, inputFormat, formatQuantity } = localizer;
  const { input, result } = project;
  const flowSource = getFlowSource(input, result);
  const hoursSymbol = flowSource === 'sunHours' ? 'PSH' : 't';

  function buildFlowFormula(): string {
    if (flowSource === 'sunHours') return 'Q = V ÷ PSH';
    const hours = formatQuantity(selectDesignFlow(input, result).pumpingHours, 'sunHours');
    return `Q = ${t(`report.flowSources.${flowSource}`)}; t = min(V ÷ Q; 12) = ${t('report.pumpingHours', { hours })}`;
  }

  function localizeDecimals(formula: string): string {
    return formula.replaceAll('.', inputFormat.decimalSeparator);
  }

  function buildRow(label: string, formula: string, value: number, kind: QuantityKind): Markup {
    return markup`<tr><th>${label}</th><td class="formula">${raiseExponents(localizeDecimals(formula))}</td><td><b>${formatQuantity(value, kind)}</b></td></tr>`;
  }

  const heads = [t('head.static'), t('head.drawdown'), t('head.outlet')].join(' + ').toLowerCase();
  const rows = [
    buildRow(
      t('figures.waterNeeded'),
      buildVolumeFormula(input.demands),
      result.dailyVolumeM3,
      'dailyVolume',
    ),
    buildRow(t('figures.flow'), buildFlowFormula(), result.flowM3h, 'flow'),
    buildRow(t('figures.velocity'), 'v = (Q ÷ 3600) ÷ (π × d² ÷ 4)', result.velocityMs, 'velocity'),
    buildRow(
      t('head.friction'),
      'hf = 10.67 × L × (Q ÷ 3600)^1.852 ÷ (C^1.852 × d^4.87) (Hazen-Williams)',
      roundHeadTerms(project, localizer).friction,
      'head',
    ),
    buildRow(t('head.total'), `H = ${heads} + hf × (1 + k)`, result.tdhM, 'head'),
    buildRow(t('figures.hydraulicPower'), 'Ph = 2.725 × Q × H ÷ 1000', result.hydraulicKw, 'power'),
    buildRow(t('figures.pumpPower'), 'P = Ph ÷ η; HP = P ÷ 0.7457', result.pumpKw, 'power'),
    buildRow(t('figures.energy'), `E = P × ${hoursSymbol}`, result.energyKwhDay, 'dailyEnergy'),
    buildRow(
      t('results.array'),
      `Wp = E × 1000 ÷ (${hoursSymbol} × F), ${t('report.roundedUp')}`,
      result.arrayWp,
      'arrayPower',
    ),
  ];
  const conversions = inputFormat.unitSystem === 'us' && `${localizeDecimals(US_CONVERSIONS)}.`;
  return buildSection(
    t('report.formulas'),
    markup`<table>${rows}</table><p class="note formula">${t('report.formulaUnits')} ${conversions}</p>`,
  );
}
