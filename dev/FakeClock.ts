/** A clock that changes only through `setTime` and `advanceMinutes`. It starts on Thursday 11 March 2027. */
export class FakeClock {
  private timeMs = Date.parse('2027-03-11T12:00:00Z');

  now(): Date {
    return new Date(this.timeMs);
  }

  setTime(instant: Date | string): void {
    this.timeMs = new Date(instant).getTime();
  }

  advanceMinutes(minuteCount: number): void {
    this.timeMs += minuteCount * 60_000;
  }
}
