import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { layoutStyles } from '../../theme/layoutStyles';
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

// At a font scale of 1.
const MIN_TILE_WIDTHS = { singleRow: 80, wrapping: 96 };
const WIDTH_PER_CHARACTER = 19;

const MAX_SINGLE_ROW_TILE_COUNT = 3;

export function CountTiles({ tiles }: { tiles: readonly CountTileProps[] }): ReactElement {
  const minWidth =
    MIN_TILE_WIDTHS[tiles.length <= MAX_SINGLE_ROW_TILE_COUNT ? 'singleRow' : 'wrapping'];
  return (
    <View style={styles.tiles}>
      {tiles.map((tile) => (
        <CountTile key={tile.label} {...tile} minWidth={minWidth} />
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
  minWidth,
}: CountTileProps & { minWidth: number }): ReactElement {
  const { colors } = useTheme();
  const { fill, onFill } = FILL_TONES[tone];
  const figure = count === null ? COMMON_TEXT.noValue : formatCount(count);
  const { fontScale } = useWindowDimensions();
  const flexBasis = Math.max(minWidth, figure.length * WIDTH_PER_CHARACTER) * fontScale;
  const containerProps = {
    'aria-label': `${figure} ${label}`,
    style: [styles.tile, { flexBasis, backgroundColor: colors[fill] }],
  };
  const content = (
    <>
      <AppText variant="display" color={onFill}>
        {figure}
      </AppText>
      <AppText variant="captionLabel" color={onFill} style={layoutStyles.centeredText}>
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
