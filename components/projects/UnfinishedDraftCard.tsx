import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { DiscardDraftDialog } from '@/components/draft/DiscardDraftDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { IconDisc } from '@/components/ui/IconDisc';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { colors } from '@/constants/theme';
import { useDraftState } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { describeDraft } from '@/presenters/draft';

export function UnfinishedDraftCard(): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const description = useDraftState(useShallow(({ draft }) => draft && describeDraft(draft, localizer)));
  const discardDraft = useDraftState((state) => state.discardDraft);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!description) return null;

  return (
    <Card variant="dark">
      <View style={layoutStyles.row}>
        <IconDisc icon={FilePenLine} backgroundColor={colors.background} />
        <View accessible style={layoutStyles.fill}>
          <AppText variant="title">{description.title}</AppText>
          <AppText variant="help" tone="secondary" numberOfLines={3}>
            {description.name}
          </AppText>
        </View>
      </View>
      <Columns minColumnWidth={110}>
        <Button label={t('draft.discard')} variant="secondary" onPress={() => setIsConfirming(true)} />
        <Button label={t('common.continue')} onPress={() => router.navigate('/draft/site')} />
      </Columns>
      {isConfirming && (
        <DiscardDraftDialog onConfirm={discardDraft} onCancel={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}
