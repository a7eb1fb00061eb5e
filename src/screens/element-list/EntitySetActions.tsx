import type { ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { ELEMENT_LIST_TEXT } from '../../constants/text/elementListText';
import type { EntitySet } from '../../database/entity-set/entitySet';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useShowIn3d } from '../../navigation/useShowIn3d';

interface EntitySetActionsProps {
  entitySet: EntitySet;
  title: string;
  /** Adds the Plan button, for the list of a storey. */
  storeyId?: number;
  isDisabled?: boolean;
}

export function EntitySetActions({
  entitySet,
  title,
  storeyId,
  isDisabled,
}: EntitySetActionsProps): ReactElement {
  const { modelId } = entitySet;
  const navigation = useRootNavigation();
  const { showEntitySet, showStoreyPlan } = useShowIn3d();
  return (
    <>
      {storeyId !== undefined && (
        <IconButton
          icon="floor-plan"
          label={ELEMENT_LIST_TEXT.plan}
          onPress={() => showStoreyPlan(modelId, storeyId)}
        />
      )}
      <IconButton
        icon="cube-outline"
        label={COMMON_TEXT.showIn3d}
        isDisabled={isDisabled}
        onPress={() => showEntitySet(entitySet, title)}
      />
      <IconButton
        icon="export-variant"
        label={ELEMENT_LIST_TEXT.export}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('Export', { modelId, title, entitySet })}
      />
    </>
  );
}
