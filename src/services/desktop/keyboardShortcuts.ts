import { findShortcut, runShortcut } from '../../utils/shortcuts';

function handleKeyDown(event: KeyboardEvent): void {
  if (event.repeat || event.altKey || event.isComposing) return;
  // An open dialog has the keyboard to itself, and closes on Escape.
  if (document.querySelector('[aria-modal="true"]')) return;

  const { key, target } = event;
  const isTyping = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  if (isTyping && key === 'Escape') target.blur();

  const shortcut = findShortcut({ key, hasCommandKey: event.ctrlKey || event.metaKey, isTyping });
  if (shortcut !== null && runShortcut(shortcut)) event.preventDefault();
}

export function listenForShortcuts(): void {
  // In the capture phase, since react-native-web's TextInput stops key events from bubbling.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}
