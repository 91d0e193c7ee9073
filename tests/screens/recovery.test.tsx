import { Formatter } from '@dutyline/core';
import { screen } from '@testing-library/react-native';
import { createFleet, pressControl, renderApp, runAndSettle } from '../support/renderApp';

/** Returns a phone whose Home screen throws while it renders. */
async function renderBrokenApp() {
  const { phone } = await createFleet();
  await phone.pairUnit();
  jest.spyOn(console, 'error').mockImplementation();
  const formatDuration = jest.spyOn(Formatter.prototype, 'formatDuration').mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp(phone);
  await screen.findByText('This screen hit a problem');
  return { phone, formatDuration };
}

afterEach(() => jest.restoreAllMocks());

it('keeps recording driving after a render error', async () => {
  const { phone } = await renderBrokenApp();

  await runAndSettle(() => phone.driveAt(60, 1));

  expect(await phone.readTimeline()).toMatchObject([{ status: 'D' }]);
});

it('returns to Home from the recovery screen', async () => {
  const { formatDuration } = await renderBrokenApp();
  formatDuration.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByText(/^No logs yet/)).toBeOnTheScreen();
});
