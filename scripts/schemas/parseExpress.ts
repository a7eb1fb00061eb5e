/** Reads the declarations of an EXPRESS schema (ISO 10303-11) and ignores its rules and functions. */

export interface ExpressTypeUse {
  typeName: string;
  aggregateDepth: number;
  /** The size of the innermost aggregate, when its bounds are equal. */
  fixedSize: number | null;
  isOptional: boolean;
}

export interface ExpressEntity {
  name: string;
  supertypeName: string | null;
  attributes: { name: string; type: ExpressTypeUse }[];
  derivedOverrideNames: string[];
  inverses: { name: string; className: string; attributeName: string }[];
}

export type ExpressType =
  | { kind: 'defined'; name: string; underlyingType: ExpressTypeUse }
  | { kind: 'enum' | 'select'; name: string; items: string[] };

export interface ExpressSchema {
  entities: ExpressEntity[];
  types: ExpressType[];
}

function parseTypeUse(text: string): ExpressTypeUse {
  const bounds = [...text.matchAll(/\b(?:LIST|SET|BAG|ARRAY) \[(\w+):([\w?]+)\]/g)];
  const [, lowerBound, upperBound] = bounds.at(-1) ?? [];
  const itemText = text.replace(/^.*\b(OF|OPTIONAL|UNIQUE) /, '');
  return {
    typeName: itemText.replace(/\W.*/, ''),
    aggregateDepth: bounds.length,
    fixedSize: lowerBound && lowerBound === upperBound ? Number(lowerBound) : null,
    isOptional: text.startsWith('OPTIONAL '),
  };
}

function parseType(name: string, definition: string): ExpressType {
  const choice = /^(ENUMERATION OF|SELECT) ?\((.*)\)/.exec(definition);
  if (!choice) return { kind: 'defined', name, underlyingType: parseTypeUse(definition) };
  const items = choice[2].split(',').map((item) => item.trim());
  return { kind: choice[1] === 'SELECT' ? 'select' : 'enum', name, items };
}

function parseEntity(name: string, heading: string, body: string): ExpressEntity {
  const [explicitSection, ...sections] = body.split(/\b(?=(?:DERIVE|INVERSE|WHERE) |UNIQUE \w+ :)/);
  const findSection = (keyword: string): string =>
    sections.find((section) => section.startsWith(keyword)) ?? '';
  const attributes = explicitSection.matchAll(/(\w+) : ([^;]+);/g);
  const overrides = findSection('DERIVE').matchAll(/(?:DERIVE|;) SELF\\\w+\.(\w+) :/g);
  const inverses = findSection('INVERSE').matchAll(/(\w+) : [^;]*?(\w+) FOR (\w+);/g);
  return {
    name,
    supertypeName: /SUBTYPE OF \( ?(\w+)/.exec(heading)?.[1] ?? null,
    attributes: [...attributes].map((match) => ({ name: match[1], type: parseTypeUse(match[2]) })),
    derivedOverrideNames: [...overrides].map((match) => match[1]),
    inverses: [...inverses].map((match) => ({
      name: match[1],
      className: match[2],
      attributeName: match[3],
    })),
  };
}

export function parseExpress(source: string): ExpressSchema {
  const text = source.replace(/\(\*[^]*?\*\)/g, ' ').replace(/\s+/g, ' ');
  const entities = text.matchAll(/\bENTITY (\w+)([^;]*);(.*?)END_ENTITY;/g);
  const types = text.matchAll(/\bTYPE (\w+) = ([^;]+);/g);
  return {
    entities: [...entities].map((match) => parseEntity(match[1], match[2], match[3])),
    types: [...types].map((match) => parseType(match[1], match[2])),
  };
}
