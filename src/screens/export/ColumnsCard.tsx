import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { RowText } from '../../components/common/RowText';
import { EXPORT_TEXT } from '../../constants/text/exportText';
import { layoutStyles } from '../../theme/layoutStyles';
import { ColumnPickerDialog, getColumnKey, type ColumnSelection } from './ColumnPickerDialog';

const MAX_LISTED_COLUMN_COUNT = 12;

export function ColumnsCard(selection: ColumnSelection): ReactElement {
  const { columns, onChange } = selection;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card title={EXPORT_TEXT.columns} subtitle={EXPORT_TEXT.fixedColumns}>
      {columns.slice(0, MAX_LISTED_COLUMN_COUNT).map((column) => (
        <View key={getColumnKey(column)} style={layoutStyles.row}>
          <RowText title={column.propertyName} subtitle={column.setName} />
          <IconButton
            icon="close"
            label={EXPORT_TEXT.removeColumn(column.propertyName)}
            onPress={() => onChange(columns.filter((other) => other !== column))}
          />
        </View>
      ))}
      {columns.length > MAX_LISTED_COLUMN_COUNT && (
        <AppText color="textSecondary">
          {EXPORT_TEXT.moreColumns(columns.length - MAX_LISTED_COLUMN_COUNT)}
        </AppText>
      )}
      <Button
        label={EXPORT_TEXT.chooseProperties}
        icon="table-column-plus-after"
        variant="quiet"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <ColumnPickerDialog {...selection} onClose={() => setIsPickerOpen(false)} />}
    </Card>
  );
}
