// The parts of `ProjectInput` that a draft and a saved project hold in the same form.
import { z } from 'zod';
import { EQUIPMENT_FIELDS, WELL_GEOMETRY_FIELDS } from '@/constants/numberFields';
import { OUTLET_TYPES, PIPE_MATERIALS, SOURCE_TYPES, type Equipment } from '@/types/project';
import { STANDARD_PUMP_CLASSES } from '@/types/sizingResult';
import { buildStoredShape } from './numberSchemas';

export const wellGeometrySchema = z.object(buildStoredShape(WELL_GEOMETRY_FIELDS));

export const hydraulicsChoicesSchema = z.object({
  sourceType: z.enum(SOURCE_TYPES),
  outletType: z.enum(OUTLET_TYPES),
  pipeMaterial: z.enum(PIPE_MATERIALS),
  pipeSizeId: z.string().nullable(),
  wellGeometry: wellGeometrySchema.nullable(),
});

export const equipmentSchema: z.ZodType<Equipment> = z.object({
  ...buildStoredShape(EQUIPMENT_FIELDS),
  pumpClass: z.enum(STANDARD_PUMP_CLASSES).nullable(),
  replacedEfficiency: z.number().optional(),
});
