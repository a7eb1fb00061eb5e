import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ROOM_TEXT } from '../../constants/text/roomText';
import type { RoomPlan } from '../../engine/room/roomPlan';
import { UserFacingError } from '../../engine/userFacingError';
import { useServices } from '../../services/servicesContext';
import { addGeneratedModel } from '../../store/library/libraryActions';

interface NamedRoom {
  roomName: string;
  plan: RoomPlan;
}

/** Writes the room's IFC file, adds it to the Library and opens it in place of this screen. */
export function useSaveRoom(): UseMutationResult<string, Error, NamedRoom> {
  const services = useServices();
  const navigation = useNavigation();
  const mutation = useMutation({
    mutationFn: async (room: NamedRoom) => {
      const modelId = await addGeneratedModel(services, `${room.roomName}.ifc`, (path) =>
        services.engine.runJob('writeRoom', { ...room, path }),
      );
      if (modelId === null) throw new UserFacingError(ROOM_TEXT.notSaved, ROOM_TEXT.notSavedDetail);
      return modelId;
    },
  });

  // An effect runs after the render that disables the screen's DiscardGuard.
  const savedModelId = mutation.data;
  useEffect(() => {
    if (savedModelId)
      navigation.dispatch(StackActions.replace('ModelTabs', { modelId: savedModelId }));
  }, [navigation, savedModelId]);
  return mutation;
}
