import type { LedgerEntry } from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { createTimeFormatter, getMemberName, queryExportable, type Dataset } from './dataset';
import { readPage } from './readPage';

const REASON_LABELS: Record<LedgerEntry['reason'], string> = {
  approval: 'Approved',
  reversal: 'Approval undone',
  adjustment: 'Given or taken',
  redeem: 'Redeemed',
  contribution: 'Contributed',
  refund: 'Refunded',
};

export const LEDGER_DATASET: Dataset = {
  fileLabel: 'star-history',
  header: ['Date', 'Member', 'Type', 'Task or reward', 'Stars', 'Balance after', 'By', 'Note'],

  async readRows(context) {
    const { database, group, startAt, endAt, cursor } = context;
    const query = queryExportable(context, database.ledger)
      .where('at', '>=', Timestamp.fromMillis(startAt))
      .where('at', '<', Timestamp.fromMillis(endAt));
    const { documents, nextCursor } = await readPage(query, 'at', cursor);

    const formatTime = createTimeFormatter(group.timeZone);
    const rows = documents
      // The rows of a batch share their time.
      .sort((first, second) => first.at - second.at || first.sequence - second.sequence)
      .map(entry => [
        formatTime(entry.at),
        getMemberName(context, entry.userId),
        REASON_LABELS[entry.reason],
        entry.subjectType === 'group' ? null : entry.title,
        entry.delta,
        entry.balanceAfter,
        getMemberName(context, entry.actorId),
        entry.note,
      ]);
    return { rows, nextCursor };
  },
};
