import { colors } from '@/constants/theme';

const RAY_COUNT = 12;
const RAY_PATH = 'M45 15.5L52 5.5L55 15.5z';
const DISC_PATH = 'M21 50a29 29 0 1 0 58 0a29 29 0 1 0-58 0z';
const DROP_PATH = 'M50 31c7 8.5 12.5 15 12.5 22.5a12.5 12.5 0 0 1-25 0C37.5 46 43 39.5 50 31z';

type LogoColors = { sunColor?: string; dropColor?: string };

/** Noria's mark, which scales to its container. The drop is cut out of the disc, so `dropColor: 'none'` leaves a hole. */
export function buildLogoSvg({
  sunColor = colors.accent,
  dropColor = colors.background,
}: LogoColors = {}): string {
  const rays = Array.from(
    { length: RAY_COUNT },
    (_, index) => `<path d="${RAY_PATH}" transform="rotate(${(index * 360) / RAY_COUNT} 50 50)"/>`,
  );
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">',
    `<g fill="${sunColor}" stroke="${sunColor}" stroke-width="3" stroke-linejoin="round">${rays.join('')}</g>`,
    `<path d="${DISC_PATH}${DROP_PATH}" fill="${sunColor}" fill-rule="evenodd"/>`,
    `<path d="${DROP_PATH}" fill="${dropColor}"/>`,
    '</svg>',
  ].join('');
}
