import type { IfcClass } from '../../schema/ifcClass';
import { findClassEntry } from '../classTable';
import { packColor, type PackedColor } from './packedColor';

export const GLASS_COLOR = packColor(0.6, 0.78, 0.88, 0.4);
export const SPACE_COLOR = packColor(0.45, 0.72, 0.8, 0.25);
const NEUTRAL = packColor(0.76, 0.76, 0.75);
const CONCRETE = packColor(0.7, 0.7, 0.68);
const METAL = packColor(0.56, 0.6, 0.65);
const TIMBER = packColor(0.68, 0.53, 0.37);
const GRASS = packColor(0.62, 0.7, 0.52);
const SOIL = packColor(0.66, 0.58, 0.46);

const CLASS_COLORS = {
  IfcBeam: METAL,
  IfcColumn: CONCRETE,
  IfcCovering: packColor(0.9, 0.89, 0.86),
  IfcDistributionElement: packColor(0.64, 0.7, 0.74),
  IfcDoor: TIMBER,
  IfcEarthworksElement: SOIL,
  IfcElementComponent: METAL,
  IfcBuildingElementPart: NEUTRAL,
  IfcFooting: CONCRETE,
  IfcFurnishingElement: TIMBER,
  IfcGeographicElement: GRASS,
  IfcGeotechnicalElement: SOIL,
  IfcMember: METAL,
  IfcPavement: packColor(0.45, 0.45, 0.47),
  IfcPile: CONCRETE,
  IfcPlate: METAL,
  IfcRail: METAL,
  IfcRailing: METAL,
  IfcReinforcingElement: packColor(0.55, 0.4, 0.33),
  IfcRoof: packColor(0.64, 0.4, 0.33),
  IfcSite: GRASS,
  IfcSlab: CONCRETE,
  IfcWall: packColor(0.87, 0.85, 0.8),
  IfcWindow: GLASS_COLOR,
};

/** The colour of an element to which the file gives none. */
export function getClassColor(ifcClass: IfcClass): PackedColor {
  return findClassEntry(CLASS_COLORS, ifcClass) ?? NEUTRAL;
}
