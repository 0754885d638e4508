import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { FieldBox } from '@/components/ui/FieldBox';
import { FieldButton } from '@/components/ui/FieldButton';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SelectField } from '@/components/ui/SelectField';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { COUNTRY_CODES, type CountryCode } from '@/types/region';
import { useDraftForm } from '@/draft/useDraftForm';
import { usePrefetchCountryRegions } from '@/hooks/regionQueries';
import { useFormField } from '@/hooks/useFormField';
import { formatCoordinates, formatLocation, formatNearestTown } from '@/presenters/site';
import { sortByLabel } from '@/utils/text';
import { UsUnitsOffer } from './UsUnitsOffer';

export function LocationFields(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { control, setValue, trigger } = useDraftForm();
  const country = useFormField({ control, name: 'site.countryCode' });
  const region = useFormField({ control, name: 'site.region' });
  // A draft that already has its region, such as an edit, seldom opens the search.
  usePrefetchCountryRegions(region.value ? null : country.value);
  const nearestTown = region.value?.nearestTown;
  const formatValue = nearestTown ? formatCoordinates : formatLocation;

  function changeCountry(countryCode: CountryCode): void {
    setValue('site.region', null);
    country.changeValue(countryCode);
  }

  async function openRegionSearch(): Promise<void> {
    if (await trigger('site.countryCode')) router.navigate('/draft/region');
  }

  return (
    <>
      <SelectField
        label={t('site.country')}
        placeholder={t('site.countryPlaceholder')}
        options={sortByLabel(COUNTRY_CODES.map((code) => ({ value: code, label: t(`countries.${code}`) })))}
        value={country.value}
        onChange={changeCountry}
        error={country.error && t('validation.countryRequired')}
      />
      {country.value === 'US' && <UsUnitsOffer />}
      <FieldFrame
        label={t('site.region')}
        help={nearestTown && formatNearestTown(nearestTown, localizer)}
        error={region.error && t('validation.regionRequired')}
      >
        <FieldBox hasError={Boolean(region.error)}>
          <FieldButton
            label={t('site.region')}
            placeholder={t('region.search')}
            valueText={region.value ? formatValue(region.value, localizer) : undefined}
            icon={Search}
            onPress={openRegionSearch}
          />
        </FieldBox>
      </FieldFrame>
    </>
  );
}
