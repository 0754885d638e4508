import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ExitGuard } from '@/components/draft/ExitGuard';
import { StepScreen } from '@/components/draft/StepScreen';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useDraftForm } from '@/utils/hooks/useDraftForm';
import { DesignMonthField } from './DesignMonthField';
import { LocationFields } from './LocationFields';
import { SunChartCard } from './SunChartCard';

export function SiteScreen(): ReactElement {
  const { t } = useLocalizer();
  const { control, trigger } = useDraftForm();

  async function submitStep(): Promise<void> {
    Keyboard.dismiss();
    if (await trigger('site', { shouldFocus: true })) router.navigate('/draft/demand');
  }

  function describeNameError(code: string | undefined): string {
    return code === 'tooLong'
      ? t('validation.nameTooLong', { max: MAX_NAME_LENGTH })
      : t('validation.nameRequired');
  }

  return (
    <StepScreen
      step="site"
      footer={<Button label={t('common.next')} trailingIcon={ArrowRight} onPress={submitStep} />}
    >
      <Controller
        control={control}
        name="site.name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('site.name')}
            placeholder={t('site.namePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error && describeNameError(fieldState.error.message)}
            autoCorrect={false}
          />
        )}
      />
      <LocationFields />
      <SunChartCard />
      <DesignMonthField />
      <ExitGuard />
    </StepScreen>
  );
}
