import { addFileProblem, describeFileProblem } from '../step/fileProblems';
import type { IfcModel } from '../step/ifcModel';
import { isElementClass } from './elements';
import type { Material } from './materials';
import {
  countRecords,
  type ClassCount,
  type FileProblem,
  type MaterialUsage,
  type ModelSummary,
} from './modelSummary';
import type { ResolvedModel } from './resolveModel';

function compareNames(first: { name: string }, second: { name: string }): number {
  return first.name < second.name ? -1 : 1;
}

function countClasses(model: IfcModel): ClassCount[] {
  return model
    .listClassCounts()
    .map(({ ifcClass, count }) => ({
      name: ifcClass.name,
      supertypes: ifcClass.listSupertypeNames(),
      count,
      isElement: isElementClass(ifcClass),
    }))
    .sort((a, b) => Number(b.isElement) - Number(a.isElement) || compareNames(a, b));
}

function countMaterials({ nodes, materialAssignments }: ResolvedModel): MaterialUsage[] {
  // Elements with one material definition share its list, so each list is expanded once.
  const elementCounts = new Map<Material[], number>();
  materialAssignments.forEach(({ materials }, index) => {
    if (!nodes[index].traits.isElement) return;
    elementCounts.set(materials, (elementCounts.get(materials) ?? 0) + 1);
  });
  const usageCounts = new Map<string, number>();
  elementCounts.forEach((elementCount, materials) => {
    for (const name of new Set(materials.map((material) => material.name))) {
      usageCounts.set(name, (usageCounts.get(name) ?? 0) + elementCount);
    }
  });
  return [...usageCounts]
    .map(([name, usageCount]) => ({ name, usageCount }))
    .sort((a, b) => b.usageCount - a.usageCount || compareNames(a, b));
}

function listProblems({ model, cycleIds }: ResolvedModel): FileProblem[] {
  const problems = model.problems.map((problem) => ({
    ...problem,
    examples: [...problem.examples],
  }));
  for (const id of cycleIds) addFileProblem(problems, 'cycles', `#${id}`);
  return problems.map((problem) => ({
    kind: problem.kind,
    count: problem.count,
    message: describeFileProblem(problem),
  }));
}

/** Revit writes a build stamp, such as 20100326_1700, where the header should name the application. */
const BUILD_STAMP = /^[\d._]{6,}/;

function readApplicationName(model: IfcModel): string | null {
  const { originatingSystem, preprocessorVersion } = model.header;
  if (originatingSystem && !BUILD_STAMP.test(originatingSystem)) return originatingSystem;
  const fullName = model.listRecords('IfcApplication').at(0)?.getString('ApplicationFullName');
  return fullName?.trim() || preprocessorVersion || originatingSystem;
}

function readHeader(model: IfcModel): ModelSummary['header'] {
  const { header } = model;
  return {
    schemaIdentifier: header.schemaIdentifier,
    application: readApplicationName(model),
    createdAt: header.timestamp,
    author: header.authors.join(', ') || null,
    organization: header.organizations.join(', ') || null,
  };
}

function readProject(model: IfcModel): ModelSummary['project'] {
  const project = model.listRecords('IfcProject').at(0);
  if (!project) return null;
  return {
    id: project.id,
    guid: project.getString('GlobalId'),
    name: project.getString('Name'),
    description: project.getString('Description'),
    longName: project.getString('LongName'),
    phase: project.getString('Phase'),
  };
}

export function createSummary(resolvedModel: ResolvedModel): ModelSummary {
  const { model, nodes } = resolvedModel;
  const classCounts = countClasses(model);
  const lengthUnit = resolvedModel.setResolver.valueReader.getProjectUnit('LENGTHUNIT');
  const problems = listProblems(resolvedModel);
  return {
    schema: model.schemaName,
    header: readHeader(model),
    project: readProject(model),
    lengthUnit: lengthUnit ? { label: lengthUnit.label, factor: lengthUnit.factor } : null,
    entityCount: model.recordCount,
    elementCount: nodes.filter(({ traits }) => traits.isElement).length,
    classCounts,
    propertySetCount: countRecords(classCounts, 'IfcPropertySet'),
    propertyCount: countRecords(classCounts, 'IfcProperty'),
    materials: countMaterials(resolvedModel),
    problems,
    isCutShort: problems.some(({ kind }) => kind === 'cutShort'),
  };
}
