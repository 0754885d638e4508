import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Portal } from 'react-native-paper';
import { usePersistedDraftForm } from '@/draft/usePersistedDraftForm';

export const unstable_settings = { anchor: 'site' };

export default function DraftLayout(): ReactElement {
  const form = usePersistedDraftForm();
  if (!form) return <Redirect href="/" />;

  return (
    <FormProvider {...form}>
      {/* A Portal.Host inside FormProvider gives sheets the form context. */}
      <Portal.Host>
        <Stack screenOptions={{ headerShown: false }} />
      </Portal.Host>
    </FormProvider>
  );
}
