import type { SizedSystem } from '../../types/project';
import { sizeSystem } from '../sizeSystem';
import { isAsReliable } from './supplyStatus';

const MAX_PANEL_TO_ARRAY_RATIO = 3;
const COMMON_RATINGS_WP = [50, 100, 150, 200, 250, 300, 400];

/** For a panel of over three times `arrayWp`, the lowest common rating of which one is as reliable. Otherwise null. */
export function findSmallerPanelWp({ input, region, result }: SizedSystem): number | null {
  if (input.equipment.panelCount !== null || input.panelWp <= MAX_PANEL_TO_ARRAY_RATIO * result.arrayWp)
    return null;

  const ratingsWp = COMMON_RATINGS_WP.filter(
    (panelWp) => panelWp >= result.arrayWp && panelWp < input.panelWp,
  );
  const sufficientWp = ratingsWp.find((panelWp) => {
    const plan = sizeSystem({ ...input, panelWp }, region).installationPlan;
    return plan?.panelCount === 1 && isAsReliable(plan, result.installationPlan);
  });
  return sufficientWp ?? null;
}
