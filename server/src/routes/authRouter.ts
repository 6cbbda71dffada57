import { Router } from 'express';
import { parseRequest } from '../core/validation.js';
import { parseJsonBody } from '../middleware/bodyParsers.js';
import { codeRequestSchema, verifyRequestSchema } from '../schemas/auth.js';
import type { AccountService } from '../services/auth/accountService.js';
import type { CodeService } from '../services/auth/codeService.js';
import { getBearerToken, getClientIp } from './requestIdentity.js';

export function createAuthRouter(
  accountService: AccountService,
  codeService: CodeService,
): Router {
  const router = Router();

  router.post(
    '/auth/request-code',
    ...parseJsonBody,
    async (request, response) => {
      const { email } = parseRequest(codeRequestSchema, request.body);
      await codeService.sendCode({
        email,
        purpose: 'signIn',
        clientIp: getClientIp(request),
      });
      response.sendStatus(204);
    },
  );

  router.post('/auth/verify', ...parseJsonBody, async (request, response) => {
    const credentials = parseRequest(verifyRequestSchema, request.body);
    response.json(
      await accountService.signIn({
        ...credentials,
        clientIp: getClientIp(request),
      }),
    );
  });

  router.post('/auth/sign-out', async (request, response) => {
    await accountService.signOut(getBearerToken(request));
    response.sendStatus(204);
  });

  router.delete('/account', async (request, response) => {
    await accountService.deleteByToken(getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}
