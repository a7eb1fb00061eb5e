import type { IfcClass } from '../../schema/ifcClass';

/**
 * buildingSMART's IFC2X3 occurrence and type mapping. An IDS says IFCAIRTERMINAL for an
 * IfcFlowTerminal whose type is an IfcAirTerminalType.
 */
const MAPPED_NAMES_BY_OCCURRENCE: Record<string, string | undefined> = {
  IfcFurnishingElement: 'Furniture SystemFurnitureElement',
  IfcDistributionControlElement: 'Actuator Alarm Controller FlowInstrument Sensor',
  IfcEnergyConversionDevice:
    'AirToAirHeatRecovery Boiler Chiller Coil Condenser CooledBeam CoolingTower ' +
    'ElectricGenerator ElectricMotor EvaporativeCooler Evaporator HeatExchanger Humidifier ' +
    'MotorConnection SpaceHeater Transformer TubeBundle UnitaryEquipment',
  IfcFlowController:
    'AirTerminalBox Damper ElectricTimeControl FlowMeter ProtectiveDevice SwitchingDevice Valve',
  IfcFlowFitting: 'CableCarrierFitting DuctFitting JunctionBox PipeFitting',
  IfcFlowMovingDevice: 'Compressor Fan Pump',
  IfcFlowSegment: 'CableCarrierSegment CableSegment DuctSegment PipeSegment',
  IfcFlowStorageDevice: 'ElectricFlowStorageDevice Tank',
  IfcFlowTerminal:
    'AirTerminal ElectricAppliance FireSuppressionTerminal Lamp LightFixture Outlet ' +
    'SanitaryTerminal SpaceHeater StackTerminal WasteTerminal',
  IfcFlowTreatmentDevice: 'DuctSilencer Filter',
  IfcEquipmentElement: 'VibrationIsolator',
};

/** The upper-case names that a record of `ifcClass` can have in an IDS, depending on its type. */
export function listMappedClassNames(ifcClass: IfcClass): string[] {
  const names = MAPPED_NAMES_BY_OCCURRENCE[ifcClass.name]?.split(' ') ?? [];
  return names.map((name) => `IFC${name.toUpperCase()}`);
}
