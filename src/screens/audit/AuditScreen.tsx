import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { CountTiles } from '../../components/common/CountTiles';
import { CutShortBanner } from '../../components/common/CutShortBanner';
import { EmptyState } from '../../components/common/EmptyState';
import { ListBesideDetail } from '../../components/common/ListBesideDetail';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { AUDIT_TEXT } from '../../constants/text/auditText';
import { getAudit } from '../../database/audit/auditDao';
import type { Audit, FaultKind } from '../../database/audit/auditResult';
import type { RootScreenProps } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/servicesContext';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { AuditCard } from './AuditCard';
import { auditStyles } from './auditStyles';
import { FaultPane } from './FaultPane';

const STATES = ['pass', 'warn', 'fail'] as const;

function findWorstFaultKind({ results, outsideTreeCount }: Audit): FaultKind | null {
  const worstResult =
    results.find(({ state }) => state === 'fail') ??
    results.find(({ state }) => state === 'warn') ??
    results.find(({ count }) => count > 0);
  return worstResult?.check ?? (outsideTreeCount > 0 ? 'outsideTree' : null);
}

function AuditView({ modelId, audit }: { modelId: string; audit: Audit }): ReactElement {
  const { results, outsideTreeCount } = audit;
  const navigation = useRootNavigation();
  const { isWide, hasThreePanes } = useLayout();
  const [selectedKind, setSelectedKind] = useState(findWorstFaultKind(audit));

  const openFaults = (check: FaultKind): void => {
    if (isWide) setSelectedKind(check);
    else navigation.push('AuditFaults', { modelId, check });
  };
  const tiles = STATES.map((state) => ({
    label: AUDIT_TEXT.states[state],
    count: results.filter((result) => result.state === state).length,
  }));

  return (
    <ListBesideDetail
      listPaneStyle={auditStyles.cardPane}
      list={
        <ScrollView tabIndex={0} contentContainerStyle={[layoutStyles.content, auditStyles.cards]}>
          <CutShortBanner modelId={modelId} />
          <CountTiles tiles={tiles} />
          {results.map((result) => (
            <AuditCard
              key={result.check}
              result={result}
              outsideTreeCount={outsideTreeCount}
              isSelected={isWide && result.check === selectedKind}
              onOpenFaults={openFaults}
            />
          ))}
          <AppText variant="caption" color="textSecondary">
            {AUDIT_TEXT.thresholds}
          </AppText>
        </ScrollView>
      }
      detail={
        selectedKind ? (
          <FaultPane
            key={selectedKind}
            modelId={modelId}
            faultKind={selectedKind}
            hasDetailPane={hasThreePanes}
          />
        ) : (
          <EmptyState icon="check-decagram-outline" tone="pass" message={AUDIT_TEXT.noFaults} />
        )
      }
    />
  );
}

export function AuditScreen({ route }: RootScreenProps<'Audit'>): ReactElement {
  const { modelId } = route.params;
  const { cache } = useServices().databases;
  const auditQuery = useQuery({
    queryKey: ['audit', modelId],
    queryFn: () => getAudit(cache, modelId),
  });
  return (
    <ScreenFrame title={AUDIT_TEXT.title}>
      <QueryState query={auditQuery}>
        {(audit) => <AuditView modelId={modelId} audit={audit} />}
      </QueryState>
    </ScreenFrame>
  );
}
