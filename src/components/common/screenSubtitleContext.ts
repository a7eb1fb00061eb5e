import { createContext } from 'react';

/** The header subtitle of the screens below, unless a screen sets its own. */
export const ScreenSubtitleContext = createContext<string | null>(null);
