import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { SegmentedSwitch } from '../../../components/common/SegmentedSwitch';
import { useViewportStyles } from '../../../components/viewport/viewportStyles';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import type { Side } from '../../../database/compare/comparison';
import { layoutStyles } from '../../../theme/layoutStyles';
import { formatEntityName } from '../../../utils/formatEntityName';
import type { ViewCamera } from '../../../viewer/camera/viewCamera';
import { describeNotComparable } from '../describeChange';
import { ModelName } from '../ModelName';
import { ChangeViewport } from './ChangeViewport';
import { SyncedTree } from './SyncedTree';
import type { Selection } from './useSyncedSelection';
import type { ViewState } from './viewState';
import { useViewStyles } from './viewStyles';

interface SplitPaneProps {
  view: ViewState;
  side: Side;
  camera: ViewCamera;
}

const CONTENT_OPTIONS = (['scene', 'tree'] as const).map((value) => ({
  value,
  label: COMPARE_TEXT.paneViews[value],
}));

function describeAbsence({ entity, changes }: Selection, side: Side): string {
  return changes.some(({ kind }) => kind === 'notComparable')
    ? describeNotComparable(entity.guid)
    : COMPARE_TEXT.notInModel(formatEntityName(entity), side);
}

export function SplitPane({ view, side, camera }: SplitPaneProps): ReactElement {
  const { comparison, selection } = view;
  const styles = useViewStyles();
  const { floating } = useViewportStyles();
  const [content, setContent] = useState<'scene' | 'tree'>('scene');
  return (
    <View role="region" aria-label={COMPARE_TEXT.model(side)} style={styles.pane}>
      <View style={[layoutStyles.row, styles.paneHeader]}>
        <ModelName comparison={comparison} side={side} style={layoutStyles.fill} />
        <SegmentedSwitch
          label={COMPARE_TEXT.viewOf(side)}
          value={content}
          options={CONTENT_OPTIONS}
          onChange={setContent}
          style={styles.paneSwitch}
        />
      </View>
      <View style={layoutStyles.fill}>
        {content === 'scene' ? (
          <ChangeViewport view={view} side={side} camera={camera} />
        ) : (
          <SyncedTree view={view} side={side} />
        )}
        {selection?.entityIds[side] === null && (
          <View role="status" style={[floating, styles.paneNotice]}>
            <Banner tone="warn" title={describeAbsence(selection, side)} />
          </View>
        )}
      </View>
    </View>
  );
}
