import type { MaterialDesignIconsIconName as IconName } from '@react-native-vector-icons/material-design-icons';

/** The first pattern that matches a class name gives its icon. */
const CLASS_ICONS: readonly [RegExp, IconName][] = [
  [/^IfcRel/, 'link-variant'],
  [/Propert|Quantity/, 'format-list-bulleted'],
  [/Material/, 'texture-box'],
  [/^IfcProject$/, 'briefcase-outline'],
  [/^IfcSite|Geographic|Earthworks/, 'terrain'],
  [/^Ifc(Building|Facility)$/, 'office-building-outline'],
  [/Storey|(Facility|Bridge|Road|Railway|Marine)Part/, 'layers-outline'],
  [/^IfcBridge/, 'bridge'],
  [/^IfcRoad|Pavement|Course|Kerb|Alignment/, 'road-variant'],
  [/Railing/, 'fence'],
  [/^IfcRail|Track/, 'train'],
  [/Heater|Boiler/, 'radiator'],
  [/^IfcSpace|Zone/, 'floor-plan'],
  [/CurtainWall/, 'view-grid-outline'],
  [/^IfcWall/, 'wall'],
  [/^IfcDoor/, 'door'],
  [/^IfcWindow/, 'window-closed-variant'],
  [/^Ifc(Slab|Plate|Covering)/, 'rhombus-outline'],
  [/^IfcRoof/, 'home-roof'],
  [/^IfcStair/, 'stairs'],
  [/^IfcRamp/, 'slope-uphill'],
  [/^Ifc(Column|Pile)/, 'pillar'],
  [/^Ifc(Beam|Member)/, 'cursor-text'],
  [/^IfcFooting/, 'align-vertical-bottom'],
  [/Reinforc|Tendon/, 'grid'],
  [/Fastener|Accessory/, 'screw-machine-flat-top'],
  [/Furni/, 'sofa-outline'],
  [/Sanitary/, 'toilet'],
  [/Light|Lamp/, 'lightbulb-outline'],
  [/Cable|Electric|Outlet|Switching/, 'flash-outline'],
  [/^Ifc(Duct|Air|Fan|Damper)/, 'fan'],
  [/Valve|FlowController/, 'valve'],
  [/Pipe|^IfcFlow|Pump/, 'pipe'],
  [/^IfcSign/, 'sign-direction'],
  [/Assembly/, 'group'],
];

export function getClassIcon(className: string): IconName {
  return CLASS_ICONS.find(([pattern]) => pattern.test(className))?.[1] ?? 'cube-outline';
}
