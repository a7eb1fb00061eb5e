import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { LIBRARY_TEXT } from '../../constants/text/libraryText';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { useLibraryStyles } from './libraryStyles';

interface LibraryActionsProps {
  canScan: boolean;
  onOpenFile: () => void;
}

const SECONDARY_ACTIONS = [
  { route: 'ScanRoom', icon: 'cube-scan', label: LIBRARY_TEXT.scanRoom },
  { route: 'SketchRoom', icon: 'pencil-ruler', label: LIBRARY_TEXT.sketchRoom },
  { route: 'Compare', icon: 'compare-horizontal', label: LIBRARY_TEXT.compare },
] as const;

/** One row in the wide layout, and otherwise two across. */
export function LibraryActions({ canScan, onOpenFile }: LibraryActionsProps): ReactElement {
  const styles = useLibraryStyles();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const buttonStyle = [styles.action, !isWide && styles.halfWidthAction];
  return (
    <View style={layoutStyles.wrappingRow}>
      <Button
        icon="folder-open-outline"
        label={LIBRARY_TEXT.openFile}
        onPress={onOpenFile}
        style={[buttonStyle, !isWide && !canScan && styles.fullWidthAction]}
      />
      {SECONDARY_ACTIONS.filter(({ route }) => canScan || route !== 'ScanRoom').map(
        ({ route, icon, label }) => (
          <Button
            key={route}
            variant="quiet"
            icon={icon}
            label={label}
            onPress={() =>
              route === 'Compare' ? navigation.navigate(route, {}) : navigation.navigate(route)
            }
            style={buttonStyle}
          />
        ),
      )}
    </View>
  );
}
