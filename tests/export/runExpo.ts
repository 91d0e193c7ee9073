import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../../mobile');
export const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

export const BUILD_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.example.invalid',
  PRIVACY_POLICY_URL: 'https://example.invalid/privacy',
  APPLE_TEAM_ID: 'ABCDE12345',
  BUILD_NUMBER: '42',
};

export function runExpo(projectDirectory: string, ...expoArguments: string[]) {
  const env = { ...process.env, ...BUILD_VARIABLES, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env,
    encoding: 'utf8',
  });
}
