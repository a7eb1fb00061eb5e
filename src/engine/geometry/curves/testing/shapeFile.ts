import type { IfcRecord } from '../../../step/ifcRecord';
import { createModel, createStepText } from '../../../testing/stepFixtures';
import { createGeometryContext, type GeometryContext } from '../../geometryContext';
import { buildItem } from '../../items/buildItem';
import { measureMesh } from '../../testing/measureMesh';
import { RADIANS_PER_DEGREE } from '../math/numeric';

const DEFAULT_SCHEMA = 'IFC4X3_ADD2';

type Attribute = string | number | boolean | null | Attribute[];

interface ShapeFileOptions {
  schema?: string;
  isInDegrees?: boolean;
}

function formatAttribute(value: Attribute): string {
  if (Array.isArray(value)) return `(${value.map(formatAttribute).join(',')})`;
  if (typeof value === 'boolean') return value ? '.T.' : '.F.';
  return String(value ?? '$').toUpperCase();
}

/** Writes geometry records in metres. Each `add` method returns a reference such as `#3`. */
export class ShapeFile {
  private readonly lines: string[] = [];

  constructor(private readonly options: ShapeFileOptions = {}) {}

  add(className: string, ...attributes: Attribute[]): string {
    const reference = `#${this.lines.length + 1}`;
    this.lines.push(`${reference}=${className.toUpperCase()}${formatAttribute(attributes)};`);
    return reference;
  }

  addPoint(coordinates: number[]): string {
    return this.add('IfcCartesianPoint', coordinates);
  }

  addDirection(ratios: number[]): string {
    return this.add('IfcDirection', ratios);
  }

  addPlacement(origin = [0, 0, 0], zAxis = [0, 0, 1], xAxis = [1, 0, 0]): string {
    return this.add(
      'IfcAxis2Placement3D',
      this.addPoint(origin),
      this.addDirection(zAxis),
      this.addDirection(xAxis),
    );
  }

  addPlacement2D(origin = [0, 0], xAxis = [1, 0]): string {
    return this.add('IfcAxis2Placement2D', this.addPoint(origin), this.addDirection(xAxis));
  }

  addAxis(origin: number[], direction: number[]): string {
    return this.add('IfcAxis1Placement', this.addPoint(origin), this.addDirection(direction));
  }

  addLine(origin = [0, 0], direction = [1, 0], magnitude = 1): string {
    return this.add(
      'IfcLine',
      this.addPoint(origin),
      this.add('IfcVector', this.addDirection(direction), magnitude),
    );
  }

  addPolyline(...points: number[][]): string {
    return this.add(
      'IfcPolyline',
      points.map((point) => this.addPoint(point)),
    );
  }

  addCircle(radius: number, centre = [0, 0, 0], normal = [0, 0, 1]): string {
    return this.add('IfcCircle', this.addPlacement(centre, normal), radius);
  }

  addTrimmedCurve(basis: string, from: number, to: number, isSameSense = true): string {
    const trims = [from, to].map((parameter) => [`IfcParameterValue(${parameter})`]);
    return this.add('IfcTrimmedCurve', basis, ...trims, isSameSense, '.PARAMETER.');
  }

  /** `kind` is the middle of the class name, such as `Circle`. */
  addProfile(kind: string, ...attributes: Attribute[]): string {
    return this.add(`Ifc${kind}ProfileDef`, '.AREA.', null, ...attributes);
  }

  getText(): string {
    return createStepText(this.lines, this.options.schema ?? DEFAULT_SCHEMA);
  }

  /** Parses the file, and calls `read` on one record. */
  readRecord<Result>(
    reference: string,
    read: (record: IfcRecord, context: GeometryContext) => Result,
  ): Result {
    const model = createModel(this.lines, this.options.schema ?? DEFAULT_SCHEMA);
    const record = model.getRecord(Number(reference.slice(1)));
    if (!record) throw new Error(`The test file has no record ${reference}`);
    return read(
      record,
      createGeometryContext(model, 1, this.options.isInDegrees ? RADIANS_PER_DEGREE : 1),
    );
  }

  /** Adds a representation item, and measures it as it would be drawn. */
  measureItem(className: string, ...attributes: Attribute[]) {
    return measureMesh(this.readRecord(this.add(className, ...attributes), buildItem));
  }
}

export function formatLength(length: number): string {
  return `IfcLengthMeasure(${length})`;
}
