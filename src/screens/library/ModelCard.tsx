import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { LIBRARY_TEXT } from '../../constants/text/libraryText';
import type { ModelFile } from '../../database/library/modelFile';
import { useServices } from '../../services/servicesContext';
import { useIsImporting } from '../../store/progressStore';
import { showErrorNotice, showNotice } from '../../utils/showNotice';
import { ImportProgressBar } from './ImportProgressBar';
import { useLibraryStyles } from './libraryStyles';
import { ModelFacts } from './ModelFacts';
import { SwipeToRemove } from './SwipeToRemove';
import { useModelRemoval } from './useModelRemoval';

interface ModelCardProps {
  model: ModelFile;
  onOpen: () => void;
}

const IFC_MIME_TYPE = 'application/x-step';

export function ModelCard({ model, onOpen }: ModelCardProps): ReactElement {
  const { id, name, source, localPath } = model;
  const styles = useLibraryStyles();
  const { sharing } = useServices();
  const isImporting = useIsImporting(id);
  const { warning, requestRemoval, confirmRemoval, cancelRemoval } = useModelRemoval(model);

  async function shareModel(path: string): Promise<void> {
    const outcome = await sharing.shareFile(path, IFC_MIME_TYPE);
    if (outcome === 'unavailable') showNotice('warn', COMMON_TEXT.sharingUnavailable);
  }

  return (
    <>
      <SwipeToRemove onRemove={requestRemoval}>
        {(isSwiping) => (
          <Card
            title={name}
            onPress={isImporting ? undefined : () => !isSwiping && onOpen()}
            style={styles.stretch}
            actions={
              <>
                {source === 'scanned' && localPath !== null && (
                  <IconButton
                    icon="export-variant"
                    label={LIBRARY_TEXT.shareModel(name)}
                    onPress={() => shareModel(localPath).catch(showErrorNotice)}
                  />
                )}
                <IconButton
                  icon="trash-can-outline"
                  label={LIBRARY_TEXT.removeModel(name)}
                  onPress={() => !isSwiping && requestRemoval()}
                />
              </>
            }
            footer={isImporting ? <ImportProgressBar modelId={id} /> : undefined}
          >
            <ModelFacts model={model} isImporting={isImporting} />
          </Card>
        )}
      </SwipeToRemove>
      {warning !== null && (
        <ConfirmDialog
          title={LIBRARY_TEXT.removeTitle}
          message={warning}
          confirmLabel={COMMON_TEXT.remove}
          isDestructive
          onConfirm={confirmRemoval}
          onCancel={cancelRemoval}
        />
      )}
    </>
  );
}
