import { createRegionRepository } from '@/services/device/createRegionRepository';
import { COUNTRY_CODES } from '@/types/region';
import type { RegionIndex } from '@/utils/regions/regionIndex';
import type { TownEntry } from '@/utils/regions/TownEntry';
import { buildNameKeys } from '@/utils/regions/townNames';
import { loadCountryRegions, searchRegions } from '@/utils/regionSearch';

/**
 * The queries for `town` that fail. Its name must list it, and its name followed by each code of its division
 * must list a town of that name and division first.
 */
export function listFailedQueries(index: RegionIndex, town: TownEntry): string[] {
  const name = town.region.name.en;
  const isListed = searchRegions(index, { query: name, divisionId: null }).includes(town);
  const failedCodeQueries = town.division.codes
    .map((code) => `${name} ${code}`)
    .filter((query) => {
      const [firstMatch] = searchRegions(index, { query, divisionId: null });
      if (firstMatch?.division !== town.division) return true;
      const [expectedKey, firstKey] = buildNameKeys([name, firstMatch.region.name.en]);
      return firstKey !== expectedKey;
    });
  return isListed ? failedCodeQueries : [name, ...failedCodeQueries];
}

async function checkSearch(): Promise<void> {
  for (const countryCode of COUNTRY_CODES) {
    const { regionIndex } = await loadCountryRegions(createRegionRepository(), countryCode, 'en');
    const { towns } = regionIndex;
    const failures = towns.flatMap((town) => listFailedQueries(regionIndex, town));
    const codeCount = towns.flatMap((town) => town.division.codes).length;
    console.log(
      `${countryCode}: ${towns.length} names, ${codeCount} with a code, ${failures.length} failures`,
    );
    for (const failure of failures) console.error(`  ${failure}`);
    if (failures.length > 0) process.exitCode = 1;
  }
}

if (require.main === module) void checkSearch();
