import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { parseRequest } from '../core/validation.js';
import { parseFormBody } from '../middleware/bodyParsers.js';
import { prepareErrorResponse } from '../middleware/handleError.js';
import {
  codeRequestSchema,
  deletionFormSchema,
  verifyRequestSchema,
} from '../schemas/auth.js';
import type { AccountService } from '../services/auth/accountService.js';
import type { CodeService } from '../services/auth/codeService.js';
import {
  renderCodeForm,
  renderConfirmation,
  renderEmailForm,
  renderNoAccount,
} from '../views/deletionPages.js';
import { getClientIp } from './requestIdentity.js';

const showFormWithError: ErrorRequestHandler = (
  error,
  request,
  response,
  _next,
) => {
  const apiError = prepareErrorResponse(response, error);
  const form = deletionFormSchema.safeParse(request.body).data;
  const isCodeStep = form && (form.code !== undefined || form.resend);
  response.send(
    isCodeStep
      ? renderCodeForm(form.email, form.code, apiError)
      : renderEmailForm(form?.email, apiError),
  );
};

export function createDeletionPageRouter(
  accountService: AccountService,
  codeService: CodeService,
): Router {
  const submitForm: RequestHandler = async (request, response) => {
    const form = parseRequest(deletionFormSchema, request.body);
    const clientIp = getClientIp(request);
    if (form.code === undefined) {
      const { email } = parseRequest(codeRequestSchema, form);
      await codeService.sendCode({ email, purpose: 'deleteAccount', clientIp });
      response.send(renderCodeForm(email));
    } else {
      const credentials = parseRequest(verifyRequestSchema, form);
      const hadAccount = await accountService.deleteByCode({
        ...credentials,
        clientIp,
      });
      const renderResult = hadAccount ? renderConfirmation : renderNoAccount;
      response.send(renderResult(credentials.email));
    }
  };

  const router = Router();
  router.get('/account/delete', (_request, response) => {
    response.send(renderEmailForm());
  });
  router.post('/account/delete', parseFormBody, submitForm, showFormWithError);
  return router;
}
