import { screen, within, fireEvent } from '@testing-library/react-native';
import { countPendingRecords, listRecords } from '../../data';
import { renderParticipantApp } from '../../testing';
import { listEvents, saveEvent } from './event-repository';

const FALL = { kind: 'fall', date: '2027-01-09', note: 'On the stairs', checklist: null };

async function openEventLog(options = {}) {
  const app = await renderParticipantApp(options);
  await app.press(/^Your event log/);
  return app;
}

async function openNewEvent(kindLabel) {
  const app = await openEventLog();
  await app.press('Log an event');
  await app.press(kindLabel);
  return app;
}

async function openSavedEvent(event = FALL) {
  const app = await openEventLog({ prepare: (store) => void saveEvent(store, event) });
  await app.press(/^January 9, 2027/);
  return app;
}

async function openChecklist() {
  const app = await openNewEvent('Possible relapse');
  await app.press('Save');
  await screen.findByRole('heading', { name: 'Relapse checklist' });
  return app;
}

describe('the event log', () => {
  it('lists an event that was logged offline, and queues it', async () => {
    const app = await openNewEvent('Fall');
    await app.type('Note (optional)', ' In the garden ');
    await app.press('Save');

    expect(await screen.findByRole('button', { name: 'January 11, 2027, Fall, In the garden' })).toBeOnTheScreen();
    expect(countPendingRecords(app.store)).toBe(1);
  });

  it('edits the date and the type of an event', async () => {
    const app = await openSavedEvent();
    await app.press(/^Date,/);
    await app.type('Date', '2027-01-02');
    await app.press('Done');
    await app.press('Change type');
    await app.press('Infection');
    await app.press('Save');

    expect(listEvents(app.store)).toMatchObject([{ kind: 'infection', date: '2027-01-02', note: 'On the stairs' }]);
  });

  it('replaces a deleted event with a tombstone that has no note', async () => {
    const app = await openSavedEvent();
    await app.press('Delete event');
    await app.press('Delete');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
    expect(listRecords(app.store, 'event')).toMatchObject([{ payload: { isDeleted: true, note: null } }]);
  });

  it('hides MS-specific kinds from a comparison participant', async () => {
    const app = await openEventLog({ profile: { hasMs: 'no' } });
    await app.press('Log an event');

    expect(await screen.findByRole('button', { name: 'Fall' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Possible relapse|Steroids/ })).toBeNull();
  });

  it('requires the text of a question', async () => {
    const app = await openNewEvent('Question for next visit');
    await app.press('Save');

    expect(await screen.findByText('Type your question.')).toBeOnTheScreen();
  });

  it('asks before discarding a typed note', async () => {
    const app = await openNewEvent('Fall');
    await app.type('Note (optional)', 'Unsaved');
    await app.press('Back');
    await app.press('Keep editing');

    expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
  });

  it('keeps the note when saving fails', async () => {
    const app = await openNewEvent('Fall');
    await app.type('Note (optional)', 'Unsaved');
    app.platform.databaseFiles.isDiskFull = true;
    await app.press('Save');

    expect(await screen.findByText(/couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
  });

  it('takes no new event while an amended consent is unsigned', async () => {
    await openEventLog({ account: { reconsentStudyIds: ['main'] } });

    expect(await screen.findByText('New entries are paused')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log an event' })).toBeNull();
  });
});

describe('the relapse checklist', () => {
  it('says that nobody monitors entries, and whom to call', async () => {
    await openChecklist();

    expect(screen.getByText('Nobody monitors your entries')).toBeOnTheScreen();
    expect(screen.getAllByRole('heading', { name: /^When to call (your care team|911)$/ })).toHaveLength(2);
  });

  it('saves its answers on the logged relapse', async () => {
    const app = await openChecklist();
    fireEvent.press(within(screen.getByLabelText(/over 24 hours\?/)).getByRole('radio', { name: 'Yes' }));
    await app.press('Save to event log');

    expect(listEvents(app.store)).toMatchObject([{ checklist: { lastedOver24Hours: 'yes', is30DaysSinceLast: null } }]);
  });

  it('keeps its answers when the event’s form is saved afterwards', async () => {
    const app = await openSavedEvent({ ...FALL, kind: 'possibleRelapse' });
    await app.press(/^Relapse checklist/);
    fireEvent.press(within(screen.getByLabelText(/over 24 hours\?/)).getByRole('radio', { name: 'No' }));
    await app.press('Save to event log');
    await app.press('Done');
    await app.press('Save');

    expect(listEvents(app.store)).toMatchObject([{ checklist: { lastedOver24Hours: 'no' } }]);
  });

  it('opens the dialer for 911', async () => {
    const app = await openChecklist();
    await app.press('Call 911');

    expect(app.platform.links.openedUrls).toEqual(['tel:911']);
  });
});
