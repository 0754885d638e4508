import type { Position } from '@/types/region';

import { formatCellKey } from './grid';
import { readLandCells } from './landCells';
import { fetchPowerRow } from './powerApi';
import {
  METEOROLOGY_LAYOUT,
  SOLAR_LAYOUT,
  writePowerTable,
  type PowerRow,
  type PowerTable,
  type PowerTableLayout,
} from './powerTables';
import { removeDuplicates } from './removeDuplicates';
import { listSearchableTowns } from './selectTowns';
import { readTowns } from './towns';

export type DownloadProgress = { fileName: string; completedCount: number; cellCount: number };

type DownloadOptions = {
  inputDirectory: string;
  baseUrl: string;
  onProgress: (progress: DownloadProgress) => void;
};

async function fetchPowerTable(
  layout: PowerTableLayout,
  points: Position[],
  { baseUrl, onProgress }: DownloadOptions,
): Promise<PowerTable> {
  const cells = removeDuplicates(points.map(layout.getCell), formatCellKey);
  const rowsByCellKey = new Map<string, PowerRow>();
  // Sequential, because POWER rate-limits its clients.
  for (const cell of cells) {
    const row = await fetchPowerRow({ baseUrl, cell, parameters: layout.parameters });
    rowsByCellKey.set(formatCellKey(cell), row);
    onProgress({ fileName: layout.fileName, completedCount: rowsByCellKey.size, cellCount: cells.length });
  }
  return { layout, rowsByCellKey };
}

/** Fetches both tables before the first write, so that a failed request leaves `inputDirectory` unchanged. */
export async function downloadPowerTables(options: DownloadOptions): Promise<void> {
  const towns = listSearchableTowns(readTowns(options.inputDirectory));
  const points = [...towns, ...readLandCells(options.inputDirectory)];
  const solarTable = await fetchPowerTable(SOLAR_LAYOUT, points, options);
  const meteorologyTable = await fetchPowerTable(METEOROLOGY_LAYOUT, points, options);
  writePowerTable(options.inputDirectory, solarTable);
  writePowerTable(options.inputDirectory, meteorologyTable);
}
