import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SegmentedSwitch } from '../../../components/common/SegmentedSwitch';
import { OptionsDialog } from '../../../components/dialogs/OptionsDialog';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { listColorProperties, type Grouping } from '../../../database/viewer/shapeGroupDao';
import { useServices } from '../../../services/servicesContext';
import { GroupList } from '../layers/GroupList';
import { ListArea } from '../layers/ListArea';
import { ToolPanel } from '../ToolPanel';
import { useViewer, useViewerState } from '../viewerContext';

const TEXT = VIEWER_TEXT.color;
const KINDS = ['type', 'storey', 'material', 'property'] as const;
const KIND_OPTIONS = KINDS.map((value) => ({ value, label: TEXT.groupings[value] }));

export function ColorPanel(): ReactElement | null {
  const { cache } = useServices().databases;
  const { modelIds, store } = useViewer();
  const colorBy = useViewerState((state) => state.colorBy);
  // The property picker is open while this holds its names.
  const propertyNames = useMutation({ mutationFn: () => listColorProperties(cache, modelIds) });
  if (!colorBy) return null;

  const setColorBy = (grouping: Grouping): void => {
    propertyNames.reset();
    store.setState({ colorBy: grouping, hiddenLegendKeys: [] });
  };

  return (
    <ToolPanel hint={TEXT.hint}>
      <SegmentedSwitch
        label={TEXT.grouping}
        value={colorBy.kind}
        options={KIND_OPTIONS}
        onChange={(kind) => (kind === 'property' ? propertyNames.mutate() : setColorBy({ kind }))}
      />
      <ListArea>
        <GroupList grouping={colorBy} hasSwatches />
      </ListArea>
      {propertyNames.data && (
        <OptionsDialog
          title={TEXT.chooseProperty}
          options={propertyNames.data.map((name) => ({ value: name, label: name }))}
          value={colorBy.kind === 'property' ? colorBy.name : null}
          onSelect={(name) => setColorBy({ kind: 'property', name })}
          onClose={propertyNames.reset}
        />
      )}
    </ToolPanel>
  );
}
