import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../components/common/Icon';
import { VIEWER_TEXT } from '../../constants/text/viewerText';
import type { ToolName } from '../../store/viewer/viewerStore';
import { ToolButton } from './ToolButton';
import { activateTool } from './viewerCommands';
import { useViewer, useViewerState } from './viewerContext';
import { useViewerStyles } from './viewerStyles';

const TOOLS: [ToolName, IconName][] = [
  ['views', 'cube-scan'],
  ['layers', 'layers-outline'],
  ['plan', 'floor-plan'],
  ['section', 'content-cut'],
  ['measure', 'ruler'],
  ['color', 'palette-outline'],
];

export function ToolBar(): ReactElement {
  const styles = useViewerStyles();
  const viewer = useViewer();
  const activeTool = useViewerState((state) => state.activeTool);
  return (
    <View role="toolbar" aria-label={VIEWER_TEXT.toolBar} style={styles.toolBar}>
      {TOOLS.map(([tool, icon]) => (
        <ToolButton
          key={tool}
          icon={icon}
          label={VIEWER_TEXT.tools[tool]}
          isActive={tool === activeTool}
          onPress={() => activateTool(viewer, tool === activeTool ? null : tool)}
        />
      ))}
    </View>
  );
}
