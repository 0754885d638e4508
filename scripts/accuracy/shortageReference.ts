import type { ReferenceSite } from './referenceSystem';

type TankFigures = { demandM3Day: number; tankVolumeM3: number; expectedShortageDaysPerYear: number };

/**
 * 68 systems run outside this project through 10 to 51 years of daily irradiation (NASA POWER, BoM, SILO, stations): hours
 * by Collares-Pereira and Rabl, pvlib's Erbs and Perez models, the pumps' data sheets and a daily tank balance.
 */
// prettier-ignore
export const SHORTAGE_REFERENCE: ReferenceSite<TankFigures>[] = [
  { site: 'ar-balcarce', latitudeDeg: -37.76, tiltDeg: 50, monthlyPsh: [7.05, 6.17, 4.85, 3.56, 2.46, 1.99, 2.18, 2.96, 4.16, 5.29, 6.52, 7.21], systems: [
    { pump: 'Grundfos SQF 1.2-2', pumpClass: 'helicalRotor', tdhM: 40.0, pumpKw: 0.331, flowM3h: 1.334, arrayWp: 810, derate: 0.8, demandM3Day: 6.5, tankVolumeM3: 19.5, expectedShortageDaysPerYear: 4.4 },
    { pump: 'Grundfos SQF 1.2-2', pumpClass: 'helicalRotor', tdhM: 60.0, pumpKw: 0.411, flowM3h: 1.322, arrayWp: 680, derate: 0.8, demandM3Day: 4.12, tankVolumeM3: 4.12, expectedShortageDaysPerYear: 26.4 },
    { pump: 'Grundfos SQF 7-4', pumpClass: 'submersibleCentrifugal', tdhM: 25.0, pumpKw: 1.237, flowM3h: 9.322, arrayWp: 2240, derate: 0.8, demandM3Day: 32.4, tankVolumeM3: 97.2, expectedShortageDaysPerYear: 7.6 },
    { pump: 'SunPumps SCB 22 250 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 91.6, pumpKw: 2.137, flowM3h: 3.948, arrayWp: 4110, derate: 0.8, demandM3Day: 12.94, tankVolumeM3: 64.7, expectedShortageDaysPerYear: 7.3 },
  ] },
  { site: 'au-dalby', latitudeDeg: -27.18, tiltDeg: 35, monthlyPsh: [6.47, 5.95, 5.47, 4.72, 3.86, 3.35, 3.75, 4.77, 5.69, 6.3, 6.64, 6.61], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 120.0, pumpKw: 0.432, flowM3h: 0.629, arrayWp: 820, derate: 0.8, demandM3Day: 3.74, tankVolumeM3: 11.22, expectedShortageDaysPerYear: 2.6 },
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 40.0, pumpKw: 0.563, flowM3h: 2.807, arrayWp: 1150, derate: 0.8, demandM3Day: 14.65, tankVolumeM3: 14.65, expectedShortageDaysPerYear: 8.2 },
    { pump: 'Grundfos SQF 14-3', pumpClass: 'submersibleCentrifugal', tdhM: 20.0, pumpKw: 1.458, flowM3h: 12.77, arrayWp: 3290, derate: 0.8, demandM3Day: 65.76, tankVolumeM3: 197.28, expectedShortageDaysPerYear: 2.9 },
    { pump: 'SunPumps SCB 10 150 120 BL', pumpClass: 'surfaceCentrifugal', tdhM: 35.2, pumpKw: 0.763, flowM3h: 2.724, arrayWp: 1560, derate: 0.8, demandM3Day: 15.31, tankVolumeM3: 76.55, expectedShortageDaysPerYear: 1.1 },
  ] },
  { site: 'au-merredin', latitudeDeg: -31.48, tiltDeg: 40, monthlyPsh: [7.69, 6.92, 5.85, 4.4, 3.3, 2.79, 2.98, 3.86, 5.11, 6.55, 7.38, 7.98], systems: [
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 30.0, pumpKw: 0.465, flowM3h: 2.824, arrayWp: 1060, derate: 0.8, demandM3Day: 16.77, tankVolumeM3: 50.31, expectedShortageDaysPerYear: 2.4 },
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 150.0, pumpKw: 0.494, flowM3h: 0.631, arrayWp: 890, derate: 0.8, demandM3Day: 2.7, tankVolumeM3: 2.7, expectedShortageDaysPerYear: 14.8 },
    { pump: 'Grundfos SQF 3A-10', pumpClass: 'submersibleCentrifugal', tdhM: 45.0, pumpKw: 1.399, flowM3h: 4.289, arrayWp: 2290, derate: 0.8, demandM3Day: 19.1, tankVolumeM3: 57.3, expectedShortageDaysPerYear: 3.2 },
    { pump: 'SunPumps SCB 10 265 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 63.4, pumpKw: 1.237, flowM3h: 2.766, arrayWp: 2350, derate: 0.8, demandM3Day: 13.25, tankVolumeM3: 66.25, expectedShortageDaysPerYear: 2.3 },
  ] },
  { site: 'au-perth', latitudeDeg: -31.92, tiltDeg: 40, monthlyPsh: [8.08, 7.13, 5.73, 4.22, 3.16, 2.64, 2.82, 3.64, 4.79, 6.29, 7.43, 8.3], systems: [
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 80.0, pumpKw: 0.969, flowM3h: 2.674, arrayWp: 1710, derate: 0.8, demandM3Day: 11.97, tankVolumeM3: 35.91, expectedShortageDaysPerYear: 4.5 },
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 80.0, pumpKw: 0.352, flowM3h: 0.63, arrayWp: 790, derate: 0.8, demandM3Day: 3.06, tankVolumeM3: 3.06, expectedShortageDaysPerYear: 4.1 },
    { pump: 'Grundfos SQF 14-3', pumpClass: 'submersibleCentrifugal', tdhM: 20.0, pumpKw: 1.458, flowM3h: 12.77, arrayWp: 2890, derate: 0.8, demandM3Day: 52.4, tankVolumeM3: 157.2, expectedShortageDaysPerYear: 2.8 },
    { pump: 'SunPumps SCB 10 200 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 63.4, pumpKw: 0.968, flowM3h: 2.208, arrayWp: 2400, derate: 0.8, demandM3Day: 11.2, tankVolumeM3: 56.0, expectedShortageDaysPerYear: 1.3 },
  ] },
  { site: 'au-wagga-wagga', latitudeDeg: -35.16, tiltDeg: 45, monthlyPsh: [7.6, 6.63, 5.54, 4.0, 2.84, 2.14, 2.34, 3.2, 4.44, 5.94, 6.83, 7.56], systems: [
    { pump: 'Grundfos SQF 1.2-3', pumpClass: 'helicalRotor', tdhM: 190.0, pumpKw: 1.031, flowM3h: 1.181, arrayWp: 2290, derate: 0.8, demandM3Day: 4.79, tankVolumeM3: 14.37, expectedShortageDaysPerYear: 8.0 },
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 110.0, pumpKw: 1.311, flowM3h: 2.482, arrayWp: 2680, derate: 0.8, demandM3Day: 7.89, tankVolumeM3: 7.89, expectedShortageDaysPerYear: 23.2 },
    { pump: 'Grundfos SQF 9-3', pumpClass: 'submersibleCentrifugal', tdhM: 20.0, pumpKw: 1.386, flowM3h: 12.412, arrayWp: 2300, derate: 0.8, demandM3Day: 41.24, tankVolumeM3: 123.72, expectedShortageDaysPerYear: 7.3 },
    { pump: 'SunPumps SCB 10 200 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 63.4, pumpKw: 0.968, flowM3h: 2.208, arrayWp: 2390, derate: 0.8, demandM3Day: 9.02, tankVolumeM3: 45.1, expectedShortageDaysPerYear: 4.3 },
  ] },
  { site: 'au-walkamin', latitudeDeg: -17.14, tiltDeg: 25, monthlyPsh: [5.41, 5.18, 5.11, 4.9, 4.36, 4.05, 4.38, 5.22, 6.18, 6.56, 6.54, 5.97], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 190.0, pumpKw: 0.57, flowM3h: 0.623, arrayWp: 920, derate: 0.8, demandM3Day: 2.95, tankVolumeM3: 8.85, expectedShortageDaysPerYear: 12.3 },
    { pump: 'Grundfos SQF 1.2-2', pumpClass: 'helicalRotor', tdhM: 60.0, pumpKw: 0.411, flowM3h: 1.322, arrayWp: 870, derate: 0.8, demandM3Day: 7.09, tankVolumeM3: 7.09, expectedShortageDaysPerYear: 10.4 },
    { pump: 'Grundfos SQF 5A-3', pumpClass: 'submersibleCentrifugal', tdhM: 15.0, pumpKw: 0.74, flowM3h: 6.615, arrayWp: 1560, derate: 0.8, demandM3Day: 38.48, tankVolumeM3: 115.44, expectedShortageDaysPerYear: 2.8 },
    { pump: 'SunPumps SCB 22 250 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 63.4, pumpKw: 2.286, flowM3h: 5.742, arrayWp: 5530, derate: 0.8, demandM3Day: 39.12, tankVolumeM3: 195.6, expectedShortageDaysPerYear: 0.7 },
  ] },
  { site: 'br-amazonas-northwest', latitudeDeg: 0.13, tiltDeg: 10, monthlyPsh: [4.61, 4.64, 4.63, 4.49, 4.36, 4.33, 4.38, 4.7, 5.25, 4.91, 4.6, 4.47], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 200.0, pumpKw: 0.587, flowM3h: 0.604, arrayWp: 1190, derate: 0.8, demandM3Day: 3.06, tankVolumeM3: 9.18, expectedShortageDaysPerYear: 0.6 },
    { pump: 'Grundfos SQF 0.6-2', pumpClass: 'helicalRotor', tdhM: 50.0, pumpKw: 0.271, flowM3h: 0.63, arrayWp: 530, derate: 0.8, demandM3Day: 3.05, tankVolumeM3: 3.05, expectedShortageDaysPerYear: 0.4 },
    { pump: 'Grundfos SQF 3A-10', pumpClass: 'submersibleCentrifugal', tdhM: 65.0, pumpKw: 1.399, flowM3h: 3.254, arrayWp: 3000, derate: 0.8, demandM3Day: 15.8, tankVolumeM3: 47.4, expectedShortageDaysPerYear: 0.0 },
    { pump: 'SunPumps SCB 10 150 120 BL', pumpClass: 'surfaceCentrifugal', tdhM: 38.7, pumpKw: 0.764, flowM3h: 2.574, arrayWp: 1800, derate: 0.8, demandM3Day: 14.63, tankVolumeM3: 73.15, expectedShortageDaysPerYear: 0.0 },
  ] },
  { site: 'br-amazonas-west', latitudeDeg: -4.25, tiltDeg: 15, monthlyPsh: [4.41, 4.34, 4.47, 4.48, 4.24, 4.39, 4.63, 4.85, 5.08, 4.83, 4.77, 4.41], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 90.0, pumpKw: 0.369, flowM3h: 0.629, arrayWp: 650, derate: 0.8, demandM3Day: 3.22, tankVolumeM3: 9.66, expectedShortageDaysPerYear: 0.0 },
    { pump: 'Grundfos SQF 1.2-2', pumpClass: 'helicalRotor', tdhM: 100.0, pumpKw: 0.59, flowM3h: 1.25, arrayWp: 1380, derate: 0.8, demandM3Day: 6.03, tankVolumeM3: 6.03, expectedShortageDaysPerYear: 1.4 },
    { pump: 'Grundfos SQF 5A-7', pumpClass: 'submersibleCentrifugal', tdhM: 40.0, pumpKw: 1.399, flowM3h: 5.516, arrayWp: 2810, derate: 0.8, demandM3Day: 26.21, tankVolumeM3: 78.63, expectedShortageDaysPerYear: 0.0 },
    { pump: 'SunPumps SCB 10 265 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 77.5, pumpKw: 1.226, flowM3h: 2.376, arrayWp: 2760, derate: 0.8, demandM3Day: 12.07, tankVolumeM3: 60.35, expectedShortageDaysPerYear: 0.0 },
  ] },
  { site: 'br-belem', latitudeDeg: -1.46, tiltDeg: 10, monthlyPsh: [4.63, 4.42, 4.54, 4.73, 4.95, 5.3, 5.59, 5.91, 6.01, 5.8, 5.52, 4.9], systems: [
    { pump: 'Grundfos SQF 0.6-2', pumpClass: 'helicalRotor', tdhM: 50.0, pumpKw: 0.271, flowM3h: 0.63, arrayWp: 630, derate: 0.8, demandM3Day: 4.21, tankVolumeM3: 12.63, expectedShortageDaysPerYear: 0.0 },
    { pump: 'Grundfos SQF 0.6-2', pumpClass: 'helicalRotor', tdhM: 100.0, pumpKw: 0.375, flowM3h: 0.621, arrayWp: 820, derate: 0.8, demandM3Day: 3.31, tankVolumeM3: 3.31, expectedShortageDaysPerYear: 0.1 },
    { pump: 'Grundfos SQF 7-4', pumpClass: 'submersibleCentrifugal', tdhM: 20.0, pumpKw: 1.235, flowM3h: 10.592, arrayWp: 2090, derate: 0.8, demandM3Day: 50.94, tankVolumeM3: 152.82, expectedShortageDaysPerYear: 0.0 },
    { pump: 'SunPumps SCB 22 250 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 63.4, pumpKw: 2.286, flowM3h: 5.742, arrayWp: 5260, derate: 0.8, demandM3Day: 36.6, tankVolumeM3: 183.0, expectedShortageDaysPerYear: 0.0 },
  ] },
  { site: 'br-goias', latitudeDeg: -16.02, tiltDeg: 25, monthlyPsh: [5.69, 5.73, 5.43, 5.39, 5.0, 4.72, 5.03, 5.47, 5.63, 5.76, 5.64, 5.5], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 160.0, pumpKw: 0.513, flowM3h: 0.631, arrayWp: 810, derate: 0.8, demandM3Day: 3.25, tankVolumeM3: 9.75, expectedShortageDaysPerYear: 2.0 },
    { pump: 'Grundfos SQF 0.6-2', pumpClass: 'helicalRotor', tdhM: 120.0, pumpKw: 0.42, flowM3h: 0.608, arrayWp: 990, derate: 0.8, demandM3Day: 3.5, tankVolumeM3: 3.5, expectedShortageDaysPerYear: 2.0 },
    { pump: 'Grundfos SQF 5A-7', pumpClass: 'submersibleCentrifugal', tdhM: 45.0, pumpKw: 1.399, flowM3h: 4.839, arrayWp: 3330, derate: 0.8, demandM3Day: 29.42, tankVolumeM3: 88.26, expectedShortageDaysPerYear: 0.2 },
    { pump: 'SunPumps SCB 22 250 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 77.5, pumpKw: 2.234, flowM3h: 4.926, arrayWp: 4410, derate: 0.8, demandM3Day: 27.23, tankVolumeM3: 136.15, expectedShortageDaysPerYear: 0.5 },
  ] },
  { site: 'br-montes-claros', latitudeDeg: -16.73, tiltDeg: 25, monthlyPsh: [6.32, 6.26, 5.81, 5.29, 4.76, 4.52, 4.8, 5.5, 6.19, 6.11, 5.65, 5.96], systems: [
    { pump: 'Grundfos SQF 1.2-2', pumpClass: 'helicalRotor', tdhM: 120.0, pumpKw: 0.69, flowM3h: 1.211, arrayWp: 1040, derate: 0.8, demandM3Day: 5.04, tankVolumeM3: 15.12, expectedShortageDaysPerYear: 9.3 },
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 120.0, pumpKw: 0.432, flowM3h: 0.629, arrayWp: 930, derate: 0.8, demandM3Day: 3.7, tankVolumeM3: 3.7, expectedShortageDaysPerYear: 1.5 },
    { pump: 'Grundfos SQF 3A-10', pumpClass: 'submersibleCentrifugal', tdhM: 55.0, pumpKw: 1.399, flowM3h: 3.781, arrayWp: 3270, derate: 0.8, demandM3Day: 24.09, tankVolumeM3: 72.27, expectedShortageDaysPerYear: 0.0 },
    { pump: 'SunPumps SCB 22 185 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 56.3, pumpKw: 1.634, flowM3h: 5.028, arrayWp: 2910, derate: 0.8, demandM3Day: 24.99, tankVolumeM3: 124.95, expectedShortageDaysPerYear: 2.6 },
  ] },
  { site: 'br-sao-gabriel-rs', latitudeDeg: -30.34, tiltDeg: 40, monthlyPsh: [6.46, 5.75, 5.04, 3.78, 2.94, 2.45, 2.69, 3.31, 4.1, 5.13, 6.14, 6.53], systems: [
    { pump: 'Grundfos SQF 1.2-2', pumpClass: 'helicalRotor', tdhM: 40.0, pumpKw: 0.331, flowM3h: 1.334, arrayWp: 710, derate: 0.8, demandM3Day: 6.22, tankVolumeM3: 18.66, expectedShortageDaysPerYear: 6.8 },
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 90.0, pumpKw: 0.369, flowM3h: 0.629, arrayWp: 850, derate: 0.8, demandM3Day: 2.63, tankVolumeM3: 2.63, expectedShortageDaysPerYear: 14.8 },
    { pump: 'Grundfos SQF 9-3', pumpClass: 'submersibleCentrifugal', tdhM: 25.0, pumpKw: 1.297, flowM3h: 9.912, arrayWp: 2140, derate: 0.8, demandM3Day: 26.91, tankVolumeM3: 80.73, expectedShortageDaysPerYear: 17.8 },
    { pump: 'SunPumps SCB 22 95 120 BL', pumpClass: 'surfaceCentrifugal', tdhM: 24.6, pumpKw: 0.924, flowM3h: 5.814, arrayWp: 1830, derate: 0.8, demandM3Day: 21.99, tankVolumeM3: 109.95, expectedShortageDaysPerYear: 5.6 },
  ] },
  { site: 'ca-swift-current', latitudeDeg: 50.3, tiltDeg: 50, monthlyPsh: [1.33, 2.34, 3.61, 4.84, 5.74, 6.21, 6.54, 5.44, 3.86, 2.46, 1.38, 1.02], systems: [
    { pump: 'Grundfos SQF 0.6-3', pumpClass: 'helicalRotor', tdhM: 150.0, pumpKw: 0.494, flowM3h: 0.631, arrayWp: 950, derate: 0.8, demandM3Day: 1.88, tankVolumeM3: 5.64, expectedShortageDaysPerYear: 8.3 },
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 70.0, pumpKw: 0.862, flowM3h: 2.707, arrayWp: 1800, derate: 0.8, demandM3Day: 6.89, tankVolumeM3: 6.89, expectedShortageDaysPerYear: 22.2 },
    { pump: 'Grundfos SQF 7-4', pumpClass: 'submersibleCentrifugal', tdhM: 30.0, pumpKw: 1.21, flowM3h: 7.65, arrayWp: 2630, derate: 0.8, demandM3Day: 18.84, tankVolumeM3: 56.52, expectedShortageDaysPerYear: 9.3 },
    { pump: 'SunPumps SCB 10 150 120 BL', pumpClass: 'surfaceCentrifugal', tdhM: 35.2, pumpKw: 0.763, flowM3h: 2.724, arrayWp: 1850, derate: 0.8, demandM3Day: 8.62, tankVolumeM3: 43.1, expectedShortageDaysPerYear: 4.4 },
  ] },
  { site: 'mx-chiapas-coast', latitudeDeg: 14.7, tiltDeg: 25, monthlyPsh: [5.85, 6.44, 6.99, 6.97, 6.19, 5.65, 6.2, 6.1, 5.53, 5.61, 5.7, 5.57], systems: [
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 100.0, pumpKw: 1.2, flowM3h: 2.533, arrayWp: 2860, derate: 0.8, demandM3Day: 16.22, tankVolumeM3: 48.66, expectedShortageDaysPerYear: 2.1 },
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 30.0, pumpKw: 0.465, flowM3h: 2.824, arrayWp: 1010, derate: 0.8, demandM3Day: 16.42, tankVolumeM3: 16.42, expectedShortageDaysPerYear: 4.2 },
    { pump: 'Grundfos SQF 3A-10', pumpClass: 'submersibleCentrifugal', tdhM: 60.0, pumpKw: 1.399, flowM3h: 3.508, arrayWp: 3170, derate: 0.8, demandM3Day: 20.54, tankVolumeM3: 61.62, expectedShortageDaysPerYear: 1.4 },
    { pump: 'SunPumps SCB 10 200 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 56.3, pumpKw: 0.983, flowM3h: 2.496, arrayWp: 1680, derate: 0.8, demandM3Day: 11.54, tankVolumeM3: 57.7, expectedShortageDaysPerYear: 1.7 },
  ] },
  { site: 'us-maricopa-az', latitudeDeg: 33.07, tiltDeg: 45, monthlyPsh: [3.35, 4.28, 5.76, 7.2, 8.03, 8.32, 7.44, 6.81, 6.04, 4.94, 3.73, 3.05], systems: [
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 60.0, pumpKw: 0.763, flowM3h: 2.748, arrayWp: 1190, derate: 0.8, demandM3Day: 14.69, tankVolumeM3: 44.07, expectedShortageDaysPerYear: 2.5 },
    { pump: 'Grundfos SQF 2.5-2', pumpClass: 'helicalRotor', tdhM: 40.0, pumpKw: 0.563, flowM3h: 2.807, arrayWp: 1310, derate: 0.8, demandM3Day: 15.8, tankVolumeM3: 15.8, expectedShortageDaysPerYear: 2.8 },
    { pump: 'Grundfos SQF 5A-3', pumpClass: 'submersibleCentrifugal', tdhM: 15.0, pumpKw: 0.74, flowM3h: 6.615, arrayWp: 1390, derate: 0.8, demandM3Day: 35.82, tankVolumeM3: 107.46, expectedShortageDaysPerYear: 1.2 },
    { pump: 'SunPumps SCB 10 150 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 42.3, pumpKw: 0.761, flowM3h: 2.49, arrayWp: 1380, derate: 0.8, demandM3Day: 13.01, tankVolumeM3: 65.05, expectedShortageDaysPerYear: 1.5 },
  ] },
  { site: 'us-north-florida', latitudeDeg: 29.76, tiltDeg: 40, monthlyPsh: [3.18, 3.88, 5.0, 5.97, 6.37, 5.79, 5.54, 5.17, 4.77, 4.27, 3.53, 2.99], systems: [
    { pump: 'Grundfos SQF 0.6-2', pumpClass: 'helicalRotor', tdhM: 40.0, pumpKw: 0.251, flowM3h: 0.629, arrayWp: 420, derate: 0.8, demandM3Day: 3.17, tankVolumeM3: 9.51, expectedShortageDaysPerYear: 5.4 },
    { pump: 'Grundfos SQF 1.2-3', pumpClass: 'helicalRotor', tdhM: 130.0, pumpKw: 0.73, flowM3h: 1.289, arrayWp: 1380, derate: 0.8, demandM3Day: 5.49, tankVolumeM3: 5.49, expectedShortageDaysPerYear: 19.4 },
    { pump: 'Grundfos SQF 5A-7', pumpClass: 'submersibleCentrifugal', tdhM: 30.0, pumpKw: 1.399, flowM3h: 6.798, arrayWp: 2470, derate: 0.8, demandM3Day: 31.77, tankVolumeM3: 95.31, expectedShortageDaysPerYear: 3.2 },
    { pump: 'SunPumps SCB 10 150 120 BL', pumpClass: 'surfaceCentrifugal', tdhM: 35.2, pumpKw: 0.763, flowM3h: 2.724, arrayWp: 1470, derate: 0.8, demandM3Day: 13.2, tankVolumeM3: 66.0, expectedShortageDaysPerYear: 2.5 },
  ] },
  { site: 'us-stelle-il', latitudeDeg: 40.95, tiltDeg: 50, monthlyPsh: [1.85, 2.58, 3.56, 4.65, 5.39, 6.07, 6.16, 5.37, 4.49, 3.2, 2.04, 1.56], systems: [
    { pump: 'Grundfos SQF 1.2-2', pumpClass: 'helicalRotor', tdhM: 110.0, pumpKw: 0.638, flowM3h: 1.225, arrayWp: 1360, derate: 0.8, demandM3Day: 3.53, tankVolumeM3: 10.59, expectedShortageDaysPerYear: 19.4 },
    { pump: 'Grundfos SQF 0.6-2', pumpClass: 'helicalRotor', tdhM: 80.0, pumpKw: 0.332, flowM3h: 0.62, arrayWp: 620, derate: 0.8, demandM3Day: 1.64, tankVolumeM3: 1.64, expectedShortageDaysPerYear: 34.9 },
    { pump: 'Grundfos SQF 14-3', pumpClass: 'submersibleCentrifugal', tdhM: 15.0, pumpKw: 1.46, flowM3h: 17.031, arrayWp: 3140, derate: 0.8, demandM3Day: 49.67, tankVolumeM3: 149.01, expectedShortageDaysPerYear: 14.4 },
    { pump: 'SunPumps SCB 22 185 180 BL', pumpClass: 'surfaceCentrifugal', tdhM: 56.3, pumpKw: 1.634, flowM3h: 5.028, arrayWp: 3160, derate: 0.8, demandM3Day: 12.72, tankVolumeM3: 63.6, expectedShortageDaysPerYear: 13.6 },
  ] },
];
