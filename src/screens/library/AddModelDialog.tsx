import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import { Dialog } from '../../components/dialogs/Dialog';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { LIBRARY_TEXT } from '../../constants/text/libraryText';
import { useLibraryStyles } from './libraryStyles';
import type { ModelSource } from './useModelOpening';

interface AddModelDialogProps {
  onSelect: (source: ModelSource) => void;
  onClose: () => void;
}

const SOURCES = [
  { source: 'file', icon: 'folder-open-outline' },
  { source: 'house', icon: 'home-outline' },
  { source: 'houseRevisionB', icon: 'home-edit-outline' },
] as const;

export function AddModelDialog({ onSelect, onClose }: AddModelDialogProps): ReactElement {
  const styles = useLibraryStyles();
  return (
    <Dialog title={LIBRARY_TEXT.addModel} onClose={onClose} closeLabel={COMMON_TEXT.cancel}>
      <View style={styles.sourceList}>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            {...LIBRARY_TEXT.sources[source]}
            icon={icon}
            onPress={() => onSelect(source)}
          />
        ))}
      </View>
    </Dialog>
  );
}
