import path from 'node:path';
import ts from 'typescript';
import { openCollection } from '../../../functions/src/database/database';
import { database } from '../support/testBackend';
import { loadMigratedFixture } from './migrationFixtures';

// When this fails, a stored type has changed. Derive the change in domain/src/migration, or make a
// new field optional.

const DECLARATIONS = `
  import type { Documents, SessionRevocation } from '@tallystar/domain';
  import type { CollectionReference } from 'firebase-admin/firestore';
  import type { openPurchases } from './billing/billingCollections';
  import type { openMessageReports } from './chat/messageReports';
  import type { openReceipts } from './commands/receipts';
  import type { openMagicLinks } from './magicLinks/magicLinkDocuments';
  import type { openPhotoChunks, openPhotos } from './media/photoCollections';

  type DocumentOf<Open> = Open extends (database: never) => CollectionReference<infer Document>
    ? Document
    : never;

  interface StoredTypes extends Documents {
    magicLinks: DocumentOf<typeof openMagicLinks>;
    messageReports: DocumentOf<typeof openMessageReports>;
    photoChunks: DocumentOf<typeof openPhotoChunks>;
    photos: DocumentOf<typeof openPhotos>;
    purchases: DocumentOf<typeof openPurchases>;
    rateLimits: unknown;
    receipts: DocumentOf<typeof openReceipts>;
    sessionRevocations: SessionRevocation;
  }
`;

/** A constant that holds the collection's documents as object literals. */
async function buildDeclaration({ id: name }) {
  const { docs } = await openCollection(database.firestore, name).get();
  const literal = JSON.stringify(docs.map(doc => doc.data())).replace(
    /\{"type":"Buffer".*?\}/g,
    'Buffer.alloc(0)',
  );
  return `export const ${name}: StoredTypes['${name}'][] = ${literal};`;
}

/** Type-checks `source` as if it were a file of functions/src. */
function listTypeErrors(source) {
  const filePath = path.resolve('functions/src/migratedDocuments.ts');
  const { options } = ts.getParsedCommandLineOfConfigFile('tsconfig.node.json', {}, ts.sys);
  const host = ts.createCompilerHost(options);
  host.readFile = name => (name === filePath ? source : ts.sys.readFile(name));
  const program = ts.createProgram([filePath], options, host);
  const messages = ts
    .getPreEmitDiagnostics(program, program.getSourceFile(filePath))
    .map(({ messageText }) => ts.flattenDiagnosticMessageText(messageText, '\n'));
  return [...new Set(messages)];
}

it('leaves each document with exactly the fields of its current type', async () => {
  await loadMigratedFixture();
  const collections = await database.firestore.listCollections();
  const declarations = await Promise.all(collections.map(buildDeclaration));

  expect(listTypeErrors([DECLARATIONS, ...declarations].join('\n'))).toEqual([]);
});
