import { fireEvent, screen } from '@testing-library/react-native';
import dailySurvey from '../../../../../study-content/surveys/daily/1.json';
import { listRecords, saveStudyContent, STUDY_CONTENT, type AccountStore } from '../../data';
import {
  answerSliders,
  renderParticipantApp,
  saveEarly,
  skipQuestions,
  startSurvey,
  submitShortSurvey,
  tapScore,
  type ParticipantAppOptions,
} from '../../testing';

const BEFORE_MIDNIGHT = '2027-01-11T23:58:00-05:00';
const DISCARD_NOTICE = /unfinished answers from Monday, January 11 were cleared/;
const MINUTE_MS = 60_000;

async function openSurvey(options?: ParticipantAppOptions) {
  const app = await renderParticipantApp(options);
  await startSurvey(app);
  return app;
}

const listResponses = (store: AccountStore) => listRecords(store, 'surveyResponse').map(({ payload }) => payload);
const getSliderText = () => screen.getByRole('adjustable').props['aria-valuetext'];

describe('answering', () => {
  test('a slider starts without a value, and Next says what is missing', async () => {
    const app = await openSurvey();

    await app.press('Next');

    expect(getSliderText()).toBe('Not answered');
    expect(screen.getByRole('alert')).toHaveTextContent('Give an answer, or skip this question.');
  });

  test('an answer does not advance by itself', async () => {
    await openSurvey();

    tapScore(6);

    expect(screen.getByRole('adjustable', { name: 'Fatigue' })).toHaveAccessibilityValue({ now: 6 });
  });

  test('the step buttons move the score by one for each tap', async () => {
    await openSurvey();
    tapScore(4);

    for (const name of ['Increase', 'Increase', 'Decrease']) fireEvent.press(screen.getByRole('button', { name }));

    expect(getSliderText()).toBe('5 out of 10');
  });

  test('a screen reader adjusts the slider', async () => {
    await openSurvey();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(getSliderText()).toBe('1 out of 10');
  });

  test('a slider move renders nothing outside the slider', async () => {
    await openSurvey();
    const listOuterProps = () => {
      const sliderParts = new Set(screen.UNSAFE_root.findByProps({ minimumLabel: 'None' }).findAll(() => true));
      return screen.UNSAFE_root.findAll((node) => !sliderParts.has(node)).map((node) => node.props);
    };
    const propsBefore = new Set(listOuterProps());

    tapScore(7);

    expect(listOuterProps().filter((props) => !propsBefore.has(props))).toHaveLength(0);
  });

  test('Back shows the earlier answer', async () => {
    const app = await openSurvey();
    await answerSliders(app, [3]);

    await app.press('Back');

    expect(getSliderText()).toBe('3 out of 10');
  });

  test('a double tap on Skip passes one question', async () => {
    await openSurvey();

    fireEvent.press(screen.getByRole('button', { name: 'Skip this question' }));
    fireEvent.press(screen.getByRole('button', { name: 'Skip this question' }));

    expect(screen.getByRole('adjustable', { name: 'Brain fog' })).toBeOnTheScreen();
  });

  test('someone who is unsure of a diagnosis gets the MS questions', async () => {
    await openSurvey({ profile: { hasMs: 'unsure' } });

    expect(screen.getByText(/Question 1 of 13/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a full survey takes at most 30 taps', async () => {
    const app = await renderParticipantApp();
    const sliderTaps = Array(10)
      .fill([() => tapScore(2), () => app.press('Next')])
      .flat();
    const otherTaps = ['Heat', 'Next', 'Taken', 'Next', 'No', 'Save'].map((name) => () => app.press(name));
    const taps = [() => startSurvey(app), ...sliderTaps, ...otherTaps];

    for (const tap of taps) await tap();

    expect(taps.length).toBeLessThanOrEqual(30);
    expect(Object.values(listResponses(app.store)[0].answers)).toEqual([
      ...Array(10).fill(2),
      ['heat'],
      'taken',
      false,
    ]);
  });

  test('Skip clears the answer that was given', async () => {
    const app = await openSurvey();
    await answerSliders(app, [3]);
    tapScore(9);

    await app.press('Skip this question');
    await saveEarly(app);

    expect(listResponses(app.store)[0].answers).toMatchObject({ fatigue: 3, brainFog: null });
  });

  test('a survey without any answer is not saved', async () => {
    const app = await openSurvey();
    await skipQuestions(app, 12);

    await app.press('Skip and save');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing to save yet/);
    expect(listResponses(app.store)).toEqual([]);
  });

  test('a failed write shows an error instead of "Saved", and keeps the answer', async () => {
    const app = await openSurvey();
    app.platform.databaseFiles.isDiskFull = true;
    tapScore(4);

    await saveEarly(app);

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t save that/);
    expect(screen.queryByText('Saved')).toBeNull();
    expect(getSliderText()).toBe('4 out of 10');
  });

  test('no survey is offered while an amended consent is unsigned', async () => {
    const app = await renderParticipantApp({ account: { reconsentStudyIds: ['main'] } });

    await app.changeDevice(() => app.platform.notifications.tapReminder());

    expect(screen.getByText('Surveys are paused')).toBeOnTheScreen();
  });

  test('without a downloaded definition, the screen says to connect', async () => {
    await openSurvey({ content: { surveyDefinitions: [] } });

    expect(screen.getByText(/Connect to the internet once/)).toBeOnTheScreen();
  });
});

describe('after saving', () => {
  async function saveMood(score: number) {
    const app = await openSurvey();
    await skipQuestions(app, 9);
    tapScore(score);
    await saveEarly(app);
    return app;
  }

  test('a mood of 8 offers a call to 988', async () => {
    const app = await saveMood(8);

    await app.press('Call 988');

    expect(app.platform.links.openedUrls).toEqual(['tel:988']);
  });

  test('a mood of 7 does not mention 988', async () => {
    await saveMood(7);

    expect(screen.getByLabelText('Mood, 7 out of 10')).toBeOnTheScreen();
    expect(screen.queryByText(/988/)).toBeNull();
  });

  test('a possible relapse offers the checklist', async () => {
    const app = await openSurvey();
    await skipQuestions(app, 12);

    await app.press('Yes');
    await app.press('Save');

    expect(screen.getByRole('button', { name: /Check a possible relapse/ })).toBeOnTheScreen();
  });

  test('the second tap of a double tap on Save does not close the answers', async () => {
    await submitShortSurvey(await renderParticipantApp());

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(screen.getByText('Today’s answers')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  test('survives the end of the app’s process', async () => {
    const app = await openSurvey();
    await answerSliders(app, [3]);
    tapScore(8);

    await app.quit();
    await app.launch();
    await app.press('Continue today’s survey');

    expect(screen.getByRole('adjustable', { name: 'Brain fog' })).toHaveAccessibilityValue({ now: 8 });
  });

  test('stays on the version that it was opened with', async () => {
    const app = await openSurvey();
    tapScore(3);
    await app.quit();
    const surveyDefinitions = [dailySurvey, { ...dailySurvey, version: 2 }];
    saveStudyContent(app.store, { ...app.store.values.get(STUDY_CONTENT)!, surveyDefinitions }, '0.1.0');

    await app.launch();
    await app.press('Continue today’s survey');
    await saveEarly(app);

    expect(listResponses(app.store)).toMatchObject([{ definitionVersion: 1 }]);
  });

  test('that was left for later is discarded at midnight, with a notice', async () => {
    const app = await openSurvey({ now: BEFORE_MIDNIGHT });
    tapScore(3);
    await app.press('Finish later');
    await app.press('Come back later');

    await app.advanceClock(3 * MINUTE_MS);

    expect(screen.getByText(DISCARD_NOTICE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start today’s survey' })).toBeOnTheScreen();
  });

  test('that was open in the background at midnight is discarded', async () => {
    const app = await openSurvey({ now: BEFORE_MIDNIGHT });
    tapScore(3);

    await app.changeDevice(() => app.platform.lifecycle.setState('background'));
    await app.advanceClock(10 * MINUTE_MS);
    await app.changeDevice(() => app.platform.lifecycle.setState('active'));

    expect(screen.getByText(DISCARD_NOTICE)).toBeOnTheScreen();
    expect(getSliderText()).toBe('Not answered');
  });

  test('that was on screen at midnight can be saved at 00:59, also after a visit to another app', async () => {
    const app = await openSurvey({ now: BEFORE_MIDNIGHT });
    tapScore(3);

    await app.advanceClock(61 * MINUTE_MS);
    await app.reopen();
    await saveEarly(app);

    expect(listResponses(app.store)).toMatchObject([{ date: '2027-01-11' }]);
  });

  test('that is still on screen at 01:00 gives way to the new day’s survey', async () => {
    const app = await openSurvey({ now: BEFORE_MIDNIGHT });
    tapScore(3);

    await app.advanceClock(62 * MINUTE_MS);

    expect(screen.getByText(DISCARD_NOTICE)).toBeOnTheScreen();
    expect(screen.getByText('Question 1 of 13 · Jan 12')).toBeOnTheScreen();
  });

  test('is not left after midnight without a question', async () => {
    const app = await openSurvey({ now: BEFORE_MIDNIGHT });
    tapScore(3);
    await app.advanceClock(5 * MINUTE_MS);

    await app.press('Back');
    await app.press('Leave without saving');

    expect(screen.getByRole('button', { name: 'Start today’s survey' })).toBeOnTheScreen();
  });

  test('that could not be written is not left without a warning', async () => {
    const app = await openSurvey();
    app.platform.databaseFiles.isDiskFull = true;
    tapScore(3);

    await app.press('Back');

    expect(screen.getByText(/leaving now loses it/)).toBeOnTheScreen();
  });

  test('without answers leaves no notice', async () => {
    const app = await openSurvey({ now: BEFORE_MIDNIGHT });
    await skipQuestions(app, 1);
    await app.press('Finish later');

    await app.advanceClock(3 * MINUTE_MS);

    expect(screen.getByText('Tuesday, January 12')).toBeOnTheScreen();
    expect(screen.queryByText(DISCARD_NOTICE)).toBeNull();
  });
});
