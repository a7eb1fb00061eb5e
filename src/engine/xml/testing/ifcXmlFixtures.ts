export function createIfc4Xml(records: string): string {
  return `\uFEFF<?xml version="1.0" encoding="utf-8"?>
<ifc:ifcXML xmlns:ifc="http://www.buildingsmart-tech.org/ifcXML/IFC4/Add2">
  <header><time_stamp>2024-05-06T07:08:09</time_stamp><originating_system>Bob's CAD</originating_system></header>
  ${records}
</ifc:ifcXML>`;
}

export function createIfc2x3Xml(records: string): string {
  return `<ex:iso_10303_28 xmlns:ex="urn:oid:1.0.10303.28.2.1.1" xmlns:ifc="http://www.iai-tech.org/ifcXML/IFC2x2/FINAL">
  <ex:iso_10303_28_header><ex:name>house</ex:name></ex:iso_10303_28_header>
  <uos xmlns="http://www.iai-tech.org/ifcXML/IFC2x3/FINAL">${records}</uos>
</ex:iso_10303_28>`;
}

/** Eight records: two walls that share a property set, one of them with a placement. */
export const TWO_WALLS_XML = createIfc4Xml(`
  <IfcWall Name="Tür &amp; wall"><!-- a <comment> -->
    <IsDefinedBy><IfcRelDefinesByProperties id="rel"><RelatingPropertyDefinition>
      <IfcPropertySet Name='Common'><HasProperties>
        <IfcPropertySingleValue pos="0" Name="Note">
          <NominalValue><IfcLabel-wrapper>a\r\n<![CDATA[<b>]]>&#233;</IfcLabel-wrapper></NominalValue>
        </IfcPropertySingleValue>
      </HasProperties></IfcPropertySet>
    </RelatingPropertyDefinition></IfcRelDefinesByProperties></IsDefinedBy>
    <ObjectPlacement xsi:type="IfcLocalPlacement"><RelativePlacement>
      <IfcAxis2Placement3D><Location Coordinates="0 1.5 3"/></IfcAxis2Placement3D>
    </RelativePlacement></ObjectPlacement>
  </IfcWall>
  <IfcWall><IsDefinedBy><IfcRelDefinesByProperties ref="rel" xsi:nil="true"/></IsDefinedBy></IfcWall>`);
