import { screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '@daymark/domain';
import { listRecords, saveRecord, saveRecords } from '../../data';
import { buildSurveyRecord, renderParticipantApp } from '../../testing';

const JOIN_DATE = '2026-12-28';

function saveLastWeek(store, fatigueScores) {
  saveRecords(
    store,
    fatigueScores.map((fatigue, index) => buildSurveyRecord(`2027-01-0${4 + index}`, { fatigue })),
  );
}

function saveVisit(store, date) {
  const payload = { eventId: 'visit', kind: 'clinicVisit', date, note: null, checklist: null, isDeleted: false };
  saveRecord(store, { type: 'event', payload });
}

async function openReports(options = {}) {
  const app = await renderParticipantApp({ joinDate: JOIN_DATE, ...options });
  await app.press(/^More/);
  await app.press(/^Reports/);
  return app;
}

async function openProviderReport(options = {}) {
  const app = await openReports(options);
  await app.press(/^Provider report/);
  return app;
}

async function openPreview(options = {}) {
  const app = await openProviderReport(options);
  await app.press('Preview report');
  return app;
}

describe('weekly reports', () => {
  it('says when the first one arrives', async () => {
    await openReports({ joinDate: '2027-01-11' });

    expect(await screen.findByText(/It arrives on Monday, January 18/)).toBeOnTheScreen();
  });

  it('lists them newest first, offline', async () => {
    await openReports({ prepare: (store) => saveLastWeek(store, [7, 7, 7]) });

    const rows = await screen.findAllByRole('button', { name: /^(January 4|Dec 28)/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'January 4–10, Severe: fatigue',
      'Dec 28 – Jan 3, Not enough entries this week',
    ]);
  });

  it('adds one when a week ends while the app is open', async () => {
    const app = await openReports({ now: '2027-01-10T23:58:00-05:00' });
    await app.advanceClock(3 * MS_PER_MINUTE);

    expect(await screen.findByRole('button', { name: /^January 4–10/ })).toBeOnTheScreen();
  });

  it('opens from Home with an item’s days and answer count', async () => {
    const app = await renderParticipantApp({
      joinDate: JOIN_DATE,
      prepare: (store) => saveLastWeek(store, [0, null, 10]),
    });
    await app.press(/^Your weekly report/);

    expect(await screen.findByLabelText(/^Fatigue: Monday 0, Tuesday no answer, Wednesday 10,/)).toBeOnTheScreen();
    expect(screen.getByText('From 2 answers, and none the week before')).toBeOnTheScreen();
  });

  it('shows the averages of a week with nothing to flag', async () => {
    const app = await openReports({ prepare: (store) => saveLastWeek(store, [1, 2, 2]) });
    await app.press(/^January 4–10/);

    expect(await screen.findByRole('heading', { name: 'Nothing to flag this week' })).toBeOnTheScreen();
    expect(screen.getByText('1.7')).toBeOnTheScreen();
  });
});

describe('the provider report', () => {
  it('starts at the last logged visit', async () => {
    await openProviderReport({ prepare: (store) => saveVisit(store, '2026-12-30') });

    expect(await screen.findByRole('button', { name: 'First day, December 30, 2026' })).toBeOnTheScreen();
  });

  it('refuses a range of 366 dates', async () => {
    const app = await openProviderReport();
    await app.press(/^First day/);
    await app.type('First day', '2026-01-11');
    await app.press('Done');
    await app.press('Preview report');

    expect(await screen.findByText(/covers up to 365 days/)).toBeOnTheScreen();
  });

  it('states that an empty range has no entries', async () => {
    await openPreview();

    expect(await screen.findByText('No entries in this date range.')).toBeOnTheScreen();
  });

  it('shares a PDF with the edited name and entries that have not uploaded', async () => {
    const app = await openProviderReport({ prepare: (store) => saveLastWeek(store, [7, 7, 7]) });
    await app.type('Name on the report', 'José Nguyễn');
    await app.press('Preview report');
    await app.press('Share as PDF');

    expect(app.platform.printer.printedDocuments).toEqual([
      expect.stringMatching(/José Nguyễn.*3 of 90 days answered/s),
    ]);
    expect(app.platform.files.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  it('shares the captured image', async () => {
    const app = await openPreview();
    await app.press('Share as image');

    const [capturedUri] = app.platform.viewCapture.capturedUris;
    expect(app.platform.files.sharedFiles).toMatchObject([{ mimeType: 'image/png', content: capturedUri }]);
  });

  it('records only the range of a shared report', async () => {
    const app = await openPreview();
    await app.press('Share as PDF');

    const payloads = listRecords(app.store, 'providerReport').map(({ payload }) => payload);
    expect(payloads).toEqual([{ from: '2026-10-14', to: '2027-01-11' }]);
  });

  it('says so when printing fails', async () => {
    const app = await openPreview();
    app.platform.printer.error = new Error('printing failed');
    await app.press('Share as PDF');

    expect(await screen.findByText(/couldn’t share the report/)).toBeOnTheScreen();
  });
});
