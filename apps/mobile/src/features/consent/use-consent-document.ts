import { consentDocumentSchema, type ConsentDocument } from '@daymark/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../data';

/** Fetches the newest version on every mount, so that nobody signs a cached older one. */
export function useConsentDocument(studyId: string): UseQueryResult<ConsentDocument> {
  const api = useApi();
  return useQuery({
    queryKey: ['consentDocument', studyId],
    queryFn: () => api.get(`/consent-documents/${studyId}`, consentDocumentSchema),
    gcTime: 0,
  });
}
