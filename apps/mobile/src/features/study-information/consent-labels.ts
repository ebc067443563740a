import { MAIN_STUDY_ID, type ConsentRecord, type SubStudy } from '@daymark/contracts';
import { formatLongDate } from '../../ui';

export function getStudyTitle({ studyId }: ConsentRecord, subStudies: SubStudy[]): string {
  return studyId === MAIN_STUDY_ID ? 'Main study' : (subStudies.find(({ id }) => id === studyId)?.title ?? 'Sub-study');
}

export function describeSignature({ signedDate, version }: ConsentRecord): string {
  return `Version ${version}, signed ${formatLongDate(signedDate)}`;
}
