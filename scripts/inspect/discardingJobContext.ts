import { NodeJobContext } from './nodeJobContext';

/** A timing ends when output is ready to send, so it leaves out the host's write to disk. */
export class DiscardingJobContext extends NodeJobContext {
  constructor(private readonly discardedPath: string) {
    super();
  }

  override async appendToFile(path: string, bytes: Uint8Array): Promise<void> {
    if (path !== this.discardedPath) await super.appendToFile(path, bytes);
  }
}
