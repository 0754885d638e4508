import { useQuery, useQueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useServices } from '@/contexts/ServicesContext';
import type { RegionRepository } from '@/services/RegionRepository';
import type { Country, CountryCode } from '@/types/region';
import type { Language } from '@/types/settings';
import { loadCountryRegions, type CountryRegions } from '@/utils/regionSearch';

function buildRegionsQuery(
  repository: RegionRepository,
  countryCode: CountryCode,
  language: Language,
): UseQueryOptions<CountryRegions> {
  return {
    queryKey: ['countryRegions', countryCode, language],
    queryFn: () => loadCountryRegions(repository, countryCode, language),
  };
}

export function useCountries(): UseQueryResult<Country[]> {
  const { regionRepository } = useServices();
  return useQuery({ queryKey: ['countries'], queryFn: () => regionRepository.listCountries() });
}

export function useCountryRegions(countryCode: CountryCode): UseQueryResult<CountryRegions> {
  const { regionRepository } = useServices();
  const { language } = useLocalizer();
  return useQuery(buildRegionsQuery(regionRepository, countryCode, language));
}

/** Starts loading `countryCode` for `useCountryRegions`, which retries and reports a failure. */
export function usePrefetchCountryRegions(countryCode: CountryCode | null): void {
  const queryClient = useQueryClient();
  const { regionRepository } = useServices();
  const { language } = useLocalizer();
  useEffect(() => {
    if (countryCode)
      void queryClient.prefetchQuery(buildRegionsQuery(regionRepository, countryCode, language));
  }, [queryClient, regionRepository, countryCode, language]);
}
