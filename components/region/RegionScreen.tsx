import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { BackButton, Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { CountryCode } from '@/types/region';
import { useCountryRegions } from '@/hooks/regionQueries';
import { useDraftForm } from '@/draft/useDraftForm';
import type { RegionIndexEntry } from '@/utils/regions/regionIndex';
import { createRegionSnapshot } from '@/utils/regionSearch';
import { RegionSearch } from './RegionSearch';

function CountryRegionScreen({ countryCode }: { countryCode: CountryCode }): ReactElement {
  const { t } = useLocalizer();
  const { getValues, setValue } = useDraftForm();
  const regionsQuery = useCountryRegions(countryCode);
  const title = t('region.title', { country: t(`countries.${countryCode}`) });

  function selectRegion(entry: RegionIndexEntry): void {
    setValue('site.region', createRegionSnapshot(entry), { shouldValidate: true });
    router.dismissTo('/draft/site');
  }

  return (
    <Screen header={<Header title={title} leading={<BackButton />} />} hasList={regionsQuery.isSuccess}>
      {regionsQuery.isPending && <LoadingState />}
      {regionsQuery.isError && (
        <ErrorState
          title={t('errors.loadRegions.title')}
          message={t('errors.loadRegions.message')}
          onRetry={regionsQuery.refetch}
        />
      )}
      {regionsQuery.isSuccess && (
        <RegionSearch
          {...regionsQuery.data}
          selectedRegionId={getValues('site.region')?.id}
          onSelect={selectRegion}
        />
      )}
    </Screen>
  );
}

export function RegionScreen(): ReactElement {
  const countryCode = useDraftForm().getValues('site.countryCode');
  return countryCode ? <CountryRegionScreen countryCode={countryCode} /> : <Redirect href="/draft/site" />;
}
