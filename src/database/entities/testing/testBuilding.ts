import { formatStepString } from '../../../engine/writer/stepLiterals';
import type { EntitySet } from '../../entity-set/entitySet';
import { listEntityGroups, listGroupRows } from '../../entity-set/entitySetDao';
import type { Databases } from '../../sqlDatabase';
import { openTestModel } from '../../testing/openTestModel';

const LEVEL_1 = 10;
export const LEVEL_2 = 11;
export const SQUARE_FOOT = '#22';

export interface TestElement {
  name: string | null;
  className?: string;
  guid?: string;
  /** The Tag of an element, or the LongName of a space. */
  tag?: string;
  /** Null leaves the element outside the spatial tree. */
  storeyId?: number | null;
  /** The name of the element that aggregates this one. */
  partOf?: string;
  hasOwner?: boolean;
  hasMaterial?: boolean;
  isClassified?: boolean;
  /** STEP values by property name, in the set Pset_Common. */
  properties?: Record<string, string>;
  /** Values by quantity name, in the set Qto_Base. A name ends in Area or Volume. */
  quantities?: Record<string, number>;
  areaUnit?: string;
}

const PROJECT_LINES = `
#1=IFCPROJECT('0Project00000000000000',$,'Depot',$,$,$,$,$,#2);
#2=IFCUNITASSIGNMENT((#3,#4,#5));
#3=IFCSIUNIT(*,.LENGTHUNIT.,.MILLI.,.METRE.);
#4=IFCSIUNIT(*,.AREAUNIT.,$,.SQUARE_METRE.);
#5=IFCSIUNIT(*,.VOLUMEUNIT.,$,.CUBIC_METRE.);
#10=IFCBUILDINGSTOREY('0Storey100000000000000',$,'Level 1',$,$,$,$,$,.ELEMENT.,0.);
#11=IFCBUILDINGSTOREY('0Storey200000000000000',$,'Level 2',$,$,$,$,$,.ELEMENT.,3000.);
#12=IFCRELAGGREGATES('0Storeys00000000000000',$,$,$,#1,(#10,#11));
#20=IFCDIMENSIONALEXPONENTS(2,0,0,0,0,0,0);
#21=IFCMEASUREWITHUNIT(IFCAREAMEASURE(0.09290304),#4);
#22=IFCCONVERSIONBASEDUNIT(#20,.AREAUNIT.,'SQUARE FOOT',#21);
#30=IFCOWNERHISTORY($,$,$,$,$,$,$,0);
#31=IFCMATERIAL('Brick',$,$);
#32=IFCCLASSIFICATIONREFERENCE($,'EF_25_10','Walls',$,$,$);
`;

export function getTestElementId(elementIndex: number): number {
  return 100 + elementIndex;
}

function quoteText(text: string | null | undefined): string {
  return typeof text === 'string' ? formatStepString(text) : '$';
}

function createGuid(id: number): string {
  return String(id).padStart(22, '0');
}

/** The DATA section of a two-storey building in millimetres, m² and m³. */
export function createBuildingLines(elements: TestElement[]): string {
  const lines = [PROJECT_LINES];
  let nextId = getTestElementId(elements.length);
  const addRecord = (body: string): string => {
    lines.push(`#${nextId}=${body};`);
    return `#${nextId++}`;
  };
  const addRootRecord = (className: string, name: string, rest: string): string =>
    addRecord(`${className}('${createGuid(nextId)}',$,${name},$,${rest})`);

  elements.forEach((element, index) => {
    const id = getTestElementId(index);
    const { className = 'IfcWall', guid = createGuid(id), storeyId = LEVEL_1 } = element;
    const relateTo = (relationship: string, target: string): string =>
      addRootRecord(relationship, '$', `(#${id}),${target}`);

    const identity = `'${guid}',${element.hasOwner ? '#30' : '$'},${quoteText(element.name)}`;
    lines.push(
      `#${id}=${className.toUpperCase()}(${identity},$,$,$,$,${quoteText(element.tag)},$);`,
    );

    if (element.partOf) {
      const wholeId = getTestElementId(elements.findIndex(({ name }) => name === element.partOf));
      addRootRecord('IFCRELAGGREGATES', '$', `#${wholeId},(#${id})`);
    } else if (storeyId !== null) {
      relateTo('IFCRELCONTAINEDINSPATIALSTRUCTURE', `#${storeyId}`);
    }
    if (element.hasMaterial) relateTo('IFCRELASSOCIATESMATERIAL', '#31');
    if (element.isClassified) relateTo('IFCRELASSOCIATESCLASSIFICATION', '#32');
    if (element.properties) {
      const members = Object.entries(element.properties).map(([name, value]) =>
        addRecord(
          `${value.startsWith('(') ? 'IFCPROPERTYLISTVALUE' : 'IFCPROPERTYSINGLEVALUE'}(${quoteText(name)},$,${value},$)`,
        ),
      );
      relateTo(
        'IFCRELDEFINESBYPROPERTIES',
        addRootRecord('IFCPROPERTYSET', "'Pset_Common'", `(${members.join()})`),
      );
    }
    if (element.quantities) {
      const members = Object.entries(element.quantities).map(([name, value]) =>
        addRecord(
          name.endsWith('Area')
            ? `IFCQUANTITYAREA('${name}',$,${element.areaUnit ?? '$'},${value},$)`
            : `IFCQUANTITYVOLUME('${name}',$,$,${value},$)`,
        ),
      );
      relateTo(
        'IFCRELDEFINESBYPROPERTIES',
        addRootRecord('IFCELEMENTQUANTITY', "'Qto_Base'", `$,(${members.join()})`),
      );
    }
  });
  return lines.join('\n');
}

export async function openTestBuilding(
  elements: TestElement[],
  options?: { databases: Databases; modelId: string },
) {
  const model = await openTestModel(createBuildingLines(elements), options);
  const { cache } = model.databases;

  /** The names of the set's members, in file order. */
  const listNames = async (entitySet: EntitySet): Promise<(string | null)[]> => {
    const groups = await listEntityGroups(cache, entitySet);
    const rows = await listGroupRows(cache, entitySet.modelId, groups, 0, Infinity);
    return rows.sort((first, second) => first.id - second.id).map(({ name }) => name);
  };
  return { ...model, cache, listNames };
}
