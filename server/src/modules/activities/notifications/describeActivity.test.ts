import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { Club } from '@stickside/contract';

import type { ActivityRecord } from '../records/activityQueries';
import { formatStart } from './describeActivity';
import { mapLanguages } from './translations';

const activity = {
  startsAt: new Date('2027-03-13T09:15:00Z'),
  isTimeKnown: true,
} as ActivityRecord;

function formatStarts(timeZone: string) {
  return mapLanguages(translation => formatStart({ timeZone } as Club, activity, translation));
}

describe('formatStart', () => {
  it.each([
    ['Europe/Amsterdam', '10:15'],
    ['Europe/London', '09:15'],
  ])('formats the start in %s in each language', (timeZone, time) => {
    expect(formatStarts(timeZone)).toEqual({
      en: `Saturday 13 March, ${time}`,
      nl: `zaterdag 13 maart, ${time}`,
    });
  });

  it('creates the day and time formats once for each language and zone', () => {
    const { DateTimeFormat } = Intl;
    const constructorSpy = vi
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(function (locale, options) {
        return new DateTimeFormat(locale, options);
      });
    onTestFinished(() => constructorSpy.mockRestore());

    for (let index = 0; index < 10; index += 1) formatStarts('Asia/Tokyo');

    expect(constructorSpy).toHaveBeenCalledTimes(4);
  });
});
