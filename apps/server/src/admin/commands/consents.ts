import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAIN_STUDY_ID } from '@daymark/contracts';
import { Option, type Command } from 'commander';
import { getConsentFileKey } from '../../features/consent/consent-files';
import { enqueueConsentCopy } from '../../features/consent/consent-mail';
import { listConsentRecords } from '../../features/consent/consent-records';
import type { FileStore } from '../../file-store/file-store';
import { addCommandGroup, type AdminContext, type CommandGroup } from '../command-group';
import { countRecordsByConsent, findRecordsOutsideConsent, listSignedConsents } from '../consent-audit';
import { PAGE_OPTIONS, selectPage, type PageOptions } from '../options';
import { findParticipantId } from '../participant-lookup';

async function savePdf(
  fileStore: FileStore,
  consent: { participantId: string; id: string },
  directory: string,
): Promise<string> {
  const bytes = await fileStore.readFile(getConsentFileKey(consent, 'pdf'));
  if (!bytes) throw new Error(`consent ${consent.id} has no PDF in the file store; check that the server is running`);
  const path = join(directory, `${consent.id}.pdf`);
  await mkdir(directory, { recursive: true });
  await writeFile(path, bytes, { mode: 0o600 });
  return path;
}

function addListCommand(group: CommandGroup): void {
  group.addCommand<PageOptions & { study?: string; unsent?: boolean }>({
    usage: 'list',
    description: 'list signed consents, newest first',
    example: 'list --study main --unsent',
    options: [
      new Option('--study <id>', 'only "main" or this sub-study'),
      new Option('--unsent', 'only consents whose copy has not been mailed'),
      ...PAGE_OPTIONS,
    ],
    async run({ options, services: { database }, audit }) {
      await audit();
      let query = database
        .selectFrom('consents')
        .select(['participantId', 'studyId', 'version', 'signedAt', 'emailedAt', 'withdrawnAt'])
        .orderBy('arrivalOrder', 'desc');
      if (options.study) query = query.where('studyId', '=', options.study);
      if (options.unsent) query = query.where('emailedAt', 'is', null);
      return selectPage('consents', query, options);
    },
  });
}

function addShowCommand(group: CommandGroup): void {
  group.addCommand<{ savePdfs?: string }>({
    usage: 'show <participant>',
    description: 'show what a participant signed and when, whether the copy was sent, and any record outside a consent',
    example: 'show ana@example.org --save-pdfs audit',
    options: [new Option('--save-pdfs <directory>', 'also save the signed PDFs, which have the full text')],
    async run({ args: [reference], options, services: { database, fileStore }, resolvePath, audit }) {
      const participantId = await findParticipantId(database, reference);
      await audit({ participantId, details: { savesPdfs: options.savePdfs !== undefined } });
      const consents = [];
      for (const consent of await listSignedConsents(database, participantId)) {
        const pdfPath =
          options.savePdfs &&
          (await savePdf(fileStore, { participantId, id: consent.id }, resolvePath(options.savePdfs)));
        consents.push(pdfPath ? { ...consent, pdfPath } : consent);
      }
      return {
        participantId,
        consents,
        records: await countRecordsByConsent(database, participantId),
        recordsOutsideConsent: await findRecordsOutsideConsent(database, participantId),
      };
    },
  });
}

function addResendCommand(group: CommandGroup): void {
  group.addChangeCommand<{ study: string }>({
    usage: 'resend <participant>',
    description: "mail the newest signed consent again, to the account's current address",
    example: 'resend ana@example.org',
    options: [new Option('--study <id>', 'the study whose consent to send').default(MAIN_STUDY_ID)],
    async run({ args: [reference], options, transaction, now, audit }) {
      const participantId = await findParticipantId(transaction, reference);
      const consents = await listConsentRecords(transaction, participantId);
      const consent = consents.findLast(({ studyId }) => studyId === options.study);
      if (!consent) throw new Error(`participant ${participantId} has signed no consent for study "${options.study}"`);
      const { id: consentId, studyId, version, pdfUrl } = consent;
      if (pdfUrl === null)
        throw new Error(`consent ${consentId} has no PDF yet; the server mails it after rendering it`);
      if (!(await enqueueConsentCopy(transaction, { participantId, consentId, now }))) {
        throw new Error(`participant ${participantId} has deleted the account, so there is no address to send to`);
      }
      await audit({ participantId, details: { consentId } });
      return { queuedCopy: { participantId, consentId, studyId, version } };
    },
  });
}

export function addConsentCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, {
    name: 'consents',
    description: 'signed consents and their copies',
  });
  addListCommand(group);
  addShowCommand(group);
  addResendCommand(group);
}
