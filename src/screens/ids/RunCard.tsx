import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card';
import { IDS_TEXT } from '../../constants/text/idsText';
import { deleteIdsRun, type IdsRun } from '../../database/ids/idsRunDao';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/servicesContext';
import { RemoveButton } from './RemoveButton';
import { RunSummary } from './RunSummary';

/** A run whose IDS file has been removed. */
export function RunCard({ run }: { run: IdsRun }): ReactElement {
  const { user } = useServices().databases;
  const navigation = useRootNavigation();
  return (
    <Card
      title={run.idsName}
      onPress={() => navigation.push('IdsRun', { runId: run.id })}
      actions={
        <RemoveButton
          label={IDS_TEXT.removeRun(run.idsName)}
          dialogTitle={IDS_TEXT.removeRunTitle}
          dialogMessage={IDS_TEXT.removeRunMessage(run.idsName)}
          onRemove={() => deleteIdsRun(user, run.id)}
        />
      }
    >
      <RunSummary run={run} />
    </Card>
  );
}
