import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { SectionHeading } from '../../components/common/SectionHeading';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { BcfTopic } from '../../engine/bcf/bcfTopic';
import { formatByline } from './formatByline';
import { useShowVisualization } from './noteQueries';
import { useNotesStyles } from './notesStyles';

interface CommentListProps {
  modelId: string;
  topic: BcfTopic;
}

export function CommentList({ modelId, topic }: CommentListProps): ReactElement {
  const styles = useNotesStyles();
  const showVisualization = useShowVisualization(modelId);
  const comments = [...topic.comments].sort(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  );
  return (
    <View style={styles.section}>
      <SectionHeading title={NOTES_TEXT.comments} />
      {comments.map((comment) => {
        const viewpoint = topic.viewpoints.find(({ guid }) => guid === comment.viewpointGuid);
        const visualization = viewpoint?.visualization;
        return (
          <Card key={comment.guid}>
            <AppText variant="captionLabel" color="textSecondary">
              {formatByline(comment.author, comment.date)}
            </AppText>
            {comment.text !== '' && <AppText selectable>{comment.text}</AppText>}
            {visualization && (
              <Button
                icon="cube-outline"
                label={NOTES_TEXT.showCommentView}
                variant="text"
                onPress={() => showVisualization(visualization)}
                style={styles.commentButton}
              />
            )}
          </Card>
        );
      })}
    </View>
  );
}
