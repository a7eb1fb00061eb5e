import { memoizeByKey } from '../../memoize';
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

/** Creates a function that gives the project's default unit of a type such as `LENGTHUNIT`. */
export function createProjectUnitReader(model: IfcModel): (unitType: string) => Unit | null {
  const project = model.listRecords('IfcProject').at(0);
  const assignment =
    project?.getRecord('UnitsInContext') ?? model.listRecords('IfcUnitAssignment').at(0);
  const records = assignment?.getRecords('Units') ?? [];
  const unitTypes = records.map((record) =>
    record.isA('IfcMonetaryUnit') ? 'MONETARYUNIT' : record.getEnum('UnitType'),
  );
  return memoizeByKey((unitType) => {
    const index = unitTypes.indexOf(unitType);
    return index < 0 ? null : readUnit(records[index]);
  });
}

interface UnitFactors {
  /** Metres per length unit. */
  lengthFactor: number;
  /** Radians per plane angle unit. */
  angleFactor: number;
}

export function readUnitFactors(model: IfcModel): UnitFactors {
  const getUnit = createProjectUnitReader(model);
  return {
    lengthFactor: getUnit('LENGTHUNIT')?.factor ?? 1,
    angleFactor: getUnit('PLANEANGLEUNIT')?.factor ?? 1,
  };
}
