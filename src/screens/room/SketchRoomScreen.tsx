import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FooterButton } from '../../components/common/FooterButton';
import { FormTextField } from '../../components/common/FormTextField';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SectionHeading } from '../../components/common/SectionHeading';
import { SegmentedSwitch } from '../../components/common/SegmentedSwitch';
import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { ROOM_TEXT } from '../../constants/text/roomText';
import { getOpeningName, getWallName } from '../../engine/room/roomLabels';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { LengthField } from './LengthField';
import { OpeningCard } from './OpeningCard';
import { useRoomStyles } from './roomStyles';
import { SketchPlan } from './SketchPlan';
import { useSketchForm } from './useSketchForm';

const SHAPE_OPTIONS = [
  { value: 'rectangular', label: ROOM_TEXT.rectangular },
  { value: 'lShaped', label: ROOM_TEXT.lShaped },
] as const;

const MAX_NAME_LENGTH = 60;

export function SketchRoomScreen(): ReactElement {
  const styles = useRoomStyles();
  const { isWide, isLandscape } = useLayout();
  const isSideBySide = isWide || isLandscape;
  const form = useSketchForm();
  const { control, values, draft } = form;

  return (
    <ScreenFrame
      title={ROOM_TEXT.sketchTitle}
      footer={
        <FooterButton
          label={ROOM_TEXT.finish}
          icon="check"
          isBusy={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      <View style={isSideBySide ? styles.sideBySide : layoutStyles.fill}>
        <View style={[styles.planPane, isSideBySide ? styles.widePlanPane : styles.narrowPlanPane]}>
          <SketchPlan draft={draft} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={layoutStyles.fill}
          contentContainerStyle={layoutStyles.content}
        >
          <FormTextField
            control={control}
            name="roomName"
            label={ROOM_TEXT.roomName}
            maxLength={MAX_NAME_LENGTH}
            selectTextOnFocus
          />
          <SegmentedSwitch
            label={ROOM_TEXT.shape}
            value={values.shape}
            options={SHAPE_OPTIONS}
            onChange={form.changeShape}
          />
          <AppText color="textSecondary">{ROOM_TEXT.lengthHint}</AppText>
          <View style={styles.fieldRow}>
            {values.wallLengths.map((_, index) => (
              <LengthField
                key={index}
                control={control}
                name={`wallLengths.${index}`}
                label={getWallName(index)}
              />
            ))}
            <LengthField control={control} name="height" label={ROOM_TEXT.roomHeight} />
            <LengthField control={control} name="wallThickness" label={ROOM_TEXT.wallThickness} />
          </View>

          <SectionHeading title={ROOM_TEXT.openings} />
          <AppText color="textSecondary">{ROOM_TEXT.openingHint}</AppText>
          {form.openingFields.map(({ id, kind }, index) => (
            <OpeningCard
              key={id}
              control={control}
              index={index}
              kind={kind}
              name={getOpeningName(form.openingFields, index)}
              wallCount={draft.plan.corners.length}
              error={draft.openingErrors[index] ?? null}
              onRemove={() => form.removeOpening(index)}
            />
          ))}
          <View style={styles.fieldRow}>
            <Button
              label={ROOM_TEXT.addDoor}
              variant="quiet"
              onPress={() => form.addOpening('door')}
              style={styles.field}
            />
            <Button
              label={ROOM_TEXT.addWindow}
              variant="quiet"
              onPress={() => form.addOpening('window')}
              style={styles.field}
            />
          </View>
        </ScrollView>
      </View>
      <DiscardGuard title={ROOM_TEXT.discardSketch} hasUnsavedChanges={form.hasUnsavedChanges} />
    </ScreenFrame>
  );
}
