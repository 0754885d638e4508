import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { PlaceholderRow } from '@/components/ui/PlaceholderCard';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { CableDesign } from '@/domain/wiring/wiringDesign';
import { describeCable, describeCableWarnings } from '@/presenters/wiring';
import type { SizedSystem } from '@/types/project';

type Props = { system: SizedSystem; design: CableDesign | null; hasInvalidInput: boolean };

export function CableCard({ system, design, hasInvalidInput }: Props): ReactElement {
  const localizer = useLocalizer();
  if (hasInvalidInput || !design) {
    return (
      <PlaceholderRow
        icon={Cable}
        message={localizer.t(hasInvalidInput ? 'equipment.invalid' : 'cable.placeholder')}
      />
    );
  }

  const { title, description } = describeCable(design, localizer);
  if (!design.cable) return <AlertBanner severity="error" title={title} message={description} />;
  return (
    <>
      <Card variant="rows">
        <InfoRow icon={Cable} title={title} description={description} />
      </Card>
      {describeCableWarnings(system, design.run, localizer).map((message) => (
        <AlertBanner key={message} severity="warning" message={message} />
      ))}
    </>
  );
}
