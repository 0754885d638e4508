import Anchor from 'lucide-react-native/icons/anchor';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Cable from 'lucide-react-native/icons/cable';
import Cylinder from 'lucide-react-native/icons/cylinder';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Fan from 'lucide-react-native/icons/fan';
import Frame from 'lucide-react-native/icons/frame';
import Ruler from 'lucide-react-native/icons/ruler';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import type { IconComponent } from '@/components/ui/icons';
import { InfoRow } from '@/components/ui/InfoRow';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { LineTexts } from '@/presenters/quote';
import type { MaterialId } from '@/types/quote';

const MATERIAL_ICONS: Partial<Record<string, IconComponent>> = {
  panel: SolarPanel,
  mounting: Frame,
  pump: Fan,
  riserPipe: Ruler,
  pipe: Ruler,
  cable: Cable,
  stringFuse: Zap,
  safetyRope: Anchor,
  dryRunProbe: DropletOff,
  checkValve: ArrowUpFromLine,
  tank: Cylinder,
  floatSwitch: ToggleRight,
} satisfies Record<MaterialId, IconComponent>;

type Props = LineTexts & { id: string; onOpen: (id: string) => void };

export const QuoteLineRow = memo(function QuoteLineRow({
  id,
  title,
  specification,
  quantity,
  unitPrice,
  amount,
  warning,
  onOpen,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const figures = unitPrice === null ? t('quoteLine.quantity', { quantity }) : `${quantity} × ${unitPrice}`;
  return (
    <InfoRow
      icon={MATERIAL_ICONS[id] ?? Wrench}
      title={title}
      description={specification ? `${specification}\n${figures}` : figures}
      warning={warning}
      trailing={amount !== null && <AppText variant="title">{amount}</AppText>}
      trailingLabel={amount ?? t('quoteLine.noPrice')}
      actionIcon={amount === null ? undefined : null}
      onPress={() => onOpen(id)}
    />
  );
});
