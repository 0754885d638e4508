import { listPossiblePumpClasses, selectPumpClass } from '@/domain/hydraulics/pumpClass';
import { buildProjectInput } from '@/test/fixtures/builders';

describe('selectPumpClass', () => {
  it.each([
    ['surface', 20, 10, 'surfaceCentrifugal'],
    ['surface', 20, 10.1, 'submersibleCentrifugal'],
    ['surface', 2, 40, 'helicalRotor'],
    ['borehole', 20, 10, 'submersibleCentrifugal'],
    ['borehole', 5, 30, 'submersibleCentrifugal'],
    ['borehole', 5, 30.1, 'helicalRotor'],
    ['borehole', 5.1, 30.1, 'submersibleCentrifugal'],
    ['borehole', 5.1, 200, 'submersibleCentrifugal'],
    ['borehole', 5.1, 200.1, 'outOfRange'],
    ['borehole', 5, 450, 'helicalRotor'],
    ['borehole', 5, 450.1, 'outOfRange'],
  ] as const)('classifies a %s source with %p m³/h at %p m as %s', (sourceType, flowM3h, tdhM, expected) => {
    expect(selectPumpClass({ sourceType, flowM3h, tdhM })).toBe(expected);
  });

  it('treats 20.1 m³ in 4.02 hours as exactly 5 m³/h', () => {
    expect(selectPumpClass({ sourceType: 'borehole', flowM3h: 20.1 / 4.02, tdhM: 250 })).toBe('helicalRotor');
  });
});

it.each([
  { sourceType: 'borehole', staticHeadM: 30, expected: false },
  { sourceType: 'borehole', staticHeadM: 4, expected: true },
  { sourceType: 'surface', staticHeadM: 30, expected: true },
] as const)(
  'lists surfaceCentrifugal for a $sourceType at $staticHeadM m: $expected',
  ({ expected, ...input }) => {
    expect(listPossiblePumpClasses(buildProjectInput(input)).includes('surfaceCentrifugal')).toBe(expected);
  },
);
