import { randomUUID } from 'expo-crypto';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { DemandMethod } from '@/types/demand';
import { createEmptyDemandValues, isDemandEmpty } from './demandValues';
import { useDraftForm } from './useDraftForm';

type DemandList = {
  demandCount: number;
  openIndex: number;
  /** Changes whenever another demand opens. */
  openKey: string;
  addDemand: () => Promise<void>;
  openDemand: (index: number) => Promise<void>;
  removeOpenDemand: () => void;
  /** Moves one unselected tab of the open demand into a demand of its own. */
  extractDemand: (method: DemandMethod) => void;
};

/** Keeps one demand open. A demand collapses only while it is valid, so that no error is hidden. */
export function useDemandList(): DemandList {
  const { inputFormat } = useLocalizer();
  const { control, getValues, setValue, trigger } = useDraftForm();
  const { fields, append, remove, update } = useFieldArray({ control, name: 'demands' });
  const openIndex = useWatch({ control, name: 'openDemandIndex' });

  function validateOpenDemand(): Promise<boolean> {
    Keyboard.dismiss();
    return trigger(`demands.${openIndex}`, { shouldFocus: true });
  }

  function replaceOpenDemand(nextIndex: number): void {
    setValue('openDemandIndex', nextIndex > openIndex ? nextIndex - 1 : nextIndex);
    remove(openIndex);
  }

  async function addDemand(): Promise<void> {
    const isValid = await validateOpenDemand();
    // After a double tap, the first call has already added a demand.
    if (!isValid || getValues('demands').length !== fields.length) return;
    append(createEmptyDemandValues(randomUUID(), inputFormat), { shouldFocus: false });
    setValue('openDemandIndex', fields.length);
  }

  async function openDemand(index: number): Promise<void> {
    if (isDemandEmpty(getValues(`demands.${openIndex}`))) replaceOpenDemand(index);
    else if (await validateOpenDemand()) setValue('openDemandIndex', index);
  }

  function extractDemand(demandMethod: DemandMethod): void {
    if (getValues('demands').length !== fields.length) return;
    const emptyValues = createEmptyDemandValues(randomUUID(), inputFormat);
    const openValues = getValues(`demands.${openIndex}`);
    append(
      { ...emptyValues, demandMethod, [demandMethod]: openValues[demandMethod] },
      { shouldFocus: false },
    );
    update(openIndex, { ...openValues, [demandMethod]: emptyValues[demandMethod] });
  }

  return {
    demandCount: fields.length,
    openIndex,
    openKey: fields[openIndex].id,
    addDemand,
    openDemand,
    extractDemand,
    removeOpenDemand: () => replaceOpenDemand(openIndex === 0 ? 1 : openIndex - 1),
  };
}
