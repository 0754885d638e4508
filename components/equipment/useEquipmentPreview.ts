import { useDeferredValue, useMemo, useState } from 'react';
import { sizeWithSampler } from '@/domain/sizeSystem';
import { createPlaneSampler } from '@/domain/solar/planeSampler';
import type { Project, SizedSystem } from '@/types/project';
import type { EquipmentChanges } from './equipmentForm';

/** The project sized with the latest valid `changes`. The sizing is deferred, so that it does not delay a keystroke. */
export function useEquipmentPreview(
  { input: savedInput, region }: Project,
  changes: EquipmentChanges | undefined,
): SizedSystem {
  const [validChanges, setValidChanges] = useState(changes);
  if (changes && JSON.stringify(changes) !== JSON.stringify(validChanges)) setValidChanges(changes);

  const deferredChanges = useDeferredValue(validChanges);
  const samplePlane = useMemo(() => createPlaneSampler(region), [region]);
  return useMemo(() => {
    const input = { ...savedInput, ...deferredChanges };
    return { input, region, result: sizeWithSampler(input, region, samplePlane) };
  }, [savedInput, deferredChanges, region, samplePlane]);
}
