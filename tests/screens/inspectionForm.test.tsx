import { fireEvent, screen } from 'expo-router/testing-library';
import { listLocalPayloads } from '../../mobile/src/lib/records/queueRows';
import { createFleet, pressControl, renderApp, runAndSettle } from '../support/renderApp';

let phone;

beforeEach(async () => {
  ({ phone } = await createFleet());
  await phone.selectStatus('ON');
  await phone.setAirplaneMode(true);
  await renderApp(phone, '/driver/dvir-form');
});

it('gets back a photo that was taken after Android had ended the app', async () => {
  phone.simulation.store.setState({ endsAppBehindCamera: true });
  await pressControl('Take a photo');

  await runAndSettle(() => phone.restart());
  await renderApp(phone, '/driver/dvir-form');

  expect(await screen.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
});

it('draws no line for the part of a signature stroke that is outside the pad', async () => {
  await pressControl('Sign and save');
  // Outside the pad, Android's `locationX` and `locationY` are relative to another view.
  const touches = [
    ['responderGrant', { locationX: 10, locationY: 40, pageX: 26, pageY: 640 }],
    ['responderMove', { locationX: 90, locationY: 40, pageX: 106, pageY: 640 }],
    ['responderMove', { locationX: 5, locationY: 5, pageX: 106, pageY: 500 }],
    ['responderMove', { locationX: 120, locationY: 40, pageX: 136, pageY: 640 }],
  ];

  for (const [name, nativeEvent] of touches)
    await runAndSettle(() => fireEvent(screen.getByLabelText('Signature'), name, { nativeEvent }));
  await pressControl('Save report');

  const [report] = await listLocalPayloads(phone.services.database, null, 'dvir');
  expect(report.signature).toBe('M10 40L90 40M120 40');
});
