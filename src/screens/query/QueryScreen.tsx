import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListBesideDetail } from '../../components/common/ListBesideDetail';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { QUERY_TEXT } from '../../constants/text/queryText';
import type { QueryRow } from '../../database/query/queryRow';
import type { RootScreenProps } from '../../navigation/routes';
import { useQueryDraftStore } from '../../store/queryDraftStore';
import { useModelSummary } from '../../store/useModelSummary';
import { useLayout } from '../../theme/useLayout';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { ResultPane } from '../entities/ResultPane';
import { QueryEditor } from './QueryEditor';
import { BLANK_QUERY_ROW, QUERY_FORM_SCHEMA, type QueryFormValues } from './queryForm';
import { useQueryStyles } from './queryStyles';
import { useQueryResult } from './useQueryResult';

/** The editor lies beside its results in the wide layout, and gives way to them in the narrow one. */
export function QueryScreen({ route }: RootScreenProps<'Query'>): ReactElement {
  const { modelId } = route.params;
  const styles = useQueryStyles();
  const { isWide, hasThreePanes } = useLayout();
  const summaryQuery = useModelSummary(modelId);
  const classCounts = summaryQuery.data?.classCounts ?? [];
  const { result, error, isRunning, requestResult } = useQueryResult(modelId, classCounts);
  // Most queries finish before a spinner could be seen.
  const isSlow = useDebouncedValue(isRunning);
  const [isEditing, setIsEditing] = useState(true);
  const isEditorHidden = !isWide && !isEditing && !isRunning && result !== null;
  const showEditor = (): void => setIsEditing(true);

  const form = useForm<QueryFormValues>({
    resolver: zodResolver(QUERY_FORM_SCHEMA),
    defaultValues: { rows: useQueryDraftStore.getState().rows ?? [BLANK_QUERY_ROW] },
  });
  const { getValues } = form;
  useEffect(() => () => useQueryDraftStore.setState(getValues()), [getValues]);

  const runQuery = useCallback(
    (rows: QueryRow[], title: string): void => {
      if (!isWide) Keyboard.dismiss();
      setIsEditing(false);
      requestResult({ title, rows });
    },
    [isWide, requestResult],
  );
  const clearResult = useCallback(() => requestResult(null), [requestResult]);

  const editor = (
    <QueryEditor
      form={form}
      modelId={modelId}
      classCounts={classCounts}
      isBusy={isRunning && isSlow}
      onRun={runQuery}
      onInvalid={clearResult}
    />
  );
  const results = result && (
    <ResultPane
      {...result}
      emptyMessage={QUERY_TEXT.noMatches}
      hasDetailPane={hasThreePanes}
      actions={
        !isWide && <IconButton icon="pencil-outline" label={QUERY_TEXT.edit} onPress={showEditor} />
      }
    />
  );

  return (
    <ScreenFrame title={QUERY_TEXT.title} onBack={isEditorHidden ? showEditor : undefined}>
      {error && (
        <View style={styles.error}>
          <Banner tone="fail" title={QUERY_TEXT.failed} message={error.message} />
        </View>
      )}
      <QueryState query={summaryQuery}>
        {() => (
          <ListBesideDetail
            listPaneStyle={styles.editorPane}
            list={isEditorHidden ? results : editor}
            detail={
              results ?? <EmptyState icon="database-search-outline" message={QUERY_TEXT.runHint} />
            }
          />
        )}
      </QueryState>
    </ScreenFrame>
  );
}
