import { act, screen, waitFor } from '@testing-library/react-native';

import { listCommunications } from '@/database/communications';
import { FREE_CAPS } from '@/domain/caps';

import { addCommunication, addReference, addRequest, addTreatment } from '../../../test/builders';
import {
  chooseOption,
  createTestApp,
  fillField,
  pressButton,
  renderApp,
} from '../../../test/renderApp';

async function setUpRequest() {
  const app = await createTestApp();
  const treatmentId = await addTreatment(app.database);
  const requestId = await addRequest(app.database, treatmentId, { insurerPhone: '(800) 555-0142' });
  const listSaved = () =>
    app.database.read((session) => listCommunications(session, { treatmentId }));
  const expectSaved = (expected: object) =>
    waitFor(async () => expect(await listSaved()).toMatchObject([expected]));
  return { app, treatmentId, requestId, expectSaved };
}

describe('the call screen', () => {
  async function openCallScreen() {
    const fixture = await setUpRequest();
    await renderApp(fixture.app, `/request/${fixture.requestId}/call`);
    return fixture;
  }

  test('dials the insurer', async () => {
    const { app } = await openCallScreen();

    await pressButton('Dial (800) 555-0142');

    expect(app.systemLinks.dialedNumbers).toEqual(['(800) 555-0142']);
  });

  test('saves a communication with the date, channel and party filled in', async () => {
    const { requestId, expectSaved } = await openCallScreen();
    await fillField('Note for this call', 'Fax received, 14 pages.');

    await pressButton('Save call');

    await expectSaved({
      requestId,
      channel: 'phone',
      party: 'Example Health',
      occurredAt: expect.stringMatching(/^2027-01-11T15:00/),
    });
  });

  test('dates the call by the start of its note', async () => {
    const { app, expectSaved } = await openCallScreen();
    await fillField('Note for this call', 'Fax received.');
    app.clock.setNow('2027-01-13T15:00:00.000Z');

    await pressButton('Save call');

    await expectSaved({ occurredAt: expect.stringMatching(/^2027-01-11/) });
  });

  test('sets a follow-up from a preset', async () => {
    const { expectSaved } = await openCallScreen();
    await fillField('Note for this call', 'Fax received.');
    await chooseOption('1 week');

    await pressButton('Save call');

    await expectSaved({ followUpOn: '2027-01-18' });
  });

  test('says beforehand that a reference number needs Pro at the cap', async () => {
    const { app, requestId } = await setUpRequest();
    for (let index = 0; index < FREE_CAPS.reference; index += 1) {
      await addReference(app.database, { ownerType: 'request', ownerId: requestId });
    }

    await renderApp(app, `/request/${requestId}/call`);

    expect(await screen.findByText(/Another reference number needs Pro/)).toBeOnTheScreen();
  });
});

describe('the communication form', () => {
  test('selects the only treatment and its only request', async () => {
    const { app, treatmentId, requestId, expectSaved } = await setUpRequest();
    await renderApp(app, '/communication/new');
    await fillField('Summary', 'Sent the letter.');

    await pressButton('Save communication');

    await expectSaved({ treatmentId, requestId });
  });

  test('saves the typed date and time in the local zone', async () => {
    const { app, expectSaved } = await setUpRequest();
    await renderApp(app, '/communication/new');
    await fillField('Summary', 'Sent the letter.');
    await fillField('Date', '1/8/27');
    await fillField('Time', '9:30 pm');

    await pressButton('Save communication');

    await expectSaved({ occurredAt: '2027-01-09T02:30:00.000Z' });
  });

  test('keeps the date of a draft that is restored days later', async () => {
    const { app } = await setUpRequest();
    await renderApp(app, '/communication/new');
    await fillField('Summary', 'Sent the letter.');
    await act(async () => app.appLifecycle.setState('background'));
    screen.unmount();
    app.clock.setNow('2027-01-14T15:00:00.000Z');

    await renderApp(app, '/communication/new');

    expect(await screen.findByLabelText('Date')).toHaveDisplayValue('Jan 11, 2027');
  });

  test('shows an inline error for an impossible time', async () => {
    const { app } = await setUpRequest();
    await renderApp(app, '/communication/new');
    await fillField('Time', '25:00');

    await pressButton('Save communication');

    expect(await screen.findByText('Enter a time like 2:30 PM.')).toBeOnTheScreen();
  });
});

test('a follow-up can be marked done', async () => {
  const { app, treatmentId } = await setUpRequest();
  const id = await addCommunication(app.database, treatmentId, { followUpOn: '2027-01-18' });
  await renderApp(app, `/communication/${id}`);

  await pressButton('Mark follow-up done');

  expect(await screen.findByText('Follow-up done')).toBeOnTheScreen();
});
