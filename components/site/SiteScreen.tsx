import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ExitGuard } from '@/components/draft/ExitGuard';
import { StepScreen } from '@/components/draft/StepScreen';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useDraftForm } from '@/draft/useDraftForm';
import { useRegionTemperatures } from '@/draft/useRegionTemperatures';
import { useStepRestoration } from '@/draft/useStepRestoration';
import { DesignMonthField } from './DesignMonthField';
import { LocationFields } from './LocationFields';
import { NameField } from './NameField';
import { SunChartCard } from './SunChartCard';

export function SiteScreen(): ReactElement {
  const { t } = useLocalizer();
  const { trigger } = useDraftForm();
  useStepRestoration();
  useRegionTemperatures();

  async function submitStep(): Promise<void> {
    Keyboard.dismiss();
    if (await trigger('site', { shouldFocus: true })) router.navigate('/draft/demand');
  }

  return (
    <StepScreen
      step="site"
      footer={<Button label={t('common.next')} trailingIcon={ArrowRight} onPress={submitStep} />}
    >
      <NameField />
      <LocationFields />
      <SunChartCard />
      <DesignMonthField />
      <ExitGuard />
    </StepScreen>
  );
}
