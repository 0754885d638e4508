import bullHead from '@lucide/lab/src/icons/bull-head';
import cowHead from '@lucide/lab/src/icons/cow-head';
import horseHead from '@lucide/lab/src/icons/horse-head';
import pigHead from '@lucide/lab/src/icons/pig-head';
import yarnBall from '@lucide/lab/src/icons/yarn-ball';
import Bird from 'lucide-react-native/icons/bird';
import Droplet from 'lucide-react-native/icons/droplet';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ComponentType, ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { AnimalType, DemandMethod } from '@/types/project';

type Props = { size: number; color: string };

export type IconComponent = ComponentType<Props>;

/** Draws a Lucide Lab icon. Lucide's own `Icon` is only in its index, which adds every icon to the bundle. */
function createLabIcon(nodes: typeof cowHead): IconComponent {
  return function LabIcon({ size, color }: Props): ReactElement {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {nodes.map(([tagName, { key, ...attributes }]) =>
          tagName === 'circle' ? <Circle key={key} {...attributes} /> : <Path key={key} {...attributes} />,
        )}
      </Svg>
    );
  };
}

export const ANIMAL_ICONS: Record<AnimalType, IconComponent> = {
  dairy: createLabIcon(cowHead),
  beef: createLabIcon(bullHead),
  pig: createLabIcon(pigHead),
  poultry: Bird,
  sheepGoat: createLabIcon(yarnBall),
  horse: createLabIcon(horseHead),
  other: PawPrint,
};

export const DEMAND_METHOD_ICONS: Record<DemandMethod, IconComponent> = {
  direct: Droplet,
  livestock: ANIMAL_ICONS.dairy,
  crop: Sprout,
};
