import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { QueryState } from '../../components/common/QueryState';
import { SectionHeading } from '../../components/common/SectionHeading';
import { DeleteButton } from '../../components/dialogs/DeleteButton';
import { QUERY_TEXT } from '../../constants/text/queryText';
import {
  deleteSavedQuery,
  renameSavedQuery,
  type SavedQuery,
} from '../../database/query/savedQueryDao';
import { layoutStyles } from '../../theme/layoutStyles';
import { describeQuery } from './describeQuery';
import { QueryNameDialog } from './QueryNameDialog';
import { useChangeSavedQueries, useSavedQueries } from './useSavedQueries';

interface SavedQueryListProps {
  onRun: (query: SavedQuery) => void;
}

function SavedQueryCard({
  query,
  onRun,
}: SavedQueryListProps & { query: SavedQuery }): ReactElement {
  const changeSavedQueries = useChangeSavedQueries();
  const [isRenaming, setIsRenaming] = useState(false);
  const closeDialog = (): void => setIsRenaming(false);
  const description = describeQuery(query.rows);
  return (
    <>
      <Card
        title={query.name}
        subtitle={description === query.name ? null : description}
        onPress={() => onRun(query)}
        actions={
          <>
            <IconButton
              icon="pencil-outline"
              label={QUERY_TEXT.renameQuery(query.name)}
              onPress={() => setIsRenaming(true)}
            />
            <DeleteButton
              label={QUERY_TEXT.deleteQuery(query.name)}
              dialogTitle={QUERY_TEXT.deleteTitle}
              dialogMessage={QUERY_TEXT.deleteMessage(query.name)}
              confirmLabel={QUERY_TEXT.delete}
              onConfirm={() => changeSavedQueries((user) => deleteSavedQuery(user, query.id))}
            />
          </>
        }
      />
      {isRenaming && (
        <QueryNameDialog
          title={QUERY_TEXT.renameTitle}
          initialName={query.name}
          queryId={query.id}
          onSubmit={(name) =>
            changeSavedQueries((user) => renameSavedQuery(user, query.id, name), closeDialog)
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

export function SavedQueryList({ onRun }: SavedQueryListProps): ReactElement {
  return (
    <View style={layoutStyles.column}>
      <SectionHeading title={QUERY_TEXT.savedQueries} />
      <QueryState query={useSavedQueries()}>
        {(queries) =>
          queries.length === 0 ? (
            <AppText color="textSecondary">{QUERY_TEXT.noSavedQueries}</AppText>
          ) : (
            queries.map((query) => <SavedQueryCard key={query.id} query={query} onRun={onRun} />)
          )
        }
      </QueryState>
    </View>
  );
}
