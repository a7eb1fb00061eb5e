import type { Row } from './rowBuffer';

/** The names under which `openModel` sends row batches. */
export type ModelTableName =
  | 'entities'
  | 'properties'
  | 'property_names'
  | 'property_sets'
  | 'set_properties'
  | 'entity_property_sets'
  | 'element_quantities'
  | 'entity_materials'
  | 'entity_classifications';

export type ModelRows = Record<ModelTableName, Row[]>;

export function createModelRows(): ModelRows {
  return {
    entities: [],
    properties: [],
    property_names: [],
    property_sets: [],
    set_properties: [],
    entity_property_sets: [],
    element_quantities: [],
    entity_materials: [],
    entity_classifications: [],
  };
}

export type PropertyValueType = 'text' | 'number' | 'boolean' | 'list' | 'empty';
