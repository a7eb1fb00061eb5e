import { useEffect, useState } from 'react';
import type { RoomDetection } from '../../engine/room/scanPlan';
import { useServices } from '../../services/servicesContext';

export interface RoomScan {
  detection: RoomDetection;
  /** After an error, `detection` keeps what was found, so a closed room can still be saved. */
  error: Error | null;
  reportError: (error: Error) => void;
  restartScan: () => void;
}

const EMPTY_DETECTION: RoomDetection = { walls: [], openings: [] };

export function useRoomScan(isEnabled: boolean): RoomScan {
  const { depthScanner } = useServices();
  const [detection, setDetection] = useState(EMPTY_DETECTION);
  const [error, setError] = useState<Error | null>(null);
  const [restartCount, setRestartCount] = useState(0);
  const isScanning = isEnabled && error === null;

  useEffect(() => {
    if (!isScanning) return undefined;
    return depthScanner?.startScan({ onDetection: setDetection, onError: setError });
  }, [depthScanner, isScanning, restartCount]);

  const restartScan = (): void => {
    setDetection(EMPTY_DETECTION);
    setError(null);
    setRestartCount(restartCount + 1);
  };
  return { detection, error, reportError: setError, restartScan };
}
