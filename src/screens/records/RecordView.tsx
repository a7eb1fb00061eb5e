import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { RECORDS_TEXT } from '../../constants/text/recordsText';
import type { RawRecord } from '../../engine/step/index-file/rawRecord';
import type { RootStackParams } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { getClassLabel } from '../../utils/classLabels';
import { useModelSummary } from '../../store/useModelSummary';
import { listAttributeLines } from './attributeLines';
import { AttributeRow } from './AttributeRow';
import { useRecordStyles } from './recordStyles';
import { useRawRecord } from './useRecords';

function AttributeList({ modelId, record }: { modelId: string; record: RawRecord }): ReactElement {
  const styles = useRecordStyles();
  const navigation = useRootNavigation();
  const classCounts = useModelSummary(modelId).data?.classCounts;
  const isElement = classCounts?.find(({ name }) => name === record.className)?.isElement;
  const lines = useMemo(() => listAttributeLines(record), [record]);

  const heading = (
    <Card
      title={getClassLabel(record.className)}
      subtitle={`${record.className} · #${record.id}`}
      style={styles.heading}
    >
      {isElement && (
        <Button
          label={RECORDS_TEXT.openElement}
          variant="quiet"
          onPress={() => navigation.push('ElementDetail', { modelId, entityId: record.id })}
        />
      )}
    </Card>
  );
  return (
    <View style={styles.record}>
      <FlatList
        tabIndex={0}
        data={lines}
        ListHeaderComponent={heading}
        renderItem={({ item }) => (
          <AttributeRow
            line={item}
            onFollow={(recordId) => navigation.push('RecordDetail', { modelId, recordId })}
          />
        )}
      />
    </View>
  );
}

export function RecordView({ modelId, recordId }: RootStackParams['RecordDetail']): ReactElement {
  return (
    <QueryState query={useRawRecord(modelId, recordId)}>
      {(record) =>
        record ? (
          <AttributeList key={record.id} modelId={modelId} record={record} />
        ) : (
          <EmptyState icon="link-variant-off" message={RECORDS_TEXT.missingRecord(recordId)} />
        )
      }
    </QueryState>
  );
}
