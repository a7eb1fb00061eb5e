import { Asset } from 'expo-asset';
import houseRevisionB from '../assets/samples/sample-house-revision-b.ifc';
import house from '../assets/samples/sample-house.ifc';
import requirements from '../assets/samples/sample-requirements.ids';
import type { ExternalFile } from './fileExchange';

const SAMPLES = {
  house: { name: 'Sample house.ifc', assetModule: house },
  houseRevisionB: { name: 'Sample house, revision B.ifc', assetModule: houseRevisionB },
  requirements: { name: 'Sample requirements.ids', assetModule: requirements },
};

export async function loadSampleFile(sampleName: keyof typeof SAMPLES): Promise<ExternalFile> {
  const { name, assetModule } = SAMPLES[sampleName];
  // In a release build, this copies the file out of the app's package. It uses no network.
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return { name, uri: asset.localUri ?? asset.uri, sizeBytes: null };
}
