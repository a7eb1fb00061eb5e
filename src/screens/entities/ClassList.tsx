import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupHeader } from '../../components/common/GroupHeader';
import { ENTITIES_TEXT } from '../../constants/text/entitiesText';
import type { ClassCount } from '../../engine/model/modelSummary';
import { ClassRow } from './ClassRow';

interface ClassListProps {
  classCounts: ClassCount[];
  selectedName?: string;
  onSelect: (classCount: ClassCount) => void;
}

type ClassListItem = ClassCount | { title: string; typeCount: number };

function createSection(title: string, classCounts: ClassCount[]): ClassListItem[] {
  return classCounts.length > 0 ? [{ title, typeCount: classCounts.length }, ...classCounts] : [];
}

export function ClassList({ classCounts, selectedName, onSelect }: ClassListProps): ReactElement {
  const elementClasses = classCounts.filter(({ isElement }) => isElement);
  const otherClasses = classCounts.filter(({ isElement }) => !isElement);
  return (
    <FlatList
      data={[
        ...createSection(ENTITIES_TEXT.elements, elementClasses),
        ...createSection(ENTITIES_TEXT.otherRecords, otherClasses),
      ]}
      keyExtractor={(item) => ('title' in item ? item.title : item.name)}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={<EmptyState icon="file-hidden" message={ENTITIES_TEXT.noRecords} />}
      renderItem={({ item }) =>
        'title' in item ? (
          <GroupHeader title={item.title} subtitle={ENTITIES_TEXT.typeCount(item.typeCount)} />
        ) : (
          <ClassRow classCount={item} isSelected={item.name === selectedName} onSelect={onSelect} />
        )
      }
    />
  );
}
