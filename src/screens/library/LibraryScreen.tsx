import { useDeferredValue, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import logo from '../../assets/icons/favicon.png';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Grid } from '../../components/common/Grid';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SectionHeading } from '../../components/common/SectionHeading';
import { LIBRARY_TEXT } from '../../constants/text/libraryText';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/servicesContext';
import { useLibraryStore } from '../../store/libraryStore';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { useGlobalShortcut } from '../../utils/useShortcut';
import { AddModelDialog } from './AddModelDialog';
import { LibraryActions } from './LibraryActions';
import { useLibraryStyles } from './libraryStyles';
import { ModelCard } from './ModelCard';
import { useModelOpening } from './useModelOpening';

export function LibraryScreen({ navigation }: RootScreenProps<'Library'>): ReactElement {
  const styles = useLibraryStyles();
  const { isWide } = useLayout();
  const canScan = useServices().depthScanner !== null;
  // Deferred, so that mounting a new card does not block the thread that relays its import.
  const models = useDeferredValue(useLibraryStore((state) => state.models));
  const { addModel, openEntry } = useModelOpening();
  const [isAdding, setIsAdding] = useState(false);
  const closeAddDialog = (): void => setIsAdding(false);
  const openSettings = (): void => navigation.navigate('Settings');
  // The Library stays mounted under every other screen.
  useGlobalShortcut('open', () => addModel('file'));
  useGlobalShortcut('settings', openSettings);

  return (
    <ScreenFrame
      title={LIBRARY_TEXT.title}
      logo={<Image aria-hidden source={logo} style={styles.logo} />}
      actions={
        <IconButton icon="cog-outline" label={LIBRARY_TEXT.settings} onPress={openSettings} />
      }
      overlay={
        models.length > 0 && (
          <ActionButton
            icon="plus"
            label={LIBRARY_TEXT.addModel}
            onPress={() => setIsAdding(true)}
          />
        )
      }
      isScrollable
    >
      <LibraryActions canScan={canScan} onOpenFile={() => addModel('file')} />
      {models.length === 0 ? (
        <EmptyState
          icon="home-city-outline"
          message={LIBRARY_TEXT.empty}
          action={
            <Button
              label={LIBRARY_TEXT.trySample}
              icon="home-outline"
              variant="quiet"
              onPress={() => addModel('house')}
            />
          }
        />
      ) : (
        <>
          <SectionHeading
            title={LIBRARY_TEXT.recentModels}
            detail={LIBRARY_TEXT.modelCount(models.length)}
          />
          <Grid columnCount={isWide ? 2 : 1}>
            {models.map((model) => (
              <ModelCard key={model.id} model={model} onOpen={() => openEntry(model.id)} />
            ))}
          </Grid>
        </>
      )}
      {!canScan && (
        <View style={layoutStyles.row}>
          <Icon name="information-outline" size={20} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={layoutStyles.fill}>
            {LIBRARY_TEXT.noDepthSensor}
          </AppText>
        </View>
      )}
      {isAdding && (
        <AddModelDialog
          onSelect={(source) => addModel(source, closeAddDialog)}
          onClose={closeAddDialog}
        />
      )}
    </ScreenFrame>
  );
}
