import { screen } from 'expo-router/testing-library';
import { proposeEdit } from '../support/logEdits';
import { createFleet, pressControl, renderApp, startPhone } from '../support/renderApp';

describe('check 6: edit without annotation', () => {
  it('blocks a proposal that has no annotation', async () => {
    const { backend, manager, driver, phone } = await createFleet();
    await phone.changeStatus('ON', 30);
    await renderApp(await startPhone(backend, manager), `/manager/drivers/${driver.user.id}/logs`);
    await pressControl(/6:00.AM/);
    await pressControl('Off duty', 'radio');

    await pressControl('Review the change');

    expect(screen.getByRole('alert', { name: 'Give a reason, 4 to 60 characters.' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send to the driver' })).toBeNull();
  });
});

describe('check 7: driver rejects edit', () => {
  it('keeps the original event active', async () => {
    const { backend, manager, phone } = await createFleet();
    await phone.changeStatus('ON', 30);
    const [original] = await phone.readTimeline();
    const request = await proposeEdit(manager, original, { status: 'OFF' });
    await phone.syncNow();
    await renderApp(phone);

    await pressControl(/1 edit request/);
    await pressControl('Reject');

    expect(screen.getByText('Rejected')).toBeOnTheScreen();
    expect(backend.store.editRequests.get(request.id).state).toBe('rejected');
    expect(await phone.readTimeline()).toMatchObject([{ id: original.id, recordState: 'active' }]);
  });
});
