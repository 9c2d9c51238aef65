import type { ReactNode } from 'react';
import { TextUpTo } from '../common/TextUpTo';

const MAX_SCALE = 1.3;

/** What stands around a map. The largest text would leave the map no room. */
export const MapChrome = ({ children }: { children: ReactNode }) => (
  <TextUpTo scale={MAX_SCALE}>{children}</TextUpTo>
);
