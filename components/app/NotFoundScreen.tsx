import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { BrandHeader } from './BrandHeader';

type Props = { resource?: 'route' | 'project' };

export function NotFoundScreen({ resource = 'route' }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen header={<BrandHeader />}>
      <StatusMessage
        icon={SearchX}
        title={t(`notFound.${resource}.title`)}
        message={t(`notFound.${resource}.message`)}
      >
        <Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
      </StatusMessage>
    </Screen>
  );
}
