import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import {
  codeRequestSchema,
  deletionFormSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from '../src/schemas/auth.js';
import {
  bundleQuerySchema,
  scheduleBundleSchema,
} from '../src/schemas/bundle.js';
import type { ErrorCode } from '../src/schemas/error.js';
import { healthSchema } from '../src/schemas/health.js';
import { syncChangesSchema, syncStateSchema } from '../src/schemas/sync.js';
import {
  describeErrors,
  describeHtmlResponse,
  describeJsonBody,
  describeJsonResponse,
} from './content.js';

const BODY_ERRORS: ErrorCode[] = [
  'malformed_json',
  'invalid_request',
  'body_too_large',
  'unsupported_media_type',
];
const BEARER_SECURITY = [{ bearerToken: [] }];

export const routes: RouteConfig[] = [
  {
    method: 'post',
    path: '/auth/request-code',
    operationId: 'requestCode',
    summary: 'Send a sign-in code by e-mail',
    request: { body: describeJsonBody(codeRequestSchema) },
    responses: {
      204: { description: 'Sent, whether or not the address has an account.' },
      ...describeErrors(...BODY_ERRORS, 'rate_limited'),
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange a code for a token, creating the account if needed',
    request: { body: describeJsonBody(verifyRequestSchema) },
    responses: {
      200: describeJsonResponse('Signed in.', verifyResponseSchema),
      ...describeErrors(...BODY_ERRORS, 'invalid_code', 'rate_limited'),
    },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the token',
    security: BEARER_SECURITY,
    responses: {
      204: { description: 'Revoked.' },
      ...describeErrors('unauthorized'),
    },
  },
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account with its tokens and synced records',
    security: BEARER_SECURITY,
    responses: {
      204: { description: 'Deleted.' },
      ...describeErrors('unauthorized'),
    },
  },
  {
    method: 'get',
    path: '/account/delete',
    operationId: 'getDeletionPage',
    summary: 'Show the page that deletes an account without the app',
    responses: { 200: describeHtmlResponse('The e-mail form.') },
  },
  {
    method: 'post',
    path: '/account/delete',
    operationId: 'submitDeletionForm',
    summary: 'Request a deletion code, or delete the account with one',
    request: {
      body: {
        required: true,
        content: {
          'application/x-www-form-urlencoded': { schema: deletionFormSchema },
        },
      },
    },
    responses: {
      200: describeHtmlResponse('The code form or the confirmation.'),
      default: describeHtmlResponse('The form with an error message.'),
    },
  },
  {
    method: 'get',
    path: '/sync',
    operationId: 'getSyncState',
    summary: 'Read all synced records',
    security: BEARER_SECURITY,
    responses: {
      200: describeJsonResponse('The whole state.', syncStateSchema),
      ...describeErrors('unauthorized'),
    },
  },
  {
    method: 'put',
    path: '/sync',
    operationId: 'putSyncChanges',
    summary: 'Merge changes; a refused request changes nothing',
    security: BEARER_SECURITY,
    request: { body: describeJsonBody(syncChangesSchema) },
    responses: {
      200: describeJsonResponse('The whole merged state.', syncStateSchema),
      ...describeErrors(
        ...BODY_ERRORS,
        'unauthorized',
        'duplicate_id',
        'future_timestamp',
        'alarm_limit_exceeded',
        'record_limit_exceeded',
      ),
    },
  },
  {
    method: 'get',
    path: '/bundle',
    operationId: 'getBundle',
    summary: 'Download the newest schedule bundle',
    request: { query: bundleQuerySchema },
    responses: {
      200: describeJsonResponse('A newer bundle.', scheduleBundleSchema),
      204: { description: 'No bundle has a version above since.' },
      ...describeErrors('invalid_request'),
    },
  },
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    responses: {
      200: describeJsonResponse('Healthy.', healthSchema),
      ...describeErrors(),
    },
  },
];
