import { buildNewMessagesQuery, buildReadMarksQuery } from '../../src/queries/chatQueries';

/** Answers the new message listener of `group-1` for a user who has read nothing. Newest first. */
export function setNewMessages({ database }, messages) {
  database.setQueryResult(buildReadMarksQuery('group-1', 'user-1'), []);
  database.setQueryResult(buildNewMessagesQuery('group-1', 0), messages);
}
