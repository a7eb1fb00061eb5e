import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { EmptyState } from './EmptyState';

interface ListBesideDetailProps {
  list: ReactNode;
  /** Shown only in the wide layout. In the narrow one, the caller navigates to it. */
  detail: ReactNode;
  emptyDetailMessage?: string;
}

export function ListBesideDetail({
  list,
  detail,
  emptyDetailMessage = COMMON_TEXT.selectForDetail,
}: ListBesideDetailProps): ReactElement {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : layoutStyles.fill}>{list}</View>
      {isWide && (
        <View style={layoutStyles.fill}>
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
}));
