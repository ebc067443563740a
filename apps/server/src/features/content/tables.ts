import type { ConsentDocument, SubStudy } from '@daymark/contracts';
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
  subStudies: SubStudy;
};
