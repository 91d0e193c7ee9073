import { beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';
import { createPresenter } from './createPresenter';

const MESSAGE = { id: 'message', subject: { kind: 'ownMessage' } };
const WARNING = { id: 'warning', subject: { kind: 'hours' } };
let present, presentNotification, sessionStore, dutyStore, profiles;

beforeEach(() => {
  present = vi.fn(async () => {});
  sessionStore = createStore(() => ({ isInspecting: false }));
  dutyStore = createStore(() => ({ isMoving: false, operatorStatus: 'ON' }));
  profiles = [];
  presentNotification = createPresenter({
    adapters: { notifications: { present } },
    session: { store: sessionStore },
    dutyTracker: { store: dutyStore, getState: () => ({ profiles }) },
  });
});

it('presents nothing in inspection mode', () => {
  sessionStore.setState({ isInspecting: true });

  presentNotification(WARNING);

  expect(present).not.toHaveBeenCalled();
});

it('presents a warning but no message in D', () => {
  dutyStore.setState({ operatorStatus: 'D' });

  presentNotification(MESSAGE);
  presentNotification(WARNING);

  expect(present.mock.calls).toMatchObject([[WARNING]]);
});

it('presents a held message after the drive', () => {
  dutyStore.setState({ operatorStatus: 'D' });
  presentNotification(MESSAGE);

  dutyStore.setState({ operatorStatus: 'ON' });

  expect(present.mock.calls).toMatchObject([[MESSAGE]]);
});

it('presents a message silently while a co-driver is in the sleeper berth', () => {
  profiles.push({ status: 'ON' }, { status: 'SB' });

  presentNotification(MESSAGE);

  expect(present).toHaveBeenCalledWith({ ...MESSAGE, isSilent: true });
});
