import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { IconTiles } from '../../components/common/IconTiles';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { MORE_TEXT } from '../../constants/text/moreText';
import { SETTINGS_TEXT } from '../../constants/text/settingsText';
import { useModelId } from '../../navigation/useModelId';

export function MoreScreen(): ReactElement {
  const modelId = useModelId();
  const { navigate } = useNavigation();
  return (
    <ScreenFrame
      title={MORE_TEXT.title}
      actions={
        <IconButton
          icon="cog-outline"
          label={SETTINGS_TEXT.title}
          onPress={() => navigate('Settings')}
        />
      }
      isScrollable
    >
      <IconTiles
        tiles={[
          {
            ...MORE_TEXT.quantities,
            icon: 'ruler-square',
            onPress: () => navigate('Quantities', { modelId }),
          },
          {
            ...MORE_TEXT.audit,
            icon: 'shield-check-outline',
            onPress: () => navigate('Audit', { modelId }),
          },
          {
            ...MORE_TEXT.compare,
            icon: 'compare-horizontal',
            onPress: () => navigate('Compare', { modelAId: modelId }),
          },
          {
            ...MORE_TEXT.ids,
            icon: 'clipboard-check-outline',
            onPress: () => navigate('Ids', { modelId }),
          },
          {
            ...MORE_TEXT.notes,
            icon: 'note-text-outline',
            onPress: () => navigate('Notes', { modelId }),
          },
          {
            ...MORE_TEXT.export,
            icon: 'export-variant',
            onPress: () => navigate('Export', { modelId }),
          },
        ]}
      />
    </ScreenFrame>
  );
}
