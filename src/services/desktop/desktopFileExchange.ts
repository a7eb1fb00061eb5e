import type { ExternalFile, FileSharing, IncomingFiles } from '../fileExchange';
import { getFile } from './fileWorker';

/** The URL refers to the file on disk, so keeping it holds none of its bytes in memory. */
function toExternalFile(file: File): ExternalFile {
  return { name: file.name, uri: URL.createObjectURL(file), sizeBytes: file.size, blob: file };
}

export const desktopIncomingFiles: IncomingFiles = {
  subscribe(listener) {
    // The queue keeps the files that launched the app until it has a consumer.
    window.launchQueue?.setConsumer(({ files: handles }) => {
      Promise.all(handles.map((handle) => handle.getFile()))
        .then((files) => listener.onFiles(files.map(toExternalFile)))
        .catch(listener.onError);
    });

    const controller = new AbortController();
    const listenToFileDrag = (
      type: 'dragover' | 'dragleave' | 'drop',
      handleEvent: (event: DragEvent) => void,
    ): void =>
      window.addEventListener(
        type,
        (event) => {
          if (!event.dataTransfer?.types.includes('Files')) return;
          event.preventDefault();
          handleEvent(event);
        },
        { signal: controller.signal },
      );

    listenToFileDrag('dragover', () => listener.onDragChange(true));
    // `relatedTarget` is the element entered next, and null when the drag leaves the window.
    listenToFileDrag('dragleave', (event) => listener.onDragChange(event.relatedTarget !== null));
    listenToFileDrag('drop', (event) => {
      listener.onDragChange(false);
      listener.onFiles(Array.from(event.dataTransfer?.files ?? [], toExternalFile));
    });
    return () => controller.abort();
  },
};

export const desktopSharing: FileSharing = {
  async shareFile(path, mimeType) {
    const file = await getFile(path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([file], { type: mimeType }));
    link.download = file.name;
    link.click();
    return 'shared';
  },
};
