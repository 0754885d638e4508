import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '@/constants/theme';

/** The width between a screen's gutters. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.gutter;
}

/** The width inside a full-width card's padding. */
export function useCardContentWidth(): number {
  return useContentWidth() - 2 * spacing.gutter;
}
