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

export type PropertyValueType = 'text' | 'number' | 'boolean' | 'list' | 'empty';
