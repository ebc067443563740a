import {
  challengeResponseSchema,
  codeRequestSchema,
  codeVerificationRequestSchema,
  emptyResponseSchema,
  loginRequestSchema,
  sessionSchema,
  signUpRequestSchema,
} from '@daymark/contracts';
import { defineRoute } from '../../http/route';
import { sendMailJob } from '../../mail/send-mail-job';
import type { Feature } from '../feature';
import { createChallenge } from './challenges';
import { revokeSessions } from './sessions';
import { signInWithCode, signInWithPassword } from './sign-in';

const routes = [
  defineRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Start a sign-up with a password, and mail its code',
    access: 'public',
    body: signUpRequestSchema,
    status: 202,
    response: challengeResponseSchema,
    handle: ({ body, getClientAddress }, services) =>
      createChallenge(services, { ...body, purpose: 'signUp', clientAddress: getClientAddress() }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/code/request',
    summary: 'Mail a code to sign up, sign in or reset the password',
    access: 'public',
    body: codeRequestSchema,
    status: 202,
    response: challengeResponseSchema,
    handle: ({ body, getClientAddress }, services) =>
      createChallenge(services, { ...body, clientAddress: getClientAddress() }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/code/verify',
    summary: 'Exchange a code for a session',
    access: 'public',
    body: codeVerificationRequestSchema,
    response: sessionSchema,
    handle: ({ body }, services) => signInWithCode(services, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Exchange a password for a session',
    access: 'public',
    body: loginRequestSchema,
    response: sessionSchema,
    handle: ({ body, getClientAddress }, services) =>
      signInWithPassword(services, { ...body, clientAddress: getClientAddress() }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    access: 'account',
    response: emptyResponseSchema,
    async handle({ session }, { database }) {
      await database.deleteFrom('sessions').where('tokenHash', '=', session.tokenHash).execute();
      return {};
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout-others',
    summary: 'End every other session of this account',
    access: 'account',
    response: emptyResponseSchema,
    async handle({ session }, { database }) {
      await revokeSessions(database, session.accountId, session.tokenHash);
      return {};
    },
  }),
];

export const authFeature: Feature = { routes, jobs: [sendMailJob] };
