import { getSchema } from '../schema/getSchema';
import { StepEnum, StepReference, StepTypedValue, type StepValue } from '../step/stepValue';
import { formatStepReal, formatStepString } from './stepLiterals';

/** Values by attribute name. A string given for an enumeration attribute is its item. */
export type Attributes = Record<string, StepValue | undefined>;

/** `key` is unique in a file, and the same for the same object in every revision of it. */
export type GuidFactory = (key: string) => string;

const SCHEMA_NAME = 'IFC4';
const APPLICATION_NAME = 'Lintel';

/** Collects IFC4 records and formats them as a STEP file. */
export class IfcWriter {
  private readonly schema = getSchema(SCHEMA_NAME);
  private readonly lines: string[] = [];
  private readonly idsByRecordText = new Map<string, number>();
  private readonly guidKeyCounts = new Map<string, number>();

  constructor(private readonly createGuid: GuidFactory) {}

  /** An identical record is reused. */
  add(className: string, attributes: Attributes): StepReference {
    const recordText = this.formatRecord(className, attributes);
    const id = this.idsByRecordText.get(recordText) ?? this.appendRecord(recordText);
    this.idsByRecordText.set(recordText, id);
    return new StepReference(id);
  }

  /** For a record that belongs to one product, such as its placement or a styled solid. */
  addUnique(className: string, attributes: Attributes): StepReference {
    return new StepReference(this.appendRecord(this.formatRecord(className, attributes)));
  }

  /** Adds a subtype of IfcRoot, with a GUID. */
  addRooted(className: string, attributes: Attributes): StepReference {
    const key = JSON.stringify([className, attributes.Tag ?? attributes.Name]);
    const occurrence = (this.guidKeyCounts.get(key) ?? 0) + 1;
    this.guidKeyCounts.set(key, occurrence);
    return this.addUnique(className, {
      ...attributes,
      GlobalId: this.createGuid(key + occurrence),
    });
  }

  formatFile(fileName: string, createdAt: Date): string {
    const timeStamp = `${createdAt.toISOString().slice(0, 19)}+00:00`;
    const application = formatStepString(APPLICATION_NAME);
    return [
      'ISO-10303-21;',
      'HEADER;',
      "FILE_DESCRIPTION(('ViewDefinition [DesignTransferView]'),'2;1');",
      `FILE_NAME(${formatStepString(fileName)},'${timeStamp}',(''),(''),${application},${application},'');`,
      `FILE_SCHEMA(('${SCHEMA_NAME}'));`,
      'ENDSEC;',
      'DATA;',
      ...this.lines,
      'ENDSEC;',
      'END-ISO-10303-21;\n',
    ].join('\n');
  }

  private appendRecord(recordText: string): number {
    return this.lines.push(`#${this.lines.length + 1}=${recordText};`);
  }

  private formatRecord(className: string, attributes: Attributes): string {
    const ifcClass = this.schema.findClass(className);
    if (!ifcClass) throw new Error(`className ${className} is not in ${SCHEMA_NAME}`);
    const unknownName = Object.keys(attributes).find(
      (name) => ifcClass.getAttributeIndex(name) < 0,
    );
    if (unknownName) throw new Error(`${className} has no attribute ${unknownName}`);

    const valueTexts = ifcClass.attributes.map(({ name, typeName, isDerived, isOptional }) => {
      if (isDerived) return '*';
      const value = attributes[name] ?? null;
      if (value === null && !isOptional) throw new Error(`${className}.${name} is required`);
      return this.formatValue(value, typeName);
    });
    return `${className.toUpperCase()}(${valueTexts.join(',')})`;
  }

  private formatValue(value: StepValue, typeName: string): string {
    if (value === null) return '$';
    if (typeof value === 'boolean') return value ? '.T.' : '.F.';
    if (value instanceof StepReference) return `#${value.id}`;
    if (value instanceof StepEnum) return `.${value.name}.`;
    if (value instanceof StepTypedValue) {
      return `${value.typeName}(${this.formatValue(value.value, value.typeName)})`;
    }
    if (Array.isArray(value)) {
      return `(${value.map((item) => this.formatValue(item, typeName)).join(',')})`;
    }
    const type = this.schema.findType(typeName);
    if (typeof value === 'string') {
      return type?.kind === 'enum' ? `.${value}.` : formatStepString(value);
    }
    const baseTypeName = type?.kind === 'defined' ? type.baseTypeName : typeName;
    return baseTypeName === 'INTEGER' ? String(value) : formatStepReal(value);
  }
}
