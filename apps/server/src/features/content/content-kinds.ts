import {
  announcementSchema,
  consentDocumentSchema,
  MAIN_STUDY_ID,
  studyInformationSchema,
  subStudySchema,
  surveyDefinitionSchema,
  type Announcement,
  type ConsentDocument,
  type StudyInformation,
  type SubStudy,
} from '@daymark/contracts';
import { DAILY_SURVEY_ID, FEEDBACK_SURVEY_ID, type SurveyDefinition } from '@daymark/domain';
import type { z } from 'zod';
import type { ContentKind } from './content-file';

type FieldPath = (string | number)[];

function addIssue(context: z.RefinementCtx, path: FieldPath, message: string): void {
  context.addIssue({ code: 'custom', path, message });
}

function checkUniqueIds(context: z.RefinementCtx, path: FieldPath, entries: { id: string }[]): void {
  entries.forEach(({ id }, index) => {
    const isRepeated = entries.findIndex((entry) => entry.id === id) < index;
    if (isRepeated) addIssue(context, [...path, index, 'id'], `must be unique; "${id}" is repeated`);
  });
}

export type ConsentSource = Omit<ConsentDocument, 'contentHash'>;

function checkConsent(
  { sections, quiz, requiresReconsent, changeSummary }: ConsentSource,
  context: z.RefinementCtx,
): void {
  checkUniqueIds(context, ['sections'], sections);
  checkUniqueIds(context, ['quiz'], quiz);
  if (requiresReconsent && !changeSummary) addIssue(context, ['changeSummary'], 'is required with requiresReconsent');
  quiz.forEach(({ sectionId, options, correctOptionId }, index) => {
    checkUniqueIds(context, ['quiz', index, 'options'], options);
    if (!sections.some(({ id }) => id === sectionId)) {
      addIssue(context, ['quiz', index, 'sectionId'], `must be the id of a section; received "${sectionId}"`);
    }
    if (!options.some(({ id }) => id === correctOptionId)) {
      addIssue(
        context,
        ['quiz', index, 'correctOptionId'],
        `must be the id of an option; received "${correctOptionId}"`,
      );
    }
  });
}

function checkSurvey({ id, studyId, frequency, items }: SurveyDefinition, context: z.RefinementCtx): void {
  const isMainSurvey = id === DAILY_SURVEY_ID || id === FEEDBACK_SURVEY_ID;
  if (isMainSurvey !== (studyId === MAIN_STUDY_ID)) {
    addIssue(
      context,
      ['studyId'],
      'must be "main" for the daily and feedback surveys, and a sub-study id for any other',
    );
  }
  if (id === DAILY_SURVEY_ID && frequency !== 'daily') addIssue(context, ['frequency'], 'must be "daily"');
  if (!isMainSurvey && frequency === 'anytime') addIssue(context, ['frequency'], 'must be "daily" or "weekly"');
  if (items.every((item) => item.msOnly)) addIssue(context, ['items'], 'must have an item that is not msOnly');
  checkUniqueIds(context, ['items'], items);
  items.forEach((item, index) => {
    if ('options' in item) checkUniqueIds(context, ['items', index, 'options'], item.options);
  });
}

export const CONSENT_KIND: ContentKind<ConsentSource> = {
  prefix: 'consents/',
  schema: consentDocumentSchema.omit({ contentHash: true }).superRefine(checkConsent),
  getFileName: ({ studyId, version }) => `${studyId}/${version}.json`,
};

export const SURVEY_KIND: ContentKind<SurveyDefinition> = {
  prefix: 'surveys/',
  schema: surveyDefinitionSchema.superRefine(checkSurvey),
  getFileName: ({ id, version }) => `${id}/${version}.json`,
};

export type SubStudySource = Omit<SubStudy, 'consentVersion'>;

export const SUB_STUDY_KIND: ContentKind<SubStudySource> = {
  prefix: 'sub-studies/',
  schema: subStudySchema
    .omit({ consentVersion: true })
    .refine(({ id }) => id !== MAIN_STUDY_ID, { path: ['id'], message: `must not be "${MAIN_STUDY_ID}"` }),
  getFileName: ({ id }) => `${id}.json`,
};

export const ANNOUNCEMENT_KIND: ContentKind<Announcement> = {
  prefix: 'announcements/',
  schema: announcementSchema,
  getFileName: ({ id }) => `${id}.json`,
};

export const INFORMATION_KIND: ContentKind<StudyInformation> = {
  prefix: 'study.json',
  schema: studyInformationSchema,
  getFileName: () => '',
};
