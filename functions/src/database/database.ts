import {
  createKeyedQueue,
  decodeTimeFields,
  encodeTimeFields,
  type CollectionName,
  type Documents,
  type KeyedQueue,
} from '@tallystar/domain';
import {
  Timestamp,
  type CollectionReference,
  type Firestore,
  type FirestoreDataConverter,
} from 'firebase-admin/firestore';

/** Their documents carry an `id`, and times in epoch milliseconds. */
type Collections = { [Name in CollectionName]: CollectionReference<Documents[Name]> };

export interface Database extends Collections {
  firestore: Firestore;
  /** This instance's queue for `runQueuedTransaction`. */
  enqueue: KeyedQueue;
}

export function createConverter<
  Document extends { id: string },
>(): FirestoreDataConverter<Document> {
  return {
    toFirestore: ({ id, ...fields }: Document) => encodeTimeFields(fields, Timestamp.fromMillis),
    fromFirestore: snapshot =>
      ({ ...decodeTimeFields(snapshot.data()), id: snapshot.id }) as Document,
  };
}

/** Also opens the server-only collections, whose types live beside their code. */
export function openCollection<Document extends { id: string }>(
  firestore: Firestore,
  name: string,
): CollectionReference<Document> {
  return firestore.collection(name).withConverter(createConverter<Document>());
}

export function createDatabase(firestore: Firestore): Database {
  return {
    firestore,
    enqueue: createKeyedQueue(),
    users: openCollection(firestore, 'users'),
    entitlements: openCollection(firestore, 'entitlements'),
    groups: openCollection(firestore, 'groups'),
    inviteCodes: openCollection(firestore, 'inviteCodes'),
    memberships: openCollection(firestore, 'memberships'),
    tasks: openCollection(firestore, 'tasks'),
    taskSeries: openCollection(firestore, 'taskSeries'),
    enrollments: openCollection(firestore, 'enrollments'),
    progress: openCollection(firestore, 'progress'),
    proofPhotos: openCollection(firestore, 'proofPhotos'),
    rewards: openCollection(firestore, 'rewards'),
    contributions: openCollection(firestore, 'contributions'),
    redemptions: openCollection(firestore, 'redemptions'),
    ledger: openCollection(firestore, 'ledger'),
    memberStatistics: openCollection(firestore, 'memberStatistics'),
    messages: openCollection(firestore, 'messages'),
    readMarks: openCollection(firestore, 'readMarks'),
    reminders: openCollection(firestore, 'reminders'),
    calendarExports: openCollection(firestore, 'calendarExports'),
    notifications: openCollection(firestore, 'notifications'),
    buildRequirements: openCollection(firestore, 'buildRequirements'),
  };
}
