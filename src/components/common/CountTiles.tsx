import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { RADIUS, SPACING } from '../../theme/metrics';
import { FILL_TONES, type FillTone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CountTileProps {
  label: string;
  /** Null while it is not known. */
  count: number | null;
  onPress?: () => void;
  isSelected?: boolean;
  tone?: FillTone;
}

export function CountTiles({ tiles }: { tiles: readonly CountTileProps[] }): ReactElement {
  return (
    <View style={styles.tiles}>
      {tiles.map((tile) => (
        <CountTile key={tile.label} {...tile} />
      ))}
    </View>
  );
}

function CountTile({
  label,
  count,
  onPress,
  isSelected,
  tone = 'info',
}: CountTileProps): ReactElement {
  const { colors } = useTheme();
  const { fill, onFill } = FILL_TONES[tone];
  const figure = count === null ? COMMON_TEXT.noValue : formatCount(count);
  const containerProps = {
    'aria-label': `${figure} ${label}`,
    style: [styles.tile, { backgroundColor: colors[fill] }],
  };
  const content = (
    <>
      <AppText variant="display" color={onFill}>
        {figure}
      </AppText>
      <AppText variant="captionLabel" color={onFill}>
        {label}
      </AppText>
      {isSelected && <View style={[styles.selectionMark, { backgroundColor: colors[onFill] }]} />}
    </>
  );
  return onPress ? (
    <Touchable {...containerProps} isFilled isToggledOn={isSelected} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} accessible role="group">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: 96,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  selectionMark: {
    position: 'absolute',
    bottom: SPACING.xs,
    width: 40,
    height: 4,
    borderRadius: 2,
  },
});
