/** Depths are measured down from the ground at the well, and the tank height up from it. */
export type WellLevels = { waterDepthM: number; tankHeightM: number; pumpingDepthM: number | null };

export type WellHeads = { staticHeadM: number; drawdownM: number | null };

export function computeWellHeads({ waterDepthM, tankHeightM, pumpingDepthM }: WellLevels): WellHeads {
  return {
    staticHeadM: waterDepthM + tankHeightM,
    drawdownM: pumpingDepthM === null ? null : pumpingDepthM - waterDepthM,
  };
}
