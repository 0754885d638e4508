import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useDraftStore } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { DraftValues } from '@/types/draft';
import { convertDraft } from './convertDraft';
import type { ValidDraft } from './draftSchema';
import { useDraftSchemas, type DraftForm } from './useDraftForm';

/** The app fills in a missing `monthlyTemperatureC`, which is not an edit by the user. */
function serializeUserInput(values: DraftValues): string {
  return JSON.stringify({ ...values, site: { ...values.site, region: values.site.region?.id } });
}

/** Creates the form of the three steps, and copies each edit to the draft store. Returns null without a draft. */
export function usePersistedDraftForm(): DraftForm | null {
  const draftStore = useDraftStore();
  const { inputFormat } = useLocalizer();
  const initialValues = useMemo(() => {
    const { draft } = draftStore.getState();
    return draft ? convertDraft(draft, inputFormat).values : undefined;
  }, [draftStore, inputFormat]);
  const form = useForm<DraftValues, unknown, ValidDraft>({
    defaultValues: initialValues,
    resolver: zodResolver(useDraftSchemas().draft),
    mode: 'onTouched',
  });
  const appliedValuesRef = useRef(initialValues);

  useLayoutEffect(() => {
    if (!initialValues) return;
    // A change of `inputFormat` converts the text in place, so that the current step stays open.
    if (appliedValuesRef.current !== initialValues) form.reset(initialValues);
    appliedValuesRef.current = initialValues;

    let previousInput = serializeUserInput(initialValues);
    return form.subscribe({
      formState: { values: true },
      // The form mutates `values` in place, and also reports them when a field mounts.
      callback: ({ values }) => {
        const input = serializeUserInput(values);
        if (input === previousInput) return;
        previousInput = input;
        draftStore.getState().updateDraft({ inputFormat, values: JSON.parse(JSON.stringify(values)) });
      },
    });
  }, [draftStore, form, initialValues, inputFormat]);

  return initialValues ? form : null;
}
