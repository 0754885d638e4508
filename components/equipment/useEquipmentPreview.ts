import { useMemo, useState } from 'react';
import { sizeWithSampler } from '@/domain/sizeSystem';
import { createPlaneSampler } from '@/domain/solar/planeSampler';
import type { Project, SizedSystem } from '@/types/project';
import type { EquipmentChanges } from './equipmentForm';

/** The project sized with the latest valid `changes`. */
export function useEquipmentPreview(
  { input: savedInput, region }: Project,
  changes: EquipmentChanges | undefined,
): SizedSystem {
  const [validChanges, setValidChanges] = useState(changes);
  if (changes && JSON.stringify(changes) !== JSON.stringify(validChanges)) setValidChanges(changes);

  const samplePlane = useMemo(() => createPlaneSampler(region), [region]);
  return useMemo(() => {
    const input = { ...savedInput, ...validChanges };
    return { input, region, result: sizeWithSampler(input, region, samplePlane) };
  }, [savedInput, validChanges, region, samplePlane]);
}
