import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Deferred } from '../../components/common/Deferred';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { OVERVIEW_TEXT } from '../../constants/text/overviewText';
import { useModelId } from '../../navigation/useModelId';
import { useModelSummary } from '../../store/useModelSummary';
import { useLayout } from '../../theme/useLayout';
import { ClassTiles } from './ClassTiles';
import { MaterialsSection } from './MaterialsSection';
import { useOverviewStyles } from './overviewStyles';
import { ProjectCard } from './ProjectCard';
import { TotalsSection } from './TotalsSection';

export function OverviewScreen(): ReactElement {
  const styles = useOverviewStyles();
  const { isWide } = useLayout();
  const modelId = useModelId();
  const summaryQuery = useModelSummary(modelId);
  return (
    <ScreenFrame title={OVERVIEW_TEXT.title} isScrollable>
      <QueryState query={summaryQuery}>
        {(summary) => (
          <>
            <ProjectCard modelId={modelId} summary={summary} />
            {summary.problems.length > 0 && (
              <Banner
                tone="warn"
                title={OVERVIEW_TEXT.problems}
                message={summary.problems.map(({ message }) => message).join('\n')}
              />
            )}
            <ClassTiles modelId={modelId} summary={summary} />
            <Deferred>
              <View style={[styles.sections, isWide && styles.wideSections]}>
                <TotalsSection modelId={modelId} summary={summary} />
                <MaterialsSection modelId={modelId} summary={summary} />
              </View>
            </Deferred>
          </>
        )}
      </QueryState>
    </ScreenFrame>
  );
}
