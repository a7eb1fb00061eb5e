import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Select } from '../../components/common/Select';
import { ROOM_ERROR_TEXT, ROOM_TEXT } from '../../constants/text/roomText';
import { getWallName } from '../../engine/room/roomLabels';
import type { OpeningKind } from '../../engine/writer/wallLayout';
import { getClassIcon } from '../../utils/classIcons';
import { LengthField } from './LengthField';
import { useRoomStyles } from './roomStyles';
import type { SketchValues } from './sketchSchema';

interface OpeningCardProps {
  control: Control<SketchValues>;
  index: number;
  kind: OpeningKind;
  name: string;
  wallCount: number;
  error: string | null;
  onRemove: () => void;
}

const FIELD_NAMES = {
  door: ['offset', 'width', 'height'],
  window: ['offset', 'width', 'height', 'sillHeight'],
} as const;

export function OpeningCard(props: OpeningCardProps): ReactElement {
  const { control, index, kind, name, wallCount, error, onRemove } = props;
  const styles = useRoomStyles();
  const wallField = useController({ control, name: `openings.${index}.wallIndex` }).field;
  const wallOptions = Array.from({ length: wallCount }, (_, value) => ({
    value,
    label: getWallName(value),
  }));
  return (
    <Card
      title={name}
      icon={getClassIcon(kind === 'door' ? 'IfcDoor' : 'IfcWindow')}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={ROOM_TEXT.removeOpening(name)}
          onPress={onRemove}
        />
      }
    >
      <View style={styles.fieldRow}>
        <Select
          label={ROOM_TEXT.openingWall}
          value={wallField.value}
          options={wallOptions}
          onChange={wallField.onChange}
          style={styles.field}
        />
        {FIELD_NAMES[kind].map((fieldName) => (
          <LengthField
            key={fieldName}
            control={control}
            name={`openings.${index}.${fieldName}`}
            label={ROOM_TEXT.openingFields[fieldName]}
          />
        ))}
      </View>
      {error !== null && (
        <Banner tone="fail" title={ROOM_ERROR_TEXT.openingDoesNotFit(name)} message={error} />
      )}
    </Card>
  );
}
