import { Redirect } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { StepScreen } from '@/components/draft/StepScreen';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { HydraulicsField } from '@/types/draft';
import { SOURCE_TYPES } from '@/types/project';
import { useDraftForm } from '@/draft/useDraftForm';
import { useFormField } from '@/hooks/useFormField';
import { ADVANCED_FIELDS, AdvancedFields } from './AdvancedFields';
import { CalculateFooter } from './CalculateFooter';
import { HeadFields } from './HeadFields';
import { PipeFields } from './PipeFields';

const SOURCE_ICONS = { borehole: ArrowDownToLine, surface: Waves };

export function HydraulicsScreen(): ReactElement {
  const { t } = useLocalizer();
  const { control, trigger } = useDraftForm();
  const region = useWatch({ control, name: 'site.region' });
  const source = useFormField({ control, name: 'hydraulics.sourceType' });
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(false);
  const [focusRequest, setFocusRequest] = useState<{ field: HydraulicsField } | null>(null);

  // In an effect, so that a field under Advanced has mounted. Taking focus scrolls the field into view.
  useEffect(() => {
    if (focusRequest) void trigger(`hydraulics.${focusRequest.field}.text`, { shouldFocus: true });
  }, [focusRequest, trigger]);

  if (!region) return <Redirect href="/draft/site" />;

  function revealField(field: HydraulicsField): void {
    // A field that still had focus would not scroll.
    Keyboard.dismiss();
    if (ADVANCED_FIELDS.includes(field)) setIsAdvancedOpen(true);
    setFocusRequest({ field });
  }

  return (
    <StepScreen step="hydraulics" footer={<CalculateFooter onRevealField={revealField} />}>
      <SegmentedTabs
        tabs={SOURCE_TYPES.map((value) => ({
          value,
          label: t(`sourceTypes.${value}`),
          icon: SOURCE_ICONS[value],
        }))}
        value={source.value}
        onChange={source.changeValue}
      />
      <HeadFields sourceType={source.value} />
      <PipeFields region={region} />
      <NumberField parentPath="hydraulics" field="minorLossPct" />
      <AdvancedFields
        sourceType={source.value}
        isOpen={isAdvancedOpen}
        onToggle={() => setIsAdvancedOpen(!isAdvancedOpen)}
      />
    </StepScreen>
  );
}
