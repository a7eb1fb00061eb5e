import { describe, expect, it } from 'vitest';
import { loadModel } from '../step/loadModel';
import { MemoryJobContext } from '../testing/memoryJobContext';
import { createStepText, requireRecord } from '../testing/stepFixtures';
import { ensureStepFile } from './ensureStepFile';
import { createIfc2x3Xml, createIfc4Xml, TWO_WALLS_XML } from './testing/ifcXmlFixtures';

async function convertXml(xml: string | Uint8Array) {
  const context = new MemoryJobContext();
  const stepFile = await ensureStepFile(context.addFile('model.ifc', xml), 'converted', context);
  const records = context
    .getFileText(stepFile.path)
    .split('\n')
    .filter((line) => line.startsWith('#'));
  return { records, model: await loadModel(stepFile, context) };
}

describe('a STEP file', () => {
  it('needs no conversion, whatever its extension', async () => {
    const context = new MemoryJobContext();
    const file = context.addFile('model.ifcxml', createStepText('#1=IFCWALL();'));
    expect(await ensureStepFile(file, 'converted', context)).toBe(file);
  });
});

describe('ifcXML of IFC2X3', () => {
  it('takes its schema from the namespace of its records', async () => {
    expect((await convertXml(createIfc2x3Xml('<IfcWall/>'))).model.schemaName).toBe('IFC2X3');
  });

  it('has nested records, forward references and items in the order of their positions', async () => {
    const { records } = await convertXml(
      createIfc2x3Xml(`
      <IfcAxis2Placement2D id="i7">
        <RefDirection><IfcDirection ref="i9" xsi:nil="true"/></RefDirection>
        <Location><IfcCartesianPoint><Coordinates ex:cType="list">
          <IfcLengthMeasure ex:pos="1">2.</IfcLengthMeasure><IfcLengthMeasure ex:pos="0">1.</IfcLengthMeasure>
        </Coordinates></IfcCartesianPoint></Location>
      </IfcAxis2Placement2D>
      <IfcDirection id="i9"><DirectionRatios>
        <ex:double-wrapper>0</ex:double-wrapper><ex:double-wrapper>1</ex:double-wrapper>
      </DirectionRatios></IfcDirection>`),
    );
    expect(records.sort()).toEqual([
      '#1=IFCAXIS2PLACEMENT2D(#3,#2);',
      '#2=IFCDIRECTION((0,1));',
      '#3=IFCCARTESIANPOINT((1.,2.));',
    ]);
  });

  it('tells an empty name from an unset one', async () => {
    const { records } = await convertXml(
      createIfc2x3Xml(
        '<IfcMaterial><Name/></IfcMaterial><IfcMaterial><Name xsi:nil="true"/></IfcMaterial>',
      ),
    );
    expect(records).toEqual(["#1=IFCMATERIAL('');", '#2=IFCMATERIAL($);']);
  });
});

describe('ifcXML of IFC4', () => {
  it('keeps its header', async () => {
    expect((await convertXml(TWO_WALLS_XML)).model.header).toMatchObject({
      schemaIdentifier: 'IFC4',
      originatingSystem: "Bob's CAD",
      timestamp: '2024-05-06T07:08:09',
    });
  });

  it('relates a property set to every wall whose inverse attribute names it', async () => {
    const { model } = await convertXml(TWO_WALLS_XML);
    const [relationship] = model.listRecords('IfcRelDefinesByProperties');
    expect(relationship.getReferenceIds('RelatedObjects')).toEqual(model.listIds('IfcWall'));
  });

  it('relates each opening that is written in place to its wall', async () => {
    const opening =
      '<HasOpenings><RelatedOpeningElement xsi:type="ifc:IfcOpeningElement"/></HasOpenings>';
    const { records } = await convertXml(createIfc4Xml(`<IfcWall>${opening}${opening}</IfcWall>`));
    expect(records.filter((record) => record.includes('VOIDS'))).toEqual([
      '#2=IFCRELVOIDSELEMENT($,$,$,$,#1,#3);',
      '#4=IFCRELVOIDSELEMENT($,$,$,$,#1,#5);',
    ]);
  });

  it.each([
    ['<IfcSIUnit UnitType="lengthunit" Name="metre"/>', 'IFCSIUNIT(*,.LENGTHUNIT.,$,.METRE.)'],
    ['<IfcCartesianPointList2D CoordList="0 1 2 3"/>', 'IFCCARTESIANPOINTLIST2D(((0,1),(2,3)))'],
    ['<IfcCartesianPoint Coordinates="0,24 1,250 1);"/>', 'IFCCARTESIANPOINT((0.24,NAN,NAN))'],
    [
      '<IfcIndexedPolyCurve SelfIntersect="false"><Segments><IfcArcIndex-wrapper>1 2 3</IfcArcIndex-wrapper></Segments></IfcIndexedPolyCurve>',
      'IFCINDEXEDPOLYCURVE($,(IFCARCINDEX((1,2,3))),.F.)',
    ],
    [
      '<IfcMeasureWithUnit><ValueComponent xsi:type="IfcReal-wrapper">2</ValueComponent></IfcMeasureWithUnit>',
      'IFCMEASUREWITHUNIT(IFCREAL(2),$)',
    ],
  ])('writes %s as STEP', async (xml, expectedRecord) => {
    expect((await convertXml(createIfc4Xml(xml))).records).toEqual([`#1=${expectedRecord};`]);
  });

  it.each([
    ['sequences', '', '<Seq-x-wrapper>1 2</Seq-x-wrapper><Seq-x-wrapper>3 4</Seq-x-wrapper>'],
    ['positions', '', '<x pos="1 1">4</x><x pos="0 0">1</x><x pos="0 1">2</x><x pos="1 0">3</x>'],
    ['an array size', 'arraySize="2 2"', '<x>1</x><x>2</x><x>3</x><x>4</x>'],
  ])("separates a face's holes by %s", async (_, attributes, items) => {
    const { model } = await convertXml(
      createIfc4Xml(`<IfcIndexedPolygonalFaceWithVoids>
      <InnerCoordIndices ${attributes}>${items}</InnerCoordIndices></IfcIndexedPolygonalFaceWithVoids>`),
    );
    expect(JSON.stringify(requireRecord(model, 1).getValue('InnerCoordIndices'))).toBe(
      '[[1,2],[3,4]]',
    );
  });

  it("finds the rows of a surface's weights from its knots", async () => {
    const { records } = await convertXml(
      createIfc4Xml(
        '<IfcRationalBSplineSurfaceWithKnots WeightsData="1 2 3 4 5 6" VDegree="1" VMultiplicities="2 2"/>',
      ),
    );
    expect(records[0]).toContain('((1,2),(3,4),(5,6))');
  });

  it('keeps text as text', async () => {
    const { model } = await convertXml(createIfc4Xml(`<IfcWall Name="');&#10;#9=\\X\\E9 壁"/>`));
    expect(requireRecord(model, 1).getString('Name')).toBe("');\n#9=\\X\\E9 壁");
  });
});

describe('ifcXML with flaws', () => {
  it('keeps the wall that was open when the download stopped', async () => {
    const { model } = await convertXml(
      TWO_WALLS_XML.slice(0, TWO_WALLS_XML.indexOf('Coordinates')),
    );
    expect(model.listRecords('IfcWall').map((wall) => wall.getString('Name'))).toEqual([
      'Tür & wall',
    ]);
    expect(model.problems.map(({ kind }) => kind)).toEqual(['cutShort']);
  });

  it.each([
    ['missingRecords', '<IfcWall><ObjectPlacement ref="i404"/></IfcWall>'],
    ['unknownClasses', '<IfcVendorNote/>'],
    ['invalidNumbers', '<IfcCartesianPoint Coordinates="NaN 0"/>'],
    ['invalidText', '<IfcDoor Name="Tür"/>'],
  ])('reports %s', async (expectedKind, records) => {
    const { model } = await convertXml(Buffer.from(`<ifcXML>${records}</ifcXML>`, 'latin1'));
    expect(model.problems.map(({ kind }) => kind)).toEqual([expectedKind]);
  });

  it.each([
    ['<html><body/></html>', '<html>'],
    ['<ifcXML/>', 'no records'],
    ['<ifcXML>\n<IfcWall></IfcDoor></ifcXML>', 'Line 2'],
  ])('refuses %j and names the cause', async (xml, expectedCause) => {
    await expect(convertXml(xml)).rejects.toMatchObject({
      message: "This file isn't a readable IFC model.",
      detail: expect.stringContaining(expectedCause),
    });
  });
});
