import type { HostMessage } from '../../../engine/worker/protocol';
import { EngineOutOfMemoryError, JobCancelledError } from '../../engine/engineHost';
import type { WorkerListener } from '../../engine/enginePlatform';
import { decodeBridgeText, encodeBridgeText, type PageMessage } from './bridgeText';

/** The React Native side of the bridge to one host page. */
export class PageRelay {
  /** Null once the page has loaded. A message posted before then would be lost. */
  private unsentTexts: string[] | null = [];

  constructor(
    private readonly postToPage: (text: string) => void,
    private readonly listener: WorkerListener<string>,
  ) {}

  sendMessage(message: HostMessage<string>): void {
    const text = encodeBridgeText(message);
    if (this.unsentTexts) this.unsentTexts.push(text);
    else this.postToPage(text);
  }

  receiveText(text: string): void {
    const message = decodeBridgeText<PageMessage>(text);
    if (message.type === 'loaded') {
      this.unsentTexts?.forEach((unsentText) => this.postToPage(unsentText));
      this.unsentTexts = null;
    } else if (message.type === 'crashed') {
      this.reportFailure(message.message);
    } else {
      this.listener.onMessage(message);
    }
  }

  reportFailure(description: string): void {
    this.listener.onCrash(new Error(description));
  }

  reportUnmount(): void {
    this.listener.onCrash(new JobCancelledError());
  }

  /** The system ends a web view's process when it uses too much memory. */
  reportProcessEnd(): void {
    this.listener.onCrash(new EngineOutOfMemoryError("The engine web view's process ended."));
  }
}
