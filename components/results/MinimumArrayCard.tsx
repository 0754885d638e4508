import SolarPanel from 'lucide-react-native/icons/solar-panel';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { InfoRow } from '@/components/ui/InfoRow';
import { useLocalizer } from '@/contexts/LocalizerContext';

type Props = { arrayWp: number };

/** Replaces `PanelsCard` for a result outside the preliminary range, which recommends nothing. */
export function MinimumArrayCard({ arrayWp }: Props): ReactElement {
  const { t, formatQuantity } = useLocalizer();
  return (
    <Card variant="rows">
      <InfoRow
        icon={SolarPanel}
        title={t('results.array')}
        description={formatQuantity(arrayWp, 'arrayPowerInKwp')}
        trailing={<Figure value={arrayWp} kind="arrayPower" />}
      />
    </Card>
  );
}
