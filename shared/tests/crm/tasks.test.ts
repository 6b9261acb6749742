import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildNewTask, buildTaskPatch } from '../../src/crm/tasks';
import { calculatePresetDueAt, getTaskGroup, listDueChoices } from '../../src/crm/taskSchedule';
import { HOUR_MS } from '../../src/dates';

const NOW = Date.parse('2027-03-05T10:00Z');
const COMPLETED = { done: true, completedAt: NOW - 1, isReminderPending: false };

function buildTask(overrides = {}) {
  const link = { type: 'Lead', id: 'lead-1', label: 'Öz Metal' };
  return {
    ...buildNewTask({ title: 'Call', dueAt: NOW + HOUR_MS, assigneeId: 'user-1', link }),
    ...overrides,
  };
}

afterEach(() => vi.unstubAllEnvs());

describe('buildTaskPatch', () => {
  it('cancels the reminder of a completed task', () => {
    expect(buildTaskPatch(buildTask(), { done: true }, NOW)).toEqual({
      done: true,
      completedAt: NOW,
      isReminderPending: false,
    });
  });

  it('schedules another reminder when dueAt moves', () => {
    const task = buildTask({ isReminderPending: false });

    expect(buildTaskPatch(task, { dueAt: NOW + 1 }, NOW)).toEqual({
      dueAt: NOW + 1,
      isReminderPending: true,
    });
  });

  it('leaves the reminder alone when only the title changes', () => {
    const task = buildTask({ isReminderPending: false });

    expect(buildTaskPatch(task, { title: 'Email', dueAt: task.dueAt }, NOW)).toEqual({
      title: 'Email',
    });
  });

  it('restores the reminder of a reopened task that is not due yet', () => {
    expect(buildTaskPatch(buildTask(COMPLETED), { done: false }, NOW)).toEqual({
      done: false,
      completedAt: null,
      isReminderPending: true,
    });
  });

  it('does not repeat the reminder of a reopened overdue task', () => {
    const task = buildTask({ ...COMPLETED, dueAt: NOW - HOUR_MS });

    expect(buildTaskPatch(task, { done: false }, NOW).isReminderPending).toBe(false);
  });

  it('clears all three link fields together', () => {
    expect(buildTaskPatch(buildTask(), { link: null }, NOW)).toEqual({
      linkedType: null,
      linkedId: null,
      linkedLabel: '',
    });
  });

  it('never leaves a reminder pending on a completed task', () => {
    const changes = fc.record(
      { done: fc.boolean(), dueAt: fc.integer({ min: NOW - 5, max: NOW + 5 }) },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(fc.array(changes), (changeList) => {
        const task = changeList.reduce(
          (current, change) => ({ ...current, ...buildTaskPatch(current, change, NOW) }),
          buildTask(),
        );
        expect(task.done && task.isReminderPending).toBe(false);
      }),
    );
  });
});

describe('getTaskGroup', () => {
  it.each([
    ['2027-03-05T10:00Z', 'Asia/Dubai', 'overdue'],
    ['2027-03-05T19:59Z', 'Asia/Dubai', 'today'],
    ['2027-03-05T20:00Z', 'Asia/Dubai', 'upcoming'],
    ['2027-03-06T04:59Z', 'America/New_York', 'today'],
  ])('puts a task due at %s for a company in %s under %s', (dueTime, timeZone, expected) => {
    expect(getTaskGroup(buildTask({ dueAt: Date.parse(dueTime) }), NOW, timeZone)).toBe(expected);
  });

  it('never treats a completed task as overdue', () => {
    expect(getTaskGroup(buildTask({ ...COMPLETED, dueAt: NOW - 1 }), NOW, 'UTC')).toBe('done');
  });
});

describe('calculatePresetDueAt', () => {
  it.each([
    ['Asia/Kolkata', 'nextDay', '2027-03-05T10:00Z', '2027-03-06T03:30Z'],
    ['Asia/Dubai', 'nextWeek', '2027-03-05T10:00Z', '2027-03-08T05:00Z'],
    ['America/New_York', 'threeDays', '2027-03-12T15:00Z', '2027-03-15T13:00Z'],
  ])('gives 09:00 on a device in %s for %s', (timeZone, preset, startTime, expected) => {
    vi.stubEnv('TZ', timeZone);

    expect(calculatePresetDueAt(preset, Date.parse(startTime))).toBe(Date.parse(expected));
  });
});

describe('listDueChoices', () => {
  it('gives distinct times that are all later than the start', () => {
    fc.assert(
      fc.property(fc.integer({ min: NOW, max: NOW + 9000 * HOUR_MS }), (startAt) => {
        const dueTimes = listDueChoices(startAt).map(({ dueAt }) => dueAt);
        expect(new Set(dueTimes).size).toBe(dueTimes.length);
        expect(Math.min(...dueTimes)).toBeGreaterThan(startAt);
      }),
    );
  });
});
