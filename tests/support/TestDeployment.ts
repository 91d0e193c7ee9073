import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import axios from 'axios';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/server/databaseAdmin';
import { connectDatabase } from '../../server/src/infrastructure/database/connection';
import { createLogger } from '../../server/src/infrastructure/logging/logger';

const SERVER_ENTRY = path.resolve(__dirname, '../../server/src/main.ts');

/** One process of the production server. */
class ServerInstance {
  readonly process;
  readonly exitCode: Promise<number | null>;
  baseUrl: string;
  httpClient;

  constructor(
    environment,
    private readonly logPath: string,
  ) {
    const logFile = openSync(logPath, 'a');
    this.process = spawn(process.execPath, ['--max-old-space-size=1024', '--import', 'tsx', SERVER_ENTRY], {
      env: environment,
      stdio: ['ignore', logFile, logFile],
    });
    this.exitCode = once(this.process, 'exit').then(([exitCode]) => exitCode);
  }

  readLog() {
    return readFileSync(this.logPath, 'utf8');
  }

  async waitUntilListening() {
    while (!this.baseUrl) {
      if (this.process.exitCode !== null) throw new Error(`the server exited:\n${this.readLog()}`);
      await setTimeout(100);
      this.baseUrl = /listening at (\S+?)"/.exec(this.readLog())?.[1];
    }
    this.httpClient = axios.create({ baseURL: this.baseUrl, proxy: false });
    return this;
  }

  stop(signal = 'SIGKILL') {
    this.process.kill(signal);
    return this.exitCode;
  }
}

/** Production server processes that share a new database and a media directory. */
export class TestDeployment {
  readonly databaseUrl = getDatabaseUrl(`dutyline_test_${crypto.randomUUID().slice(0, 8)}`);
  readonly database = connectDatabase(this.databaseUrl, createLogger('error'));
  readonly clock = Date;
  readonly jwtSecret = randomBytes(32).toString('hex');
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'dutyline-deployment-'));
  private readonly instances: ServerInstance[] = [];

  async start() {
    await createDatabaseIfMissing(this.databaseUrl);
    mkdirSync(path.join(this.directory, 'media'));
    return this;
  }

  /** Returns the path of a new file that contains `text`. */
  writeFile(text: string) {
    const filePath = path.join(this.directory, crypto.randomUUID());
    writeFileSync(filePath, text);
    return filePath;
  }

  /** By default the instance is configured as behind a TLS proxy, so it serves plain HTTP on loopback. */
  startInstance(variables = {}) {
    const environment = {
      NODE_ENV: 'production',
      DATABASE_URL: this.databaseUrl,
      JWT_SECRET: this.jwtSecret,
      MEDIA_DIRECTORY: path.join(this.directory, 'media'),
      OPEN_REGISTRATION: 'true',
      HOST: '127.0.0.1',
      PORT: '0',
      TLS_PROXY_ADDRESSES: '127.0.0.1',
      ...variables,
    };
    const instance = new ServerInstance(environment, this.writeFile(''));
    this.instances.push(instance);
    return instance.waitUntilListening();
  }

  async stop() {
    await Promise.all(this.instances.map((instance) => instance.stop()));
    await this.database.destroy();
    await dropDatabase(this.databaseUrl);
    rmSync(this.directory, { recursive: true });
  }
}
