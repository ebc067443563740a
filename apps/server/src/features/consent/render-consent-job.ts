import { defineJob } from '../../jobs/job';
import { getConsentFileKey, getConsentFileUrl } from './consent-files';
import { enqueueConsentCopy } from './consent-mail';
import { renderConsentPdf } from './consent-pdf';

/** Renders and stores the PDF of a signed consent, then queues its mail. */
export const renderConsentJob = defineJob<{ participantId: string; consentId: string }>({
  name: 'renderConsent',
  async run({ participantId, consentId }, { database, fileStore, clock }) {
    const consent = await database
      .selectFrom('consents')
      .innerJoin('consentDocuments as signed', (join) =>
        join.onRef('signed.studyId', '=', 'consents.studyId').onRef('signed.version', '=', 'consents.version'),
      )
      .selectAll('consents')
      .select('document')
      .where('participantId', '=', participantId)
      .where('id', '=', consentId)
      .executeTakeFirst();
    // The participant has been erased.
    if (!consent) return;

    const signaturePng = await fileStore.readFile(getConsentFileKey(consent, 'signature'));
    if (signaturePng === null) throw new Error(`The signature of consent ${consentId} is not in the file store`);
    const pdf = await renderConsentPdf({ document: consent.document, consent, signaturePng });

    await database.transaction().execute(async (transaction) => {
      // The lock makes an erasure either precede this write or find the file.
      await transaction.selectFrom('participants').select('id').where('id', '=', participantId).forShare().execute();
      const { numUpdatedRows } = await transaction
        .updateTable('consents')
        .set({ pdfUrl: getConsentFileUrl(consentId, 'pdf') })
        .where('participantId', '=', participantId)
        .where('id', '=', consentId)
        .where('pdfUrl', 'is', null)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) return;
      await enqueueConsentCopy(transaction, { participantId, consentId, now: clock.now() });
      await fileStore.writeFile(getConsentFileKey(consent, 'pdf'), pdf);
    });
  },
});
