import { memo, useState, type ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { QUERY_TEXT } from '../../constants/text/queryText';
import type { QueryRow } from '../../database/query/queryRow';
import { saveQuery, type SavedQuery } from '../../database/query/savedQueryDao';
import type { ClassCount } from '../../engine/model/modelSummary';
import { layoutStyles } from '../../theme/layoutStyles';
import { showNotice } from '../../utils/showNotice';
import { describeQuery } from './describeQuery';
import { BLANK_QUERY_ROW, type QueryFormValues } from './queryForm';
import { QueryNameDialog } from './QueryNameDialog';
import { QueryRowCard } from './QueryRowCard';
import { useQueryStyles } from './queryStyles';
import { SavedQueryList } from './SavedQueryList';
import { useChangeSavedQueries } from './useSavedQueries';

interface QueryEditorProps {
  form: UseFormReturn<QueryFormValues>;
  modelId: string;
  classCounts: ClassCount[];
  isBusy: boolean;
  onRun: (rows: QueryRow[], title: string) => void;
  /** Called instead of `onRun` when the rows fail validation. */
  onInvalid: () => void;
}

/** Memoized, since its inputs take longer to render than most queries take to run. */
export const QueryEditor = memo(function QueryEditor({
  form,
  modelId,
  classCounts,
  isBusy,
  onRun,
  onInvalid,
}: QueryEditorProps): ReactElement {
  const styles = useQueryStyles();
  const { control, handleSubmit, reset } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });
  const changeSavedQueries = useChangeSavedQueries();
  const [rowsToSave, setRowsToSave] = useState<QueryRow[] | null>(null);

  const submitRun = handleSubmit(({ rows }) => onRun(rows, describeQuery(rows)), onInvalid);
  const submitSave = handleSubmit(({ rows }) => setRowsToSave(rows));
  const runSavedQuery = ({ rows, name }: SavedQuery): void => {
    reset({ rows });
    onRun(rows, name);
  };
  const finishSaving = (): void => {
    setRowsToSave(null);
    showNotice('pass', QUERY_TEXT.saved);
  };

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layoutStyles.content}>
        {fields.map(({ id }, index) => (
          <QueryRowCard
            key={id}
            form={form}
            modelId={modelId}
            classCounts={classCounts}
            index={index}
            onRun={() => void submitRun()}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        <Button
          label={QUERY_TEXT.addCondition}
          icon="plus"
          variant="text"
          onPress={() => append(BLANK_QUERY_ROW)}
        />
        <SavedQueryList onRun={runSavedQuery} />
      </ScrollView>
      <View style={styles.footer}>
        <Button
          label={COMMON_TEXT.save}
          icon="bookmark-outline"
          variant="quiet"
          onPress={() => void submitSave()}
        />
        <Button
          label={QUERY_TEXT.run}
          icon="play"
          isBusy={isBusy}
          onPress={() => void submitRun()}
          style={layoutStyles.fill}
        />
      </View>
      {rowsToSave && (
        <QueryNameDialog
          title={QUERY_TEXT.saveTitle}
          initialName={describeQuery(rowsToSave)}
          onSubmit={(name) =>
            changeSavedQueries((user) => saveQuery(user, name, rowsToSave), finishSaving)
          }
          onCancel={() => setRowsToSave(null)}
        />
      )}
    </>
  );
});
