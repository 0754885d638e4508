import { Redirect } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { StepScreen } from '@/components/draft/StepScreen';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { changeSourceType } from '@/draft/hydraulicsUpdates';
import { useDraftForm, useHydraulicsUpdate } from '@/draft/useDraftForm';
import { formatEquipmentOverrides } from '@/presenters/equipment';
import { describeNumberError } from '@/presenters/numberError';
import type { HydraulicsField } from '@/types/draft';
import { SOURCE_TYPES } from '@/types/project';
import { ADVANCED_FIELDS, AdvancedFields } from './AdvancedFields';
import { CalculateFooter } from './CalculateFooter';
import { HeadFields } from './HeadFields';
import { OutletField } from './OutletField';
import { PipeFields } from './PipeFields';
import { WellSheet } from './WellSheet';

const SOURCE_ICONS = { borehole: ArrowDownToLine, surface: Waves };

export function HydraulicsScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { control, getValues, setFocus, trigger } = useDraftForm();
  const updateHydraulics = useHydraulicsUpdate();
  const [region, sourceType, outletType, equipment] = useWatch({
    control,
    name: ['site.region', 'hydraulics.sourceType', 'hydraulics.outletType', 'equipment'],
  });
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(() =>
    ADVANCED_FIELDS.some((field) => describeNumberError(getValues(`hydraulics.${field}`), field, localizer)),
  );
  const [isWellSheetOpen, setIsWellSheetOpen] = useState(false);
  const [focusRequest, setFocusRequest] = useState<{ field: HydraulicsField } | null>(null);

  // In an effect, so that a field under Advanced has mounted. Taking focus scrolls the field into view.
  useEffect(() => {
    if (!focusRequest) return;
    const name = `hydraulics.${focusRequest.field}` as const;
    void trigger(name).then(() => setFocus(name));
  }, [focusRequest, setFocus, trigger]);

  if (!region) return <Redirect href="/draft/site" />;

  function revealField(field: HydraulicsField): void {
    // A field that still had focus would not scroll.
    Keyboard.dismiss();
    if (ADVANCED_FIELDS.includes(field)) setIsAdvancedOpen(true);
    setFocusRequest({ field });
  }

  const overrides = formatEquipmentOverrides({ equipment, outletType }, localizer);
  return (
    <StepScreen step="hydraulics" footer={<CalculateFooter region={region} onRevealField={revealField} />}>
      <SegmentedTabs
        tabs={SOURCE_TYPES.map((value) => ({
          value,
          label: t(`sourceTypes.${value}`),
          icon: SOURCE_ICONS[value],
        }))}
        value={sourceType}
        onChange={(value) => updateHydraulics((values, format) => changeSourceType(values, value, format))}
      />
      <OutletField region={region} onHeightNeeded={() => setIsWellSheetOpen(true)} />
      <HeadFields
        sourceType={sourceType}
        outletType={outletType}
        onOpenWellSheet={() => setIsWellSheetOpen(true)}
      />
      <PipeFields region={region} />
      {overrides && (
        <AlertBanner
          severity="info"
          title={t('equipment.own')}
          message={t('equipment.ownMessage', { overrides })}
        />
      )}
      <NumberField parentPath="hydraulics" field="minorLossPct" />
      <AdvancedFields isOpen={isAdvancedOpen} onToggle={() => setIsAdvancedOpen(!isAdvancedOpen)} />
      {isWellSheetOpen && <WellSheet onClose={() => setIsWellSheetOpen(false)} />}
    </StepScreen>
  );
}
