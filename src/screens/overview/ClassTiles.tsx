import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CountTiles } from '../../components/common/CountTiles';
import { COUNTED_CLASSES } from '../../constants/countedClasses';
import { createClassSet } from '../../database/overview/overviewDao';
import { countRecords, listClassCounts } from '../../engine/model/modelSummary';
import { getCountedClassLabel, getPluralClassLabel } from '../../utils/classLabels';
import type { OverviewPartProps } from './overviewPartProps';

export function ClassTiles({ modelId, summary: { classCounts } }: OverviewPartProps): ReactElement {
  const navigation = useNavigation();
  const tiles = COUNTED_CLASSES.map((className) => {
    const title = getPluralClassLabel(className);
    const count = countRecords(classCounts, className);
    const subtypeNames = listClassCounts(classCounts, className).map(({ name }) => name);
    const entitySet = createClassSet(modelId, subtypeNames);
    return {
      label: getCountedClassLabel(className, count),
      count,
      onPress: () => navigation.navigate('ElementList', { title, entitySet }),
    };
  });
  return <CountTiles tiles={tiles} />;
}
