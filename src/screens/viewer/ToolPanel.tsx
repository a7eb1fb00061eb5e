import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { layoutStyles } from '../../theme/layoutStyles';
import { activateTool } from './viewerCommands';
import { useViewer } from './viewerContext';
import { useViewerStyles } from './viewerStyles';

/** The frame of the active tool: its hint, its way out, and its controls. */
export function ToolPanel({ hint, children }: { hint: string; children: ReactNode }): ReactElement {
  const styles = useViewerStyles();
  const viewer = useViewer();
  return (
    <View style={styles.panel}>
      <View style={styles.panelHeader}>
        <AppText
          aria-live="polite"
          variant="caption"
          color="textSecondary"
          style={layoutStyles.fill}
        >
          {hint}
        </AppText>
        <Button
          label={COMMON_TEXT.done}
          variant="text"
          onPress={() => activateTool(viewer, null)}
        />
      </View>
      <View style={styles.panelBody}>{children}</View>
    </View>
  );
}
