import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { IdsRun } from '../../database/ids/idsRunDao';
import { useModelFile } from '../../store/libraryStore';
import { useIdsRun } from './idsQueries';

interface RunFrameProps {
  runId: string;
  title: string;
  renderActions?: (run: IdsRun) => ReactNode;
  children: (run: IdsRun) => ReactNode;
}

/** The frame of a screen that shows a stored run. */
export function RunFrame({ runId, title, renderActions, children }: RunFrameProps): ReactElement {
  const runQuery = useIdsRun(runId);
  const modelName = useModelFile(runQuery.data?.modelId ?? '')?.name;
  return (
    <ScreenFrame
      title={title}
      subtitle={modelName}
      actions={runQuery.data && renderActions?.(runQuery.data)}
    >
      <QueryState query={runQuery}>
        {(run) =>
          run ? children(run) : <EmptyState icon="file-hidden" message={IDS_TEXT.runMissing} />
        }
      </QueryState>
    </ScreenFrame>
  );
}
