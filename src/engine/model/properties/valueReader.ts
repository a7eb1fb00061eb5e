import type { IfcClass } from '../../schema/ifcClass';
import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { StepEnum, StepTypedValue, type StepValue } from '../../step/stepValue';
import { memoizeByKey } from '../../memoize';
import { createProjectUnitReader, getUnitType } from '../units/projectUnits';
import { readUnit, type Unit } from '../units/readUnit';
import { describeRecord } from './describeRecord';
import type { PropertyValue } from './property';

/** In upper case, as a file writes a type. */
export function getDeclaredTypeName(ifcClass: IfcClass, attributeName: string): string {
  return ifcClass.attributes[ifcClass.getAttributeIndex(attributeName)].typeName.toUpperCase();
}

/** Reads attribute values with their type and unit: their own, or else the project's. */
export class ValueReader {
  readonly getProjectUnit: (unitType: string) => Unit | null;
  private readonly getMeasureUnit: (typeName: string) => Unit | null;
  private readonly getUnit: (unitId: number) => Unit | null;

  constructor(private readonly model: IfcModel) {
    this.getProjectUnit = createProjectUnitReader(model);
    this.getMeasureUnit = memoizeByKey((typeName) =>
      this.getProjectUnit(getUnitType(typeName) ?? ''),
    );
    const readUnitOnce = memoizeByKey((unitId: number) => {
      const record = model.getRecord(unitId);
      return record && readUnit(record);
    });
    this.getUnit = memoizeByKey((unitId) => readUnitOnce(model.findIdenticalId(unitId)));
  }

  createValue(
    value: PropertyValue['value'],
    typeName: string,
    unitId: number | null,
  ): PropertyValue {
    const ownUnit = unitId === null ? null : this.getUnit(unitId);
    const unit = ownUnit ?? (typeof value === 'number' ? this.getMeasureUnit(typeName) : null);
    return { value, typeName, unit };
  }

  /** An unset attribute has no values, and a list has one for each of its items. */
  readValues(record: IfcRecord, valueAttribute: string, unitAttribute = 'Unit'): PropertyValue[] {
    const value = record.getValue(valueAttribute);
    if (value === null) return [];
    const unitId = record.getReferenceId(unitAttribute);
    if (value instanceof StepTypedValue) return this.convertValue(value, '', unitId);
    return this.convertValue(value, getDeclaredTypeName(record.ifcClass, valueAttribute), unitId);
  }

  private convertValue(value: StepValue, typeName: string, unitId: number | null): PropertyValue[] {
    if (value === null) return [];
    if (typeof value !== 'object') return [this.createValue(value, typeName, unitId)];
    if (value instanceof StepTypedValue) {
      return this.convertValue(value.value, value.typeName, unitId);
    }
    if (Array.isArray(value)) {
      return value.flatMap((item) => this.convertValue(item, typeName, unitId));
    }
    if (value instanceof StepEnum) {
      return [{ value: value.name === 'U' ? 'UNKNOWN' : value.name, typeName, unit: null }];
    }
    const target = this.model.getRecord(value.id);
    return target ? [{ value: describeRecord(target), typeName, unit: null }] : [];
  }
}
