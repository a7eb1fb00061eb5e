// PLACEHOLDER
export function SketchRoomScreen(): null {
  return null;
}
