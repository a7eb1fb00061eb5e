import { describe, expect, it } from 'vitest';
import { splitIntoChunks } from '../testing/byteArbitraries';
import { createStepText } from '../testing/stepFixtures';
import { ModelCounter } from './modelCounter';
import { TWO_WALLS_XML } from './testing/ifcXmlFixtures';

describe('counting a model byte by byte', () => {
  it.each([
    ['STEP', `\uFEFF${createStepText("#1=IFCWALL('#3=');#2=IFCDOOR();")}`, 2],
    ['ifcXML', TWO_WALLS_XML, 8],
  ])('finds the schema and the entity count of %s', (_, text, recordCount) => {
    const counter = new ModelCounter();
    for (const chunk of splitIntoChunks(new TextEncoder().encode(text), [1])) counter.write(chunk);
    expect(counter.finish()).toMatchObject({ header: { schemaIdentifier: 'IFC4' }, recordCount });
  });
});
