import { describe, expect, it } from 'vitest';
import { MAX_MODEL_BYTES } from '../limits';
import { createUnreadableModelError, UNREADABLE_CAUSES } from '../step/unreadableModel';
import { selectModelEntries } from './archiveEntries';

function selectNames(names: string[], sizeBytes = 100) {
  const entries = names.map((name) => ({ name, sizeBytes, isEncrypted: false }));
  return selectModelEntries(entries).map((entry) => entry.name);
}

describe("choosing a zip's entries", () => {
  it('takes every IFC and ifcXML file, in any directory and letter case', () => {
    const names = ['job/', 'job/A.IFC', 'readme.txt', 'job\\b.ifcXML', 'texture.xml'];
    expect(selectNames(names)).toEqual(['job/A.IFC', 'job\\b.ifcXML']);
  });

  it('skips the metadata entries that macOS adds', () => {
    expect(selectNames(['__MACOSX/._a.ifc', 'a.ifc'])).toEqual(['a.ifc']);
  });

  it('tries one XML file when no name says IFC', () => {
    expect(selectNames(['readme.txt', 'house.xml', 'other.xml'])).toEqual(['house.xml']);
  });

  it('refuses a zip with no model', () => {
    expect(() => selectNames(['job/', 'notes.txt'])).toThrow(
      createUnreadableModelError('The zip holds no IFC model.'),
    );
  });

  it('refuses a model that unpacks to more than 2 GB', () => {
    expect(() => selectNames(['a.ifc'], MAX_MODEL_BYTES + 1)).toThrow(
      createUnreadableModelError(UNREADABLE_CAUSES.tooLarge),
    );
  });
});
