/** In the phone's time zone. */
export function isSameLocalDay(firstTime: number, secondTime: number): boolean {
  return new Date(firstTime).toDateString() === new Date(secondTime).toDateString();
}
