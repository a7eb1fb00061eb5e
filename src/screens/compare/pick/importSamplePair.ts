import type { ModelPair } from '../../../database/compare/comparison';
import type { AppServices } from '../../../services/appServices';
import { JobCancelledError } from '../../../services/engine/engineHost';
import { loadSampleFile } from '../../../services/sampleFiles';
import { useLibraryStore } from '../../../store/libraryStore';
import { importFiles } from './importFiles';

async function ensureSample(
  services: AppServices,
  sampleName: 'house' | 'houseRevisionB',
): Promise<string> {
  const file = await loadSampleFile(sampleName);
  const { models } = useLibraryStore.getState();
  const entry = models.find(({ name, localPath }) => name === file.name && localPath !== null);
  const [modelId] = entry ? [entry.id] : await importFiles(services, [file]);
  if (!modelId) throw new JobCancelledError();
  return modelId;
}

/** Adds whichever revisions of the sample house the Library lacks. */
export async function importSamplePair(services: AppServices): Promise<ModelPair> {
  return {
    A: await ensureSample(services, 'house'),
    B: await ensureSample(services, 'houseRevisionB'),
  };
}
