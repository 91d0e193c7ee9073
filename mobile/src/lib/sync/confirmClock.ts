import { timeRoute } from '@dutyline/core';
import type { AxiosInstance } from 'axios';
import { sendRequest } from '../../api/sendRequest';
import type { AppClock } from '../time/AppClock';

export async function confirmClock(clock: AppClock, httpClient: AxiosInstance): Promise<void> {
  await clock.synchronizeWith(() => sendRequest(httpClient, timeRoute, {}));
}
