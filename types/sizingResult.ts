export const PUMP_CLASSES = [
  'helicalRotor',
  'submersibleCentrifugal',
  'surfaceCentrifugal',
  'outOfRange',
] as const;
export type PumpClass = (typeof PUMP_CLASSES)[number];

/** In order of severity, which is also the order of `SizingResult.warnings`. */
export const WARNING_CODES = [
  'outsidePreliminaryRange',
  'pipeOverpressure',
  'exceedsWellYield',
  'highVelocity',
  'highFriction',
  'lowVelocity',
] as const;
export type WarningCode = (typeof WARNING_CODES)[number];

export type InstallationPlan = {
  panelCount: number;
  /** The fewest panels that reach `arrayWp`. The simulation adds the rest of `panelCount`. */
  minimumPanelCount: number;
  tiltDeg: number;
  /** 0 faces north and 180 faces south. */
  azimuthDeg: 0 | 180;
  tankVolumeM3: number;
  pipePressureBar: number;
  /** The months, 1 to 12, whose demand the panels are sized to meet. */
  targetMonths: number[];
  monthlySupplyM3Day: number[];
  monthlyDemandM3Day: number[];
};

export type SizingResult = {
  /** The design month, 1 to 12. */
  usedMonth: number;
  dailyVolumeM3: number;
  psh: number;
  et0MmDay: number | null;
  etcMmDay: number | null;
  flowM3h: number;
  velocityMs: number;
  /** Pipe friction, without minor losses. */
  frictionM: number;
  minorLossM: number;
  tdhM: number;
  hydraulicKw: number;
  /** Electrical input power. */
  pumpKw: number;
  pumpHp: number;
  energyKwhDay: number;
  arrayWp: number;
  pumpClass: PumpClass;
  warnings: WarningCode[];
  /** Null when `pumpClass` is `outOfRange`. */
  installationPlan: InstallationPlan | null;
};
