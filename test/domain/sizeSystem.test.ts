import { recommendPipeSize } from '@/domain/hydraulics/pipeAdvice';
import { sizeSystem } from '@/domain/sizeSystem';
import {
  buildDirectDemand,
  buildCropInput,
  buildLivestockInput,
  buildProjectInput,
  buildRegion,
} from '@/test/fixtures/builders';
import { AYACUCHO, FORT_WORTH, PERGAMINO, PETROLINA } from '@/test/fixtures/bundledRegions';

const REGION = buildRegion({ lowestPsh: 4 });

// The expected figures were calculated separately, and are compared to their last digit.
describe('sizeSystem', () => {
  it('returns 580 Wp for 10 m³/day at 30 m and 4 PSH', () => {
    const input = buildProjectInput({
      demands: [buildDirectDemand(10)],
      staticHeadM: 30,
      pipeLengthM: 50,
      pipeDiameterMm: 50,
    });

    expect(sizeSystem(input, REGION)).toMatchObject({
      flowM3h: 2.5,
      frictionM: expect.closeTo(0.15, 2),
      tdhM: expect.closeTo(30.17, 2),
      arrayWp: 580,
    });
  });

  it('returns 510 Wp for 50 dairy cattle and 200 sheep in Petrolina', () => {
    const input = buildLivestockInput({
      staticHeadM: 42,
      drawdownM: 3,
      pipeLengthM: 120,
      pipeDiameterMm: 27.8,
    });

    expect(sizeSystem(input, PETROLINA)).toMatchObject({
      usedMonth: 6,
      dailyVolumeM3: 6.6,
      flowM3h: expect.closeTo(1.41, 2),
      tdhM: expect.closeTo(47.4, 1),
      pumpKw: expect.closeTo(0.4, 2),
      arrayWp: 510,
      pumpClass: 'helicalRotor',
      warnings: [],
    });
  });

  it('returns a smaller array for a direct volume in a fixed month with a higher PSH', () => {
    const result = sizeSystem(buildProjectInput({ designMonthMode: 'fixed', designMonth: 1 }), REGION);

    expect(result).toMatchObject({ usedMonth: 1, psh: 6, arrayWp: 380 });
  });

  it('returns a larger array for a crop in its critical month, despite the higher PSH', () => {
    const lowestResult = sizeSystem(buildCropInput({ designMonthMode: 'lowest' }), PERGAMINO);
    const criticalResult = sizeSystem(buildCropInput({ designMonthMode: 'critical' }), PERGAMINO);

    expect(criticalResult.arrayWp).toBeGreaterThan(lowestResult.arrayWp);
  });

  it('adds outletHeadM to tdhM', () => {
    expect(sizeSystem(buildProjectInput({ outletHeadM: 20 }), REGION).tdhM).toBeCloseTo(50.17, 2);
  });

  it('returns highVelocity for 5 m³/h in a 20 mm pipe', () => {
    const input = buildProjectInput({ demands: [buildDirectDemand(20)], pipeDiameterMm: 20 });

    expect(sizeSystem(input, REGION).warnings).toContain('highVelocity');
  });

  it('returns 2,440 Wp for 2,500 gal/day at 280 ft in Fort Worth', () => {
    const input = buildProjectInput({
      demands: [buildDirectDemand(9.4635)],
      staticHeadM: 71.628,
      drawdownM: 13.716,
      pipeLengthM: 182.88,
      pipeSizeId: 'pvcSchedule40-1.25',
      pipeDiameterMm: 35.05,
    });

    expect(sizeSystem(input, FORT_WORTH).arrayWp).toBe(2440);
  });
});

describe('5 km of 10 mm pipe', () => {
  const result = sizeSystem(buildProjectInput({ pipeLengthM: 5000, pipeDiameterMm: 10 }), REGION);

  it('is outOfRange, without an installation plan', () => {
    expect(result).toMatchObject({ pumpClass: 'outOfRange', installationPlan: null });
  });

  it('has outsidePreliminaryRange as its first warning', () => {
    expect(result.warnings[0]).toBe('outsidePreliminaryRange');
  });
});

describe('1,500 m of 40 mm PE100 SDR 17 in Ayacucho', () => {
  const input = buildProjectInput({
    countryCode: 'PE',
    demands: [buildDirectDemand(20)],
    staticHeadM: 95,
    pipeLengthM: 1500,
    pipeMaterial: 'hdpe',
    pipeSizeId: 'pe100Sdr17-40',
    pipeDiameterMm: 35.2,
  });
  const result = sizeSystem(input, AYACUCHO);
  const recommendedSize = recommendPipeSize({ ...input, flowM3h: result.flowM3h })!;

  it('needs 4,870 Wp, with pipeOverpressure and highFriction', () => {
    expect(result).toMatchObject({ arrayWp: 4870, warnings: ['pipeOverpressure', 'highFriction'] });
  });

  it('gets a recommended size from the 16 bar series', () => {
    expect(recommendedSize.id).toBe('pe100Sdr11-75');
  });

  it('needs 2,930 Wp, with only lowVelocity, in the recommended size', () => {
    const correctedInput = {
      ...input,
      pipeSizeId: recommendedSize.id,
      pipeDiameterMm: recommendedSize.innerDiameterMm,
    };

    expect(sizeSystem(correctedInput, AYACUCHO)).toMatchObject({ arrayWp: 2930, warnings: ['lowVelocity'] });
  });
});
