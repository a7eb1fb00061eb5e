import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card';
import { LabelValue } from '../../components/common/LabelValue';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { BcfTopic } from '../../engine/bcf/bcfTopic';
import { formatDateTime } from '../../utils/formatDate';
import { formatByline } from './formatByline';

export function NoteFacts({ topic }: { topic: BcfTopic }): ReactElement {
  const labels = NOTES_TEXT.facts;
  const facts = [
    { label: labels.created, value: formatByline(topic.creationAuthor, topic.creationDate) },
    {
      label: labels.modified,
      value: topic.modifiedDate && formatByline(topic.modifiedAuthor, topic.modifiedDate),
    },
    { label: labels.assignedTo, value: topic.assignedTo },
    { label: labels.dueDate, value: topic.dueDate && formatDateTime(topic.dueDate) },
    { label: labels.type, value: topic.type },
    { label: labels.stage, value: topic.stage },
    { label: labels.labels, value: topic.labels.join(', ') },
  ];
  return (
    <Card>
      {facts.map(({ label, value }) =>
        value ? <LabelValue key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}
