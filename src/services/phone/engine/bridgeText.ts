import type { HostMessage, WorkerMessage } from '../../../engine/worker/protocol';

export type PageMessage =
  WorkerMessage<string> | { type: 'loaded' } | { type: 'crashed'; message: string };

type BridgeMessage = PageMessage | HostMessage<string>;

/**
 * A message crosses the web view's bridge as one line of JSON and then its payload, so the React
 * Native thread never parses or escapes bulk data. Neither base64 nor JSON holds a NUL, at which
 * iOS cuts a message.
 */
export function encodeBridgeText(message: BridgeMessage): string {
  if (!('payload' in message)) return JSON.stringify(message);
  const { payload, ...header } = message;
  return `${JSON.stringify(header)}\n${payload}`;
}

export function decodeBridgeText<Message extends BridgeMessage>(text: string): Message {
  const headerEnd = text.indexOf('\n');
  if (headerEnd < 0) return JSON.parse(text) as Message;
  const header = JSON.parse(text.slice(0, headerEnd)) as Message;
  return { ...header, payload: text.slice(headerEnd + 1) };
}
