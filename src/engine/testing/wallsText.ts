import { createStepText } from './stepFixtures';

/** An IFC4 file that holds only walls. */
export function createWallsText(wallCount: number) {
  const walls = Array.from({ length: wallCount }, (_, index) => {
    const guid = String(index).padStart(22, '0');
    return `#${index + 1}=IFCWALL('${guid}',$,'Wall ${index}',$,$,$,$,$,$);`;
  });
  return createStepText(walls);
}
