import { useState, type ComponentProps, type ReactElement } from 'react';
import { ErrorLogSheet } from '@/components/settings/ErrorLogSheet';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { BrandHeader } from './BrandHeader';

/** Renders instead of the navigator. Settings is then unreachable, so this screen opens the error log. */
export function FatalErrorScreen(props: ComponentProps<typeof ErrorState>): ReactElement {
  const { t } = useLocalizer();
  const [isErrorLogOpen, setIsErrorLogOpen] = useState(false);

  return (
    <Screen header={<BrandHeader />}>
      <ErrorState {...props} />
      <TextButton label={t('errorLog.title')} isCentered onPress={() => setIsErrorLogOpen(true)} />
      {isErrorLogOpen && <ErrorLogSheet onClose={() => setIsErrorLogOpen(false)} />}
    </Screen>
  );
}
