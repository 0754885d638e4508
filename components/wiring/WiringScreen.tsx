import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { AutosaveFooter } from '@/components/results/AutosaveFooter';
import { PlanLoader } from '@/components/results/PlanLoader';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { AppText } from '@/components/ui/AppText';
import { BackButton, Header } from '@/components/ui/Header';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useLocalizer } from '@/contexts/LocalizerContext';
import {
  buildWiringFingerprint,
  computeWiringDefaults,
  designCable,
  designStrings,
  isWiringStale,
} from '@/domain/wiring/wiringDesign';
import type { Project } from '@/types/project';
import { CableCard } from './CableCard';
import { StringCard } from './StringCard';
import { CableFields, StringFields } from './WiringFields';
import { CABLE_FIELDS, createWiringValues, isWiringEmpty, parseWiring, STRING_FIELDS } from './wiringForm';

function WiringForm({ project }: { project: Project }): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const [initialValues] = useState(() => createWiringValues(project, inputFormat));
  const form = useForm({ defaultValues: initialValues });
  const { wiring, invalidFields } = useWatch({
    control: form.control,
    compute: (values) => parseWiring(values, project.wiring, inputFormat),
  });
  const defaults = computeWiringDefaults(project);

  const footer = (
    <AutosaveFooter
      project={project}
      fields={{ wiring: isWiringEmpty(wiring) ? null : wiring }}
      hasInvalidInput={invalidFields.length > 0}
    />
  );

  return (
    <Screen header={<Header title={t('wiring.title')} leading={<BackButton />} />} footer={footer}>
      {isWiringStale(project, wiring) && (
        <AlertBanner
          severity="warning"
          title={t('wiring.stale.title')}
          message={t('wiring.stale.message')}
          action={{
            label: t('wiring.stale.confirm'),
            onPress: () => form.setValue('fingerprint', buildWiringFingerprint(project)),
          }}
        />
      )}
      <FormProvider {...form}>
        <SectionTitle title={t('cable.title')} />
        <CableFields {...defaults} />
        <CableCard
          system={project}
          design={designCable(project, wiring)}
          hasInvalidInput={CABLE_FIELDS.some((field) => invalidFields.includes(field))}
        />
        <SectionTitle title={t('strings.title')} />
        <StringFields
          defaultTemperatureC={defaults.minDesignTemperatureC}
          isMaxVoltageInvalid={invalidFields.includes('maxVoltageV')}
        />
        <StringCard
          project={{ ...project, wiring }}
          design={designStrings(project, wiring)}
          hasInvalidInput={STRING_FIELDS.some((field) => invalidFields.includes(field))}
        />
      </FormProvider>
      <AppText variant="help" tone="secondary" style={layoutStyles.centeredText}>
        {t('wiring.disclaimer')}
      </AppText>
    </Screen>
  );
}

export function WiringScreen(): ReactElement {
  const { t } = useLocalizer();
  return <PlanLoader title={t('wiring.title')} renderPlan={(project) => <WiringForm project={project} />} />;
}
