import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/contexts/LocalizerContext';

type Props = { onConfirm: () => void };

export function DeleteQuoteButton({ onConfirm }: Props): ReactElement {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteQuote(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <IconButton label={t('quote.delete.label')} icon={Trash} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('quote.delete.title')}
          message={t('quote.delete.message')}
          confirm={{ label: t('common.delete'), onPress: deleteQuote }}
          cancel={{ label: t('common.cancel'), onPress: () => setIsConfirming(false) }}
        />
      )}
    </>
  );
}
