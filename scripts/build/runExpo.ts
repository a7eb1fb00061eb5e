import { execFileSync } from 'node:child_process';

/** Runs Expo's command line without a network, and throws if it fails. */
export function runExpo(commandArguments: string[], projectDirectory = '.'): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
}
