import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { MONTHS } from '@/constants/months';
import type { Position } from '@/types/region';

import { decimalFieldSchema, readCsv } from './csv';
import { formatCellKey, getMeteorologyCell, getSolarCell } from './grid';

export type PowerParameter = 'ALLSKY_SFC_SW_DWN' | 'T2M' | 'T2M_RANGE' | 'RH2M' | 'WS10M' | 'PRECTOTCORR';

/** The values of one grid cell, by column name. */
export type PowerRow = Record<string, number>;

/** The layout of a CSV file with one row per grid cell: `cellColumns`, then 12 columns per parameter. */
export type PowerTableLayout = {
  fileName: string;
  cellColumns: string[];
  parameters: PowerParameter[];
  getCell: (point: Position) => Position;
};

export type PowerTable = { layout: PowerTableLayout; rowsByCellKey: Map<string, PowerRow> };

export const SOLAR_LAYOUT: PowerTableLayout = {
  fileName: 'power-solar.csv',
  cellColumns: ['lat', 'lon'],
  parameters: ['ALLSKY_SFC_SW_DWN'],
  getCell: getSolarCell,
};

export const METEOROLOGY_LAYOUT: PowerTableLayout = {
  fileName: 'power-meteorology.csv',
  cellColumns: ['lat', 'lon', 'elevation_m'],
  parameters: ['T2M', 'T2M_RANGE', 'RH2M', 'WS10M', 'PRECTOTCORR'],
  getCell: getMeteorologyCell,
};

/** POWER's marker for missing data. */
const FILL_VALUE = -999;

export const powerValueSchema = z
  .number()
  .refine((value) => value !== FILL_VALUE, `expected data, received the fill value ${FILL_VALUE}`);

export function formatMonthColumn(parameter: PowerParameter, month: number): string {
  return `${parameter.toLowerCase()}_${String(month).padStart(2, '0')}`;
}

function listColumns({ cellColumns, parameters }: PowerTableLayout): string[] {
  const monthColumns = parameters.flatMap((parameter) =>
    MONTHS.map((month) => formatMonthColumn(parameter, month)),
  );
  return [...cellColumns, ...monthColumns];
}

export function readPowerTable(directory: string, layout: PowerTableLayout): PowerTable {
  const rowSchema = z.record(z.enum(listColumns(layout)), decimalFieldSchema.pipe(powerValueSchema));
  const rows = readCsv(path.join(directory, layout.fileName), rowSchema);
  const rowsByCellKey = new Map(rows.map((row) => [formatCellKey({ lat: row.lat, lon: row.lon }), row]));
  return { layout, rowsByCellKey };
}

export function writePowerTable(directory: string, { layout, rowsByCellKey }: PowerTable): void {
  const columns = listColumns(layout);
  const records = [...rowsByCellKey.values()].map((row) => columns.map((column) => row[column]));
  const lines = [columns, ...records].map((fields) => `${fields.join(',')}\n`);
  writeFileSync(path.join(directory, layout.fileName), lines.join(''));
}

/** The row of the cell that contains `point`. */
export function getPowerRow({ layout, rowsByCellKey }: PowerTable, point: Position): PowerRow {
  const cellKey = formatCellKey(layout.getCell(point));
  const row = rowsByCellKey.get(cellKey);
  if (!row) throw new Error(`${layout.fileName} has no row for cell ${cellKey}`);
  return row;
}

export function getMonthlyValues(row: PowerRow, parameter: PowerParameter): number[] {
  return MONTHS.map((month) => row[formatMonthColumn(parameter, month)]);
}
