import {
  accountDeletionRequestSchema,
  accountSchema,
  challengeAnswerSchema,
  challengeResponseSchema,
  emailChangeRequestSchema,
  emailChangeResponseSchema,
  emptyResponseSchema,
  passwordChangeRequestSchema,
} from '@daymark/contracts';
import { PARTICIPANT_ACTOR } from '../../audit/audit-log';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { changePassword, confirmEmailChange, requestEmailChange } from './change-credentials';
import { deleteAccount } from './delete-account';
import { deleteFilesJob } from './erase-participant';
import { readAccount } from './read-account';
import { verifyReauthentication, requestReauthenticationCode } from './reauthenticate';
import { withdrawalRoutes } from './withdrawal-routes';

const routes = [
  defineRoute({
    method: 'get',
    path: '/account',
    summary: 'Read the account, its participant and its consents',
    access: 'account',
    response: accountSchema,
    handle: ({ session }, { database }) => readAccount(database, session.accountId),
  }),
  defineRoute({
    method: 'post',
    path: '/account/reauthentication-code',
    summary: 'Mail a code that authorizes one change to the account',
    access: 'account',
    status: 202,
    response: challengeResponseSchema,
    handle: requestReauthenticationCode,
  }),
  defineRoute({
    method: 'post',
    path: '/account/password',
    summary: 'Set or change the password, and end other sessions',
    access: 'account',
    body: passwordChangeRequestSchema,
    response: emptyResponseSchema,
    async handle(request, services) {
      await changePassword(request, services);
      return {};
    },
  }),
  defineRoute({
    method: 'post',
    path: '/account/email/request',
    summary: 'Mail a code to a new address',
    access: 'account',
    body: emailChangeRequestSchema,
    status: 202,
    response: challengeResponseSchema,
    handle: requestEmailChange,
  }),
  defineRoute({
    method: 'post',
    path: '/account/email/verify',
    summary: 'Move the account to the new address, and notify the old one',
    access: 'account',
    body: challengeAnswerSchema,
    response: emailChangeResponseSchema,
    handle: confirmEmailChange,
  }),
  defineRoute({
    method: 'post',
    path: '/account/deletion',
    summary: 'Withdraw, then delete the account, its address and all free text',
    access: 'account',
    body: accountDeletionRequestSchema,
    response: emptyResponseSchema,
    async handle(request, services) {
      await verifyReauthentication(request, services);
      const deletion = { accountId: request.session.accountId, actor: PARTICIPANT_ACTOR, now: services.clock.now() };
      await services.database.transaction().execute((transaction) => deleteAccount(transaction, deletion));
      return {};
    },
  }),
];

export const accountFeature: Feature = { routes: [...routes, ...withdrawalRoutes], jobs: [deleteFilesJob] };
