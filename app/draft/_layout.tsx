import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Portal } from 'react-native-paper';
import { useDraftStore } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { convertDraft } from '@/draft/convertDraft';
import { useDraftSchemas } from '@/draft/useDraftForm';

export const unstable_settings = { anchor: 'site' };

/** Owns the form of the three steps, and mirrors each change into the draft store. */
function DraftSteps(): ReactElement {
  const draftStore = useDraftStore();
  const { inputFormat } = useLocalizer();
  const [initialDraft] = useState(() => {
    const { draft } = draftStore.getState();
    return draft && convertDraft(draft, inputFormat);
  });
  const form = useForm({
    defaultValues: initialDraft?.values,
    resolver: zodResolver(useDraftSchemas().draft),
    mode: 'onTouched',
  });

  useEffect(() => {
    if (!initialDraft) return;
    let previousJson = JSON.stringify(initialDraft.values);
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // The form mutates `values` in place, and also reports them when a field mounts. The JSON is a comparable copy.
        const json = JSON.stringify(values);
        if (json !== previousJson)
          draftStore.getState().updateDraft({ ...initialDraft, values: JSON.parse(json) });
        previousJson = json;
      },
    });
  }, [draftStore, form, initialDraft]);

  if (!initialDraft) return <Redirect href="/" />;

  return (
    <FormProvider {...form}>
      {/* A host under the provider lets sheets read the form. */}
      <Portal.Host>
        <Stack screenOptions={{ headerShown: false }} />
      </Portal.Host>
    </FormProvider>
  );
}

export default function DraftLayout(): ReactElement {
  const { unitSystem, decimalSeparator } = useLocalizer().inputFormat;
  // A new input format remounts the form, which converts the draft's text to it.
  return <DraftSteps key={unitSystem + decimalSeparator} />;
}
