import { useState, type ReactElement } from 'react';
import { SegmentedSwitch } from '../../../components/common/SegmentedSwitch';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { ToolPanel } from '../ToolPanel';
import { GroupList } from './GroupList';
import { ListArea } from './ListArea';
import { ModelList } from './ModelList';

const TEXT = VIEWER_TEXT.layers;
const LIST_NAMES = ['storey', 'type', 'models'] as const;
const LIST_OPTIONS = LIST_NAMES.map((value) => ({ value, label: TEXT.lists[value] }));

export function LayersPanel(): ReactElement {
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('storey');
  return (
    <ToolPanel hint={listName === 'models' ? TEXT.modelsHint : TEXT.hint}>
      <SegmentedSwitch
        label={VIEWER_TEXT.tools.layers}
        value={listName}
        options={LIST_OPTIONS}
        onChange={setListName}
      />
      <ListArea>
        {listName === 'models' ? <ModelList /> : <GroupList grouping={{ kind: listName }} />}
      </ListArea>
    </ToolPanel>
  );
}
