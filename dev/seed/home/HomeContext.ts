import type { ActorFactory } from '../actions/actor';
import type { SeedClock } from '../seedClock';
import type { HomeRewardIds } from './addHomeRewards';

export interface HomeContext extends SeedClock {
  actAs: ActorFactory;
  /** The server generates the user ids of child profiles. */
  miaId: string;
  theoId: string;
  rewardIds: HomeRewardIds;
}
