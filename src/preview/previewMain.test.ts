import { zipSync } from 'fflate';
import { runInNewContext } from 'node:vm';
import { beforeAll, describe, expect, it } from 'vitest';
import { bundleScript } from '../../scripts/build/bundleScript';
import type { renderPreview } from './renderPreview';

const XML_MODEL = `<ifcXML xmlns="http://www.buildingsmart-tech.org/ifcXML/IFC4/final">
  <IfcWall id="i1" GlobalId="a"/><IfcWall id="i2" GlobalId="b"/></ifcXML>`;

let renderBundledPreview: typeof renderPreview;

// A new context has no web or Node globals, like the extension's JavaScriptCore context.
beforeAll(async () => {
  const script = await bundleScript('src/preview/previewMain.ts', 'neutral');
  renderBundledPreview = runInNewContext(`${script}; renderPreview`);
});

function createStepFile(recordCount: number, author = 'Design team') {
  const records = Array.from(
    { length: recordCount },
    (_, index) => `#${index + 1}=IFCCARTESIANPOINT((0.,0.,0.));`,
  );
  return Buffer.from(`ISO-10303-21;HEADER;FILE_DESCRIPTION((''),'2;1');
FILE_NAME('Tower','2026-03-04T10:30:00',('${author}'),(''),'','Example CAD','');
FILE_SCHEMA(('IFC2X3'));ENDSEC;DATA;${records.join('\n')}ENDSEC;END-ISO-10303-21;`);
}

async function previewFile(content: Uint8Array) {
  const readLengths: number[] = [];
  const html = await renderBundledPreview('tower.ifc', content.length, (offset, target) => {
    readLengths.push(target.length);
    target.set(content.subarray(offset, offset + target.length));
  });
  const text = html.split('<body>')[1].replace(/(<[^>]+>|\s)+/g, ' ');
  return { text, readLengths };
}

describe('the system file preview', () => {
  it('shows the schema and the entity count', async () => {
    expect((await previewFile(createStepFile(1200))).text).toContain(
      'Schema IFC2X3 Entities 1,200',
    );
  });

  it('shows the file header', async () => {
    expect((await previewFile(createStepFile(1))).text).toContain(
      'Name Tower Created 4 Mar 2026, 10:30 Application Example CAD Author Design team',
    );
  });

  it('keeps header text as text', async () => {
    expect((await previewFile(createStepFile(1, 'Büro <b>'))).text).toContain('Büro &lt;b&gt;');
  });

  it('counts the model inside a zip', async () => {
    const zip = zipSync({ 'tower.ifc': createStepFile(1200) });
    expect((await previewFile(zip)).text).toContain('Entities 1,200');
  });

  it('counts an ifcXML model', async () => {
    expect((await previewFile(Buffer.from(XML_MODEL))).text).toContain('Schema IFC4 Entities 2');
  });

  it('reads a large model in chunks of at most 1 MiB', async () => {
    const { readLengths } = await previewFile(createStepFile(100_000));
    expect(Math.max(...readLengths)).toBeLessThanOrEqual(1024 * 1024);
  });

  it.each(['', 'Meeting notes'])('says that %j is not a model', async (content) => {
    expect((await previewFile(Buffer.from(content))).text).toContain('a readable IFC model.');
  });
});
