import { execSync } from 'node:child_process';

/** Runs an Expo command that needs no network and asks no questions. */
export function runExpo(command: string, settings: Record<string, string> = {}): void {
  execSync(`npx expo ${command}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...settings },
  });
}
