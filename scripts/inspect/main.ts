import { UserFacingError } from '../../src/engine/userFacingError';
import { inspectAudit } from './commands/audit';
import { inspectCompare } from './commands/compare';
import { inspectFacts } from './commands/facts';
import { inspectIds, timeIds } from './commands/ids';
import { inspectQuantities } from './commands/quantities';
import { inspectShapes } from './commands/shapes';
import { timeOpen } from './commands/timeOpen';
import { timeShapes } from './commands/timeShapes';

interface Command {
  /** How many file arguments make one output line. */
  fileCount: number;
  run: (...filePaths: string[]) => Promise<object>;
}

const COMMANDS: Record<string, Command | undefined> = {
  facts: { fileCount: 1, run: inspectFacts },
  shapes: { fileCount: 1, run: inspectShapes },
  quantities: { fileCount: 1, run: inspectQuantities },
  audit: { fileCount: 1, run: inspectAudit },
  compare: { fileCount: 2, run: inspectCompare },
  ids: { fileCount: 2, run: inspectIds },
  'time open': { fileCount: 1, run: timeOpen },
  'time shapes': { fileCount: 1, run: timeShapes },
  'time ids': { fileCount: 2, run: timeIds },
};

async function runCommand(command: Command, filePaths: string[]): Promise<object> {
  try {
    return await command.run(...filePaths);
  } catch (error) {
    if (error instanceof UserFacingError) return { error: error.message, cause: error.detail };
    console.error(error);
    return { error: String(error), cause: null };
  }
}

const commandArguments = process.argv.slice(2);
const nameWordCount = commandArguments[0] === 'time' ? 2 : 1;
const command = COMMANDS[commandArguments.slice(0, nameWordCount).join(' ')];
const allFilePaths = commandArguments.slice(nameWordCount);

if (!command || allFilePaths.length === 0 || allFilePaths.length % command.fileCount !== 0) {
  console.error(`Usage: npm run -s inspect -- <${Object.keys(COMMANDS).join(' | ')}> FILE...`);
  process.exit(2);
}

for (let index = 0; index < allFilePaths.length; index += command.fileCount) {
  const filePaths = allFilePaths.slice(index, index + command.fileCount);
  console.log(JSON.stringify({ file: filePaths[0], ...(await runCommand(command, filePaths)) }));
}
