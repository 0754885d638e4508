import type { Equipment, HydraulicsChoices } from '../types/project';

export const DEFAULT_HYDRAULICS_CHOICES: HydraulicsChoices = {
  sourceType: 'borehole',
  outletType: 'tank',
  pipeMaterial: 'pvc',
  pipeSizeId: null,
  wellGeometry: null,
};

export const AUTOMATIC_EQUIPMENT: Equipment = {
  pumpFlowM3h: null,
  pumpClass: null,
  panelCount: null,
  tiltDeg: null,
  tankVolumeM3: null,
};
