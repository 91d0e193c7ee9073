import {
  getFullName,
  getLanguage,
  mergeById,
  SECOND_MS,
  supportRoutes,
  toTimestamp,
  type SupportChannels,
  type SupportMessage,
  type SupportRequest,
} from '@dutyline/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { sendRequest } from '../api/sendRequest';
import { StoredValue } from '../lib/database/storedValues';
import { listPulledRecords, savePulledRecords } from '../lib/records/pulledRecords';
import { enqueueRecord, getQueueTopic, listUnsyncedRows, type QueueRow } from '../lib/records/queueRows';
import { ANONYMOUS_OWNER_ID } from '../lib/records/types';
import { useServerInfo } from './useCompanyState';
import { useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';
import { useSessionState } from './useSessionState';
import { useStoredValue } from './useStoredValue';

const storedChannels = new StoredValue<SupportChannels>('supportChannels');
const STATE_POLL_INTERVAL_MS = 5 * SECOND_MS;

type SupportRequestView = Omit<SupportRequest, 'state'> & { state: SupportRequest['state'] | QueueRow['state'] };

/** Undefined on a phone that has never reached the server. It works without an account. */
export function useSupportChannels(): SupportChannels | undefined {
  const { httpClient } = useServices().adapters;
  const { support } = useServerInfo();
  const [channels, saveChannels] = useStoredValue(storedChannels);
  useQuery({
    queryKey: ['supportChannels'],
    async queryFn() {
      await saveChannels(await sendRequest(httpClient, supportRoutes.getChannels, {}));
      return null;
    },
  });
  return channels ?? support;
}

/** The chat requests made on this phone by the signed-in user, or, without one, since this screen opened. */
export function useSupportRequests(): {
  requests: SupportRequestView[];
  requestChat: (message: SupportMessage) => Promise<void>;
} {
  const { adapters, clock, database, i18n } = useServices();
  const { account } = useSessionState();
  const ownerId = account?.user.id ?? ANONYMOUS_OWNER_ID;

  const [sentIds, setSentIds] = useState<string[]>([]);
  const { data: storedRequests = [] } = useLocalQuery(
    ['supportRequests', ownerId],
    ['supportRequest', getQueueTopic('documents')],
    async (reader): Promise<SupportRequestView[]> => {
      const unsyncedRows = await listUnsyncedRows(reader, ownerId, 'supportRequest');
      return mergeById<SupportRequestView>(
        unsyncedRows.map(({ payload, state }) => ({ ...payload, state })).reverse(),
        await listPulledRecords(reader, 'supportRequest', ownerId),
      );
    },
  );

  // Everyone who is signed out shares one owner id, and must not see the previous person's requests.
  const requests = storedRequests.filter(({ id }) => account || sentIds.includes(id));
  const receivedRequests = requests.filter(({ state }) => state === 'received');
  useQuery({
    queryKey: ['supportStates', receivedRequests.map(({ id }) => id)],
    enabled: receivedRequests.length > 0,
    refetchInterval: STATE_POLL_INTERVAL_MS,
    async queryFn() {
      const updated = await Promise.all(
        receivedRequests.map(async (request) => ({
          ...request,
          ...(await sendRequest(adapters.httpClient, supportRoutes.getState, { params: request })),
        })),
      );
      await database.runTransaction((transaction) =>
        savePulledRecords(transaction, 'supportRequest', ownerId, updated),
      );
      return null;
    },
  });

  const requestChat = (message: SupportMessage): Promise<void> => {
    const sender = account ? `${getFullName(account.user)}, ${account.user.role}, ${account.company.name}` : '';
    const payload: SupportRequest = {
      ...message,
      id: adapters.createUuid(),
      language: getLanguage(i18n),
      sender,
      requestedAt: toTimestamp(clock.now()),
      state: 'received',
    };
    setSentIds((ids) => [...ids, payload.id]);
    return database.runTransaction((transaction) =>
      enqueueRecord(transaction, {
        kind: 'supportRequest',
        ownerId,
        recordId: payload.id,
        occurredAt: payload.requestedAt,
        payload,
      }),
    );
  };
  return { requests, requestChat };
}
