import { showLibrary, showReadyModel } from '../../navigation/modelNavigation';
import type { ExternalFile } from '../../services/fileExchange';
import { loadSampleFile } from '../../services/sampleFiles';
import { useServices } from '../../services/servicesContext';
import { importModels, openModel } from '../../store/library/libraryActions';
import { showErrorNotice } from '../../utils/showNotice';

export type ModelSource = 'file' | 'house' | 'houseRevisionB';

interface ModelOpening {
  /** A dialog closes in `onChosen`: iOS cannot present the picker while it dismisses a dialog. */
  addModel: (source: ModelSource, onChosen?: () => void) => void;
  openEntry: (modelId: string) => void;
}

/** A failure to parse lands on the Library entry. Any other failure shows as a notice. */
export function useModelOpening(): ModelOpening {
  const services = useServices();

  async function chooseFiles(source: ModelSource): Promise<ExternalFile[]> {
    return source === 'file'
      ? services.filePicker.pickFiles('model')
      : [await loadSampleFile(source)];
  }

  async function addModel(source: ModelSource, onChosen?: () => void): Promise<void> {
    const files = await chooseFiles(source).finally(() => onChosen?.());
    if (files.length === 0) return;
    showLibrary();
    const modelId = await importModels(services, files);
    if (modelId !== null) showReadyModel(modelId);
  }

  async function openEntry(modelId: string): Promise<void> {
    const isReady = await openModel(services, modelId);
    if (isReady) showReadyModel(modelId);
  }

  return {
    addModel: (source, onChosen) => void addModel(source, onChosen).catch(showErrorNotice),
    openEntry: (modelId) => void openEntry(modelId).catch(showErrorNotice),
  };
}
