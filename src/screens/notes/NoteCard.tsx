import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { BadgeRow } from '../../components/common/BadgeRow';
import { Card } from '../../components/common/Card';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { NoteSummary } from '../../database/notes/notesDao';
import { formatByline } from './formatByline';
import { formatValueLabel, getStatusTone } from './noteLabels';
import { useNotesStyles } from './notesStyles';
import { SnapshotImage } from './SnapshotImage';

interface NoteCardProps {
  note: NoteSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function NoteCard({ note, isSelected, onPress }: NoteCardProps): ReactElement {
  const styles = useNotesStyles();
  const { status, priority, commentCount } = note;
  return (
    <Card isSelected={isSelected || undefined} onPress={onPress}>
      <View style={styles.cardRow}>
        <SnapshotImage path={note.snapshotPath ?? undefined} variant="thumbnail" />
        <View style={styles.cardText}>
          <AppText variant="heading" numberOfLines={3}>
            {note.title || NOTES_TEXT.untitled}
          </AppText>
          {note.description !== '' && <AppText numberOfLines={1}>{note.description}</AppText>}
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {formatByline(note.author, note.creationDate)}
          </AppText>
        </View>
      </View>
      <BadgeRow>
        <Badge
          label={status ? formatValueLabel(status) : NOTES_TEXT.noStatus}
          tone={getStatusTone(status)}
        />
        {note.hasConflict === 1 && <Badge label={NOTES_TEXT.conflictBadge} tone="fail" />}
        {priority !== '' && (
          <Badge icon="flag-outline" label={NOTES_TEXT.priorityBadge(formatValueLabel(priority))} />
        )}
        {commentCount > 0 && (
          <Badge icon="comment-outline" label={NOTES_TEXT.commentCount(commentCount)} />
        )}
      </BadgeRow>
    </Card>
  );
}
