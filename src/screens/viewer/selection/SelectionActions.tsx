import type { ReactElement } from 'react';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { ToolButton } from '../ToolButton';
import { frameSelection, hideSelection, isolateSelection } from '../viewerCommands';
import { useViewer } from '../viewerContext';

export interface SelectedEntity {
  modelId: string;
  entityId: number;
}

const TEXT = VIEWER_TEXT.selection;

export function SelectionActions({ modelId, entityId }: SelectedEntity): ReactElement {
  const navigation = useRootNavigation();
  const viewer = useViewer();
  return (
    <>
      <ToolButton
        icon="text-box-outline"
        label={TEXT.details}
        onPress={() => navigation.push('ElementDetail', { modelId, entityId })}
      />
      <ToolButton
        icon="image-filter-center-focus"
        label={TEXT.zoom}
        onPress={() => frameSelection(viewer)}
      />
      <ToolButton icon="eye-off-outline" label={TEXT.hide} onPress={() => hideSelection(viewer)} />
      <ToolButton icon="selection" label={TEXT.isolate} onPress={() => isolateSelection(viewer)} />
    </>
  );
}
