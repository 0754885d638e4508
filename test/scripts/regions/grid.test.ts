import { formatCellKey, getMeteorologyCell, getSolarCell } from '@/scripts/regions/grid';

describe('getSolarCell', () => {
  it.each([
    [29.09, -110.97, '29.5,-110.5'],
    [-23.44, 144.25, '-23.5,144.5'],
    [-9, -40, '-8.5,-39.5'],
  ])('maps %d,%d to %s', (lat, lon, expectedKey) => {
    expect(formatCellKey(getSolarCell({ lat, lon }))).toBe(expectedKey);
  });
});

describe('getMeteorologyCell', () => {
  it.each([
    [29.09, -110.97, '29,-111.25'],
    [-23.44, 144.25, '-23.5,144.375'],
    [-0.25, -78.4375, '0,-78.125'],
  ])('maps %d,%d to %s', (lat, lon, expectedKey) => {
    expect(formatCellKey(getMeteorologyCell({ lat, lon }))).toBe(expectedKey);
  });
});
