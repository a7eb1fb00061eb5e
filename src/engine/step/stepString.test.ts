import { describe, expect, it } from 'vitest';
import { createModel, requireRecord } from '../testing/stepFixtures';

describe("a material's name", () => {
  it.each([
    ['a doubled apostrophe', "8'' wall", "8' wall"],
    ['punctuation of STEP', 'a; (b) /* c */ #1=', 'a; (b) /* c */ #1='],
    ['a doubled backslash', 'a\\\\b', 'a\\b'],
    ['an escaped backslash before an escape letter', '\\\\X\\\\E9', '\\X\\E9'],
    ['an escaped backslash and S at the end', 'C:\\\\S\\\\', 'C:\\S\\'],
    ['unknown escapes', 'C:\\jobs\\new', 'C:\\jobs\\new'],
    ['an 8-bit escape', 'B\\X\\E9ton', 'Béton'],
    ['a 16-bit escape', '\\X2\\58995899\\X0\\S\\X2\\67F1\\X0\\', '墙墙S柱'],
    ['a surrogate pair', '\\X2\\D83CDFE0\\X0\\', '🏠'],
    ['a 32-bit escape', '\\X4\\0001F3E0\\X0\\', '🏠'],
    ['leftover digits and a byte-order mark', '\\X2\\FEFF00E900\\X0\\', 'é'],
    ['shifted characters', 'P\\S\\D\\S\\DTY', 'PÄÄTY'],
    ['a shifted backslash', 'T\\S\\\\R', 'TÜR'],
    ['another ISO 8859 part', '\\PE\\\\S\\A', 'С'],
    ['a shifted lone apostrophe', "\\S\\', 5", '§, 5'],
    ['a shifted lone apostrophe at the end', "5 \\S\\'", '5 §'],
    ['a shifted doubled apostrophe', "\\S\\'' 5", '§ 5'],
    ['a shifted apostrophe after a directive', "\\PA\\\\S\\', 5", '§, 5'],
    ['UTF-8', 'Стена 壁', 'Стена 壁'],
    ['a line break inside an escape', 'B\\X2\\00\r\nE9\\X0\\ton', 'Béton'],
  ])('may hold %s', (_, content, expectedName) => {
    const model = createModel(`#1=IFCMATERIAL('${content}','Next',$);`);
    expect(requireRecord(model, 1).getValues()).toEqual([expectedName, 'Next', null]);
    expect(model.problems).toEqual([]);
  });
});
