import type { QuantityKind } from '@/constants/units';
import type { Localizer } from '@/i18n/localizer';
import type { DemandMethod, Project } from '@/types/project';
import { buildSection } from './layout';
import { markup, type Markup } from './markup';

const VOLUME_FORMULAS: Record<DemandMethod, string> = {
  direct: 'V',
  livestock: 'V = Σ (n × w) ÷ 1000',
  crop: 'V = Kc × ET0 × A × 10 ÷ η',
};

const US_CONVERSIONS = '1 ft = 0.3048 m; 1 in = 25.4 mm; 1 gal = 3.785 L; 1 ac = 0.4047 ha; 1 psi = 0.7028 m';

/** Turns each `^1.852` into a superscript. `split` puts the captured exponents at the odd indexes. */
function raiseExponents(formula: string): (Markup | string)[] {
  return formula
    .split(/\^([\d.,]+)/)
    .map((part, index) => (index % 2 === 1 ? markup`<sup>${part}</sup>` : part));
}

export function buildFormulaSection(
  { input, result }: Project,
  { t, inputFormat, formatQuantity }: Localizer,
): Markup {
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
      VOLUME_FORMULAS[input.demandMethod],
      result.dailyVolumeM3,
      'dailyVolume',
    ),
    buildRow(t('figures.flow'), 'Q = V ÷ PSH', result.flowM3h, 'flow'),
    buildRow(t('figures.velocity'), 'v = (Q ÷ 3600) ÷ (π × d² ÷ 4)', result.velocityMs, 'velocity'),
    buildRow(
      t('head.friction'),
      'hf = 10.67 × L × (Q ÷ 3600)^1.852 ÷ (C^1.852 × d^4.87) (Hazen-Williams)',
      result.frictionM,
      'head',
    ),
    buildRow(t('head.total'), `H = ${heads} + hf × (1 + k)`, result.tdhM, 'head'),
    buildRow(t('figures.hydraulicPower'), 'Ph = 2.725 × Q × H ÷ 1000', result.hydraulicKw, 'power'),
    buildRow(t('figures.pumpPower'), 'P = Ph ÷ η; HP = P ÷ 0.7457', result.pumpKw, 'power'),
    buildRow(t('figures.energy'), 'E = P × PSH', result.energyKwhDay, 'dailyEnergy'),
    buildRow(
      t('results.array'),
      `Wp = E × 1000 ÷ (PSH × F), ${t('report.roundedUp')}`,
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
