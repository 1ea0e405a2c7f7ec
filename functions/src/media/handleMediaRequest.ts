import { DomainError, parseStorageKey, PHOTO_SIZES } from '@tallystar/domain';
import type { Response } from 'express';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { HttpsError, type Request } from 'firebase-functions/https';
import * as z from 'zod/mini';
import { throwHttpsError } from '../callableErrors';
import { parseInput } from '../commands/parseInput';
import type { Dependencies } from '../dependencies';
import { getCaller, type Caller } from '../sessions/caller';
import { deleteOwnPhoto } from './deleteOwnPhoto';
import { downloadPhoto } from './downloadPhoto';
import { uploadPhoto } from './uploadPhoto';

const downloadQuerySchema = z.object({ size: z.enum(PHOTO_SIZES) });

async function verifyCaller(auth: Auth, request: Request): Promise<Caller> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
  try {
    return getCaller(await auth.verifyIdToken(idToken));
  } catch (error) {
    throw error instanceof FirebaseAuthError
      ? new DomainError('UNAUTHENTICATED', `ID token was rejected with code=${error.code}`)
      : error;
  }
}

function sendPhoto(response: Response, bytes: Buffer): void {
  response
    .vary('Authorization')
    .set('Cache-Control', 'private, max-age=31536000, immutable')
    .set('X-Content-Type-Options', 'nosniff')
    .type('image/jpeg')
    .send(bytes);
}

async function routeRequest(
  { database, auth }: Dependencies,
  request: Request,
  response: Response,
  now: number,
): Promise<void> {
  const caller = await verifyCaller(auth, request);
  const storageKey = request.path.slice(1);
  const context = { ...caller, database, storageKey, keyFields: parseStorageKey(storageKey), now };

  if (request.method === 'GET') {
    const { size } = parseInput(downloadQuerySchema, request.query);
    sendPhoto(response, await downloadPhoto(context, size));
  } else if (request.method === 'PUT') {
    // Despite its type, rawBody is undefined for a request without a body.
    await uploadPhoto(context, request.rawBody ?? Buffer.alloc(0));
    response.status(204).end();
  } else if (request.method === 'DELETE') {
    await deleteOwnPhoto(context);
    response.status(204).end();
  } else {
    throw new DomainError('INVALID_INPUT', `method=${request.method} is not GET, PUT or DELETE`);
  }
}

/**
 * Serves `GET /{storageKey}?size={size}`, `PUT /{storageKey}` and `DELETE /{storageKey}`. An error
 * has the body of a callable's error, with the code in `error.details.code`.
 */
export async function handleMediaRequest(
  dependencies: Dependencies,
  request: Request,
  response: Response,
  now: number,
): Promise<void> {
  try {
    await routeRequest(dependencies, request, response, now).catch(throwHttpsError);
  } catch (error) {
    if (!(error instanceof HttpsError)) {
      throw error;
    }
    response.status(error.httpErrorCode.status).set('Cache-Control', 'no-store').json({ error });
  }
}
