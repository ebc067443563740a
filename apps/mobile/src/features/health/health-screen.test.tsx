import { screen } from '@testing-library/react-native';
import { type NewRecord, saveRecords } from '../../data';
import type { FakeHealthStore } from '../../platform/fakes/health-store';
import { createTestPlatform, renderParticipantApp, seedAccount } from '../../testing';
import { buildHealthRecord } from '../../testing/measurement-builders';
import { listLabResults, saveLabResult } from './lab-results';

const TODAY = '2027-01-11';

async function renderHealth(healthStore: Partial<FakeHealthStore> = {}, records: NewRecord[] = []) {
  const app = await renderParticipantApp({
    prepare(store, platform) {
      platform.healthStore.generateData({ from: '2027-01-01', to: TODAY });
      Object.assign(platform.healthStore, healthStore);
      saveRecords(store, records);
    },
  });
  await app.press('More');
  await app.press(/^Health data/);
  return app;
}

describe('Health screen', () => {
  it('starts with nothing requested', async () => {
    const app = await renderHealth();

    expect(screen.getAllByRole('button', { name: /Not requested/ })).toHaveLength(5);
    expect(app.platform.healthStore.reads).toEqual([]);
  });

  it('shows a denial on iOS as no data, beside the types that have data', async () => {
    const app = await renderHealth({ deniedPermissions: new Set(['sleepMinutes']) });

    await app.press('Link Apple Health');

    expect(await screen.findByRole('link', { name: /^Steps, Data found, [\d,]+ steps on Jan 11/ })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Sleep, No data found. Open settings' })).toBeOnTheScreen();
  });

  it('links a denial on Android to the settings', async () => {
    const app = await renderHealth({ id: 'healthConnect', deniedPermissions: new Set(['sleepMinutes']) });
    await app.press('Link Health Connect');

    await app.press('Sleep, Access denied. Open settings');

    expect(app.platform.healthStore.settingsOpenCount).toBe(1);
  });

  it('offers the link once Health Connect has been installed', async () => {
    const app = await renderHealth({ id: 'healthConnect', availability: 'installRequired' });
    await app.press('Get Health Connect');
    app.platform.healthStore.availability = 'available';

    await app.reopen();

    expect(await screen.findByRole('button', { name: 'Link Health Connect' })).toBeOnTheScreen();
  });

  it('shows a refused permission to write walks', async () => {
    const app = await renderHealth({ deniedPermissions: new Set(['write']) });

    await app.press(/^Walking tests, Not requested/);

    expect(await screen.findByRole('link', { name: /^Walking tests, Access denied/ })).toBeOnTheScreen();
  });
});

describe('lab results', () => {
  const RESULT = buildHealthRecord('vitaminDngml', TODAY, 24);

  async function enterLevel(levelText: string, records: NewRecord[] = []) {
    const app = await renderHealth({}, records);
    await app.press('Add a lab result');
    await app.type('Vitamin D level', levelText);
    return app;
  }

  it('converts nmol/L to ng/mL', async () => {
    const app = await enterLevel('75');
    await app.press('nmol/L');

    await app.press('Save');

    expect(await screen.findByRole('button', { name: '30 ng/mL, January 11, 2027' })).toBeOnTheScreen();
  });

  it.each([
    ['3..2', /^Enter the number/],
    ['2500', /outside the range/],
  ])('explains why it refuses %s', async (levelText, message) => {
    const app = await enterLevel(levelText);

    await app.press('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('does not overwrite the result of the same date', async () => {
    const app = await enterLevel('40', [RESULT]);

    await app.press('Save');

    expect(await screen.findByText(/already have a result for this date/)).toBeOnTheScreen();
    expect(listLabResults(app.store)).toMatchObject([{ value: 24 }]);
  });

  it('keeps the entry when the save fails', async () => {
    const app = await enterLevel('40');
    app.platform.databaseFiles.isDiskFull = true;

    await app.press('Save');

    expect(await screen.findByText('We couldn’t save that. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Vitamin D level')).toHaveDisplayValue('40');
  });

  it('asks before discarding an entry', async () => {
    const app = await enterLevel('40');

    await app.press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('corrects a result', async () => {
    const app = await renderHealth({}, [RESULT]);
    await app.press(/^24 ng\/mL/);
    await app.type('Vitamin D level', '42,5');

    await app.press('Save');

    expect(listLabResults(app.store)).toMatchObject([{ date: TODAY, value: 42.5 }]);
  });

  it('leaves one result when its date is corrected', async () => {
    const store = await seedAccount(await createTestPlatform());
    saveRecords(store, [RESULT]);

    saveLabResult(store, { date: '2027-01-04', value: 24 }, RESULT.payload);

    expect(listLabResults(store)).toMatchObject([{ date: '2027-01-04', value: 24 }]);
  });

  it('deletes a result', async () => {
    const app = await renderHealth({}, [RESULT]);
    await app.press(/^24 ng\/mL/);
    await app.press('Delete this result');

    await app.press('Delete');

    expect(listLabResults(app.store)).toEqual([]);
  });
});
