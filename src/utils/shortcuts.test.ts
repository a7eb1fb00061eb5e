import { expect, it, onTestFinished } from 'vitest';
import { findShortcut, registerShortcut, runShortcut } from './shortcuts';

it('a digit typed into a field does not switch tabs', () => {
  expect(findShortcut({ key: '2', hasCommandKey: false, isTyping: true })).toBeNull();
});

it('Ctrl+O opens a file even from a field', () => {
  expect(findShortcut({ key: 'o', hasCommandKey: true, isTyping: true })).toBe('open');
});

it("a tool takes Escape before its screen's fallback, whichever registered first", () => {
  const calls: string[] = [];
  onTestFinished(
    registerShortcut({ shortcut: 'back', isFallback: false, handler: () => calls.push('tool') }),
  );
  onTestFinished(
    registerShortcut({ shortcut: 'back', isFallback: true, handler: () => calls.push('screen') }),
  );
  runShortcut('back');
  expect(calls).toEqual(['tool']);
});

it('a shortcut whose handler is removed is left to the browser', () => {
  const unregister = registerShortcut({ shortcut: 'search', isFallback: false, handler: () => {} });
  unregister();
  expect(runShortcut('search')).toBe(false);
});
