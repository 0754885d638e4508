import type { ReferenceSite } from './referenceSystem';

/**
 * Monthly means of 68 systems simulated over 8,760 hours, outside this project: typical-year weather (IWEC, SWERA, TMY3,
 * TMYx), pvlib's Perez transposition, and Grundfos and SunPumps data-sheet curves limited to their highest listed power.
 */
// prettier-ignore
export const SUPPLY_REFERENCE: ReferenceSite<{ expectedSupplyM3Day: number[] }>[] = [
  { site: 'ar-buenos-aires', latitudeDeg: -34.82, tiltDeg: 45, monthlyPsh: [6.84, 6.08, 4.9, 3.59, 2.58, 2.08, 2.29, 3.03, 4.18, 5.29, 6.51, 6.78], systems: [
    { pump: 'Grundfos SQF 1.2-2', pumpClass: 'helicalRotor', tdhM: 40.0, pumpKw: 0.331, flowM3h: 1.334, arrayWp: 810, derate: 0.8, expectedSupplyM3Day: [11.34, 10.92, 10.11, 8.93, 7.67, 6.99, 7.16, 8.26, 9.19, 10.18, 10.93, 11.04] },
    { pump: 'Grundfos SQF 5A-7', pumpClass: 'submersibleCentrifugal', tdhM: 30.0, pumpKw: 1.399, flowM3h: 6.798, arrayWp: 2300, derate: 0.8, expectedSupplyM3Day: [47.58, 46.11, 43.16, 37.9, 31.89, 27.02, 29.39, 34.47, 38.97, 42.33, 46.23, 45.83] },
    { pump: 'SunPumps SCB 22 250 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 70.4, pumpKw: 2.261, flowM3h: 5.346, arrayWp: 4100, derate: 0.8, expectedSupplyM3Day: [36.61, 35.09, 32.48, 28.5, 24.5, 20.68, 22.57, 26.64, 28.84, 32.14, 35.12, 34.78] },
    { pump: 'SunPumps SCS 80-70-240 BL', pumpClass: 'submersibleCentrifugal', tdhM: 28.2, pumpKw: 2.374, flowM3h: 12.216, arrayWp: 4570, derate: 0.8, expectedSupplyM3Day: [69.51, 68.56, 65.37, 57.12, 45.33, 32.04, 40.27, 49.59, 58.92, 61.55, 68.63, 65.89] },
  ] },
  { site: 'au-brisbane', latitudeDeg: -27.38, tiltDeg: 35, monthlyPsh: [6.69, 5.84, 5.2, 4.26, 3.15, 3.02, 3.41, 4.28, 5.41, 5.71, 6.5, 6.81], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 120.0, pumpKw: 0.432, flowM3h: 0.629, arrayWp: 820, derate: 0.8, expectedSupplyM3Day: [4.84, 4.59, 4.52, 4.11, 3.61, 3.72, 4.06, 4.56, 4.93, 4.53, 4.87, 4.8] },
    { pump: 'Grundfos SQF 7-4', pumpClass: 'submersibleCentrifugal', tdhM: 25.0, pumpKw: 1.237, flowM3h: 9.322, arrayWp: 2540, derate: 0.8, expectedSupplyM3Day: [70.63, 66.72, 65.52, 59.16, 51.79, 53.54, 59.44, 66.15, 71.98, 64.68, 70.3, 69.24] },
    { pump: 'SunPumps SCB 10 150 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 35.2, pumpKw: 0.761, flowM3h: 2.868, arrayWp: 1710, derate: 0.8, expectedSupplyM3Day: [22.51, 21.26, 20.66, 18.7, 16.53, 16.99, 18.73, 20.84, 22.71, 20.41, 22.34, 21.84] },
    { pump: 'SunPumps SCS 10-210-120Y BL', pumpClass: 'submersibleCentrifugal', tdhM: 56.3, pumpKw: 0.973, flowM3h: 2.604, arrayWp: 1980, derate: 0.8, expectedSupplyM3Day: [19.17, 18.09, 17.85, 16.02, 13.92, 14.53, 16.29, 18.02, 19.65, 17.49, 19.03, 18.82] },
  ] },
  { site: 'au-melbourne', latitudeDeg: -37.67, tiltDeg: 50, monthlyPsh: [6.93, 6.11, 4.9, 3.32, 2.16, 1.62, 1.93, 2.75, 4.07, 5.33, 6.53, 6.44], systems: [
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 30.0, pumpKw: 0.465, flowM3h: 2.824, arrayWp: 1060, derate: 0.8, expectedSupplyM3Day: [24.51, 23.82, 22.19, 19.32, 14.37, 11.48, 13.99, 17.43, 21.14, 22.83, 24.67, 23.24] },
    { pump: 'Grundfos SQF 3A-10', pumpClass: 'submersibleCentrifugal', tdhM: 65.0, pumpKw: 1.399, flowM3h: 3.254, arrayWp: 2520, derate: 0.8, expectedSupplyM3Day: [22.03, 21.64, 20.51, 16.55, 10.92, 7.58, 10.27, 14.21, 18.47, 20.06, 22.26, 19.77] },
    { pump: 'SunPumps SCB 10 150 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 35.2, pumpKw: 0.761, flowM3h: 2.868, arrayWp: 1240, derate: 0.8, expectedSupplyM3Day: [18.27, 17.99, 17.15, 13.52, 8.71, 5.73, 8.04, 11.45, 15.16, 16.48, 18.34, 16.2] },
    { pump: 'SunPumps SCS 20-350-240 BL', pumpClass: 'submersibleCentrifugal', tdhM: 126.8, pumpKw: 2.506, flowM3h: 3.654, arrayWp: 4770, derate: 0.8, expectedSupplyM3Day: [23.12, 22.8, 21.54, 16.71, 10.21, 6.2, 9.08, 13.98, 18.8, 20.31, 23.0, 19.94] },
  ] },
  { site: 'au-port-hedland', latitudeDeg: -20.23, tiltDeg: 30, monthlyPsh: [7.72, 7.27, 6.87, 5.89, 4.96, 4.59, 4.87, 5.7, 6.91, 7.77, 8.11, 8.22], systems: [
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 80.0, pumpKw: 0.969, flowM3h: 2.674, arrayWp: 1710, derate: 0.8, expectedSupplyM3Day: [20.88, 20.68, 21.61, 21.08, 20.35, 20.31, 20.93, 21.67, 22.49, 22.36, 21.65, 21.34] },
    { pump: 'Grundfos SQF 3A-10', pumpClass: 'submersibleCentrifugal', tdhM: 50.0, pumpKw: 1.399, flowM3h: 4.04, arrayWp: 3150, derate: 0.8, expectedSupplyM3Day: [35.91, 35.48, 36.31, 35.49, 34.55, 34.54, 35.31, 36.17, 37.22, 37.4, 36.78, 36.25] },
    { pump: 'SunPumps SCB 10 150 120 BL', pumpClass: 'surfaceCentrifugal', tdhM: 38.7, pumpKw: 0.764, flowM3h: 2.574, arrayWp: 1520, derate: 0.8, expectedSupplyM3Day: [20.66, 20.42, 21.32, 20.59, 19.88, 19.84, 20.55, 21.28, 22.24, 22.11, 21.37, 21.06] },
    { pump: 'SunPumps SCS 14-370-240 BL', pumpClass: 'submersibleCentrifugal', tdhM: 112.7, pumpKw: 2.071, flowM3h: 3.162, arrayWp: 5140, derate: 0.8, expectedSupplyM3Day: [27.5, 27.06, 27.99, 27.12, 26.27, 26.35, 27.11, 27.79, 28.83, 28.84, 28.19, 28.01] },
  ] },
  { site: 'br-belem', latitudeDeg: -1.38, tiltDeg: 10, monthlyPsh: [4.74, 4.71, 4.77, 4.68, 4.79, 4.9, 5.24, 5.52, 5.5, 5.66, 5.36, 5.04], systems: [
    { pump: 'Grundfos SQF 1.2-3', pumpClass: 'helicalRotor', tdhM: 190.0, pumpKw: 1.031, flowM3h: 1.181, arrayWp: 2290, derate: 0.8, expectedSupplyM3Day: [7.42, 7.66, 7.77, 7.74, 8.24, 8.65, 8.91, 9.22, 9.08, 8.97, 8.46, 7.94] },
    { pump: 'Grundfos SQF 9-3', pumpClass: 'submersibleCentrifugal', tdhM: 25.0, pumpKw: 1.297, flowM3h: 9.912, arrayWp: 2650, derate: 0.8, expectedSupplyM3Day: [57.11, 59.08, 60.28, 60.1, 64.16, 67.87, 70.89, 73.48, 71.52, 70.69, 66.13, 61.75] },
    { pump: 'SunPumps SCB 22 250 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 91.6, pumpKw: 2.137, flowM3h: 3.948, arrayWp: 3550, derate: 0.8, expectedSupplyM3Day: [14.99, 15.43, 16.35, 16.79, 18.37, 19.86, 22.08, 22.93, 21.4, 21.58, 19.04, 16.86] },
    { pump: 'SunPumps SCS 14-370-240 BL', pumpClass: 'submersibleCentrifugal', tdhM: 112.7, pumpKw: 2.071, flowM3h: 3.162, arrayWp: 5120, derate: 0.8, expectedSupplyM3Day: [21.28, 21.93, 22.2, 21.97, 23.47, 24.43, 24.96, 25.73, 25.53, 25.13, 23.9, 22.71] },
  ] },
  { site: 'br-fortaleza', latitudeDeg: -3.77, tiltDeg: 15, monthlyPsh: [5.6, 5.26, 5.15, 4.91, 4.94, 5.07, 5.23, 6.37, 6.76, 6.85, 6.52, 6.1], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 190.0, pumpKw: 0.57, flowM3h: 0.623, arrayWp: 920, derate: 0.8, expectedSupplyM3Day: [3.42, 3.3, 3.56, 3.52, 3.82, 4.09, 4.15, 4.69, 4.72, 4.44, 4.1, 3.73] },
    { pump: 'Grundfos SQF 5A-7', pumpClass: 'submersibleCentrifugal', tdhM: 30.0, pumpKw: 1.399, flowM3h: 6.798, arrayWp: 2970, derate: 0.8, expectedSupplyM3Day: [51.02, 48.31, 51.63, 50.57, 53.35, 56.28, 56.79, 59.88, 60.4, 58.59, 56.49, 53.18] },
    { pump: 'SunPumps SCB 10 265 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 63.4, pumpKw: 1.237, flowM3h: 2.766, arrayWp: 2610, derate: 0.8, expectedSupplyM3Day: [19.35, 18.28, 19.69, 19.2, 20.55, 21.89, 22.15, 23.66, 23.76, 22.68, 21.66, 20.37] },
    { pump: 'SunPumps SCS 45-116-180 BL', pumpClass: 'submersibleCentrifugal', tdhM: 31.7, pumpKw: 2.018, flowM3h: 11.334, arrayWp: 4880, derate: 0.8, expectedSupplyM3Day: [85.95, 80.76, 86.94, 84.77, 89.88, 95.05, 96.0, 101.08, 101.13, 97.26, 93.52, 89.17] },
  ] },
  { site: 'br-petrolina', latitudeDeg: -9.35, tiltDeg: 20, monthlyPsh: [6.08, 6.44, 5.89, 5.24, 4.78, 4.44, 4.69, 5.47, 6.27, 6.5, 6.24, 6.1], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 200.0, pumpKw: 0.587, flowM3h: 0.604, arrayWp: 1190, derate: 0.8, expectedSupplyM3Day: [4.29, 4.59, 4.52, 4.38, 4.28, 4.08, 4.23, 4.63, 4.75, 4.66, 4.41, 4.2] },
    { pump: 'Grundfos SQF 14-3', pumpClass: 'submersibleCentrifugal', tdhM: 15.0, pumpKw: 1.46, flowM3h: 17.031, arrayWp: 2860, derate: 0.8, expectedSupplyM3Day: [124.49, 132.37, 130.16, 126.16, 123.53, 118.36, 121.96, 133.29, 135.53, 133.24, 126.25, 121.5] },
    { pump: 'SunPumps SCB 10 220 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 56.3, pumpKw: 1.044, flowM3h: 2.664, arrayWp: 2240, derate: 0.8, expectedSupplyM3Day: [19.24, 20.49, 20.21, 19.55, 19.13, 18.26, 18.91, 20.69, 21.07, 20.66, 19.72, 18.81] },
    { pump: 'SunPumps SCS 10-440-180 BL', pumpClass: 'submersibleCentrifugal', tdhM: 112.7, pumpKw: 1.939, flowM3h: 2.7, arrayWp: 4560, derate: 0.8, expectedSupplyM3Day: [21.06, 22.06, 21.78, 21.2, 20.77, 20.05, 20.5, 22.17, 22.51, 22.27, 21.42, 20.64] },
  ] },
  { site: 'cl-antofagasta', latitudeDeg: -23.43, tiltDeg: 35, monthlyPsh: [7.68, 7.62, 6.72, 5.48, 4.12, 3.63, 3.73, 4.62, 5.65, 6.66, 6.94, 7.62], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 90.0, pumpKw: 0.369, flowM3h: 0.629, arrayWp: 650, derate: 0.8, expectedSupplyM3Day: [5.04, 5.21, 5.19, 4.94, 4.21, 4.01, 3.95, 4.32, 4.71, 4.89, 4.7, 4.92] },
    { pump: 'Grundfos SQF 5A-7', pumpClass: 'submersibleCentrifugal', tdhM: 40.0, pumpKw: 1.399, flowM3h: 5.516, arrayWp: 3270, derate: 0.8, expectedSupplyM3Day: [47.41, 48.38, 47.9, 45.64, 39.36, 37.56, 37.04, 39.97, 43.85, 45.58, 44.29, 46.47] },
    { pump: 'SunPumps SCB 10 265 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 84.5, pumpKw: 1.215, flowM3h: 2.148, arrayWp: 2440, derate: 0.8, expectedSupplyM3Day: [15.83, 16.68, 16.63, 15.89, 13.37, 12.61, 12.24, 13.49, 14.98, 15.57, 14.48, 15.52] },
    { pump: 'SunPumps SCS 22-300-240 BL', pumpClass: 'submersibleCentrifugal', tdhM: 98.6, pumpKw: 2.419, flowM3h: 4.56, arrayWp: 5450, derate: 0.8, expectedSupplyM3Day: [36.87, 38.14, 37.7, 35.87, 30.75, 29.04, 28.35, 30.74, 34.15, 35.55, 33.57, 35.77] },
  ] },
  { site: 'cl-punta-arenas', latitudeDeg: -53.0, tiltDeg: 50, monthlyPsh: [6.1, 4.73, 3.26, 1.76, 0.93, 0.59, 0.78, 1.5, 2.74, 4.47, 5.91, 6.29], systems: [
    { pump: 'Grundfos SQF 0.6-2', pumpClass: 'helicalRotor', tdhM: 50.0, pumpKw: 0.271, flowM3h: 0.63, arrayWp: 630, derate: 0.8, expectedSupplyM3Day: [5.59, 4.87, 4.04, 3.02, 2.15, 1.63, 2.09, 3.05, 4.01, 5.0, 5.37, 5.63] },
    { pump: 'Grundfos SQF 3A-10', pumpClass: 'submersibleCentrifugal', tdhM: 45.0, pumpKw: 1.399, flowM3h: 4.289, arrayWp: 3060, derate: 0.8, expectedSupplyM3Day: [36.72, 31.78, 26.4, 19.38, 13.55, 10.2, 13.36, 19.79, 26.18, 32.91, 35.36, 36.96] },
    { pump: 'SunPumps SCB 22 250 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 63.4, pumpKw: 2.286, flowM3h: 5.742, arrayWp: 3870, derate: 0.8, expectedSupplyM3Day: [38.97, 34.02, 27.98, 18.42, 11.06, 8.48, 11.9, 19.58, 27.54, 35.29, 38.87, 39.69] },
    { pump: 'SunPumps SCS 45-116-180 BL', pumpClass: 'submersibleCentrifugal', tdhM: 35.2, pumpKw: 1.994, flowM3h: 10.266, arrayWp: 4590, derate: 0.8, expectedSupplyM3Day: [79.55, 68.52, 55.4, 39.12, 24.76, 19.17, 26.11, 40.47, 55.6, 70.52, 77.57, 80.33] },
  ] },
  { site: 'co-bogota', latitudeDeg: 4.7, tiltDeg: 15, monthlyPsh: [4.79, 4.97, 4.65, 4.21, 4.33, 4.08, 4.39, 4.61, 4.31, 4.18, 4.04, 4.65], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 160.0, pumpKw: 0.513, flowM3h: 0.631, arrayWp: 810, derate: 0.8, expectedSupplyM3Day: [3.76, 3.76, 3.25, 2.89, 2.92, 2.67, 2.93, 3.16, 3.02, 3.07, 2.99, 3.67] },
    { pump: 'Grundfos SQF 3A-10', pumpClass: 'submersibleCentrifugal', tdhM: 50.0, pumpKw: 1.399, flowM3h: 4.04, arrayWp: 3300, derate: 0.8, expectedSupplyM3Day: [30.81, 31.98, 28.06, 26.62, 27.58, 26.04, 27.03, 28.11, 27.57, 27.83, 26.4, 30.78] },
    { pump: 'SunPumps SCB 22 185 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 49.3, pumpKw: 1.667, flowM3h: 5.634, arrayWp: 3960, derate: 0.8, expectedSupplyM3Day: [41.04, 42.82, 36.8, 34.39, 35.67, 33.35, 34.86, 36.76, 35.99, 36.3, 34.21, 41.06] },
    { pump: 'SunPumps SCS 7.5-250-120Y BL', pumpClass: 'submersibleCentrifugal', tdhM: 56.3, pumpKw: 0.962, flowM3h: 2.25, arrayWp: 1900, derate: 0.8, expectedSupplyM3Day: [14.7, 15.1, 12.72, 11.5, 11.88, 10.73, 11.67, 12.45, 12.19, 12.51, 11.69, 14.63] },
  ] },
  { site: 'gt-guatemala-city', latitudeDeg: 14.58, tiltDeg: 25, monthlyPsh: [4.76, 5.6, 5.99, 6.32, 5.52, 4.23, 4.84, 4.69, 4.38, 4.38, 4.53, 4.54], systems: [
    { pump: 'Grundfos SQF 1.2-2', pumpClass: 'helicalRotor', tdhM: 120.0, pumpKw: 0.69, flowM3h: 1.211, arrayWp: 1040, derate: 0.8, expectedSupplyM3Day: [6.92, 7.68, 7.38, 7.11, 5.39, 3.32, 4.24, 4.39, 4.52, 5.17, 6.33, 6.74] },
    { pump: 'Grundfos SQF 3A-10', pumpClass: 'submersibleCentrifugal', tdhM: 60.0, pumpKw: 1.399, flowM3h: 3.508, arrayWp: 3000, derate: 0.8, expectedSupplyM3Day: [26.71, 28.42, 27.6, 27.58, 24.46, 17.78, 20.99, 21.53, 21.24, 22.58, 25.72, 26.37] },
    { pump: 'SunPumps SCB 10 200 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 63.4, pumpKw: 0.968, flowM3h: 2.208, arrayWp: 2260, derate: 0.8, expectedSupplyM3Day: [16.27, 17.54, 16.72, 16.81, 14.69, 9.99, 12.24, 12.59, 12.48, 13.41, 15.53, 16.14] },
    { pump: 'SunPumps SCS 30-240-240 BL', pumpClass: 'submersibleCentrifugal', tdhM: 84.5, pumpKw: 2.669, flowM3h: 5.544, arrayWp: 4760, derate: 0.8, expectedSupplyM3Day: [33.68, 37.51, 35.53, 35.13, 27.37, 16.55, 21.19, 22.03, 22.37, 25.38, 31.23, 33.07] },
  ] },
  { site: 'ni-managua', latitudeDeg: 12.15, tiltDeg: 20, monthlyPsh: [4.98, 5.61, 6.06, 6.29, 5.36, 4.65, 4.94, 4.97, 4.77, 4.49, 4.51, 4.49], systems: [
    { pump: 'Grundfos SQF 1.2-2', pumpClass: 'helicalRotor', tdhM: 40.0, pumpKw: 0.331, flowM3h: 1.334, arrayWp: 710, derate: 0.8, expectedSupplyM3Day: [10.89, 11.18, 11.41, 11.18, 9.97, 8.69, 9.23, 9.59, 9.47, 9.47, 9.95, 10.27] },
    { pump: 'Grundfos SQF 3A-10', pumpClass: 'submersibleCentrifugal', tdhM: 55.0, pumpKw: 1.399, flowM3h: 3.781, arrayWp: 3230, derate: 0.8, expectedSupplyM3Day: [30.99, 31.81, 32.51, 31.69, 28.35, 24.62, 26.23, 27.3, 26.89, 26.86, 28.22, 29.23] },
    { pump: 'SunPumps SCB 22 95 120 BL', pumpClass: 'surfaceCentrifugal', tdhM: 24.6, pumpKw: 0.924, flowM3h: 5.814, arrayWp: 1530, derate: 0.8, expectedSupplyM3Day: [38.68, 40.75, 41.38, 39.92, 31.54, 25.1, 27.88, 29.88, 29.95, 30.35, 33.71, 35.13] },
    { pump: 'SunPumps SCS 80-70-240 BL', pumpClass: 'submersibleCentrifugal', tdhM: 28.2, pumpKw: 2.374, flowM3h: 12.216, arrayWp: 4710, derate: 0.8, expectedSupplyM3Day: [76.78, 80.73, 83.09, 79.5, 59.12, 43.17, 50.77, 54.3, 55.79, 56.7, 64.69, 67.33] },
  ] },
  { site: 'pe-cuzco', latitudeDeg: -13.55, tiltDeg: 25, monthlyPsh: [5.26, 5.3, 4.85, 4.75, 4.87, 4.79, 4.99, 5.21, 5.12, 5.5, 5.42, 5.42], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 150.0, pumpKw: 0.494, flowM3h: 0.631, arrayWp: 950, derate: 0.8, expectedSupplyM3Day: [4.37, 4.52, 4.46, 4.61, 4.73, 4.84, 4.83, 4.84, 4.69, 4.76, 4.55, 4.45] },
    { pump: 'Grundfos SQF 7-4', pumpClass: 'submersibleCentrifugal', tdhM: 30.0, pumpKw: 1.21, flowM3h: 7.65, arrayWp: 2530, derate: 0.8, expectedSupplyM3Day: [49.05, 51.2, 50.43, 52.86, 54.87, 56.07, 55.94, 56.0, 54.44, 55.08, 52.05, 50.34] },
    { pump: 'SunPumps SCB 22 250 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 84.5, pumpKw: 2.201, flowM3h: 4.47, arrayWp: 4780, derate: 0.8, expectedSupplyM3Day: [28.84, 30.08, 29.67, 31.08, 32.17, 32.77, 32.63, 32.78, 31.96, 32.39, 30.66, 29.59] },
    { pump: 'SunPumps SCS 10-210-120Y BL', pumpClass: 'submersibleCentrifugal', tdhM: 56.3, pumpKw: 0.973, flowM3h: 2.604, arrayWp: 2350, derate: 0.8, expectedSupplyM3Day: [20.05, 20.46, 20.08, 20.4, 20.71, 20.81, 20.9, 20.9, 20.73, 20.98, 20.33, 20.17] },
  ] },
  { site: 'us-denver', latitudeDeg: 39.83, tiltDeg: 50, monthlyPsh: [2.5, 3.17, 4.66, 4.79, 6.33, 7.27, 6.72, 5.99, 5.18, 3.68, 2.46, 2.08], systems: [
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 100.0, pumpKw: 1.2, flowM3h: 2.533, arrayWp: 2860, derate: 0.8, expectedSupplyM3Day: [16.46, 16.18, 18.46, 15.03, 18.97, 20.55, 19.24, 18.89, 19.25, 16.61, 14.77, 14.35] },
    { pump: 'Grundfos SQF 7-4', pumpClass: 'submersibleCentrifugal', tdhM: 25.0, pumpKw: 1.237, flowM3h: 9.322, arrayWp: 2670, derate: 0.8, expectedSupplyM3Day: [59.39, 58.1, 66.79, 54.16, 68.22, 73.99, 69.21, 68.22, 69.79, 60.14, 53.27, 51.84] },
    { pump: 'SunPumps SCB 10 200 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 63.4, pumpKw: 0.968, flowM3h: 2.208, arrayWp: 2200, derate: 0.8, expectedSupplyM3Day: [13.57, 13.06, 15.05, 11.94, 15.09, 16.64, 15.22, 15.42, 15.77, 13.59, 12.01, 11.73] },
    { pump: 'SunPumps SCS 130-32-180 BL', pumpClass: 'submersibleCentrifugal', tdhM: 11.3, pumpKw: 1.523, flowM3h: 25.392, arrayWp: 2610, derate: 0.8, expectedSupplyM3Day: [131.78, 125.18, 147.31, 110.14, 135.52, 152.23, 141.11, 144.56, 150.97, 136.79, 112.98, 114.28] },
  ] },
  { site: 'us-great-falls', latitudeDeg: 47.47, tiltDeg: 50, monthlyPsh: [1.53, 2.47, 3.66, 4.49, 5.59, 6.67, 6.89, 5.82, 4.19, 2.78, 1.76, 1.26], systems: [
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 60.0, pumpKw: 0.763, flowM3h: 2.748, arrayWp: 1190, derate: 0.8, expectedSupplyM3Day: [9.29, 13.19, 13.55, 13.93, 15.31, 18.36, 19.54, 18.45, 15.86, 13.35, 10.62, 8.63] },
    { pump: 'Grundfos SQF 7-4', pumpClass: 'submersibleCentrifugal', tdhM: 25.0, pumpKw: 1.237, flowM3h: 9.322, arrayWp: 2880, derate: 0.8, expectedSupplyM3Day: [39.4, 55.32, 56.31, 57.55, 63.82, 77.07, 78.78, 74.59, 64.31, 55.57, 46.81, 38.76] },
    { pump: 'SunPumps SCB 10 265 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 70.4, pumpKw: 1.237, flowM3h: 2.58, arrayWp: 2320, derate: 0.8, expectedSupplyM3Day: [8.79, 12.6, 12.73, 12.96, 14.4, 17.93, 19.01, 17.73, 15.16, 12.63, 10.1, 8.23] },
    { pump: 'SunPumps SCS 12-375-180 BL', pumpClass: 'submersibleCentrifugal', tdhM: 98.6, pumpKw: 1.993, flowM3h: 3.234, arrayWp: 3620, derate: 0.8, expectedSupplyM3Day: [11.06, 15.87, 16.02, 16.28, 18.07, 22.47, 23.79, 22.22, 19.06, 15.88, 12.73, 10.38] },
  ] },
  { site: 'us-miami', latitudeDeg: 25.82, tiltDeg: 35, monthlyPsh: [3.48, 4.24, 5.16, 5.92, 5.81, 5.54, 6.01, 5.49, 4.88, 4.32, 3.55, 3.22], systems: [
    { pump: 'Grundfos SQF 0.6-2', pumpClass: 'helicalRotor', tdhM: 40.0, pumpKw: 0.251, flowM3h: 0.629, arrayWp: 420, derate: 0.8, expectedSupplyM3Day: [3.77, 4.03, 4.37, 4.54, 4.08, 3.82, 4.25, 4.17, 4.02, 4.1, 3.68, 3.53] },
    { pump: 'Grundfos SQF 5A-7', pumpClass: 'submersibleCentrifugal', tdhM: 50.0, pumpKw: 1.399, flowM3h: 4.259, arrayWp: 2650, derate: 0.8, expectedSupplyM3Day: [24.42, 25.99, 28.06, 29.14, 25.72, 24.02, 27.1, 26.5, 25.85, 26.23, 23.34, 22.8] },
    { pump: 'SunPumps SCB 10 265 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 77.5, pumpKw: 1.226, flowM3h: 2.376, arrayWp: 2160, derate: 0.8, expectedSupplyM3Day: [12.36, 13.12, 14.03, 14.66, 12.55, 11.56, 13.4, 13.03, 12.76, 13.04, 11.51, 11.4] },
    { pump: 'SunPumps SCS 10-210-120Y BL', pumpClass: 'submersibleCentrifugal', tdhM: 49.3, pumpKw: 0.978, flowM3h: 2.886, arrayWp: 1880, derate: 0.8, expectedSupplyM3Day: [17.56, 18.71, 20.32, 21.02, 18.85, 17.88, 19.8, 19.39, 18.86, 19.04, 17.06, 16.53] },
  ] },
  { site: 'us-seattle', latitudeDeg: 47.47, tiltDeg: 50, monthlyPsh: [1.01, 1.79, 2.82, 4.34, 5.47, 5.93, 6.23, 5.04, 3.68, 2.27, 1.17, 0.89], systems: [
    { pump: 'Grundfos SQF 1.2-2', pumpClass: 'helicalRotor', tdhM: 110.0, pumpKw: 0.638, flowM3h: 1.225, arrayWp: 1360, derate: 0.8, expectedSupplyM3Day: [2.11, 4.04, 4.97, 6.92, 7.42, 7.9, 8.59, 7.6, 6.65, 4.9, 2.24, 2.39] },
    { pump: 'Grundfos SQF 3A-10', pumpClass: 'submersibleCentrifugal', tdhM: 45.0, pumpKw: 1.399, flowM3h: 4.289, arrayWp: 2630, derate: 0.8, expectedSupplyM3Day: [8.73, 15.57, 19.04, 26.03, 27.91, 29.6, 31.6, 28.5, 24.8, 18.51, 9.18, 9.41] },
    { pump: 'SunPumps SCB 10 150 120 BL', pumpClass: 'surfaceCentrifugal', tdhM: 35.2, pumpKw: 0.763, flowM3h: 2.724, arrayWp: 1640, derate: 0.8, expectedSupplyM3Day: [4.94, 9.32, 11.46, 15.99, 17.04, 18.09, 19.69, 17.45, 15.28, 11.34, 5.21, 5.59] },
    { pump: 'SunPumps SCS 30-240-240 BL', pumpClass: 'submersibleCentrifugal', tdhM: 84.5, pumpKw: 2.669, flowM3h: 5.544, arrayWp: 5150, derate: 0.8, expectedSupplyM3Day: [6.92, 14.22, 18.72, 25.22, 27.84, 30.07, 33.57, 28.73, 25.09, 17.84, 7.33, 7.96] },
  ] },
];
