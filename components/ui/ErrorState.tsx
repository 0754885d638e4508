import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

type Props = { title: string; message: string; onRetry: () => void };

export function ErrorState({ title, message, onRetry }: Props): ReactElement {
  const { t } = useLocalizer();
  useAnnouncement(title);

  return (
    <StatusMessage icon={TriangleAlert} title={title} message={message}>
      <Button label={t('common.retry')} icon={RefreshCw} onPress={onRetry} />
    </StatusMessage>
  );
}
