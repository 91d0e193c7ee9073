import { fireEvent, screen } from 'expo-router/testing-library';
import { listLocalPayloads } from '../../mobile/src/lib/records/queueRows';
import { saveInspection } from '../support/phoneActions';
import {
  createFleet,
  fillField,
  pressControl,
  renderApp,
  runAndSettle,
  saveWithSignature,
  signReport,
} from '../support/renderApp';

let phone;

beforeEach(async () => {
  ({ phone } = await createFleet());
  await phone.changeStatus('ON');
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

it('includes a photo that was still being resized when the driver began to sign', async () => {
  const { camera } = phone.services.adapters;
  const photo = await camera.capturePhoto('camera');
  let finishCapture;
  camera.capturePhoto = () => new Promise((resolve) => (finishCapture = resolve));
  await pressControl('Take a photo');

  await pressControl('Sign and save');
  await runAndSettle(() => finishCapture(photo));
  await saveWithSignature();

  const [report] = await listLocalPayloads(phone.services.database, null, 'dvir');
  expect(report.photoKeys).toHaveLength(1);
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

it('ignores the over-long note of a part that was set back to OK', async () => {
  await pressControl(/^Horn/);
  await fillField('What’s wrong?', 'x'.repeat(301));
  await pressControl(/^Horn/);

  await signReport();

  expect(await listLocalPayloads(phone.services.database, null, 'dvir')).toMatchObject([{ defectState: 'none' }]);
});

it('records a defect of one part on both the truck and the trailer', async () => {
  await fillField('Trailers', 'x9');
  await pressControl(/^Tires/);
  await fillField('What’s wrong?', 'Steer tire');
  await pressControl('Another defect: Trailer X9');
  await runAndSettle(() => fireEvent.changeText(screen.getAllByLabelText('What’s wrong?')[1], 'Inner dual'));

  await signReport();

  const [{ defects }] = await listLocalPayloads(phone.services.database, null, 'dvir');
  expect(defects).toMatchObject([
    { note: 'Steer tire', trailerNumber: null },
    { note: 'Inner dual', trailerNumber: 'X9' },
  ]);
});

it('offers a driver who is off duty to go on duty', async () => {
  await runAndSettle(() => phone.changeStatus('OFF'));

  await pressControl('Go on duty');
  await pressControl('Go on duty');

  expect((await phone.readTimeline()).at(-1)).toMatchObject({ status: 'ON', note: 'Pre-trip' });
});

describe('with unsafe brakes from an earlier report', () => {
  beforeEach(async () => {
    await runAndSettle(() =>
      saveInspection(phone, phone.fleet.vehicles[0].id, { defect: { note: 'Air leak', isUnsafe: true } }),
    );
  });

  it('shows them in the PDF after the answer "Still there"', async () => {
    await pressControl('Post-trip', 'radio');
    await pressControl('Still there', 'radio');
    await signReport();

    await renderApp(phone, '/driver/dvir');
    await pressControl(/^Post-trip · Truck 204/);
    await pressControl('Share as PDF');

    expect(phone.simulation.sharedFiles[0].text).toContain('<td>Service brakes</td><td>Unsafe · Defect</td>');
  });

  it('needs the name of who repaired them', async () => {
    await pressControl('Repaired', 'radio');

    await pressControl('Sign and save');

    expect(screen.queryByLabelText('Signature')).toBeNull();
    expect(screen.getByText('Check the fields marked in red.')).toBeOnTheScreen();
  });

  it('saves who repaired them', async () => {
    await pressControl('Repaired', 'radio');
    await fillField('Who repaired it?', 'TA Effingham');

    await signReport();

    const [, report] = await listLocalPayloads(phone.services.database, null, 'dvir');
    expect(report.defectAnswers).toMatchObject([{ answer: 'repaired', repairedBy: 'TA Effingham' }]);
  });
});
