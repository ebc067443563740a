import { studyContentSchema, type StudyInformation } from '@daymark/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { STUDY_CONTENT, useApi, useEnrollmentValues, useValueIn } from '../../data';

/** Returns the stored information, or fetches it for someone who has not signed in. */
export function useStudyInformation(): { information: StudyInformation | undefined; query: UseQueryResult } {
  const api = useApi();
  const storedContent = useValueIn(useEnrollmentValues(), STUDY_CONTENT);
  const query = useQuery({
    queryKey: ['studyContent'],
    queryFn: () => api.get('/study-content', studyContentSchema),
    enabled: storedContent === null,
  });
  return { information: (storedContent ?? query.data)?.information, query };
}
