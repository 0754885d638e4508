import { createContext, useContext } from 'react';
import { surfaceColors, type Surface } from '@/constants/theme';

/** The background that a component is drawn on. White cards, sheets and dialogs provide `light`. */
export const SurfaceContext = createContext<Surface>('dark');

export function useSurfaceColors(): (typeof surfaceColors)[Surface] {
  return surfaceColors[useContext(SurfaceContext)];
}
