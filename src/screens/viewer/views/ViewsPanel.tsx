import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { CheckboxRow } from '../../../components/common/CheckboxRow';
import type { IconName } from '../../../components/common/Icon';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { layoutStyles } from '../../../theme/layoutStyles';
import type { StandardView } from '../../../viewer/camera/cameraState';
import { ToolButton } from '../ToolButton';
import { ToolPanel } from '../ToolPanel';
import { showStandardView, toggleXray } from '../viewerCommands';
import { useViewer, useViewerState } from '../viewerContext';

const TEXT = VIEWER_TEXT.views;

const STANDARD_VIEWS: [StandardView, IconName][] = [
  ['corner', 'cube-outline'],
  ['top', 'border-all-variant'],
  ['front', 'border-bottom-variant'],
  ['back', 'border-top-variant'],
  ['left', 'border-left-variant'],
  ['right', 'border-right-variant'],
];

export function ViewsPanel(): ReactElement {
  const viewer = useViewer();
  const { camera } = viewer.scene;
  const isXray = useViewerState((state) => state.isXray);
  const isOrthogonal = useSyncExternalStore(camera.subscribe, () => camera.getState().isOrthogonal);

  return (
    <ToolPanel hint={TEXT.hint}>
      <View style={layoutStyles.row}>
        {STANDARD_VIEWS.map(([view, icon]) => (
          <ToolButton
            key={view}
            icon={icon}
            label={TEXT.names[view]}
            onPress={() => showStandardView(viewer, view)}
          />
        ))}
      </View>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <CheckboxRow label={TEXT.xray} isChecked={isXray} onChange={() => toggleXray(viewer)} />
        </View>
        <View style={layoutStyles.fill}>
          <CheckboxRow
            label={TEXT.perspective}
            isChecked={!isOrthogonal}
            onChange={() =>
              camera.moveTo({ ...camera.getDestination(), isOrthogonal: !isOrthogonal })
            }
          />
        </View>
      </View>
    </ToolPanel>
  );
}
