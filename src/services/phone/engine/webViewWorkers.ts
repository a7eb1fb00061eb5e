import { createRef, type RefObject } from 'react';
import type { WebView } from 'react-native-webview';
import { create } from 'zustand';
import type { WorkerConnection, WorkerListener } from '../../engine/enginePlatform';
import { PageRelay } from './pageRelay';

interface WebViewWorker {
  key: number;
  webViewRef: RefObject<WebView | null>;
  relay: PageRelay;
}

/** `EngineWebViews` mounts one web view for each of these. */
export const useWebViewWorkerStore = create<{ workers: WebViewWorker[] }>(() => ({ workers: [] }));

let nextKey = 0;

/** Each worker gets a new web view: WebKit stops running WebAssembly only when its view goes. */
export function startWebViewWorker(listener: WorkerListener<string>): WorkerConnection<string> {
  const webViewRef = createRef<WebView>();
  const relay = new PageRelay((text) => webViewRef.current?.postMessage(text), listener);
  const worker = { key: nextKey++, webViewRef, relay };
  useWebViewWorkerStore.setState(({ workers }) => ({ workers: [...workers, worker] }));
  return {
    sendMessage: (message) => relay.sendMessage(message),
    terminate: () =>
      useWebViewWorkerStore.setState(({ workers }) => ({
        workers: workers.filter((other) => other !== worker),
      })),
  };
}
