import { describe, expect, it } from 'vitest';
import { MAX_NESTING_DEPTH } from '../limits';
import { escapeXml } from './escapeXml';
import { findChild, findChildren, parseXmlTree } from './xmlTree';

function parseText(text: string) {
  return parseXmlTree(new TextEncoder().encode(text));
}

describe('an XML document', () => {
  it('gives each element its line', () => {
    const root = parseText('\uFEFF<?xml version="1.0"?>\r\n<!-- <b>\n -->\n<a><b/>\n\n<b\n/></a>');
    expect(findChildren(root, 'b').map(({ line }) => line)).toEqual([4, 6]);
  });

  it('resolves prefixed and default namespaces', () => {
    const root = parseText('<a xmlns="urn:one" xmlns:x="urn:two"><x:b/><c/></a>');
    expect([findChild(root, 'b')?.namespace, findChild(root, 'c')?.namespace]).toEqual([
      'urn:two',
      'urn:one',
    ]);
  });

  it('joins text, entities and CDATA', () => {
    expect(parseText('<a>&lt;&#233;&#x1F3E0;&amp;lt;<![CDATA[<b>&amp;]]></a>').text).toBe(
      '<é🏠&lt;<b>&amp;',
    );
  });

  it('reads attributes in either kind of quote', () => {
    expect({ ...parseText(`<a b = '">' c="1\n2"/>`).attributes }).toEqual({ b: '">', c: '1 2' });
  });

  it('gives back escaped text, without the characters that XML forbids', () => {
    const text = `<b> & "c" 'd'\r\n\t🏠`;
    const escapedText = escapeXml(`${text}\u0000\uD800`);
    const root = parseText(`<a b="${escapedText}">${escapedText}</a>`);
    expect([root.attributes.b, root.text]).toEqual([text, text]);
  });

  it.each([
    ['a mismatched tag', '<a>\n<b>\n</a>', 3, 'close <b>'],
    ['a missing end tag', '<a>\n<b/>', 2, 'before <a> is closed'],
    ['a bare ampersand', '<a>\nA & B</a>', 2, '&amp;'],
    ['an unquoted attribute', '<a\nb=1/>', 2, 'no quoted value'],
    ['an unclosed quote', '<a b="1>\n<c d="2"/></a>', 1, 'closing quote'],
    ['a repeated attribute', '<a b="1" b="2"/>', 1, 'twice'],
    ['two roots', '<a/>\n<a/>', 2, 'second root'],
    ['plain text', '\nNotes', 2, 'outside the root'],
    ['no content', '', 1, 'no XML element'],
    ['an entity from a DTD', '<!DOCTYPE a [<!ENTITY e "x">]>\n<a>&e;</a>', 2, '&e;'],
    ['nesting past the limit', '<a>'.repeat(MAX_NESTING_DEPTH + 1), 1, 'nested'],
  ])('with %s is refused with its line and reason', (_, text, line, reason) => {
    expect(() => parseText(text)).toThrow(
      expect.objectContaining({ line, reason: expect.stringContaining(reason) }),
    );
  });
});
