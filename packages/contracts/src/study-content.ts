import { z } from 'zod';
import { idSchema, timestampSchema, versionSchema } from './primitives';

export const subStudySchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  description: z.string().min(1),
  consentVersion: versionSchema,
  open: z.boolean(),
});
export type SubStudy = z.infer<typeof subStudySchema>;

export const studyInformationSchema = z.object({
  contacts: z.array(
    z.object({
      role: z.string().min(1),
      name: z.string().min(1),
      email: z.string().nullable(),
      phone: z.string().nullable(),
    }),
  ),
  privacyPolicy: z.array(z.object({ title: z.string().min(1), paragraphs: z.array(z.string().min(1)).min(1) })),
});
export type StudyInformation = z.infer<typeof studyInformationSchema>;

/** Response of `GET /study-content`, which is public. */
export const studyContentSchema = z.object({
  revision: z.string(),
  information: studyInformationSchema,
  /** Every published version. The app parses each with `surveyDefinitionSchema` and skips those it cannot show. */
  surveyDefinitions: z.array(z.unknown()),
  subStudies: z.array(subStudySchema),
});
export type StudyContent = z.infer<typeof studyContentSchema>;

export const announcementSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  body: z.string().min(1),
  publishedAt: timestampSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

/** Response of `GET /announcements`, newest first. */
export const announcementsResponseSchema = z.object({ announcements: z.array(announcementSchema) });
