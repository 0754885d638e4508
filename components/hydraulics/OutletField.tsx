import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { findEmitterMethod } from '@/domain/hydraulics/outlet';
import { changeOutletType } from '@/draft/hydraulicsUpdates';
import { useDemandPreview, useDraftForm, useHydraulicsUpdate } from '@/draft/useDraftForm';
import { describeGravityFeed } from '@/presenters/pump';
import type { OutletType } from '@/types/project';
import type { Region } from '@/types/region';
import { getValidValue } from '@/utils/numberEntry';

type Props = {
  region: Region;
  /** Called when the static head came from the well sheet, which has no height for the new outlet. */
  onHeightNeeded: () => void;
};

/** Shown only when every demand is a drip or sprinkler crop. */
export function OutletField({ region, onHeightNeeded }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { t, inputFormat, formatQuantity } = localizer;
  const { control, getValues } = useDraftForm();
  const updateHydraulics = useHydraulicsUpdate();
  const [outletType, outletEntry] = useWatch({
    control,
    name: ['hydraulics.outletType', 'hydraulics.outletHeadM'],
  });
  const demands = useDemandPreview(region)?.input.demands ?? [];
  const method = findEmitterMethod(demands);
  if (method === null) return null;

  function selectOutlet(nextType: OutletType): void {
    const hadWellGeometry = getValues('hydraulics.wellGeometry') !== null;
    updateHydraulics((values, format) => changeOutletType(values, { outletType: nextType, demands }, format));
    if (hadWellGeometry && getValues('hydraulics.wellGeometry') === null) onHeightNeeded();
  }

  const pressure = formatQuantity(
    getValidValue(outletEntry, 'outletHeadM', inputFormat) ?? 0,
    'pressureHead',
  );
  const help =
    outletType === 'tank' ? describeGravityFeed(method, localizer) : t('outlet.pressureHelp', { pressure });
  return (
    <FieldFrame label={t('outlet.label')} help={help}>
      <SegmentedTabs
        tabs={[
          { value: 'tank', label: t('outlet.tank'), icon: Cylinder },
          { value: 'emitters', label: t(`outlet.${method}.name`), icon: Droplets },
        ]}
        value={outletType}
        onChange={selectOutlet}
      />
    </FieldFrame>
  );
}
