import { findSuitableMaterial } from '@/domain/hydraulics/pipeAdvice';
import { findPipeSize, type PipeSelection } from '@/domain/hydraulics/pipeCatalog';
import type { PipeDuty } from '@/domain/hydraulics/pipeHydraulics';
import type { Localizer } from '@/i18n/localizer';
import type { PipeSeries, PipeSize } from '@/types/pipe';
import type { HydraulicsInput } from '@/types/project';
import { NO_BREAK_SPACE } from '@/utils/formatNumber';

const FRACTION_GLYPHS: Record<number, string> = { 0: '', 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** The trade name, such as "32 mm" or "1¼ in". It is the same in both unit systems. */
export function formatPipeSize({ nominalSize, nominalUnit }: PipeSize, { t }: Localizer): string {
  const integerPart = nominalSize < 1 ? '' : Math.floor(nominalSize);
  return `${integerPart}${FRACTION_GLYPHS[nominalSize % 1]}${NO_BREAK_SPACE}${t(`units.${nominalUnit}`)}`;
}

function appendRating(name: string, ratingBar: number | null, { formatQuantity }: Localizer): string {
  return ratingBar === null ? name : `${name}, ${formatQuantity(ratingBar, 'pressure')}`;
}

export function formatRatedPipeSize(size: PipeSize, localizer: Localizer): string {
  return appendRating(formatPipeSize(size, localizer), size.ratingBar, localizer);
}

/** Includes the rating when every size of the series has the same one. */
export function formatPipeSeries({ id, sizes }: PipeSeries, localizer: Localizer): string {
  const hasOneRating = sizes.every((size) => size.ratingBar === sizes[0].ratingBar);
  return appendRating(localizer.t(`pipeSeries.${id}`), hasOneRating ? sizes[0].ratingBar : null, localizer);
}

export function formatInnerDiameter(diameterMm: number, { t, formatQuantity }: Localizer): string {
  return t('pipes.inside', { diameter: formatQuantity(diameterMm, 'diameter') });
}

/** The series, size and rating. */
export function formatStandardPipe(size: PipeSize, localizer: Localizer): string {
  return `${localizer.t(`pipeSeries.${size.seriesId}`)}, ${formatRatedPipeSize(size, localizer)}`;
}

/** The selected standard pipe, or else the material and the typed bore. */
export function formatPipeSpecification(input: HydraulicsInput, localizer: Localizer): string {
  const size = findPipeSize(input.pipeSizeId);
  if (size) return formatStandardPipe(size, localizer);
  return `${localizer.t(`pipeMaterials.${input.pipeMaterial}`)}, ${formatInnerDiameter(input.pipeDiameterMm, localizer)}`;
}

/** For a `duty` whose material has no recommended size. Names a material that has one. */
export function describeMissingRecommendation(duty: PipeDuty & PipeSelection, { t }: Localizer): string {
  const material = findSuitableMaterial(duty);
  if (material === null) return t('pipes.noRecommendation');
  return `${t('pipes.noRecommendation')} ${t('pipes.otherMaterial', { material: t(`pipeMaterials.${material}`) })}`;
}
