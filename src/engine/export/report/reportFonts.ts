import regularUrl from '@fontsource/montserrat/files/montserrat-latin-400-normal.woff2';
import semiBoldUrl from '@fontsource/montserrat/files/montserrat-latin-600-normal.woff2';
import boldUrl from '@fontsource/montserrat/files/montserrat-latin-700-normal.woff2';

const URLS_BY_WEIGHT = { 400: regularUrl, 600: semiBoldUrl, 700: boldUrl };

/** The Latin subset only. Other scripts fall back to the reader's fonts. */
export const REPORT_FONT_FACES: string = Object.entries(URLS_BY_WEIGHT)
  .map(
    ([weight, url]) =>
      `@font-face { font-family: Montserrat; font-weight: ${weight}; src: url("${url}"); }`,
  )
  .join('\n');
