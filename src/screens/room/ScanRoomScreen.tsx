// PLACEHOLDER
export function ScanRoomScreen(): null {
  return null;
}
