import type { SizedSystem } from '../../types/project';
import { sizeSystem } from '../sizeSystem';

const MAX_PANEL_TO_ARRAY_RATIO = 3;
const COMMON_RATINGS_WP = [50, 100, 150, 200, 250, 300, 400];

/** For a panel of over three times `arrayWp`, the lowest common rating of which one panel is enough. Otherwise null. */
export function findSmallerPanelWp({ input, region, result }: SizedSystem): number | null {
  if (input.equipment.panelCount !== null || input.panelWp <= MAX_PANEL_TO_ARRAY_RATIO * result.arrayWp)
    return null;

  const ratingsWp = COMMON_RATINGS_WP.filter(
    (panelWp) => panelWp >= result.arrayWp && panelWp < input.panelWp,
  );
  return (
    ratingsWp.find(
      (panelWp) => sizeSystem({ ...input, panelWp }, region).installationPlan?.panelCount === 1,
    ) ?? null
  );
}
