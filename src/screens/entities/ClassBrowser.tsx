import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ListBesideDetail } from '../../components/common/ListBesideDetail';
import { PaneHeader } from '../../components/common/PaneHeader';
import { RECORDS_TEXT } from '../../constants/text/recordsText';
import { createClassSet } from '../../database/overview/overviewDao';
import type { ClassCount } from '../../engine/model/modelSummary';
import type { RootStackParams } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useLayout } from '../../theme/useLayout';
import { compareByClassLabel, getPluralClassLabel } from '../../utils/classLabels';
import { RecordList } from '../records/RecordList';
import { ClassList } from './ClassList';
import { useEntitiesStyles } from './entitiesStyles';
import { ResultPane } from './ResultPane';

interface ClassBrowserProps {
  modelId: string;
  classCounts: ClassCount[];
}

function compareClasses(first: ClassCount, second: ClassCount): number {
  return (
    Number(second.isElement) - Number(first.isElement) ||
    compareByClassLabel({ className: first.name }, { className: second.name })
  );
}

function createInstanceList(modelId: string, className: string): RootStackParams['ElementList'] {
  return { title: getPluralClassLabel(className), entitySet: createClassSet(modelId, [className]) };
}

function InstancePane({
  modelId,
  name,
  count,
  isElement,
}: ClassCount & { modelId: string }): ReactElement {
  const { hasThreePanes } = useLayout();
  return isElement ? (
    <ResultPane {...createInstanceList(modelId, name)} hasDetailPane={hasThreePanes} />
  ) : (
    <RecordList
      modelId={modelId}
      className={name}
      header={
        <PaneHeader
          title={getPluralClassLabel(name)}
          subtitle={RECORDS_TEXT.listSubtitle(name, count)}
        />
      }
      hasDetailPane={hasThreePanes}
    />
  );
}

/** Every class in the file. In the wide layout, the selected one's instances lie beside the list. */
export function ClassBrowser({ modelId, classCounts }: ClassBrowserProps): ReactElement {
  const styles = useEntitiesStyles();
  const navigation = useRootNavigation();
  const { isWide } = useLayout();
  const orderedClasses = useMemo(() => [...classCounts].sort(compareClasses), [classCounts]);
  const [selectedClass, setSelectedClass] = useState<ClassCount | undefined>(orderedClasses[0]);

  const openClass = useCallback(
    (classCount: ClassCount): void => {
      const className = classCount.name;
      if (isWide) setSelectedClass(classCount);
      else if (classCount.isElement)
        navigation.push('ElementList', createInstanceList(modelId, className));
      else navigation.push('RecordList', { modelId, className });
    },
    [isWide, navigation, modelId],
  );

  return (
    <ListBesideDetail
      listPaneStyle={styles.classPane}
      list={
        <ClassList
          classCounts={orderedClasses}
          selectedName={isWide ? selectedClass?.name : undefined}
          onSelect={openClass}
        />
      }
      detail={
        selectedClass && (
          <InstancePane key={selectedClass.name} modelId={modelId} {...selectedClass} />
        )
      }
    />
  );
}
