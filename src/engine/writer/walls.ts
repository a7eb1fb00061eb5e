import { getSignedArea } from '../signedArea';
import { addFilling } from './fillings';
import type { IfcWriter } from './ifcWriter';
import { getDirection } from './planGeometry';
import { addProduct, type Product } from './products';
import { addBaseQuantities, type Quantities } from './propertySets';
import { createBox, type SurfaceStyle } from './solids';
import { getWallFootprint, type WallLayout, type WallOpening } from './wallLayout';

export interface NamedOpening extends WallOpening {
  /** The name of the door or window; null leaves the opening empty. */
  fillingName: string | null;
}

export interface WallOptions {
  name: string;
  tag?: string;
  layout: WallLayout;
  height: number;
  openings: NamedOpening[];
  style: SurfaceStyle;
}

export interface AddedWall {
  wall: Product;
  fillings: Product[];
}

/** Qto_WallBaseQuantities measures the length and the side areas in the wall's middle plane. */
function measureWall({ layout, height, openings }: WallOptions): Quantities {
  const footprintArea = getSignedArea(getWallFootprint(layout).flat());
  const length = footprintArea / layout.thickness;
  const openingArea = openings.reduce((sum, opening) => sum + opening.width * opening.height, 0);
  const netSideArea = length * height - openingArea;
  return {
    lengths: { Length: length, Width: layout.thickness, Height: height },
    areas: {
      GrossFootprintArea: footprintArea,
      GrossSideArea: length * height,
      NetSideArea: netSideArea,
    },
    volumes: { GrossVolume: footprintArea * height, NetVolume: netSideArea * layout.thickness },
  };
}

function addOpening(
  writer: IfcWriter,
  wall: Product,
  opening: WallOpening,
  wallThickness: number,
): Product {
  const openingElement = addProduct(writer, 'IfcOpeningElement', {
    attributes: { Name: 'Wall opening', PredefinedType: 'OPENING' },
    relativeTo: wall,
    axes: { origin: [opening.offset, 0, opening.sillHeight] },
    body: [createBox([0, 0, 0], [opening.width, wallThickness, opening.height])],
  });
  writer.addRooted('IfcRelVoidsElement', {
    RelatingBuildingElement: wall.reference,
    RelatedOpeningElement: openingElement.reference,
  });
  return openingElement;
}

export function addWall(writer: IfcWriter, storey: Product, options: WallOptions): AddedWall {
  const { layout, height, style } = options;
  const wall = addProduct(writer, 'IfcWall', {
    attributes: { Name: options.name, Tag: options.tag },
    relativeTo: storey,
    axes: { origin: [...layout.start, 0], xAxis: [...getDirection(layout), 0] },
    body: [{ outline: getWallFootprint(layout), depth: height, style }],
  });
  addBaseQuantities(writer, wall, measureWall(options));

  const wallThickness = layout.thickness;
  const fillings = options.openings.flatMap((opening) => {
    const openingElement = addOpening(writer, wall, opening, wallThickness);
    const name = opening.fillingName;
    return name === null
      ? []
      : addFilling(writer, openingElement, { name, opening, wallThickness });
  });
  return { wall, fillings };
}
