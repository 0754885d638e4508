import { MILLIDEGREES_PER_DEGREE } from '@/constants/regions';
import type { Division, Gazetteer, Position, ReferenceTown, Region } from '@/types/region';
import { computeDistanceKm } from './distance';
import { buildInvariantName, formatTownId } from './townNames';

export type CountryAssets = { regions: Region[]; gazetteer: Gazetteer };

function roundToTwoDecimalDegrees(millidegrees: number): number {
  return (Math.round(millidegrees / 10) * 10) / MILLIDEGREES_PER_DEGREE;
}

/** One town of a gazetteer. `region` is a getter, because building all 22,000 would exceed the loading budget. */
export class TownEntry {
  /** Three decimals, as is `lon`: the two of `region` can round a town into the next solar cell. */
  readonly lat: number;
  readonly lon: number;
  /** The nearest larger town, when the name is duplicated in `division`. */
  referenceTown: ReferenceTown | null = null;

  constructor(
    private readonly assets: CountryAssets,
    private readonly townIndex: number,
    readonly division: Division,
  ) {
    this.lat = assets.gazetteer.latitudesMdeg[townIndex] / MILLIDEGREES_PER_DEGREE;
    this.lon = assets.gazetteer.longitudesMdeg[townIndex] / MILLIDEGREES_PER_DEGREE;
  }

  /** The town's own id, name and position, with the climate of the region assigned to it. */
  get region(): Region {
    const { regions, gazetteer } = this.assets;
    const climateRegion = regions[gazetteer.regionIndexes[this.townIndex]];
    const id = formatTownId(climateRegion.countryCode, gazetteer.geonameIds[this.townIndex]);
    if (id === climateRegion.id) return climateRegion;
    return {
      ...climateRegion,
      id,
      divisionId: this.division.id,
      name: buildInvariantName(gazetteer.names[this.townIndex]),
      lat: roundToTwoDecimalDegrees(gazetteer.latitudesMdeg[this.townIndex]),
      lon: roundToTwoDecimalDegrees(gazetteer.longitudesMdeg[this.townIndex]),
    };
  }
}

export function buildReferenceTown(town: TownEntry, position: Position): ReferenceTown {
  return {
    name: town.region.name,
    divisionName: town.division.name,
    distanceKm: computeDistanceKm(position, town),
  };
}
