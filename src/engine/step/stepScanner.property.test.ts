import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  chunkLengthsArbitrary,
  createMutationArbitrary,
  PROPERTY_TEST_OPTIONS,
  splitIntoChunks,
} from '../testing/byteArbitraries';
import { takeModelSnapshot } from '../testing/modelSnapshot';
import { createStepText } from '../testing/stepFixtures';
import { parseModel } from './loadModel';
import { ModelBuilder } from './modelBuilder';
import { StepScanner } from './stepScanner';

const STEP_TEXT = `\uFEFF${createStepText([
  '#1=IFCCARTESIANPOINT((0.,-1.5E-3,2.0000000000000004));',
  "#2= IFCAXIS2PLACEMENT3D(#1,$,$); /* #9=IFCWALL(); it's a comment */",
  '#3 = IfcLocalPlacement( $ , /* inside */ #2 ) ;',
  String.raw`#4=IFCWALL('guid',$,'8'' wall; (a) \S\' Tür','C:\\',$,#3,#77,'\X2\00E9\X0\',.SHEAR.);`,
  "#5=IFCPROPERTYSINGLEVALUE('IsExternal',*,IFCBOOLEAN(.T.),$);",
  '#7000000006=IFCCARTESIANPOINTLIST3D(((1.,2.,3.),(1.#INF,5.,6.)));',
  '#8=IFCBLOBTEXTURE(.T.,.F.,$,$,(),\'PNG\',"0FF");',
])}`;
const TOKENS = [...'\'"#=(),;.\\$ \n-E9', '/*', '*/', '\\S\\', '#4=', 'ENDSEC;'];

function parseChunks(bytes: Uint8Array, chunkLengths: number[]) {
  const builder = new ModelBuilder(bytes.length);
  const scanner = new StepScanner(builder);
  for (const chunk of splitIntoChunks(bytes, chunkLengths)) scanner.write(chunk);
  return builder.buildModel(scanner.finish());
}

function expectSameResultInChunks(bytes: Uint8Array, chunkLengths: number[]) {
  expect(takeModelSnapshot(() => parseChunks(bytes, chunkLengths))).toEqual(
    takeModelSnapshot(() => parseModel(bytes)),
  );
}

describe('a STEP file', () => {
  it('reads the same wherever its chunks end', () => {
    const bytesArbitrary = fc.constant(new TextEncoder().encode(STEP_TEXT));
    fc.assert(
      fc.property(bytesArbitrary, chunkLengthsArbitrary, expectSameResultInChunks),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('gives a model or a cause after any mutation, wherever its chunks end', () => {
    const bytesArbitrary = createMutationArbitrary(STEP_TEXT, TOKENS);
    fc.assert(
      fc.property(bytesArbitrary, chunkLengthsArbitrary, expectSameResultInChunks),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('reads the same when a comment keeps a record off the fast path', () => {
    const [before, after] = createStepText(['#1=IFCWALL();', '@', '#3=IFCWALL();']).split('@');
    const parseWith = (prefix: string, parameters: Uint8Array) =>
      takeModelSnapshot(() =>
        parseModel(
          new Uint8Array(
            Buffer.concat([Buffer.from(before + prefix), parameters, Buffer.from(after)]),
          ),
        ),
      );
    const parametersArbitrary = createMutationArbitrary(
      "('a''b',(#1,#9),IFCREAL(-1.E-05),.T.,$);",
      TOKENS,
    );
    fc.assert(
      fc.property(parametersArbitrary, (parameters) => {
        expect(parseWith('#2=IFCWALL', parameters)).toEqual(
          parseWith('#2=/**/IFCWALL', parameters),
        );
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});
