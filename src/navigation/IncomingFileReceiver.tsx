import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { NAVIGATION_TEXT } from '../constants/text/navigationText';
import { receiveIdsFiles } from '../screens/ids/receiveIdsFiles';
import { useServices } from '../services/servicesContext';
import { useIncomingFiles } from '../store/library/useIncomingFiles';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { showErrorNotice } from '../utils/showNotice';
import { showIncomingBcfFile, showLibrary, showReadyModel } from './modelNavigation';

/** Routes the files that the system sends, and covers the window while one is dragged over it. */
export function IncomingFileReceiver(): ReactElement | null {
  const services = useServices();
  const styles = useStyles();
  const { isDragging } = useIncomingFiles({
    onImportStart: showLibrary,
    onModelReady: showReadyModel,
    onDocument: (kind, fileName) => {
      if (kind === 'ids') void receiveIdsFiles(services);
      else showIncomingBcfFile(fileName);
    },
    onError: showErrorNotice,
  });
  if (!isDragging) return null;
  return (
    <View style={styles.overlay}>
      <View style={styles.dropZone}>
        <EmptyState
          icon="tray-arrow-down"
          message={NAVIGATION_TEXT.dropTitle}
          detail={NAVIGATION_TEXT.dropDetail}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    padding: SPACING.xl,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  dropZone: {
    flex: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
}));
