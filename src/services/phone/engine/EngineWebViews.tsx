import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import engineBundle from '../../../../generated/engine.json';
import hostPageBundle from '../../../../generated/hostPage.json';
import { createHostPageHtml } from './hostPageHtml';
import { useWebViewWorkerStore } from './webViewWorkers';

const HOST_PAGE_SOURCE = { html: createHostPageHtml(hostPageBundle.script, engineBundle.script) };
const HOST_PAGE_URL = 'about:blank';
// The library sends a URL outside this list to the system browser, without asking the callback.
const ALL_ORIGINS = ['*'];

const styles = StyleSheet.create({
  // The system suspends a web view that is hidden or has no size. The app's screens cover this one.
  container: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, pointerEvents: 'none' },
});

/** Android unmounts the tree when it destroys the activity, while the jobs' promises live on. */
function reportUnmountToWorkers(): void {
  useWebViewWorkerStore.getState().workers.forEach(({ relay }) => relay.reportUnmount());
}

/** Hosts the engine's workers, which need the JIT compiler and WebAssembly that Hermes lacks. */
export function EngineWebViews(): ReactNode {
  const workers = useWebViewWorkerStore((state) => state.workers);
  useEffect(() => reportUnmountToWorkers, []);
  return workers.map(({ key, webViewRef, relay }) => (
    <View key={key} style={styles.container} aria-hidden>
      <WebView
        ref={webViewRef}
        source={HOST_PAGE_SOURCE}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={(request) => request.url === HOST_PAGE_URL}
        onMessage={(event) => relay.receiveText(event.nativeEvent.data)}
        onError={(event) => relay.reportFailure(event.nativeEvent.description)}
        onContentProcessDidTerminate={() => relay.reportProcessEnd()}
        onRenderProcessGone={() => relay.reportProcessEnd()}
        fraudulentWebsiteWarningEnabled={false}
      />
    </View>
  ));
}
