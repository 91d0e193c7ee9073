import { WebSocketPushGateway } from '@dutyline/mobile/src/adapters/WebSocketPushGateway';
import { sendRequest } from '@dutyline/mobile/src/api/sendRequest';
import { NativeVideoPlayer } from '@dutyline/mobile/src/components/native/NativeVideoPlayer';
import { createAppServices } from '@dutyline/mobile/src/lib/appServices';
import { consoleLogger } from '@dutyline/mobile/src/utils/logging';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { type AxiosInstance } from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { CLOCK_OFFSET_HEADER, devRoutes } from '../devRoutes';
import type { DevPhone } from '../panel/DevPhone';
import { SimulatedClock } from '../simulators/SimulatedClock';
import { createConnectivity } from '../stand-ins/createSimulatedAdapters';
import { createStandInAdapters } from '../stand-ins/createStandInAdapters';
import { followSelectedTruck } from '../stand-ins/followSelectedTruck';
import { Simulation } from '../stand-ins/Simulation';
import { createPlatformFiles } from './platformFiles';
import { installPunjabiDateNames } from './punjabiDateNames';

const API_HOST = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const API_URL = `http://${API_HOST}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
const DATABASE_NAME = 'dutyline-dev.db';

function createHttpClient(clock: SimulatedClock): AxiosInstance {
  const httpClient = axios.create({ baseURL: API_URL });
  httpClient.interceptors.request.use((request) => {
    request.headers.set(CLOCK_OFFSET_HEADER, clock.offsetMs);
    return request;
  });
  httpClient.interceptors.response.use((response) => {
    clock.offsetMs = Math.max(clock.offsetMs, Number(response.headers[CLOCK_OFFSET_HEADER] ?? 0));
    return response;
  });
  return httpClient;
}

/** Clears this phone's storage after `npm run dev:reset`. */
async function clearStorageOfOtherDatabase(httpClient: AxiosInstance): Promise<void> {
  const state = await sendRequest(httpClient, devRoutes.getState, {});
  const storedDatabaseId = await AsyncStorage.getItem('databaseId');
  if (state.databaseId === storedDatabaseId) return;
  if (storedDatabaseId !== null) {
    await AsyncStorage.clear();
    await deleteDatabaseAsync(DATABASE_NAME);
  }
  await AsyncStorage.setItem('databaseId', state.databaseId);
}

/** Keeps the panel's settings across a reload, which stands for a process restart. */
async function persistSettings(simulation: Simulation): Promise<void> {
  for (const [index, store] of simulation.listSavedStores().entries()) {
    const key = `simulation.${index}`;
    store.setState(JSON.parse((await AsyncStorage.getItem(key)) ?? '{}'));
    store.subscribe((state) => void AsyncStorage.setItem(key, JSON.stringify(state)));
  }
}

/** Keeps true time from going back when the page is reloaded without a server. */
async function persistClockOffset(clock: SimulatedClock): Promise<void> {
  clock.offsetMs = Math.max(clock.offsetMs, Number(await AsyncStorage.getItem('clockOffsetMs')));
  clock.subscribeToTicks(() => AsyncStorage.setItem('clockOffsetMs', String(clock.offsetMs)));
}

export async function startDevPhone(): Promise<DevPhone> {
  installPunjabiDateNames();
  const clock = new SimulatedClock(Date.now);
  const httpClient = createHttpClient(clock);
  // The app also starts while the server is down.
  await clearStorageOfOtherDatabase(httpClient).catch((error: unknown) =>
    consoleLogger.logError('comparing the database id failed', error),
  );
  await persistClockOffset(clock);
  const simulation = new Simulation(clock);
  await persistSettings(simulation);

  const services = await createAppServices({
    ...createStandInAdapters(simulation, {
      httpClient,
      openDatabase: () => openDatabaseAsync(DATABASE_NAME),
      secureStorage: AsyncStorage,
      settings: AsyncStorage,
      createUuid: randomUUID,
      logger: consoleLogger,
      pushGateway: new WebSocketPushGateway({
        apiUrl: API_URL,
        // The server's heartbeats follow real time, however far the panel advances the clock.
        clock: { ...simulation.deviceClock, readElapsedMs: Date.now },
        logger: consoleLogger,
        connectivity: createConnectivity(simulation),
        getPushToken: async () => null,
      }),
    }),
    ...createPlatformFiles(),
    VideoPlayer: NativeVideoPlayer,
  });
  followSelectedTruck(services, simulation);
  setInterval(() => void clock.emitTick(), 1000);
  return { simulation, services };
}
