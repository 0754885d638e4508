// The inputs that the sweep and the benchmarks size in many regions.
import type { ProjectInput } from '@/types/project';
import { buildCropDemand, buildLivestockDemand, buildProjectInput } from './exampleInputs';

const COMMON_INPUT: Partial<ProjectInput> = {
  designMonthMode: 'critical',
  staticHeadM: 45,
  pipeLengthM: 120,
  pipeDiameterMm: 75,
};

export const HERD_SCENARIO = buildProjectInput({
  ...COMMON_INPUT,
  name: 'herd',
  demands: [buildLivestockDemand({ dairy: 50, sheepGoat: 200 })],
});

export const CROP_SCENARIO = buildProjectInput({
  ...COMMON_INPUT,
  name: 'crop',
  demands: [buildCropDemand({ cropType: 'maize' })],
});
