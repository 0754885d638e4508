import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useServices } from '@/contexts/ServicesContext';
import { useDraftForm } from './useDraftForm';

/** Fills in a missing `monthlyTemperatureC` of the draft's region from the region asset. */
export function useRegionTemperatures(): void {
  const { regionRepository } = useServices();
  const { control, setValue } = useDraftForm();
  const region = useWatch({ control, name: 'site.region' });
  const incompleteRegion = region?.monthlyTemperatureC ? null : region;
  const { data: regions } = useQuery({
    queryKey: ['regions', incompleteRegion?.countryCode],
    queryFn: incompleteRegion ? () => regionRepository.listRegions(incompleteRegion.countryCode) : skipToken,
  });

  useEffect(() => {
    const monthlyTemperatureC = regions?.find(({ id }) => id === incompleteRegion?.id)?.monthlyTemperatureC;
    if (incompleteRegion && monthlyTemperatureC)
      setValue('site.region', { ...incompleteRegion, monthlyTemperatureC });
  }, [incompleteRegion, regions, setValue]);
}
