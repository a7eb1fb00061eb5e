import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { SegmentedSwitch } from '../../../components/common/SegmentedSwitch';
import { Slider } from '../../../components/common/Slider';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { layoutStyles } from '../../../theme/layoutStyles';
import {
  flipPlane,
  getKeptShare,
  isAlongAxis,
  MAX_CLIPPING_PLANES,
  setKeptShare,
} from '../../../viewer/section/sectionPlanes';
import { ToolPanel } from '../ToolPanel';
import { useViewer, useViewerState } from '../viewerContext';
import {
  addPlane,
  cutAlongAxis,
  removeActivePlane,
  SECTION_AXES,
  updateActivePlane,
} from './sectionCommands';

const TEXT = VIEWER_TEXT.section;
const AXIS_OPTIONS = SECTION_AXES.map((axis, index) => ({ value: index, label: TEXT.axes[axis] }));

export function SectionPanel(): ReactElement | null {
  const viewer = useViewer();
  const planeCount = useViewerState((state) => state.sectionPlanes.length);
  const activePlane = useViewerState((state) => state.sectionPlanes[state.activePlaneIndex]);
  const bounds = viewer.scene.getFocusBounds();
  if (!activePlane) return null;

  return (
    <ToolPanel hint={TEXT.hint}>
      <View style={layoutStyles.row}>
        <SegmentedSwitch
          label={TEXT.axis}
          value={SECTION_AXES.findIndex((axis) => isAlongAxis(activePlane, axis))}
          options={AXIS_OPTIONS}
          onChange={(index) => cutAlongAxis(viewer, SECTION_AXES[index])}
          style={layoutStyles.fill}
        />
        <IconButton
          icon="plus-box-outline"
          label={TEXT.add}
          isDisabled={planeCount >= MAX_CLIPPING_PLANES}
          onPress={() => addPlane(viewer)}
        />
        <IconButton
          icon="trash-can-outline"
          label={TEXT.remove}
          onPress={() => removeActivePlane(viewer)}
        />
      </View>
      <View style={layoutStyles.row}>
        <Slider
          label={TEXT.position}
          fraction={getKeptShare(activePlane, bounds)}
          onChange={(share) =>
            updateActivePlane(viewer, (plane) => setKeptShare(plane, bounds, share))
          }
        />
        <IconButton
          icon="flip-horizontal"
          label={TEXT.flip}
          onPress={() => updateActivePlane(viewer, flipPlane)}
        />
      </View>
    </ToolPanel>
  );
}
