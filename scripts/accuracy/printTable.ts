import { findMaxBy } from '@/domain/math/statistics';
import {
  listBaselineErrorsPct,
  listShortageErrorsDays,
  listSupplyErrorsPct,
  summarizeErrors,
} from './measureErrors';
import { SUPPLY_REFERENCE } from './supplyReference';

function printRow(label: string, errors: number[], unit: string): void {
  const cells = Object.values(summarizeErrors(errors)).map(
    (value) => value.toFixed(1).replace('-', '−') + unit,
  );
  console.log(`| ${[label, ...cells].join(' | ')} |`);
}

function listClassErrorsPct(isHelical: boolean): number[] {
  return listSupplyErrorsPct(
    SUPPLY_REFERENCE.map((site) => ({
      ...site,
      systems: site.systems.filter((system) => (system.pumpClass === 'helicalRotor') === isHelical),
    })),
  );
}

const worstSite = findMaxBy(
  SUPPLY_REFERENCE,
  (site) => summarizeErrors(listSupplyErrorsPct([site])).meanAbsolute,
);

console.log('| Figure | Mean absolute error | Bias | Lowest | Highest |\n| --- | --- | --- | --- | --- |');
printRow('Monthly supply', listSupplyErrorsPct(), '%');
printRow('Monthly supply, helical rotors', listClassErrorsPct(true), '%');
printRow('Monthly supply, centrifugals', listClassErrorsPct(false), '%');
printRow(`Monthly supply, worst station (${worstSite.site})`, listSupplyErrorsPct([worstSite]), '%');
printRow('Flow × PSH, as a baseline', listBaselineErrorsPct(), '%');
printRow('Shortage days a year', listShortageErrorsDays(), ' days');
