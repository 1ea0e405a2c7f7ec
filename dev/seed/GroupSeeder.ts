/** Fills an existing group. Each ledger row stores its balance, so stars move in time order. */
export interface GroupSeeder {
  /** Runs for each past day in order, once that day's occurrences exist. */
  seedPastDay(dayOffset: number): Promise<void>;
  /** Runs last, for today and for earlier events that move no stars. */
  seedCurrentState(): Promise<void>;
}
