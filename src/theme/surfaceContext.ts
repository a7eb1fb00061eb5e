import { createContext } from 'react';
import type { ColorName } from './colors';

/** The colour behind a component. An outlined input paints it under its floating label. */
export const SurfaceContext = createContext<ColorName>('background');
