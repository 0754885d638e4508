import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isDemandEmpty } from '@/draft/demandValues';
import { useDraftForm } from '@/draft/useDraftForm';

type Props = { index: number; onRemove: () => void };

export function OpenDemandHeader({ index, onRemove }: Props): ReactElement {
  const { t } = useLocalizer();
  const { getValues } = useDraftForm();
  const [isConfirming, setIsConfirming] = useState(false);
  const position = index + 1;

  function requestRemoval(): void {
    if (isDemandEmpty(getValues(`demands.${index}`))) onRemove();
    else setIsConfirming(true);
  }

  return (
    <View style={[layoutStyles.row, styles.header]}>
      <AppText role="heading" variant="title" style={layoutStyles.fill}>
        {t('demand.position', { position })}
      </AppText>
      <IconButton label={t('demand.remove.label', { position })} icon={Trash} onPress={requestRemoval} />
      {isConfirming && (
        <ConfirmDialog
          title={t('demand.remove.title', { position })}
          message={t('demand.remove.message')}
          confirm={{ label: t('common.remove'), onPress: onRemove }}
          cancel={{ label: t('common.cancel'), onPress: () => setIsConfirming(false) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.small, marginRight: -spacing.small },
});
