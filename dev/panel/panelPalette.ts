import { createPalette } from '@/theme/palette';

/** The panel is outside the app's providers, and keeps one look whatever theme the app has. */
export const panelPalette = createPalette('dark', 'blue');
