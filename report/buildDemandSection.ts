import { isCrop } from '@/domain/demand/cropDemand';
import { computeDemandVolumeM3, computeLivestockVolumeM3 } from '@/domain/demand/dailyVolume';
import type { Localizer } from '@/i18n/localizer';
import { describeCropWaterUse, formatDemandTitle } from '@/presenters/demand';
import { joinPhrases, type Detail } from '@/presenters/detail';
import { formatMonthRanges } from '@/presenters/months';
import type { Demand } from '@/types/demand';
import type { SizedSystem } from '@/types/project';
import { buildSplitDetailTable } from './layout';
import { markup, type Markup } from './markup';

function formatIntake(count: number, litres: number, { formatQuantity }: Localizer): string {
  return `${formatQuantity(count, 'count')} × ${formatQuantity(litres, 'dailyVolumePerHead')}`;
}

/** The lines from which the volume of `demand` in the design month follows. */
export function describeDemandInputs(
  demand: Demand,
  { region, result }: SizedSystem,
  localizer: Localizer,
): Detail[] {
  const { t, formatQuantity, formatEnteredQuantity } = localizer;
  switch (demand.demandMethod) {
    case 'direct':
      return [
        {
          label: t('demandMethods.direct'),
          value: formatEnteredQuantity(demand.directVolumeM3, 'dailyVolume'),
        },
      ];
    case 'livestock':
      return demand.livestockLines.map((line) => ({
        label: `${t(`animals.${line.animalType}`)}: ${formatIntake(line.headCount, line.litresPerHead, localizer)}`,
        value: formatQuantity(computeLivestockVolumeM3([line]), 'dailyVolume'),
      }));
    case 'crop':
      return describeCropWaterUse({ crop: demand, region, month: result.usedMonth }, localizer);
    case 'people':
      return [
        {
          label: t('demandMethods.people'),
          value: formatIntake(demand.personCount, demand.litresPerPerson, localizer),
        },
      ];
  }
}

function buildDemandBlock(demand: Demand, system: SizedSystem, localizer: Localizer): Markup {
  const title = joinPhrases([
    formatDemandTitle(demand, localizer),
    formatMonthRanges(demand.activeMonths, localizer),
  ]);
  const volumeM3 = computeDemandVolumeM3(demand, system.region, system.result.usedMonth);
  const assumptions =
    isCrop(demand) && markup`<span class="note">${localizer.t('demand.crop.assumptions')}</span>`;
  return markup`<div class="demand">
    <h3><span>${title} ${assumptions}</span><span>${localizer.formatQuantity(volumeM3, 'dailyVolume')}</span></h3>
    ${buildSplitDetailTable(describeDemandInputs(demand, system, localizer))}
  </div>`;
}

/** One block for each demand. Unlike the other sections, it can break across pages. */
export function buildDemandSection(system: SizedSystem, localizer: Localizer): Markup {
  const { t, formatMonth, formatQuantity } = localizer;
  const { input, result } = system;
  return markup`<section class="breakable">
    <h2>${t('figures.waterNeededIn', { month: formatMonth(result.usedMonth) })}: ${formatQuantity(result.dailyVolumeM3, 'dailyVolume')}</h2>
    ${input.demands.map((demand) => buildDemandBlock(demand, system, localizer))}
  </section>`;
}
