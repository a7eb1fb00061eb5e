import { compile } from 'xspattern';
import { memoizeByKey } from '../../memoize';
import type { Pattern } from './constraint';

/** xspattern unrolls counted repetitions, so `(a{9999}){9999}` would exhaust memory. */
const MAX_UNROLLED_LENGTH = 100_000;
const PATTERN_TOKEN = /\\.|\{\d+(?:,\d*)?\}|./gs;
const REDUNDANT_ESCAPE = /^\\[ !"#$%&',/:;<=>@_`~]$/;

/** Rewrites the Perl syntax that IDS editors let through: anchors, `(?:` and escapes like `\/`. */
function convertToXsdSyntax(source: string): string {
  const unanchoredSource = source.startsWith('^')
    ? source.slice(1).replace(/([^\\])\$$/, '$1')
    : source;
  return unanchoredSource.replace(/\\.|\(\?:/gs, (token) => {
    if (token === '(?:') return '(';
    return REDUNDANT_ESCAPE.test(token) ? token[1] : token;
  });
}

function estimateUnrolledLength(source: string): number {
  const groupStarts: number[] = [];
  let length = 0;
  let atomStart = 0;
  for (const [token] of source.matchAll(PATTERN_TOKEN)) {
    if (token.startsWith('{')) {
      const repeatCount = Math.max(1, ...token.slice(1, -1).split(',').map(Number));
      length += (length - atomStart) * (repeatCount - 1);
    } else {
      if (token === '(') groupStarts.push(length);
      atomStart = token === ')' ? (groupStarts.pop() ?? 0) : length;
      length++;
    }
    if (length > MAX_UNROLLED_LENGTH) break;
  }
  return length;
}

/** Throws when `source` is not a valid XSD pattern, or is too large to compile. */
export function compilePattern(source: string): Pattern {
  if (estimateUnrolledLength(source) > MAX_UNROLLED_LENGTH) {
    throw new RangeError(`source unrolls to more than ${MAX_UNROLLED_LENGTH} atoms`);
  }
  const matchesText = compile(convertToXsdSyntax(source.normalize()));
  return { source, matchesText: memoizeByKey((text) => matchesText(text.normalize())) };
}
