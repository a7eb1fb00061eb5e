import { setStringAsync } from 'expo-clipboard';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { ELEMENT_DETAIL_TEXT as TEXT } from '../../constants/text/elementDetailText';
import { createPartSet } from '../../database/tree/treeDao';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { layoutStyles } from '../../theme/layoutStyles';
import { addLineBreakHints } from '../../utils/addLineBreakHints';
import { showErrorNotice, showNotice } from '../../utils/showNotice';
import type { DetailLine, DetailLink } from './detailSection';
import { useElementDetailStyles } from './elementDetailStyles';

interface DetailLineRowProps {
  modelId: string;
  line: DetailLine;
  hasColumns: boolean;
}

async function copyValue({ label, value }: DetailLine): Promise<void> {
  const isCopied = await setStringAsync(value);
  if (isCopied) showNotice('pass', TEXT.copied(label));
  else showNotice('warn', TEXT.copyFailed);
}

export const DetailLineRow = memo(function DetailLineRow({
  modelId,
  line,
  hasColumns,
}: DetailLineRowProps): ReactElement {
  const styles = useElementDetailStyles();
  const navigation = useRootNavigation();
  const { label, value, isFromType, link } = line;

  function openLink(target: DetailLink): void {
    switch (target.kind) {
      case 'entity':
        return navigation.push('ElementDetail', { modelId, entityId: target.entityId });
      case 'record':
        return navigation.push('RecordDetail', { modelId, recordId: target.recordId });
      case 'parts':
        return navigation.push('ElementList', {
          title: target.title,
          entitySet: createPartSet(modelId, target.parentId),
        });
    }
  }

  const text = (
    <View style={styles.lineText}>
      <AppText
        variant="caption"
        color="textSecondary"
        style={hasColumns ? styles.labelColumn : styles.lineLabel}
      >
        {label}
      </AppText>
      <AppText
        variant={link ? 'label' : 'row'}
        color={link ? 'primary' : 'text'}
        style={hasColumns ? layoutStyles.fill : styles.lineValue}
      >
        {addLineBreakHints(value)}
      </AppText>
      {isFromType && <Badge label={TEXT.fromType} />}
    </View>
  );
  if (value === COMMON_TEXT.noValue)
    return (
      <View accessible style={[styles.line, styles.lineWithoutIcon]}>
        {text}
      </View>
    );
  return (
    <Touchable
      aria-label={`${label}: ${value}${isFromType ? `, ${TEXT.fromType}` : ''}`}
      accessibilityHint={link ? undefined : TEXT.copyHint}
      onPress={() => (link ? openLink(link) : copyValue(line).catch(showErrorNotice))}
      style={styles.line}
    >
      {text}
      {link ? (
        <Icon name="chevron-right" size={20} />
      ) : (
        <Icon name="content-copy" size={16} color="outline" />
      )}
    </Touchable>
  );
});
