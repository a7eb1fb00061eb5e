import type { ReactElement } from 'react';
import { AUDIT_TEXT } from '../../constants/text/auditText';
import { useModelFile } from '../../store/libraryStore';
import { useModelSummary } from '../../store/useModelSummary';
import { Banner } from './Banner';

/** Warns that results are partial. It renders nothing for a model whose file is whole. */
export function CutShortBanner({ modelId }: { modelId: string }): ReactElement | null {
  const modelFile = useModelFile(modelId);
  const isCutShort = useModelSummary(modelId).data?.isCutShort;
  if (!modelFile || !isCutShort) return null;
  return (
    <Banner
      tone="warn"
      title={AUDIT_TEXT.cutShort(modelFile.name)}
      message={AUDIT_TEXT.cutShortDetail}
    />
  );
}
