import { spawn } from 'node:child_process';
import path from 'node:path';
import { exitWithError } from './exitWithError';
import { startDevServer } from './startDevServer';

const APP_PORT = process.env.APP_PORT ?? '8081';

async function runDevelopment(): Promise<void> {
  const apiPort = await startDevServer();
  console.log(`App: http://localhost:${APP_PORT}\n`);
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', APP_PORT], {
    cwd: path.join(__dirname, '..'),
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

runDevelopment().catch(exitWithError);
