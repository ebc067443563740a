import { publishContentFiles } from '../../../../apps/server/src/testing/publish-content-files';
import mainConsent from '../../../../study-content/consents/main/1.json';
import type { ScenarioContext } from '../../scenario';

/** Publishes a consent version that needs a new signature, which pauses collection. */
export const publishAmendment = ({ server }: ScenarioContext) =>
  publishContentFiles(server, {
    'consents/main/2.json': {
      ...mainConsent,
      version: '2',
      requiresReconsent: true,
      changeSummary: 'The study now keeps coded data for ten years.',
    },
  });
