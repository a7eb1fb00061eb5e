import type { JobContext } from '../worker/jobContext';
import { formatRoomFile } from './formatRoomFile';
import type { RoomPlan } from './roomPlan';

interface WriteRoomInput {
  roomName: string;
  plan: RoomPlan;
  path: string;
}

async function writeRoom(input: WriteRoomInput, context: JobContext): Promise<null> {
  const fileText = formatRoomFile(input.roomName, input.plan);
  await context.appendToFile(input.path, new TextEncoder().encode(fileText));
  return null;
}

export const roomJobs = { writeRoom };
