import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { LabelValue } from '../../components/common/LabelValue';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SegmentedSwitch } from '../../components/common/SegmentedSwitch';
import { SETTINGS_TEXT as TEXT } from '../../constants/text/settingsText';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { SPACING } from '../../theme/metrics';
import { AuthorCard } from '../notes/AuthorCard';
import { StorageCard } from './StorageCard';

export function SettingsScreen(): ReactElement {
  const settings = useSettingsStore();
  const version = Constants.expoConfig?.version;
  return (
    <ScreenFrame title={TEXT.title} isScrollable>
      <View style={styles.column}>
        <Card title={TEXT.lengthUnit} icon="ruler">
          <SegmentedSwitch
            label={TEXT.lengthUnit}
            options={TEXT.lengthUnits}
            value={settings.lengthUnit}
            onChange={(lengthUnit) => updateSettings({ lengthUnit })}
          />
          <AppText variant="caption" color="textSecondary">
            {TEXT.lengthUnitHint}
          </AppText>
        </Card>
        <Card title={TEXT.exportFormat} icon="export-variant">
          <SegmentedSwitch
            label={TEXT.exportFormat}
            options={TEXT.exportFormats}
            value={settings.defaultExportFormat}
            onChange={(defaultExportFormat) => updateSettings({ defaultExportFormat })}
          />
        </Card>
        <AuthorCard />
        <StorageCard />
        {Platform.OS === 'web' && (
          <Card title={TEXT.shortcuts} icon="keyboard-outline">
            {TEXT.shortcutList.map((shortcut) => (
              <LabelValue key={shortcut.label} {...shortcut} />
            ))}
          </Card>
        )}
        <Card title={TEXT.privacy} icon="shield-lock-outline">
          <AppText>{TEXT.privacyStatement}</AppText>
        </Card>
        <Card
          title={TEXT.about}
          subtitle={version && TEXT.version(version)}
          icon="information-outline"
        >
          <AppText>{TEXT.aboutStatement}</AppText>
        </Card>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 640, alignSelf: 'center', gap: SPACING.md },
});
