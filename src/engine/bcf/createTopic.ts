import type { BcfTopic } from './bcfTopic';

type RequiredFields = Pick<BcfTopic, 'guid' | 'title' | 'creationDate' | 'creationAuthor'>;

export function createTopic(fields: RequiredFields & Partial<BcfTopic>): BcfTopic {
  return {
    description: '',
    status: '',
    priority: '',
    type: 'Issue',
    modifiedDate: null,
    modifiedAuthor: null,
    dueDate: null,
    assignedTo: null,
    stage: null,
    index: null,
    labels: [],
    referenceLinks: [],
    relatedTopicGuids: [],
    project: null,
    modelFiles: [],
    snippet: null,
    documents: [],
    comments: [],
    viewpoints: [],
    otherAttachments: [],
    ...fields,
  };
}
