import { createHealthSample, type SubStudy } from '@daymark/contracts';
import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { listRecords, listSharingChanges, saveRecord } from '../../data';
import { listPendingRecords, markRecordRejected } from '../../data/records/upload-queue';
import { buildConsentRecord, buildSurveyRecord, renderParticipantApp, type ParticipantAppOptions } from '../../testing';
import { ANNOUNCEMENTS } from '../announcements/announcement-inbox';

const CLOSED_SUB_STUDY: SubStudy = {
  id: 'heat',
  title: 'Heat',
  description: 'About heat.',
  consentVersion: '1',
  open: false,
};

const saveSurvey = (store) => void saveRecord(store, buildSurveyRecord('2027-01-10', { fatigue: 0, pain: null }));

function saveHealthValue(store, type, value) {
  saveRecord(store, {
    type: 'healthSample',
    payload: createHealthSample({ type, value, date: '2027-01-10', source: 'healthKit' }),
  });
}

function cacheAnnouncement(store) {
  store.values.set(ANNOUNCEMENTS, [
    { id: 'news', title: 'A new sub-study', body: 'Join in.', publishedAt: '2027-01-10T15:00:00.000Z' },
  ]);
}

async function openMoreRow(name: string | RegExp, options?: ParticipantAppOptions) {
  const app = await renderParticipantApp(options);
  await app.press('More');
  await app.press(name);
  return app;
}

describe('data sharing', () => {
  test('sharing with outside researchers is off by default', async () => {
    await openMoreRow('Data sharing');

    expect(screen.getByRole('switch', { name: /Outside researchers/ })).not.toBeChecked();
  });

  test('turning a type off drops only its unsent values', async () => {
    const app = await openMoreRow('Data sharing', {
      prepare(store) {
        saveHealthValue(store, 'steps', 4000);
        saveHealthValue(store, 'sleepMinutes', 420);
      },
    });

    await app.press('Steps');

    await screen.findByRole('switch', { name: 'Steps', checked: false });
    const pendingSamples = listPendingRecords(app.store).filter(({ type }) => type === 'healthSample');
    expect(pendingSamples).toMatchObject([{ payload: { type: 'sleepMinutes' } }]);
  });

  test('turning a toggle on while offline changes nothing and says why', async () => {
    const app = await openMoreRow('Data sharing');

    await app.press(/Outside researchers/);

    await screen.findByText(/Turning this on needs a connection/);
    expect(listSharingChanges(app.store)).toEqual([]);
  });
});

describe('export', () => {
  async function exportCsvRows(prepare) {
    const app = await openMoreRow('Export my data', { prepare });
    await app.press('Save or share');
    return parse(app.platform.files.sharedFiles[0].content as string, { header: true }).data;
  }

  test('the spreadsheet has pending answers, with 0 and skipped distinct', async () => {
    expect(await exportCsvRows(saveSurvey)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ date: '2027-01-10', field: 'answers.fatigue', value: '0' }),
        expect.objectContaining({ date: '2027-01-10', field: 'answers.pain', value: '' }),
      ]),
    );
  });

  test('a note that looks like a formula stays text', async () => {
    const payload = { date: '2027-01-10', definitionVersion: null, answers: {}, volunteer: true, note: '=1+1\nmore' };

    const rows = await exportCsvRows((store) => void saveRecord(store, { type: 'feedback', payload }));

    expect(rows).toContainEqual(expect.objectContaining({ field: 'note', value: "'=1+1\nmore" }));
  });
});

describe('announcements', () => {
  test('reading the cached inbox offline clears the mark on Home', async () => {
    const app = await renderParticipantApp({ prepare: cacheAnnouncement });

    await app.press('Announcements, 1 unread');
    await screen.findByText('A new sub-study');
    await app.press('Back');

    expect(await screen.findByRole('button', { name: 'Announcements' })).toBeOnTheScreen();
  });
});

describe('volunteering', () => {
  test('a note is saved offline', async () => {
    const app = await openMoreRow('Volunteer to help build the app');

    await app.type(/How would you like to help/, 'I can test with VoiceOver.');
    await app.press('Volunteer');

    await screen.findByText('Thank you for offering');
    expect(listRecords(app.store, 'feedback')).toMatchObject([
      { payload: { volunteer: true, note: 'I can test with VoiceOver.' } },
    ]);
  });

  test('a failed save keeps the note on screen', async () => {
    const app = await openMoreRow('Volunteer to help build the app');
    await app.type(/How would you like to help/, 'A note');
    app.platform.databaseFiles.isDiskFull = true;

    await app.press('Volunteer');

    await screen.findByText(/We couldn’t save that/);
    expect(screen.getByDisplayValue('A note')).toBeOnTheScreen();
  });
});

describe('sub-studies', () => {
  test('a closed sub-study is not offered', async () => {
    await openMoreRow('Sub-studies', { content: { subStudies: [CLOSED_SUB_STUDY] } });

    expect(screen.getByText('None are open right now')).toBeOnTheScreen();
  });

  test('a closed sub-study keeps its members', async () => {
    const consents = [buildConsentRecord(), buildConsentRecord({ studyId: 'heat' })];

    await openMoreRow('Sub-studies, 1 joined', { content: { subStudies: [CLOSED_SUB_STUDY] }, account: { consents } });

    expect(screen.getByRole('button', { name: 'Leave Heat' })).toBeOnTheScreen();
  });
});

describe('uploads', () => {
  test('a rejected record is shown with its reason', async () => {
    await openMoreRow('See why', {
      prepare(store) {
        const record = saveRecord(store, buildSurveyRecord('2027-01-10'));
        markRecordRejected(store, record.id, {
          code: 'outsideConsent',
          message: 'It was recorded outside your consent.',
        });
      },
    });

    expect(screen.getByText('It was recorded outside your consent.')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('field report 18: signing out does not wait for a server that never answers', async () => {
    const app = await openMoreRow('Sign out', {
      prepare(store, platform) {
        saveSurvey(store);
        platform.network.interceptor = () => new Promise(() => {});
      },
    });

    await app.press('Yes, sign out');
    await app.advanceClock(5000);
    await app.press('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
  });

  test('withdrawing with pending entries first asks what to do with them', async () => {
    const app = await openMoreRow('Withdraw from study', { prepare: saveSurvey });

    await app.press('Withdraw');

    expect(screen.getByText(/First choose whether to send or delete/)).toBeOnTheScreen();
  });

  test('the withdrawal’s confirmation stays open when the app queues a record by itself', async () => {
    const app = await openMoreRow('Withdraw from study');
    await app.press('Withdraw');

    app.platform.clock.setTimeZone('America/Los_Angeles');
    await app.reopen();

    expect(screen.getByRole('button', { name: 'Yes, withdraw' })).toBeOnTheScreen();
  });
});

test('Health Connect’s request opens the privacy policy', async () => {
  const app = await renderParticipantApp();

  await app.changeDevice(() => app.platform.links.receiveUrl('daymark://privacy-policy'));

  expect(await screen.findByRole('heading', { name: 'Privacy policy' })).toBeOnTheScreen();
});
