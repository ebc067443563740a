import type { Announcement, ConsentDocument, StudyInformation, SubStudy } from '@daymark/contracts';
import type { SurveyDefinition } from '@daymark/domain';
import type { Generated } from 'kysely';
import type { JsonColumn } from '../../database/core-tables';

export type ContentTables = {
  consentDocuments: {
    studyId: string;
    version: string;
    publicationOrder: Generated<number>;
    contentHash: string;
    requiresReconsent: boolean;
    document: JsonColumn<ConsentDocument>;
    publishedAt: Date;
  };
  surveyDefinitions: {
    id: string;
    version: number;
    studyId: string;
    definition: JsonColumn<SurveyDefinition>;
    publishedAt: Date;
  };
  subStudies: SubStudy;
  announcements: Omit<Announcement, 'publishedAt'> & { publishedAt: Date };
  /** One row. Publishing locks it, and replaces `revision` if anything changed. */
  contentState: { revision: string; information: JsonColumn<StudyInformation> };
};
