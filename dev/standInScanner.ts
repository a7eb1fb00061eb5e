import type { DetectedOpening, DetectedWall } from '../src/engine/room/scanPlan';
import type { DepthScanner, ScanListener } from '../src/services/depthScanner';

const DETECTION_INTERVAL_MS = 600;

const WALLS: DetectedWall[] = [
  { start: [0, 3.6], end: [4.8, 3.6], height: 2.6 },
  { start: [4.8, 3.6], end: [4.8, 0], height: 2.6 },
  { start: [4.8, 0], end: [0, 0], height: 2.6 },
  { start: [0, 0], end: [0, 3.6], height: 2.6 },
];

const OPENINGS: DetectedOpening[] = [
  { kind: 'door', start: [1.5, 0], end: [0.6, 0], height: 2.1, sillHeight: 0 },
  { kind: 'window', start: [1.6, 3.6], end: [3.2, 3.6], height: 1.2, sillHeight: 0.9 },
];

/** Reports a fixed room, one wall, door or window at a time. */
export const standInScanner: DepthScanner = {
  startScan(listener: ScanListener): () => void {
    let detectedCount = 0;
    const timer = setInterval(() => {
      detectedCount += 1;
      if (detectedCount === WALLS.length + OPENINGS.length) clearInterval(timer);
      listener.onDetection({
        walls: WALLS.slice(0, detectedCount),
        openings: OPENINGS.slice(0, Math.max(0, detectedCount - WALLS.length)),
      });
    }, DETECTION_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
