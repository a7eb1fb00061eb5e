import type { StepReference } from '../step/stepValue';
import type { Attributes, IfcWriter } from './ifcWriter';
import { addAxes, addPrism, type Axes, type Prism } from './solids';

export interface Product {
  className: string;
  reference: StepReference;
  placement: StepReference;
}

export interface ProductOptions {
  attributes: Attributes;
  /** The product whose placement `axes` is relative to. */
  relativeTo?: Product;
  axes?: Axes;
  body?: Prism[];
}

/** The writer reuses identical records, so every call returns the same context. */
export function addModelContext(writer: IfcWriter): StepReference {
  return writer.add('IfcGeometricRepresentationContext', {
    ContextType: 'Model',
    CoordinateSpaceDimension: 3,
    Precision: 1e-5,
    WorldCoordinateSystem: addAxes(writer),
  });
}

function addBody(writer: IfcWriter, prisms: Prism[]): StepReference {
  const representation = writer.add('IfcShapeRepresentation', {
    ContextOfItems: writer.add('IfcGeometricRepresentationSubContext', {
      ContextIdentifier: 'Body',
      ContextType: 'Model',
      ParentContext: addModelContext(writer),
      TargetView: 'MODEL_VIEW',
    }),
    RepresentationIdentifier: 'Body',
    RepresentationType: 'SweptSolid',
    Items: prisms.map((prism) => addPrism(writer, prism)),
  });
  return writer.add('IfcProductDefinitionShape', { Representations: [representation] });
}

export function addProduct(writer: IfcWriter, className: string, options: ProductOptions): Product {
  const placement = writer.addUnique('IfcLocalPlacement', {
    PlacementRelTo: options.relativeTo?.placement,
    RelativePlacement: addAxes(writer, options.axes),
  });
  const reference = writer.addRooted(className, {
    ...options.attributes,
    ObjectPlacement: placement,
    Representation: options.body && addBody(writer, options.body),
  });
  return { className, reference, placement };
}

export function listReferences(products: readonly Product[]): StepReference[] {
  return products.map((product) => product.reference);
}
