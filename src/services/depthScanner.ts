import type { RoomDetection } from '../engine/room/scanPlan';

export interface ScanListener {
  /** Receives all that has been detected so far; each call replaces the one before. */
  onDetection(detection: RoomDetection): void;
  /** The scan cannot continue. No call follows this one. */
  onError(error: Error): void;
}

/** A source of detected walls, doors and windows. The contract is in docs/room-capture.md. */
export interface DepthScanner {
  /** Called once camera permission is granted. Returns a function that stops the scan. */
  startScan(listener: ScanListener): () => void;
}
