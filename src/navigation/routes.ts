import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FaultKind } from '../database/audit/auditResult';
import type { SideEntity } from '../database/compare/comparison';
import type { EntitySet } from '../database/entity-set/entitySet';
import type { NoteDraft } from '../screens/notes/noteDraft';

interface ModelParams {
  modelId: string;
}

export type ModelTabParams = {
  Overview: undefined;
  Tree: undefined;
  Entities: undefined;
  Viewer: undefined;
  More: undefined;
};

export type RootStackParams = {
  Library: undefined;
  Settings: undefined;
  ModelTabs: ModelParams & Partial<NavigatorScreenParams<ModelTabParams>>;
  ElementList: { title: string; entitySet: EntitySet; storeyId?: number };
  ElementDetail: ModelParams & { entityId: number };
  RecordList: ModelParams & { className: string };
  RecordDetail: ModelParams & { recordId: number };
  Query: ModelParams;
  Quantities: ModelParams;
  Audit: ModelParams;
  AuditFaults: ModelParams & { check: FaultKind };
  Export: ModelParams & { title?: string; entitySet?: EntitySet };
  Compare: { modelAId?: string };
  Comparison: { comparisonId: string };
  ComparisonView: { comparisonId: string; layout: 'overlay' | 'split'; entity?: SideEntity };
  Ids: ModelParams;
  IdsRun: { runId: string };
  IdsSpecification: { runId: string; specificationIndex: number };
  Notes: ModelParams;
  NoteDetail: ModelParams & { noteId: string };
  NoteEditor: ModelParams & { noteId?: string; draft?: NoteDraft };
  ScanRoom: undefined;
  SketchRoom: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export function getRouteModelId({ params }: { params?: object }): string | null {
  return (params as Partial<ModelParams> | undefined)?.modelId ?? null;
}
