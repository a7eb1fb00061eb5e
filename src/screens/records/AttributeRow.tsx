import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { layoutStyles } from '../../theme/layoutStyles';
import type { AttributeLine } from './attributeLines';
import { useRecordStyles } from './recordStyles';

interface AttributeRowProps {
  line: AttributeLine;
  onFollow: (recordId: number) => void;
}

export function AttributeRow({ line, onFollow }: AttributeRowProps): ReactElement {
  const styles = useRecordStyles();
  const { attributeName, text, isUnset, targetId } = line;
  const rowStyle = [styles.line, attributeName !== null && styles.firstLine];
  const label = attributeName !== null && (
    <AppText variant="caption" color="textSecondary">
      {attributeName}
    </AppText>
  );

  if (targetId === null) {
    return (
      <View style={rowStyle}>
        <View style={layoutStyles.fill}>
          {label}
          <AppText
            selectable
            variant={isUnset ? 'body' : 'row'}
            color={isUnset ? 'textSecondary' : 'text'}
          >
            {text}
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <Touchable onPress={() => onFollow(targetId)} style={rowStyle}>
      <View style={layoutStyles.fill}>
        {label}
        <AppText variant="row" color="primary">
          {text}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}
