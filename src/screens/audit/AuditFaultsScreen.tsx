import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { AUDIT_TEXT } from '../../constants/text/auditText';
import type { RootScreenProps } from '../../navigation/routes';
import { FaultPane } from './FaultPane';

export function AuditFaultsScreen({ route }: RootScreenProps<'AuditFaults'>): ReactElement {
  return (
    <ScreenFrame title={AUDIT_TEXT.title}>
      <FaultPane modelId={route.params.modelId} faultKind={route.params.check} />
    </ScreenFrame>
  );
}
