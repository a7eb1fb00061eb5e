import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { EmptyState } from './EmptyState';
import { usePaneFocus } from './usePaneFocus';

interface ListBesideDetailProps {
  list: ReactNode;
  /** Shown only when the layout is split. Otherwise the caller navigates to it. */
  detail: ReactNode;
  emptyDetailMessage?: string;
  /** By default, the wide layout is split. */
  isSplit?: boolean;
  listPaneStyle?: StyleProp<ViewStyle>;
}

export function ListBesideDetail({
  list,
  detail,
  emptyDetailMessage = COMMON_TEXT.selectForDetail,
  isSplit,
  listPaneStyle,
}: ListBesideDetailProps): ReactElement {
  const styles = useStyles();
  const { isWide } = useLayout();
  const hasDetailPane = isSplit ?? isWide;
  const { listPaneProps, detailPaneProps } = usePaneFocus();
  return (
    <View style={styles.panes}>
      <View
        {...listPaneProps}
        style={hasDetailPane ? [styles.listPane, listPaneStyle] : layoutStyles.fill}
      >
        {list}
      </View>
      {hasDetailPane && (
        <View {...detailPaneProps} style={styles.detailPane}>
          {detail || <EmptyState icon="gesture-tap" message={emptyDetailMessage} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '42%',
    minWidth: 320,
    maxWidth: 520,
    borderRightWidth: 1,
    borderRightColor: colors.line,
  },
  detailPane: { flex: 1, outlineColor: colors.primary, outlineOffset: -2 },
}));
