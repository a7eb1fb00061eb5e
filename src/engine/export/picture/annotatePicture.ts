import semiBoldUrl from '@fontsource/montserrat/files/montserrat-latin-600-normal.woff2';
import { decodeBase64 } from '../../base64';
import type { JobContext, StoredFile } from '../../worker/jobContext';
import { drawMark } from './drawMark';
import type { MarkColors, PictureMark } from './pictureMark';

/** `WorkerGlobalScope.fonts`, which TypeScript's DOM library does not declare. */
declare const fonts: FontFaceSet;

interface AnnotatePictureInput {
  /** A PNG of the whole view, which the job replaces. */
  file: StoredFile;
  /** In the logical pixels of `marks`. */
  viewWidth: number;
  marks: PictureMark[];
  colors: MarkColors;
}

/** From bytes, because the content security policy forbids fonts from a data URL. */
async function loadFont(): Promise<void> {
  if (fonts.size > 0) return;
  const bytes = decodeBase64(semiBoldUrl.slice(semiBoldUrl.indexOf(',') + 1));
  fonts.add(await new FontFace('Montserrat', bytes, { weight: '600' }).load());
}

/** Draws `marks` onto a picture. It is a job because React Native has no canvas that draws text. */
export async function annotatePicture(
  { file, viewWidth, marks, colors }: AnnotatePictureInput,
  context: JobContext,
): Promise<void> {
  await loadFont();
  const bytes = await context.readRange(file.path, 0, file.sizeBytes);
  const picture = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  const surface = new OffscreenCanvas(picture.width, picture.height);
  const canvas = surface.getContext('2d');
  if (!canvas) throw new Error('OffscreenCanvas has no 2D context.');

  canvas.drawImage(picture, 0, 0);
  picture.close();
  const pixelRatio = surface.width / viewWidth;
  canvas.scale(pixelRatio, pixelRatio);
  canvas.font = '600 12px Montserrat, sans-serif';
  for (const mark of marks) drawMark(canvas, mark, colors);

  const png = await surface.convertToBlob();
  await context.appendToFile(file.path, new Uint8Array(await png.arrayBuffer()));
}
