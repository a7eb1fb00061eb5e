import { showErrorNotice } from '../../../utils/showNotice';
import type { ScreenPoint } from '../../../viewer/camera/cameraState';
import {
  createAxisPlane,
  createFacePlane,
  getKeptBounds,
  isAlongAxis,
  type SectionAxis,
} from '../../../viewer/section/sectionPlanes';
import type { ClippingPlane } from '../../../viewer/viewpoint';
import type { Viewer } from '../viewerContext';

export const SECTION_AXES: readonly SectionAxis[] = ['z', 'y', 'x'];

export function updateActivePlane(
  { store }: Viewer,
  getPlane: (plane: ClippingPlane) => ClippingPlane,
): void {
  store.setState(({ sectionPlanes, activePlaneIndex }) => ({
    sectionPlanes: sectionPlanes.map((plane, index) =>
      index === activePlaneIndex ? getPlane(plane) : plane,
    ),
  }));
}

export function cutAlongAxis(viewer: Viewer, axis: SectionAxis): void {
  const { scene } = viewer;
  updateActivePlane(viewer, () =>
    createAxisPlane(axis, scene.getFocusBounds(), scene.camera.getState()),
  );
}

/** For a building that is not square to the axes. */
export function cutAlongFace(viewer: Viewer, pointer: ScreenPoint): void {
  const { scene } = viewer;
  scene
    .pickGeometry(pointer)
    .then((pick) => {
      const facePlane = pick && createFacePlane(pick.geometry, pick.point, scene.camera.getState());
      if (facePlane) updateActivePlane(viewer, () => facePlane);
    })
    .catch(showErrorNotice);
}

/** The new plane halves what is left, along an axis that has no plane yet. */
export function addPlane({ scene, store }: Viewer): void {
  const { sectionPlanes } = store.getState();
  const freeAxis = SECTION_AXES.find(
    (axis) => !sectionPlanes.some((plane) => isAlongAxis(plane, axis)),
  );
  const keptBounds = getKeptBounds(sectionPlanes, scene.getFocusBounds());
  const plane = createAxisPlane(freeAxis ?? 'z', keptBounds, scene.camera.getState());
  store.setState({
    sectionPlanes: [...sectionPlanes, plane],
    activePlaneIndex: sectionPlanes.length,
  });
}

export function removeActivePlane({ store }: Viewer): void {
  const { sectionPlanes, activePlaneIndex } = store.getState();
  const remaining = sectionPlanes.filter((_, index) => index !== activePlaneIndex);
  store.setState({
    sectionPlanes: remaining,
    activePlaneIndex: Math.max(remaining.length - 1, 0),
    activeTool: remaining.length > 0 ? 'section' : null,
  });
}
