import type { ReactElement } from 'react';
import { Badge } from '../../components/common/Badge';
import { BadgeRow } from '../../components/common/BadgeRow';
import { Card } from '../../components/common/Card';
import { LabelValue } from '../../components/common/LabelValue';
import { OVERVIEW_TEXT as TEXT } from '../../constants/text/overviewText';
import { countRecords } from '../../engine/model/modelSummary';
import { useModelFile } from '../../store/libraryStore';
import { formatDateTime } from '../../utils/formatDate';
import { formatFileSize } from '../../utils/formatNumber';
import { listDistinctTexts } from '../../utils/listDistinctTexts';
import type { OverviewPartProps } from './overviewPartProps';

export function ProjectCard({ modelId, summary }: OverviewPartProps): ReactElement {
  const { project, header, schema, lengthUnit, classCounts } = summary;
  const modelFile = useModelFile(modelId);
  const projectName = listDistinctTexts([project?.name, project?.longName]).join(' · ');
  const author = listDistinctTexts([header.author, header.organization]).join(', ');
  const storeyCount = countRecords(classCounts, 'IfcBuildingStorey');
  return (
    <Card title={projectName || TEXT.unnamedProject} subtitle={project?.description}>
      <LabelValue
        label={TEXT.schema}
        value={schema === 'OTHER' ? TEXT.otherSchema(header.schemaIdentifier) : schema}
      />
      <LabelValue label={TEXT.application} value={header.application || TEXT.notStated} />
      <LabelValue
        label={TEXT.created}
        value={header.createdAt ? formatDateTime(header.createdAt) : TEXT.notStated}
      />
      {author ? <LabelValue label={TEXT.author} value={author} /> : null}
      {project?.phase ? <LabelValue label={TEXT.phase} value={project.phase} /> : null}
      <BadgeRow>
        {modelFile && <Badge label={formatFileSize(modelFile.sizeBytes)} />}
        {storeyCount > 0 && <Badge label={TEXT.storeyCount(storeyCount)} />}
        {lengthUnit && <Badge label={TEXT.lengthUnit(lengthUnit.label)} />}
      </BadgeRow>
    </Card>
  );
}
