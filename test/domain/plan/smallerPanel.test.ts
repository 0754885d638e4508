import { findSmallerPanelWp } from '@/domain/plan/smallerPanel';
import { getSupplyStatus } from '@/domain/plan/supplyStatus';
import { buildCropDemand, buildProject, buildRegion } from '@/test/fixtures/builders';
import { PETROLINA } from '@/test/fixtures/bundledRegions';

describe('findSmallerPanelWp', () => {
  it('returns a rating that adds no deficit outside the target month of a crop', () => {
    const input = { region: buildRegion(PETROLINA), demands: [buildCropDemand({ cropAreaHa: 0.03 })] };

    const panelWp = findSmallerPanelWp(buildProject(input))!;

    const { installationPlan, warnings } = buildProject({ ...input, panelWp }).result;
    expect(getSupplyStatus(installationPlan!, warnings)).toBe('sufficient');
  });
});
