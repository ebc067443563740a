import type { SubStudy } from '@daymark/contracts';
import { STUDY_CONTENT } from '../account/study-content';
import { useStoredValue } from './use-local-query';

export function useSubStudies(): SubStudy[] {
  return useStoredValue(STUDY_CONTENT)?.subStudies ?? [];
}
