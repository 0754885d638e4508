import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { getDemandIcon } from '@/components/ui/icons';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { hasEt0 } from '@/domain/demand/cropDemand';
import { useDraftForm } from '@/draft/useDraftForm';
import { DEMAND_METHODS, type DemandMethod } from '@/types/demand';
import type { Region } from '@/types/region';
import { CropFields } from './CropFields';
import { DirectFields } from './DirectFields';
import { LivestockFields } from './LivestockFields';
import { PeopleFields } from './PeopleFields';

const METHOD_FIELDS = {
  direct: DirectFields,
  livestock: LivestockFields,
  crop: CropFields,
  people: PeopleFields,
};

type Props = { index: number; region: Region };

/** The method tabs of the open demand, and the fields of the selected method. */
export function DemandFields({ index, region }: Props): ReactElement {
  const { t } = useLocalizer();
  const { control, getValues, setValue, clearErrors } = useDraftForm();
  const method = useWatch({ control, name: `demands.${index}.demandMethod` });
  const MethodFields = METHOD_FIELDS[method];

  function isUnavailable(candidate: DemandMethod): boolean {
    return candidate === 'crop' && !hasEt0(region);
  }

  function changeMethod(nextMethod: DemandMethod): void {
    setValue(`demands.${index}.demandMethod`, nextMethod);
    clearErrors('demands');
  }

  const tabs = DEMAND_METHODS.map((value) => ({
    value,
    label: t(`demandMethods.${value}`),
    icon: getDemandIcon(value),
    isDisabled: isUnavailable(value),
  }));

  return (
    <>
      <SegmentedTabs tabs={tabs} value={method} onChange={changeMethod} />
      {!hasEt0(region) && (
        <AlertBanner
          severity={
            getValues('demands').some(({ demandMethod }) => isUnavailable(demandMethod)) ? 'error' : 'info'
          }
          title={t('demand.noEt0.title')}
          message={t('demand.noEt0.message')}
        />
      )}
      {!isUnavailable(method) && <MethodFields index={index} region={region} />}
    </>
  );
}
