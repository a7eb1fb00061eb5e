import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from '../theme/tones';
import { describeError } from './describeError';

const DURATION_MS: Record<Tone, number> = { info: 3000, pass: 3000, warn: 7000, fail: 7000 };

export function showNotice(tone: Tone, message: string, detail?: string | null): void {
  Toast.show({
    type: tone,
    text1: message,
    text2: detail ?? undefined,
    visibilityTime: DURATION_MS[tone],
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorNotice(error: unknown): void {
  const { message, detail } = describeError(error);
  showNotice('fail', message, detail);
}
