import type { ReactElement } from 'react';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { RootScreenProps } from '../../navigation/routes';
import { RunFrame } from './RunFrame';
import { SpecificationView } from './SpecificationView';

export function IdsSpecificationScreen({
  route,
}: RootScreenProps<'IdsSpecification'>): ReactElement {
  const { runId, specificationIndex } = route.params;
  return (
    <RunFrame runId={runId} title={IDS_TEXT.specification}>
      {(run) => <SpecificationView run={run} specificationIndex={specificationIndex} />}
    </RunFrame>
  );
}
