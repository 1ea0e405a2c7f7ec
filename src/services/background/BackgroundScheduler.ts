/** The system's background refresh. The system decides when a task runs, and whether at all. */
export interface BackgroundScheduler {
  /** Call it once, while the entry file loads: a headless launch renders no component. */
  registerTask(runTask: () => Promise<void>): void;
}
