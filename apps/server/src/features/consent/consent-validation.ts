import type { ConsentDocument, ConsentRequest } from '@daymark/contracts';
import {
  checkEligibility,
  countDaysBetween,
  findUnsupportedNameCharacters,
  isSignatureBlank,
  MS_PER_DAY,
  MS_PER_HOUR,
  type EligibilityAnswers,
  type EligibilityCriterion,
  type SignatureStroke,
} from '@daymark/domain';
import { ApiError } from '../../http/api-error';

const MAXIMUM_CLOCK_SKEW_MS = MS_PER_DAY;
/** A phone deletes a signed form that has no account after this long. */
const MAXIMUM_SIGN_UP_DELAY_MS = MS_PER_DAY;
const MAXIMUM_UTC_OFFSET_MS = 14 * MS_PER_HOUR;

/** The cost of rendering grows with the length of the ink, here in multiples of the signature's own size. */
const MAXIMUM_RELATIVE_INK_LENGTH = 1000;

const CRITERION_DESCRIPTIONS: Record<EligibilityCriterion, string> = {
  age: 'be 18 or older',
  usResident: 'live in the United States',
  readsEnglish: 'be comfortable reading English',
  ownsPhone: 'have your own phone',
};

function assertQuizPassed({ quiz }: ConsentDocument, attempts: ConsentRequest['quizAttempts']): void {
  const isPassed = quiz.every(
    ({ id, correctOptionId }) => attempts.findLast(({ questionId }) => questionId === id)?.optionId === correctOptionId,
  );
  if (!isPassed) throw new ApiError('consentRefused', 'Please answer every question about the study before you sign.');
}

function assertNamePrintable(name: string): void {
  const characters = findUnsupportedNameCharacters(name);
  if (characters.length === 0) return;
  throw new ApiError(
    'consentRefused',
    `We can't print ${characters.join(' ')} on your consent form. Please write your name in Latin letters.`,
  );
}

function assertInkRenderable(strokes: SignatureStroke[]): void {
  let inkLength = 0;
  let size = 0;
  const [originX, originY] = strokes[0]![0]!;
  for (const points of strokes) {
    for (const [index, [x, y]] of points.entries()) {
      const [previousX, previousY] = points[index - 1] ?? [x, y];
      inkLength += Math.hypot(x - previousX, y - previousY);
      size = Math.max(size, Math.hypot(x - originX, y - originY));
    }
  }
  if (inkLength <= MAXIMUM_RELATIVE_INK_LENGTH * size) return;
  throw new ApiError('consentRefused', 'That signature has too many lines. Please sign again, or type your name.');
}

type ServerTimes = { now: Date; accountCreatedAt: Date };

/** A phone can hold a form for any length of time, so the lower bound comes from the account's creation. */
function assertSigningTimePlausible({ signedAt, signedDate }: ConsentRequest, times: ServerTimes): void {
  const signedAtMs = Date.parse(signedAt);
  const isTooEarly = signedAtMs < times.accountCreatedAt.getTime() - MAXIMUM_SIGN_UP_DELAY_MS - MAXIMUM_CLOCK_SKEW_MS;
  const isTooLate = signedAtMs > times.now.getTime() + MAXIMUM_CLOCK_SKEW_MS;
  if (isTooEarly || isTooLate || Math.abs(countDaysBetween(signedAt.slice(0, 10), signedDate)) > 1) {
    throw new ApiError('consentRefused', "Your phone's date looks wrong. Please correct it and sign again.");
  }
}

/** Throws `consentRefused` unless the quiz was passed, and the name, signature and time can stand on the form. */
export function assertConsentComplete(request: ConsentRequest, document: ConsentDocument, times: ServerTimes): void {
  const { signedName, signature } = request;
  assertQuizPassed(document, request.quizAttempts);
  if (!/\p{L}/u.test(signedName)) throw new ApiError('consentRefused', 'Please enter your full name.');
  assertNamePrintable(signedName);
  if (isSignatureBlank(signature)) throw new ApiError('consentRefused', 'The signature is blank. Please sign again.');
  if (signature.method === 'typed') assertNamePrintable(signature.text);
  else assertInkRenderable(signature.strokes);
  assertSigningTimePlausible(request, times);
}

/** Returns the request's eligibility answers if they pass on the day of signing. */
export function verifyEligibility({ eligibility, signedDate }: ConsentRequest, now: Date): EligibilityAnswers {
  if (!eligibility) throw new ApiError('consentRefused', 'Please answer the eligibility questions before you sign.');
  // A phone whose clock is ahead must not make its owner 18 early.
  const latestDate = new Date(now.getTime() + MAXIMUM_UTC_OFFSET_MS).toISOString().slice(0, 10);
  const { failedCriteria } = checkEligibility({
    ...eligibility,
    today: signedDate < latestDate ? signedDate : latestDate,
  });
  if (failedCriteria.length === 0) return eligibility;
  const descriptions = failedCriteria.map((criterion) => CRITERION_DESCRIPTIONS[criterion]);
  throw new ApiError('notEligible', `To join, you need to ${new Intl.ListFormat('en-US').format(descriptions)}.`);
}
