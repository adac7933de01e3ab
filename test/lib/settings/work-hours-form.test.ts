import {
  copyHoursToWorkDays,
  findCopySource,
  findDayError,
  saveWorkHours,
} from '@/lib/settings/work-hours-form';
import { buildWeek } from '@/test/support/build-week';
import { createTestPhone } from '@/test/support/create-test-phone';

describe('findDayError', () => {
  test.each([
    ['18:00', '09:00', 'End time must be after start time'],
    ['09:00', '09:00', 'End time must be after start time'],
    ['09:00', '00:00', 'End time must be before midnight'],
    ['09:00', '09:01', undefined],
    ['00:00', '23:59', undefined],
  ])('from %s to %s returns %s', (start, end, expectedError) => {
    expect(findDayError({ weekday: 1, enabled: true, start, end })).toBe(expectedError);
  });
});

describe('copying hours', () => {
  test.each([
    [[0, 1, 2], 1],
    [[0, 3, 4], 3],
    [[0], 0],
    [[], undefined],
  ])('with weekdays %j, the source is weekday %s', (workWeekdays, expectedWeekday) => {
    expect(findCopySource(buildWeek(workWeekdays))?.weekday).toBe(expectedWeekday);
  });

  test('changes only the work days', () => {
    const hours = { start: '08:00', end: '12:00' };

    const week = copyHoursToWorkDays(buildWeek([1, 6]), { weekday: 1, enabled: true, ...hours });

    expect(week).toEqual(buildWeek([1, 6], { 1: hours, 6: hours }));
  });
});

describe('saveWorkHours', () => {
  test('stores nothing when a work day is invalid', async () => {
    const { runtime, repositories } = await createTestPhone();

    const result = saveWorkHours(runtime, buildWeek([0, 3], { 3: { start: '18:00' } }));

    await expect(result).rejects.toThrow('End time must be after start time');
    expect(await repositories.settings.listWorkHours()).toEqual(buildWeek([1, 2, 3, 4, 5]));
  });

  test('accepts any times on a day that is off', async () => {
    const { runtime, repositories } = await createTestPhone();
    const week = buildWeek([1], { 3: { start: '18:00', end: '09:00' } });

    await saveWorkHours(runtime, week);

    expect(await repositories.settings.listWorkHours()).toEqual(week);
  });
});
