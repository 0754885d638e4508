import { AUTOMATIC_EQUIPMENT, DEFAULT_HYDRAULICS_CHOICES } from '@/constants/defaults';
import { HYDRAULICS_FIELDS, SWAPPED_FIELDS, WELL_SHEET_FIELDS } from '@/constants/numberFields';
import { getDefaultStorageDays } from '@/domain/demand/cropDemand';
import { buildDirectOutlet, findEmitterMethod } from '@/domain/hydraulics/outlet';
import { computePipeLengthM, computePumpingDepthM } from '@/domain/hydraulics/wellGeometry';
import type { Draft, DraftValues, HydraulicsValues } from '@/types/draft';
import type { Project, ProjectInput } from '@/types/project';
import type { RegionSnapshot } from '@/types/region';
import type { InputFormat } from '@/types/settings';
import { createNumberEntries } from '@/utils/numberEntry';
import { hasAutomaticPipe } from './completeInput';
import { buildCriticalMonthAnswer } from './criticalMonthQuestion';
import { createDemandValues, createEmptyDemandValues } from './demandValues';

function createHydraulicsValues(input: Partial<ProjectInput>, format: InputFormat): HydraulicsValues {
  const { sourceType, outletType, pipeMaterial, pipeSizeId, wellGeometry } = {
    ...DEFAULT_HYDRAULICS_CHOICES,
    ...input,
  };
  const { demands = [], drawdownM = 0 } = input;
  const well = wellGeometry && { ...wellGeometry, sourceType, drawdownM };
  const pumpingDepthM = well && drawdownM > 0 ? computePumpingDepthM(well) : null;
  const defaults = {
    storageDays: getDefaultStorageDays(demands),
    outletHeadM: outletType === 'emitters' ? buildDirectOutlet(demands).outletHeadM : null,
    drawdownM: well && drawdownM,
    pipeLengthM: well && computePipeLengthM(well),
  };

  return {
    sourceType,
    outletType,
    pipeMaterial,
    pipeSizeId,
    wellGeometry,
    ...createNumberEntries(HYDRAULICS_FIELDS, { values: input, defaults }, format),
    well: createNumberEntries(WELL_SHEET_FIELDS, { values: { ...wellGeometry, pumpingDepthM } }, format),
    inactiveEntries: createNumberEntries(SWAPPED_FIELDS, {}, format),
    emitterMethod: outletType === 'emitters' ? findEmitterMethod(demands) : null,
  };
}

/** Fields missing from `input` take their default, or stay empty when they have none. */
function createDraftValues(
  { id, input, region }: { id: string; input: Partial<ProjectInput>; region: RegionSnapshot | null },
  format: InputFormat,
): DraftValues {
  const demands = input.demands?.map((demand) => createDemandValues(demand, format)) ?? [
    createEmptyDemandValues(id, format),
  ];
  return {
    site: {
      name: input.name ?? '',
      countryCode: input.countryCode ?? null,
      region,
      designMonthMode: input.designMonthMode ?? 'lowest',
      designMonth: input.designMonth ?? null,
    },
    demands,
    openDemandIndex: demands.length - 1,
    criticalMonthAnswer: null,
    hydraulics: createHydraulicsValues(input, format),
    equipment: input.equipment ?? AUTOMATIC_EQUIPMENT,
  };
}

export function createNewDraft(
  projectId: string,
  initialInput: Partial<ProjectInput>,
  inputFormat: InputFormat,
): Draft {
  const values = createDraftValues({ id: projectId, input: initialInput, region: null }, inputFormat);
  return { projectId, createdAt: null, inputFormat, step: 'site', values };
}

export function createEditDraft(project: Project, inputFormat: InputFormat): Draft {
  const { id, createdAt, input, region } = project;
  // A project is saved in `lowest` mode only after its critical month was declined.
  const criticalMonthAnswer =
    input.designMonthMode === 'lowest' ? buildCriticalMonthAnswer(input.demands, region) : null;
  const emptyPipe = hasAutomaticPipe(project) ? { pipeSizeId: null, pipeDiameterMm: undefined } : {};
  const values = {
    ...createDraftValues({ id, input: { ...input, ...emptyPipe }, region }, inputFormat),
    criticalMonthAnswer,
  };
  return { projectId: id, createdAt, inputFormat, step: 'site', values };
}
