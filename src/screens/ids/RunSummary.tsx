import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowText } from '../../components/common/RowText';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { IdsRun } from '../../database/ids/idsRunDao';
import { getRunState } from '../../engine/ids/idsResult';
import { layoutStyles } from '../../theme/layoutStyles';
import { formatDateTime } from '../../utils/formatDate';
import { describeRun } from './describeResults';
import { StateBadge } from './StateBadge';

export function RunSummary({ run }: { run: IdsRun }): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <StateBadge state={getRunState(run.specifications)} />
      <RowText
        title={describeRun(run.specifications)}
        subtitle={IDS_TEXT.checkedAt(formatDateTime(run.runAt))}
      />
    </View>
  );
}
