import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { QueryState } from '../../components/common/QueryState';
import { SectionHeading } from '../../components/common/SectionHeading';
import { NOTES_TEXT } from '../../constants/text/notesText';
import { listEntityRows } from '../../database/entity-set/entitySetDao';
import { createEntitySetOfIds } from '../../database/viewer/viewerDao';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/servicesContext';
import { getClassIcon } from '../../utils/classIcons';
import { formatEntityName } from '../../utils/formatEntityName';
import { formatRowSubtitle } from '../element-list/formatRowSubtitle';
import { useNotesStyles } from './notesStyles';

interface NoteElementsProps {
  modelId: string;
  ids: readonly number[];
  /** The number of the note's elements that are not in this model. */
  missingCount?: number;
}

const PREVIEW_ROW_COUNT = 4;

export function NoteElements({ modelId, ids, missingCount = 0 }: NoteElementsProps): ReactElement {
  const styles = useNotesStyles();
  const navigation = useRootNavigation();
  const { cache } = useServices().databases;
  const previewIds = ids.slice(0, PREVIEW_ROW_COUNT);
  const rowsQuery = useQuery({
    queryKey: ['noteElementRows', modelId, previewIds],
    queryFn: () => listEntityRows(cache, modelId, previewIds),
  });
  const openList = (): void =>
    navigation.push('ElementList', {
      title: NOTES_TEXT.elements,
      entitySet: createEntitySetOfIds(modelId, ids),
    });

  return (
    <View style={styles.section}>
      <SectionHeading title={NOTES_TEXT.elements} />
      {ids.length + missingCount === 0 && (
        <AppText color="textSecondary">{NOTES_TEXT.noElements}</AppText>
      )}
      {ids.length > 0 && (
        <View style={styles.elementRows}>
          <QueryState query={rowsQuery}>
            {(rows) =>
              rows.map((row) => (
                <ListRow
                  key={row.id}
                  icon={getClassIcon(row.className)}
                  title={formatEntityName(row)}
                  subtitle={formatRowSubtitle(row, 'storeyAndType')}
                  onPress={() => navigation.push('ElementDetail', { modelId, entityId: row.id })}
                />
              ))
            }
          </QueryState>
        </View>
      )}
      {ids.length > PREVIEW_ROW_COUNT && (
        <Button label={NOTES_TEXT.listAllElements(ids.length)} variant="text" onPress={openList} />
      )}
      {missingCount > 0 && <Banner message={NOTES_TEXT.missingElements(missingCount)} />}
    </View>
  );
}
