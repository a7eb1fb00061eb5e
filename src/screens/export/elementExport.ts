import type { EntitySet } from '../../database/entity-set/entitySet';
import {
  createElementRowSource,
  createPropertySetRowSource,
} from '../../database/export/exportDao';
import { createArrayRowSource } from '../../database/export/rowSource';
import type { ElementExportInput, PropertyColumn } from '../../engine/export/exportElements';
import type { TableFormat } from '../../engine/export/table';
import {
  createRowProvider,
  describeExportFile,
  type ExportedModel,
  type FileExport,
} from './fileExport';

interface ElementExportOptions {
  format: TableFormat;
  entitySet: EntitySet;
  /** The list's name. The whole model has none. */
  title?: string;
  propertyColumns: PropertyColumn[];
}

function describeProject({ modelFile, summary }: ExportedModel): ElementExportInput['project'] {
  const { project, header } = summary;
  return {
    guid: project?.guid ?? null,
    name: project?.name ?? null,
    longName: project?.longName ?? null,
    description: project?.description ?? null,
    phase: project?.phase ?? null,
    schema: summary.schema,
    lengthUnit: summary.lengthUnit?.label ?? null,
    application: header.application,
    createdAt: header.createdAt,
    fileName: modelFile.name,
  };
}

export function createElementExport(
  model: ExportedModel,
  { format, entitySet, title, propertyColumns }: ElementExportOptions,
): FileExport {
  const { engine, databases } = model.services;
  const needsProperties = format === 'json' || propertyColumns.length > 0;
  return {
    ...describeExportFile(format, model.modelFile.name, title),
    async writeFile(outputPath, options): Promise<void> {
      const elements = await createElementRowSource(databases.cache, entitySet);
      const propertySets = needsProperties
        ? await createPropertySetRowSource(databases.cache, entitySet)
        : createArrayRowSource([]);
      const project = describeProject(model);
      await engine.runJob(
        'exportElements',
        { outputPath, format, project, propertyColumns, elementCount: elements.rowCount },
        { ...options, provideRows: createRowProvider({ elements, propertySets }) },
      );
    },
  };
}
