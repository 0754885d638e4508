import { z } from 'zod';

import { PUMP_CLASSES, WARNING_CODES, type InstallationPlan, type SizingResult } from '@/types/sizingResult';

import { monthlyValuesSchema, monthSchema } from './months';

const installationPlanSchema: z.ZodType<InstallationPlan> = z.object({
  panelCount: z.number(),
  minimumPanelCount: z.number(),
  tiltDeg: z.number(),
  azimuthDeg: z.literal([0, 180]),
  tankVolumeM3: z.number().nullable(),
  pipePressureBar: z.number(),
  targetMonths: z.array(monthSchema),
  monthlySupplyM3Day: monthlyValuesSchema,
  monthlyDemandM3Day: monthlyValuesSchema,
  shortageDaysPerYear: z.number().nullable(),
});

export const sizingResultSchema: z.ZodType<SizingResult> = z.object({
  usedMonth: monthSchema,
  dailyVolumeM3: z.number(),
  psh: z.number(),
  et0MmDay: z.number().nullable(),
  etcMmDay: z.number().nullable(),
  flowM3h: z.number(),
  velocityMs: z.number(),
  frictionM: z.number(),
  minorLossM: z.number(),
  tdhM: z.number(),
  hydraulicKw: z.number(),
  pumpKw: z.number(),
  pumpHp: z.number(),
  energyKwhDay: z.number(),
  arrayWp: z.number(),
  pumpClass: z.enum(PUMP_CLASSES),
  warnings: z.array(z.enum(WARNING_CODES)),
  installationPlan: installationPlanSchema.nullable(),
});
