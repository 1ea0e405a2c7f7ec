import type { IncomingMessage, ServerResponse } from 'node:http';
import { DomainError, MAX_EMAIL_LENGTH } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod/mini';
import type { Dependencies } from '../dependencies';
import { sendMagicLink } from '../magicLinks/sendMagicLink';
import { escapeHtml, sendPage, type Page } from '../pages/sendPage';
import { getClientAddress } from '../rateLimits/getClientAddress';
import { deleteAccountByCode } from './deleteAccountByCode';
import { DELETED_STEP_HTML, renderCodeStep, renderEmailStep } from './deletionPageSteps';

/** The first step posts only `email`. A ticked checkbox is present, and an unticked one is absent. */
const formSchema = z.object({
  email: z.string().check(z.maxLength(MAX_EMAIL_LENGTH)),
  code: z.optional(z.string()),
  shouldDeleteGroups: z._default(z.coerce.boolean(), false),
});

function logUnexpectedError(cause: unknown): DomainError {
  logger.error('serveDeletionPage failed', cause);
  return new DomainError('UNREACHABLE', 'serveDeletionPage failed');
}

async function submitForm(
  dependencies: Dependencies,
  form: z.infer<typeof formSchema>,
  clientAddress: string,
  now: number,
): Promise<Omit<Page, 'title'>> {
  const { email, code } = form;
  try {
    if (code === undefined) {
      await sendMagicLink(dependencies, { email, purpose: 'deleteAccount' }, clientAddress, now);
      return { html: renderCodeStep(email, '') };
    }
    await deleteAccountByCode(dependencies, form, clientAddress, now);
    return { html: DELETED_STEP_HTML };
  } catch (cause) {
    const error = cause instanceof DomainError ? cause : logUnexpectedError(cause);
    return {
      html: code === undefined ? renderEmailStep(email, error) : renderCodeStep(email, code, error),
      statusCode: cause instanceof DomainError ? 400 : 500,
    };
  }
}

/** The web route to account deletion that Google Play requires. The runtime parses `body`. */
export async function serveDeletionPage(
  dependencies: Dependencies,
  request: IncomingMessage & { body: unknown },
  response: ServerResponse,
  now: number,
): Promise<void> {
  const form = request.method === 'POST' ? formSchema.safeParse(request.body).data : undefined;
  const step = form
    ? await submitForm(dependencies, form, getClientAddress(request), now)
    : { html: renderEmailStep('') };
  const { name, contactEmail } = dependencies.readOperator();
  sendPage(response, {
    ...step,
    title: 'Delete your Tallystar account',
    html: `${step.html}
<small>Tallystar is run by ${escapeHtml(name)}. For help, or to delete a child's profile, write to ${escapeHtml(contactEmail)}.</small>`,
  });
}
