import { StepTypedValue, type StepReference } from '../step/stepValue';
import type { IfcWriter } from './ifcWriter';
import type { Product } from './products';

/** A string is written as IfcLabel, and a boolean as IfcBoolean. */
export type Properties = Record<string, string | boolean | StepTypedValue>;

export interface Quantities {
  lengths?: Record<string, number>;
  areas?: Record<string, number>;
  volumes?: Record<string, number>;
}

function toTypedValue(value: Properties[string]): StepTypedValue {
  if (value instanceof StepTypedValue) return value;
  return new StepTypedValue(typeof value === 'boolean' ? 'IFCBOOLEAN' : 'IFCLABEL', value);
}

function assignSet(writer: IfcWriter, product: Product, set: StepReference): void {
  writer.addRooted('IfcRelDefinesByProperties', {
    RelatedObjects: [product.reference],
    RelatingPropertyDefinition: set,
  });
}

export function addPropertySet(
  writer: IfcWriter,
  setName: string,
  properties: Properties,
): StepReference {
  return writer.addRooted('IfcPropertySet', {
    Name: setName,
    HasProperties: Object.entries(properties).map(([name, value]) =>
      writer.add('IfcPropertySingleValue', { Name: name, NominalValue: toTypedValue(value) }),
    ),
  });
}

export function addProperties(
  writer: IfcWriter,
  product: Product,
  setName: string,
  properties: Properties,
): void {
  assignSet(writer, product, addPropertySet(writer, setName, properties));
}

/** Adds the standard set of the product's class, such as Qto_WallBaseQuantities. */
export function addBaseQuantities(writer: IfcWriter, product: Product, values: Quantities): void {
  const valuesByMeasure = { Length: values.lengths, Area: values.areas, Volume: values.volumes };
  const quantities = Object.entries(valuesByMeasure).flatMap(([measure, measureValues = {}]) =>
    Object.entries(measureValues).map(([name, value]) =>
      writer.add(`IfcQuantity${measure}`, { Name: name, [`${measure}Value`]: value }),
    ),
  );
  const set = writer.addRooted('IfcElementQuantity', {
    Name: `Qto_${product.className.replace('Ifc', '')}BaseQuantities`,
    MethodOfMeasurement: 'BaseQuantities',
    Quantities: quantities,
  });
  assignSet(writer, product, set);
}
