import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Touchable } from '../../components/common/Touchable';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { BcfViewpoint } from '../../engine/bcf/bcfViewpoint';
import { layoutStyles } from '../../theme/layoutStyles';
import { useShowVisualization } from './noteQueries';
import { useNotesStyles } from './notesStyles';
import { SnapshotImage } from './SnapshotImage';

interface ViewpointGalleryProps {
  modelId: string;
  viewpoints: BcfViewpoint[];
}

export function ViewpointGallery({
  modelId,
  viewpoints,
}: ViewpointGalleryProps): ReactElement | null {
  const styles = useNotesStyles();
  const showVisualization = useShowVisualization(modelId);
  const [selectedIndex, setSelectedIndex] = useState(0);
  if (viewpoints.length === 0) return null;

  const { snapshot, visualization } = viewpoints[selectedIndex];
  return (
    <View style={layoutStyles.column}>
      {snapshot && <SnapshotImage path={snapshot.path} variant="snapshot" />}
      {viewpoints.length > 1 && (
        <View role="radiogroup" aria-label={NOTES_TEXT.snapshot} style={layoutStyles.wrappingRow}>
          {viewpoints.map((viewpoint, index) => (
            <Touchable
              key={viewpoint.guid}
              role="radio"
              aria-label={NOTES_TEXT.viewpoint(index + 1)}
              aria-checked={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
              style={[
                styles.viewpointChoice,
                index === selectedIndex && styles.selectedViewpointChoice,
              ]}
            >
              <SnapshotImage path={viewpoint.snapshot?.path} variant="thumbnail" />
            </Touchable>
          ))}
        </View>
      )}
      {visualization && (
        <Button
          icon="cube-outline"
          label={COMMON_TEXT.showIn3d}
          onPress={() => showVisualization(visualization)}
        />
      )}
    </View>
  );
}
