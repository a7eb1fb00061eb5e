import { describe, expect, it } from 'vitest';
import { getModelCopyPath } from './storagePaths';

describe("the path of a model's copy", () => {
  it('keeps an ordinary name in any script', () => {
    expect(getModelCopyPath('7', 'Bürohaus 図面.ifc')).toBe('models/7/Bürohaus 図面.ifc');
  });

  it.each(['../../user.db', '..', 'a/b\\c.ifc', '', '100%#?.ifc'])(
    "stays one plain file in the model's directory for the name %j",
    (name) => {
      expect(getModelCopyPath('7', name)).toMatch(/^models\/7\/[^./\\%#?][^/\\%#?]*$/);
    },
  );

  it('replaces square brackets, which expo-file-system rejects on Android', () => {
    expect(getModelCopyPath('7', 'Tower[1].ifc')).toBe('models/7/Tower_1_.ifc');
  });

  it('shortens a long name to fit a file system, and keeps its extension', () => {
    const fileName = getModelCopyPath('7', `${'🏠'.repeat(300)}.ifcxml`).split('/')[2];
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    expect(fileName).toMatch(/🏠\.ifcxml$/u);
  });
});
