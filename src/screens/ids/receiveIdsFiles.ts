import { IDS_TEXT } from '../../constants/text/idsText';
import { showOpenModelScreen } from '../../navigation/modelNavigation';
import type { AppServices } from '../../services/appServices';
import { importIdsFile } from '../../store/ids/idsFileActions';
import { takeIncomingDocuments } from '../../store/incomingDocumentStore';
import { describeError } from '../../utils/describeError';
import { showNotice } from '../../utils/showNotice';
import { refreshIdsFilesAndRuns } from './idsQueries';

/** Keeps the IDS files that the system has sent, whether or not a model is open. */
export async function receiveIdsFiles(services: AppServices): Promise<void> {
  for (const source of takeIncomingDocuments('ids')) {
    try {
      await importIdsFile(services, source);
      await refreshIdsFilesAndRuns();
      const advice = showOpenModelScreen('Ids')
        ? IDS_TEXT.fileKeptRunNow
        : IDS_TEXT.fileKeptOpenModel;
      showNotice('pass', IDS_TEXT.fileKept(source.name), advice);
    } catch (error) {
      const { message, detail } = describeError(error);
      showNotice('fail', message, IDS_TEXT.refusedFile(source.name, detail));
    }
  }
}
