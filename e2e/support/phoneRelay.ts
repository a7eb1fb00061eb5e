import type { BrowserContext, Page } from '@playwright/test';
import engineBundle from '../../generated/engine.json';
import hostPageBundle from '../../generated/hostPage.json';
import type {
  EnginePlatform,
  WorkerConnection,
  WorkerListener,
} from '../../src/services/engine/enginePlatform';
import { createHostPageHtml } from '../../src/services/phone/engine/hostPageHtml';
import { PageRelay } from '../../src/services/phone/engine/pageRelay';
import { MemoryFileStorage } from '../../src/services/testing/memoryFileStorage';

/**
 * The phone's host page and relay, with a Chromium page where the web view is. Pass it to
 * `createEngineHost`.
 */
export class ChromiumPhonePlatform implements EnginePlatform<string> {
  readonly files = new MemoryFileStorage();
  /** What has crossed the bridge. `fileBytesRead` is before base64. */
  readonly traffic = { messageCount: 0, bytesToPage: 0, bytesFromPage: 0, fileBytesRead: 0 };
  readonly pages: Promise<Page>[] = [];

  /** react-native-webview dispatches messages on `window` on iOS, and on `document` on Android. */
  constructor(
    private readonly context: BrowserContext,
    private readonly eventTarget: 'window' | 'document' = 'window',
  ) {}

  startWorker(listener: WorkerListener<string>): WorkerConnection<string> {
    const pagePromise = this.context.newPage();
    this.pages.push(pagePromise);
    const runOnPage = (action: (page: Page) => Promise<unknown>): void => {
      pagePromise.then(action).catch((error: Error) => relay.reportFailure(error.message));
    };
    const relay = new PageRelay(
      (text) => runOnPage((page) => this.postToPage(page, text)),
      listener,
    );
    runOnPage((page) => this.loadHostPage(page, relay));
    return {
      sendMessage: (message) => relay.sendMessage(message),
      terminate: () => runOnPage((page) => page.close()),
    };
  }

  async readRange(path: string, offset: number, length: number) {
    const bytes = await this.files.readRange(path, offset, length);
    this.traffic.fileBytesRead += bytes.length;
    return Buffer.from(bytes).toString('base64');
  }

  writeRange(path: string, offset: number, base64: string) {
    return this.files.writeRange(path, offset, Buffer.from(base64, 'base64'));
  }

  hasFreeSpace(sizeBytes: number) {
    return this.files.hasFreeSpace(sizeBytes);
  }

  private async loadHostPage(page: Page, relay: PageRelay) {
    page.on('crash', () => relay.reportProcessEnd());
    await page.exposeFunction('postToApp', (text: string) => {
      this.traffic.messageCount++;
      this.traffic.bytesFromPage += Buffer.byteLength(text);
      // iOS cuts a message at its first NUL.
      relay.receiveText(text.split('\0')[0]);
    });
    await page.evaluate(
      'window.ReactNativeWebView = { postMessage: (text) => void postToApp(text) }',
    );
    await page.setContent(createHostPageHtml(hostPageBundle.script, engineBundle.script));
  }

  private postToPage(page: Page, text: string) {
    this.traffic.messageCount++;
    this.traffic.bytesToPage += Buffer.byteLength(text);
    return page.evaluate(
      ([target, data]) => globalThis[target].dispatchEvent(new MessageEvent('message', { data })),
      [this.eventTarget, text] as const,
    );
  }
}
