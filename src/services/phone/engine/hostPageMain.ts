/** The script of the hidden web view. It converts between bridge text and worker messages. */
import type { HostMessage } from '../../../engine/worker/protocol';
import { decodeBase64, encodeBase64 } from '../../../engine/base64';
import { createScriptUrl, startBrowserWorker } from '../../engine/browserWorker';
import { decodeBridgeText, encodeBridgeText, type PageMessage } from './bridgeText';
import { ENGINE_SCRIPT_ELEMENT_ID } from './hostPageHtml';

declare const ReactNativeWebView: { postMessage(text: string): void };

function sendToApp(message: PageMessage): void {
  ReactNativeWebView.postMessage(encodeBridgeText(message));
}

const engineJson = document.getElementById(ENGINE_SCRIPT_ELEMENT_ID)?.textContent ?? '';
const worker = startBrowserWorker(createScriptUrl(JSON.parse(engineJson) as string), {
  onMessage: (message) =>
    sendToApp(
      message.type === 'write' ? { ...message, payload: encodeBase64(message.payload) } : message,
    ),
  onCrash: (error) => sendToApp({ type: 'crashed', message: error.message }),
});

function receiveFromApp(event: MessageEvent<string>): void {
  const message = decodeBridgeText<HostMessage<string>>(event.data);
  worker.sendMessage(
    message.type === 'bytes' ? { ...message, payload: decodeBase64(message.payload) } : message,
  );
}

// iOS dispatches on `window`, and Android on `document` without bubbling. Capture sees both.
window.addEventListener('message', receiveFromApp, { capture: true });
window.addEventListener('load', () => sendToApp({ type: 'loaded' }));
