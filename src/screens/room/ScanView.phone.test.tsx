import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRectangle, listEdges, type PlanPoint } from '../../engine/writer/planGeometry';
import type { AppServices } from '../../services/appServices';
import type { DepthScanner } from '../../services/depthScanner';
import { ServicesContext } from '../../services/servicesContext';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ScanView } from './ScanView';
import { useRoomScan } from './useRoomScan';

const RECTANGLE = createRectangle([0, 0], [4, 3]);
const CROSSED_OUTLINE = [0, 2, 1, 3].map((index) => RECTANGLE[index]);

function RunningScan() {
  return <ScanView scan={useRoomScan(true)} />;
}

/** Each started scan detects the next of `outlines`. */
function renderScans(...outlines: PlanPoint[][]) {
  const depthScanner: DepthScanner = {
    startScan(listener) {
      const walls = listEdges(outlines.shift() ?? []).map((edge) => ({ ...edge, height: 2.5 }));
      listener.onDetection({ walls, openings: [] });
      return jest.fn();
    },
  };
  render(
    <ServicesContext value={{ depthScanner } as AppServices}>
      <ThemeProvider>
        <RunningScan />
      </ThemeProvider>
    </ServicesContext>,
  );
}

it('says that two walls cross', async () => {
  renderScans(CROSSED_OUTLINE);
  expect(await screen.findByText(/^Two walls cross/)).toBeTruthy();
});

it('starts a new scan on Start Again', async () => {
  renderScans(CROSSED_OUTLINE, RECTANGLE);
  fireEvent.press(await screen.findByRole('button', { name: 'Start Again' }));
  expect(await screen.findByText(/^The room is closed/)).toBeTruthy();
});
