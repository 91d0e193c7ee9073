import { timeRoute } from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildErrorResponse, createBaseDependencies } from '../../../../tests/support/baseDependencies';
import { enqueueNow } from '../records/enqueueNow';
import { Session } from './Session';

const MARIA = { user: { id: 'maria' } };
const HARJIT = { user: { id: 'harjit' } };
let base, isDriving, session;

beforeEach(async () => {
  base = await createBaseDependencies();
  isDriving = false;
  session = new Session({ ...base, canRecordForUser: async () => false, isDriving: async () => isDriving });
  session.store.setState({ account: MARIA, operatorId: 'maria' });
  await base.tokens.saveToken('maria', 'token');
});

describe('a sign-out', () => {
  it('deletes the token', async () => {
    await session.signOut('maria');

    expect(await base.tokens.readToken('maria')).toBeNull();
  });

  it('keeps the token while records wait for upload', async () => {
    await enqueueNow(base, 'watermark', 'maria', null);

    await session.signOut('maria');

    expect(await base.tokens.readToken('maria')).toBe('token');
  });

  it("locks the co-driver's records", async () => {
    session.store.setState({ coDriverAccount: HARJIT });

    await session.signOut('maria');

    expect(session.store.getState()).toMatchObject({ account: HARJIT, isLocked: true });
  });
});

describe('a session that the server ends during a drive', () => {
  beforeEach(async () => {
    isDriving = true;
    base.handleRequest.mockResolvedValue(buildErrorResponse(401, 'unauthorized'));
    await expect(base.tokens.createSender('maria')(timeRoute, {})).rejects.toMatchObject({ status: 401 });
  });

  it('stays open', () => {
    expect(session.store.getState().account).toBe(MARIA);
  });

  it('closes after the drive', async () => {
    isDriving = false;

    await session.closeEndedSessions();

    expect(session.store.getState()).toMatchObject({ account: null, isExpired: true });
  });
});

it("keeps the operator when it shows the co-driver's records", async () => {
  session.store.setState({ coDriverAccount: HARJIT });

  await session.switchToCoDriver();

  expect(session.store.getState()).toMatchObject({ account: HARJIT, operatorId: 'maria' });
});

it('enters inspection mode although the change cannot be stored', async () => {
  base.sqlite.pragma('query_only = true');

  await expect(session.setPreferences({ isInspecting: true })).rejects.toThrow();

  expect(session.store.getState().isInspecting).toBe(true);
});
