import {
  openTestBuilding,
  type TestElement,
} from '../../../database/entities/testing/testBuilding';
import type { ModelFile } from '../../../database/library/modelFile';
import type { JobOptions } from '../../../services/engine/engineHost';
import { createTestServices } from '../../../services/testing/testServices';
import type { FileExport } from '../fileExport';

/** Opens a building on the real engine and SQLite. `runExport` gives the bytes of the file. */
export async function openExportableBuilding(elements: TestElement[]) {
  const services = await createTestServices();
  const { modelId, summary } = await openTestBuilding(elements, {
    databases: services.databases,
    modelId: '1',
  });
  const modelFile = { id: modelId, name: 'Depot.ifc', sizeBytes: 2000 } as ModelFile;

  const runExport = async ({ fileName, writeFile }: FileExport, options: JobOptions = {}) => {
    await writeFile(fileName, options);
    return Buffer.from(services.files.getBytes(fileName));
  };
  return { model: { services, modelFile, summary }, runExport };
}
