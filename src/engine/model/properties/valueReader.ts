import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { StepEnum, StepTypedValue, type StepValue } from '../../step/stepValue';
import { memoize } from '../memoize';
import { getUnitType, readProjectUnits } from '../units/projectUnits';
import { readUnit, type Unit } from '../units/readUnit';
import { describeRecord } from './describeRecord';
import type { PropertyValue } from './property';

/** Reads attribute values with their type and unit: their own, or else the project's. */
export class ValueReader {
  private readonly getProjectUnit: (typeName: string) => Unit | null;
  private readonly getUnit: (unitId: number) => Unit | null;

  constructor(private readonly model: IfcModel) {
    const unitsByType = readProjectUnits(model);
    this.getProjectUnit = memoize(
      (typeName) => unitsByType.get(getUnitType(typeName) ?? '') ?? null,
    );
    this.getUnit = memoize((unitId) => {
      const record = model.getRecord(unitId);
      return record && readUnit(record);
    });
  }

  /** An unset attribute has no values, and a list has one for each of its items. */
  readValues(record: IfcRecord, valueAttribute: string, unitAttribute = 'Unit'): PropertyValue[] {
    const value = record.getValue(valueAttribute);
    if (value === null) return [];
    const unitId = record.getReferenceId(unitAttribute);
    const ownUnit = unitId === null ? null : this.getUnit(this.model.findIdenticalId(unitId));
    if (value instanceof StepTypedValue) return this.convertValue(value, '', ownUnit);
    const { ifcClass } = record;
    const { typeName } = ifcClass.attributes[ifcClass.getAttributeIndex(valueAttribute)];
    return this.convertValue(value, typeName.toUpperCase(), ownUnit);
  }

  private convertValue(value: StepValue, typeName: string, ownUnit: Unit | null): PropertyValue[] {
    if (value === null) return [];
    if (typeof value === 'number') {
      return [{ value, typeName, unit: ownUnit ?? this.getProjectUnit(typeName) }];
    }
    if (typeof value !== 'object') return [{ value, typeName, unit: ownUnit }];
    if (value instanceof StepTypedValue) {
      return this.convertValue(value.value, value.typeName, ownUnit);
    }
    if (Array.isArray(value)) {
      return value.flatMap((item) => this.convertValue(item, typeName, ownUnit));
    }
    if (value instanceof StepEnum) {
      return [{ value: value.name === 'U' ? 'UNKNOWN' : value.name, typeName, unit: null }];
    }
    const target = this.model.getRecord(value.id);
    return target ? [{ value: describeRecord(target), typeName, unit: null }] : [];
  }
}
