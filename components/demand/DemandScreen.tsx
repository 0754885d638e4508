import { Redirect } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StepScreen } from '@/components/draft/StepScreen';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { TextButton } from '@/components/ui/TextButton';
import { MAX_DEMAND_COUNT } from '@/constants/limits';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useDemandList } from '@/draft/useDemandList';
import { useDraftForm } from '@/draft/useDraftForm';
import { CollapsedDemands } from './CollapsedDemands';
import { DemandFields } from './DemandFields';
import { DemandFooter } from './DemandFooter';
import { OpenDemandHeader } from './OpenDemandHeader';
import { UncountedDemandBanner } from './UncountedDemandBanner';

export function DemandScreen(): ReactElement {
  const { t } = useLocalizer();
  const { control } = useDraftForm();
  const region = useWatch({ control, name: 'site.region' });
  const { demandCount, openIndex, openKey, addDemand, openDemand, removeOpenDemand, extractDemand } =
    useDemandList();
  if (!region) return <Redirect href="/draft/site" />;

  const canAddDemand = demandCount < MAX_DEMAND_COUNT;
  return (
    <StepScreen
      step="demand"
      contentKey={openKey}
      footer={<DemandFooter region={region} onRemoveOpenDemand={removeOpenDemand} />}
    >
      {demandCount > 1 && (
        <>
          <CollapsedDemands region={region} openIndex={openIndex} onOpen={openDemand} />
          <OpenDemandHeader index={openIndex} onRemove={removeOpenDemand} />
        </>
      )}
      <DemandFields index={openIndex} region={region} />
      <UncountedDemandBanner
        index={openIndex}
        region={region}
        onExtract={canAddDemand ? extractDemand : undefined}
      />
      {canAddDemand ? (
        <TextButton label={t('demand.add')} icon={ListPlus} isCentered onPress={addDemand} />
      ) : (
        <AppText variant="help" tone="secondary" style={layoutStyles.centeredText}>
          {t('demand.full', { max: MAX_DEMAND_COUNT })}
        </AppText>
      )}
    </StepScreen>
  );
}
