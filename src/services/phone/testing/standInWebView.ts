import { runInNewContext } from 'node:vm';
import { Worker as NodeWorker } from 'node:worker_threads';
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';

type EventListener = (event: { data: unknown }) => void;

interface WebViewProps {
  ref: Ref<{ postMessage(text: string): void }>;
  source: { html: string };
  onMessage(event: { nativeEvent: { data: string } }): void;
}

const WORKER_SCOPE_SCRIPT = `
  const { parentPort } = require('node:worker_threads');
  globalThis.self = {
    postMessage: (message) => parentPort.postMessage(message),
    addEventListener: (_type, listener) => parentPort.on('message', (data) => listener({ data })),
  };`;

/** Runs the host page's scripts, with a Node thread as its Worker. */
function loadPage({ source, onMessage }: Omit<WebViewProps, 'ref'>) {
  const [engineJson, pageScript] = Array.from(
    source.html.matchAll(/<script[^>]*>([^]*?)<\/script>/g),
    (match) => match[1],
  );
  const thread = new NodeWorker(WORKER_SCOPE_SCRIPT + JSON.parse(engineJson), { eval: true });
  const listenersByType = new Map<string, EventListener>();
  runInNewContext(pageScript, {
    atob,
    btoa,
    Blob: class {},
    URL: { createObjectURL: () => 'blob:engine' },
    document: { getElementById: () => ({ textContent: engineJson }) },
    window: {
      addEventListener: (type: string, listener: EventListener) =>
        listenersByType.set(type, listener),
    },
    ReactNativeWebView: { postMessage: (data: string) => onMessage({ nativeEvent: { data } }) },
    Worker: class {
      postMessage(message: unknown) {
        thread.postMessage(message);
      }
      addEventListener(type: string, listener: EventListener) {
        thread.on(type, (data) => listener({ data }));
      }
    },
  });
  return {
    thread,
    dispatchEvent: (type: string, data?: string) => listenersByType.get(type)?.({ data }),
  };
}

export function WebView({ ref, ...props }: WebViewProps) {
  const initialProps = useRef(props);
  const pageRef = useRef<ReturnType<typeof loadPage>>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (text) => pageRef.current?.dispatchEvent('message', text),
  }));
  useEffect(() => {
    const page = loadPage(initialProps.current);
    pageRef.current = page;
    page.dispatchEvent('load');
    return () => void page.thread.terminate();
  }, []);
  return null;
}
