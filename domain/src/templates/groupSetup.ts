import { DAY_MS } from '../common';
import type { Group } from '../groups';

export const SETUP_PERIOD_MS = 14 * DAY_MS;

export type SetupStep = 'members' | 'tasks' | 'rewards' | 'summary';

/** The period is limited, since a group may do without rewards or further members on purpose. */
export function isGroupSetupOffered(group: Group, userId: string, now: number): boolean {
  return group.creatorId === userId && now - group.createdAt < SETUP_PERIOD_MS;
}

/** Stays true after that member leaves: each first join advances `nextColorIndex`. */
export function hasAnyMemberJoined(group: Group): boolean {
  return group.nextColorIndex > 1;
}
