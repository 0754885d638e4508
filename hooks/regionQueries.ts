import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Country, CountryCode } from '@/types/region';
import { loadCountryRegions, type CountryRegions } from '@/utils/regionSearch';

export function useCountries(): UseQueryResult<Country[]> {
  const { regionRepository } = useServices();
  return useQuery({ queryKey: ['countries'], queryFn: () => regionRepository.listCountries() });
}

export function useCountryRegions(countryCode: CountryCode): UseQueryResult<CountryRegions> {
  const { regionRepository } = useServices();
  const { language } = useLocalizer();
  return useQuery({
    queryKey: ['countryRegions', countryCode, language],
    queryFn: () => loadCountryRegions(regionRepository, countryCode, language),
  });
}
