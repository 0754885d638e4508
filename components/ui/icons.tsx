import bullHead from '@lucide/lab/src/icons/bull-head';
import cowHead from '@lucide/lab/src/icons/cow-head';
import horseHead from '@lucide/lab/src/icons/horse-head';
import pigHead from '@lucide/lab/src/icons/pig-head';
import Bird from 'lucide-react-native/icons/bird';
import Droplet from 'lucide-react-native/icons/droplet';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType, ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { AnimalType, DemandMethod } from '@/types/demand';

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

/** Drawn on Lucide's 24 × 24 grid, because Lucide has no sheep. */
const SHEEP_HEAD: typeof cowHead = [
  [
    'path',
    {
      key: 'fleece',
      d: 'M9.5 4.2a2.8 2.8 0 0 1 5 0 2.7 2.7 0 1 1 0 5.1 3.2 3.2 0 0 1-5 0 2.7 2.7 0 1 1 0-5.1',
    },
  ],
  ['path', { key: 'face', d: 'M7.5 9.5 8 17a4 5 0 0 0 8 0l.5-7.5' }],
  ['path', { key: 'leftEar', d: 'M6.3 8.5C4 8.7 2.3 10.5 2 13c2.5.3 4.5-.5 5.6-2' }],
  ['path', { key: 'rightEar', d: 'M17.7 8.5c2.3.2 4 2 4.3 4.5-2.5.3-4.5-.5-5.6-2' }],
  ['path', { key: 'eyes', d: 'M10.5 14h.01M13.5 14h.01' }],
  ['path', { key: 'nose', d: 'M11.5 18h1' }],
];

export const ANIMAL_ICONS: Record<AnimalType, IconComponent> = {
  dairy: createLabIcon(cowHead),
  beef: createLabIcon(bullHead),
  cowCalf: createLabIcon(cowHead),
  pig: createLabIcon(pigHead),
  poultry: Bird,
  sheepGoat: createLabIcon(SHEEP_HEAD),
  horse: createLabIcon(horseHead),
  other: PawPrint,
};

const DEMAND_METHOD_ICONS: Record<DemandMethod, IconComponent> = {
  direct: Droplet,
  livestock: ANIMAL_ICONS.dairy,
  crop: Sprout,
  people: Users,
};

export function getDemandIcon(method: DemandMethod, firstAnimalType?: AnimalType | null): IconComponent {
  return method === 'livestock' && firstAnimalType
    ? ANIMAL_ICONS[firstAnimalType]
    : DEMAND_METHOD_ICONS[method];
}
