import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseModel } from '../../step/loadModel';
import {
  chunkLengthsArbitrary,
  createMutationArbitrary,
  PROPERTY_TEST_OPTIONS,
  splitIntoChunks,
} from '../../testing/byteArbitraries';
import { takeModelSnapshot } from '../../testing/modelSnapshot';
import { TWO_WALLS_XML } from '../testing/ifcXmlFixtures';
import { IfcXmlReader } from './ifcXmlReader';
import { StepTextSink } from './stepTextSink';

const TOKENS = [
  ...'<>/&"\'= ',
  '<!--',
  '<![CDATA[',
  '<!DOCTYPE a[',
  '<IfcWall/>',
  '<Name>a</Name>',
  ' ref="rel"',
  ' id="rel"',
  ' pos="0 1"',
];

function convertChunks(chunks: Uint8Array[]) {
  const sink = new StepTextSink();
  const reader = new IfcXmlReader(sink);
  for (const chunk of chunks) reader.write(chunk);
  sink.finishRecords(reader.finish().isComplete);
  return parseModel(sink.takeBytes());
}

function expectSameResultInChunks(bytes: Uint8Array, chunkLengths: number[]) {
  expect(takeModelSnapshot(() => convertChunks(splitIntoChunks(bytes, chunkLengths)))).toEqual(
    takeModelSnapshot(() => convertChunks([bytes])),
  );
}

describe('an ifcXML file', () => {
  it('reads the same wherever its chunks end', () => {
    const bytesArbitrary = fc.constant(new TextEncoder().encode(TWO_WALLS_XML));
    fc.assert(
      fc.property(bytesArbitrary, chunkLengthsArbitrary, expectSameResultInChunks),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('gives a model or a cause after any mutation, wherever its chunks end', () => {
    const bytesArbitrary = createMutationArbitrary(TWO_WALLS_XML, TOKENS);
    fc.assert(
      fc.property(bytesArbitrary, chunkLengthsArbitrary, expectSameResultInChunks),
      PROPERTY_TEST_OPTIONS,
    );
  });
});
