import type { IfcModel } from '../../step/ifcModel';
import { readUnit, type Unit } from './readUnit';

/** Measure types whose unit type is not their own name with UNIT in place of MEASURE. */
const IRREGULAR_UNIT_TYPES: Record<string, string | undefined> = {
  IFCTHERMALCONDUCTIVITYMEASURE: 'THERMALCONDUCTANCEUNIT',
  IFCSECTIONALAREAINTEGRALMEASURE: 'SECTIONAREAINTEGRALUNIT',
};

const MEASURE_TYPE = /^IFC(?:POSITIVE|NONNEGATIVE)?(\w+)MEASURE$/;

/** `LENGTHUNIT` for `IFCPOSITIVELENGTHMEASURE`; null for a type that is no measure. */
export function getUnitType(typeName: string): string | null {
  const match = MEASURE_TYPE.exec(typeName);
  return match && (IRREGULAR_UNIT_TYPES[typeName] ?? `${match[1]}UNIT`);
}

/** The project's default units by unit type, such as `LENGTHUNIT`. */
export function readProjectUnits(model: IfcModel): Map<string, Unit> {
  const [project] = model.listRecords('IfcProject');
  const assignment =
    project?.getRecord('UnitsInContext') ?? model.listRecords('IfcUnitAssignment').at(0);
  const unitsByType = new Map<string, Unit>();
  for (const record of assignment?.getRecords('Units') ?? []) {
    const unitType = record.isA('IfcMonetaryUnit') ? 'MONETARYUNIT' : record.getEnum('UnitType');
    const unit = readUnit(record);
    if (unitType && unit && !unitsByType.has(unitType)) unitsByType.set(unitType, unit);
  }
  return unitsByType;
}

interface UnitFactors {
  /** Metres per length unit. */
  lengthFactor: number;
  /** Radians per plane angle unit. */
  angleFactor: number;
}

export function readUnitFactors(model: IfcModel): UnitFactors {
  const unitsByType = readProjectUnits(model);
  return {
    lengthFactor: unitsByType.get('LENGTHUNIT')?.factor ?? 1,
    angleFactor: unitsByType.get('PLANEANGLEUNIT')?.factor ?? 1,
  };
}
