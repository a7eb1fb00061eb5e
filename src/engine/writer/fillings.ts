import type { IfcWriter } from './ifcWriter';
import { createRectangle, type PlanPoint } from './planGeometry';
import { addProduct, type Product } from './products';
import { addBaseQuantities } from './propertySets';
import { createUprightPrism, type Prism, type SurfaceStyle } from './solids';
import type { WallOpening } from './wallLayout';

const FRAME_STYLE: SurfaceStyle = { name: 'Frame', rgb: [0.22, 0.26, 0.3] };
const LEAF_STYLE: SurfaceStyle = { name: 'Door leaf', rgb: [0.71, 0.51, 0.31] };
const GLASS_STYLE: SurfaceStyle = { name: 'Glass', rgb: [0.55, 0.76, 0.9], transparency: 0.55 };

const MAX_FRAME_WIDTH = 0.06;
const MAX_PANE_WIDTH = 1.1;

function getFrameWidth({ width, height }: WallOpening): number {
  return Math.min(MAX_FRAME_WIDTH, width / 4, height / 4);
}

function createDoorBody(opening: WallOpening, wallThickness: number): Prism[] {
  const { width, height } = opening;
  const frameWidth = getFrameWidth(opening);
  const leaf = createRectangle([frameWidth, 0], [width - frameWidth, height - frameWidth]);
  const [topLeft, topRight, bottomRight, bottomLeft] = leaf;
  const outerCorners: PlanPoint[] = [
    [width, 0],
    [width, height],
    [0, height],
    [0, 0],
  ];
  const frame = [bottomLeft, topLeft, topRight, bottomRight, ...outerCorners];
  return [
    createUprightPrism(frame, 0.2 * wallThickness, 0.8 * wallThickness, FRAME_STYLE),
    createUprightPrism(leaf, 0.35 * wallThickness, 0.65 * wallThickness, LEAF_STYLE),
  ];
}

function createWindowBody(opening: WallOpening, wallThickness: number): Prism[] {
  const { width, height } = opening;
  const frameWidth = getFrameWidth(opening);
  const paneCount = Math.ceil(width / MAX_PANE_WIDTH);
  const panePitch = (width - frameWidth) / paneCount;
  const panes = Array.from({ length: paneCount }, (_, index) =>
    createRectangle(
      [index * panePitch + frameWidth, frameWidth],
      [(index + 1) * panePitch, height - frameWidth],
    ),
  );
  const outline = createRectangle([0, 0], [width, height]);
  const frame = createUprightPrism(
    outline,
    0.35 * wallThickness,
    0.65 * wallThickness,
    FRAME_STYLE,
  );
  return [
    { ...frame, holes: panes },
    ...panes.map((pane) =>
      createUprightPrism(pane, 0.46 * wallThickness, 0.54 * wallThickness, GLASS_STYLE),
    ),
  ];
}

const FILLINGS = {
  door: { className: 'IfcDoor', predefinedType: 'DOOR', createBody: createDoorBody },
  window: { className: 'IfcWindow', predefinedType: 'WINDOW', createBody: createWindowBody },
};

/** Adds the door or window that fills `openingElement`. */
export function addFilling(
  writer: IfcWriter,
  openingElement: Product,
  options: { name: string; opening: WallOpening; wallThickness: number },
): Product {
  const { kind, width, height } = options.opening;
  const { className, predefinedType, createBody } = FILLINGS[kind];
  const filling = addProduct(writer, className, {
    attributes: {
      Name: options.name,
      OverallHeight: height,
      OverallWidth: width,
      PredefinedType: predefinedType,
    },
    relativeTo: openingElement,
    body: createBody(options.opening, options.wallThickness),
  });
  writer.addRooted('IfcRelFillsElement', {
    RelatingOpeningElement: openingElement.reference,
    RelatedBuildingElement: filling.reference,
  });
  addBaseQuantities(writer, filling, {
    lengths: { Width: width, Height: height, Perimeter: 2 * (width + height) },
    areas: { Area: width * height },
  });
  return filling;
}
