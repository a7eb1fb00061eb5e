import type { IfcWriter } from '../../src/engine/writer/ifcWriter';
import { getSignedArea } from '../../src/engine/signedArea';
import { type PlanPoint } from '../../src/engine/writer/planGeometry';
import { addProduct, type Product } from '../../src/engine/writer/products';
import {
  addBaseQuantities,
  addProperties,
  type Properties,
  type Quantities,
} from '../../src/engine/writer/propertySets';
import type { Prism, SurfaceStyle } from '../../src/engine/writer/solids';
import { addAggregation } from '../../src/engine/writer/spatialStructure';
import { assignMaterial } from './associations';

export interface SolidElement {
  className: string;
  name: string;
  predefinedType?: string;
  /** The style of the first prism names the element's material. */
  body?: Prism[];
  parts?: SolidElement[];
  /** Written to the common set of the class, such as Pset_SlabCommon. */
  commonProperties?: Properties;
  quantities?: Quantities;
}

/** A prism whose `outline` is drawn in y and z, and which runs from `minX` to `maxX`. */
export function createSectionPrism(
  outline: PlanPoint[],
  minX: number,
  maxX: number,
  style: SurfaceStyle,
): Prism {
  return {
    outline,
    depth: maxX - minX,
    axes: { origin: [minX, 0, 0], xAxis: [0, 1, 0], zAxis: [1, 0, 0] },
    style,
  };
}

export function measurePrism({ outline, holes = [], depth }: Prism): {
  grossArea: number;
  netArea: number;
  volumes: Record<string, number>;
} {
  const grossArea = Math.abs(getSignedArea(outline.flat()));
  const netArea = holes.reduce(
    (area, hole) => area - Math.abs(getSignedArea(hole.flat())),
    grossArea,
  );
  return {
    grossArea,
    netArea,
    volumes: { GrossVolume: grossArea * depth, NetVolume: netArea * depth },
  };
}

export function createSlab(
  name: string,
  predefinedType: string,
  prism: Prism,
  isExternal: boolean,
): SolidElement {
  const { grossArea, netArea, volumes } = measurePrism(prism);
  return {
    className: 'IfcSlab',
    name,
    predefinedType,
    body: [prism],
    commonProperties: { IsExternal: isExternal, LoadBearing: true },
    quantities: {
      lengths: { Width: prism.depth },
      areas: { GrossArea: grossArea, NetArea: netArea },
      volumes,
    },
  };
}

export function addSolidElement(
  writer: IfcWriter,
  parent: Product,
  element: SolidElement,
): Product {
  const { className, body, commonProperties, quantities } = element;
  const product = addProduct(writer, className, {
    attributes: { Name: element.name, PredefinedType: element.predefinedType },
    relativeTo: parent,
    body,
  });
  const commonSetName = `Pset_${className.replace('Ifc', '')}Common`;
  if (commonProperties) addProperties(writer, product, commonSetName, commonProperties);
  if (quantities) addBaseQuantities(writer, product, quantities);
  if (body?.[0].style) assignMaterial(writer, product.reference, body[0].style.name);
  if (element.parts) {
    const parts = element.parts.map((part) => addSolidElement(writer, product, part));
    addAggregation(writer, product.reference, parts);
  }
  return product;
}
