import { Char } from '../../step/characterCodes';
import type { XmlAttribute } from '../xmlTokenizer';

/** The attributes that ISO 10303-28 and XML Schema add to an element. IFC's own start in capitals. */
export interface ControlAttributes {
  id: string | null;
  referencedId: string | null;
  typeName: string | null;
  isNil: boolean;
  /** The item's position in an aggregate, with one index for each dimension. */
  position: string | null;
  arraySize: string | null;
  hasIfcAttributes: boolean;
}

function createControls(): ControlAttributes {
  return {
    id: null,
    referencedId: null,
    typeName: null,
    isNil: false,
    position: null,
    arraySize: null,
    hasIfcAttributes: false,
  };
}

const NO_CONTROLS = createControls();

export function readControlAttributes(attributes: XmlAttribute[]): Readonly<ControlAttributes> {
  if (attributes.length === 0) return NO_CONTROLS;
  const controls = createControls();
  for (const { name, value } of attributes) {
    const localName = name.local;
    if (localName.charCodeAt(0) <= Char.UpperZ) {
      controls.hasIfcAttributes = true;
      continue;
    }
    if (localName === 'id') controls.id = value;
    else if (localName === 'pos') controls.position = value;
    else if (localName === 'ref') controls.referencedId = value;
    else if (localName === 'nil') controls.isNil = value === 'true' || value === '1';
    else if (localName === 'type') controls.typeName = value.slice(value.indexOf(':') + 1);
    else if (localName === 'href') controls.referencedId = value.replace(/^#/, '');
    else if (localName === 'arraySize') controls.arraySize = value;
  }
  return controls;
}
