import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StepScreen } from '@/components/draft/StepScreen';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { DEMAND_METHOD_ICONS } from '@/components/ui/icons';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { DEFAULT_STORAGE_DAYS } from '@/constants/defaults';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { hasEt0 } from '@/domain/demand/designMonth';
import { DEMAND_METHODS, type DemandMethod } from '@/types/project';
import { createNumberEntry, getValidValue } from '@/utils/numberEntry';
import { useDraftForm } from '@/draft/useDraftForm';
import { CropFields } from './CropFields';
import { DemandFooter } from './DemandFooter';
import { DirectFields } from './DirectFields';
import { LivestockFields } from './LivestockFields';

export function DemandScreen(): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const { control, getValues, setValue, clearErrors } = useDraftForm();
  const [region, method] = useWatch({ control, name: ['site.region', 'demand.demandMethod'] });
  if (!region) return <Redirect href="/draft/site" />;

  const isCropAvailable = hasEt0(region);
  const tabs = DEMAND_METHODS.map((value) => ({
    value,
    label: t(`demandMethods.${value}`),
    icon: DEMAND_METHOD_ICONS[value],
    isDisabled: value === 'crop' && !isCropAvailable,
  }));

  function changeMethod(nextMethod: DemandMethod): void {
    // The days of storage follow the method's default until the user sets another figure.
    const storageDays = getValidValue(getValues('hydraulics.storageDays'), 'storageDays', inputFormat);
    if (storageDays === DEFAULT_STORAGE_DAYS[method]) {
      setValue(
        'hydraulics.storageDays',
        createNumberEntry(DEFAULT_STORAGE_DAYS[nextMethod], 'storageDays', inputFormat),
      );
    }
    setValue('demand.demandMethod', nextMethod);
    clearErrors('demand');
  }

  return (
    <StepScreen step="demand" footer={<DemandFooter region={region} />}>
      <SegmentedTabs tabs={tabs} value={method} onChange={changeMethod} />
      {!isCropAvailable && (
        <AlertBanner
          severity={method === 'crop' ? 'error' : 'info'}
          title={t('demand.noEt0.title')}
          message={t('demand.noEt0.message')}
        />
      )}
      {method === 'direct' && <DirectFields />}
      {method === 'livestock' && <LivestockFields />}
      {method === 'crop' && isCropAvailable && <CropFields region={region} />}
    </StepScreen>
  );
}
