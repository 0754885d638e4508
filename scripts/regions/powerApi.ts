import { z } from 'zod';

import type { Position } from '@/types/region';

import { formatCellKey } from './grid';
import { formatMonthColumn, powerValueSchema, type PowerParameter, type PowerRow } from './powerTables';
import { convertToKwhM2Day, RADIATION_UNITS } from './radiationUnits';
import { roundToTwoDecimals } from './rounding';
import { validateInput } from './validateInput';

type PowerRequest = { baseUrl: string; cell: Position; parameters: PowerParameter[] };

const REQUEST_TIMEOUT_MS = 60_000;
const MONTH_KEYS = [
  'JAN',
  'FEB',
  'MAR',
  'APR',
  'MAY',
  'JUN',
  'JUL',
  'AUG',
  'SEP',
  'OCT',
  'NOV',
  'DEC',
] as const;

const climatologySchema = z.record(z.enum([...MONTH_KEYS, 'ANN']), powerValueSchema);
/** GeoJSON order: longitude, latitude, elevation in m. */
const geometrySchema = z.object({ coordinates: z.tuple([z.number(), z.number(), powerValueSchema]) });
const radiationUnitSchema = z
  .object({ parameters: z.object({ ALLSKY_SFC_SW_DWN: z.object({ units: z.enum(RADIATION_UNITS) }) }) })
  .transform(({ parameters }) => parameters.ALLSKY_SFC_SW_DWN.units);

async function fetchClimatology({ baseUrl, cell, parameters }: PowerRequest): Promise<unknown> {
  const query = new URLSearchParams({
    parameters: parameters.join(','),
    community: 'RE',
    latitude: String(cell.lat),
    longitude: String(cell.lon),
    format: 'JSON',
  });
  const response = await fetch(`${baseUrl}/api/temporal/climatology/point?${query}`, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`POWER returned HTTP ${response.status} for cell ${formatCellKey(cell)}`);
  return response.json();
}

/** Fetches the monthly climatology of one cell as a table row, with radiation in kWh/m²/day. */
export async function fetchPowerRow(request: PowerRequest): Promise<PowerRow> {
  const { cell, parameters } = request;
  const body = await fetchClimatology(request);
  const source = `POWER response for cell ${formatCellKey(cell)}`;
  const responseSchema = z.object({
    geometry: geometrySchema,
    properties: z.object({ parameter: z.record(z.enum(parameters), climatologySchema) }),
  });
  const { geometry, properties } = validateInput(responseSchema, body, source);

  const [, , elevationM] = geometry.coordinates;
  const row: PowerRow = { lat: cell.lat, lon: cell.lon, elevation_m: elevationM };
  for (const parameter of parameters) {
    let values = MONTH_KEYS.map((monthKey) => properties.parameter[parameter][monthKey]);
    if (parameter === 'ALLSKY_SFC_SW_DWN') {
      const unit = validateInput(radiationUnitSchema, body, source);
      values = values.map((value) => roundToTwoDecimals(convertToKwhM2Day(value, unit)));
    }
    for (const [index, value] of values.entries()) row[formatMonthColumn(parameter, index + 1)] = value;
  }
  return row;
}
