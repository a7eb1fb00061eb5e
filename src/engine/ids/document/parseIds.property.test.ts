import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createRoot } from '../../model/testing/recordLines';
import {
  chunkLengthsArbitrary,
  createMutationArbitrary,
  PROPERTY_TEST_OPTIONS,
  splitIntoChunks,
} from '../../testing/byteArbitraries';
import { createModel } from '../../testing/stepFixtures';
import { UserFacingError } from '../../userFacingError';
import { XmlTokenizer } from '../../xml/xmlTokenizer';
import { checkSpecification } from '../checkSpecification';
import { LazyModelView } from '../view/lazyModelView';
import { parseIds } from './parseIds';

const IDS_TEXT = readFileSync('src/assets/samples/sample-requirements.ids', 'utf8').replace(
  'Uniclass 2015<',
  'Tür &amp; 壁<![CDATA[ <1> ]]><!-- note --><',
);
const TOKENS = [
  '<',
  '>',
  '"',
  '&',
  '(',
  '\\',
  '{99999999}',
  '<material/>',
  '<value/>',
  '<other/>',
  ' maxOccurs="0" ',
];

/** Writes the tokens out again, so that text split over several events compares equal. */
function tokenizeChunks(chunks: Uint8Array[]) {
  const tokens: string[] = [];
  const tokenizer: XmlTokenizer = new XmlTokenizer({
    openElement: (name, attributes) =>
      tokens.push(
        JSON.stringify([tokenizer.getLine(), name.local, attributes.map(({ value }) => value)]),
      ),
    closeElement: () => tokens.push('</>'),
    acceptsText: () => true,
    addText: (text) => tokens.push(text),
  });
  chunks.forEach((chunk) => tokenizer.write(chunk));
  tokenizer.finish();
  return tokens.join('');
}

it('gives an IDS the same tokens and lines at any chunk boundary', () => {
  const bytes = new TextEncoder().encode(IDS_TEXT);
  const expected = tokenizeChunks([bytes]);
  const property = fc.property(chunkLengthsArbitrary, (chunkLengths) => {
    expect(tokenizeChunks(splitIntoChunks(bytes, chunkLengths))).toBe(expected);
  });
  fc.assert(property, PROPERTY_TEST_OPTIONS);
});

it('gives a verdict, or a line and a reason, for any mutation of an IDS', () => {
  const model = createModel([createRoot(10, 'IFCWALL', 'Wall'), createRoot(11, 'IFCDOOR', 'Door')]);
  const describeRun = (bytes: Uint8Array) => {
    try {
      const { specifications } = parseIds(bytes);
      return specifications
        .map((item) => checkSpecification(item, model, new LazyModelView(model)).result.state)
        .join();
    } catch (error) {
      if (error instanceof UserFacingError) return error.detail;
      throw error;
    }
  };
  const property = fc.property(createMutationArbitrary(IDS_TEXT, TOKENS), (bytes) => {
    expect(describeRun(bytes)).toMatch(/^(pass|fail|skipped|Line \d+: .)/);
  });
  fc.assert(property, PROPERTY_TEST_OPTIONS);
});
