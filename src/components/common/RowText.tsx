import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { addLineBreakHints } from '../../utils/addLineBreakHints';
import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  subtitle?: string | null;
  maxLineCount?: number;
  maxSubtitleLineCount?: number;
}

/** A row's title over its second line, filling the width that the row's other parts leave. */
export function RowText({
  title,
  subtitle,
  maxLineCount,
  maxSubtitleLineCount = maxLineCount,
}: RowTextProps): ReactElement {
  return (
    <View style={layoutStyles.fill}>
      <AppText variant="row" numberOfLines={maxLineCount}>
        {addLineBreakHints(title)}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={maxSubtitleLineCount}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
