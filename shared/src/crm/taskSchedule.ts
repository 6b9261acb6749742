import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { getBusinessDate, HOUR_MS } from '../dates';
import type { Task } from '../records/crm';
import type { Instant } from '../values';

const MORNING_HOUR = 9;

const DUE_PRESETS = ['oneHour', 'nextDay', 'threeDays', 'nextWeek'] as const;
type DuePreset = (typeof DUE_PRESETS)[number];

export type TaskGroup = 'overdue' | 'today' | 'upcoming' | 'done';
type ScheduledTask = Pick<Task, 'done' | 'dueAt'>;

/** Counts from `startAt`. Every preset but `oneHour` is 09:00 in the device's time zone. */
export function calculatePresetDueAt(preset: DuePreset, startAt: Instant): Instant {
  if (preset === 'oneHour') return startAt + HOUR_MS;
  const dueDates = {
    nextDay: addDays(startAt, 1),
    threeDays: addDays(startAt, 3),
    nextWeek: nextMonday(startAt),
  };
  return dueDates[preset].setHours(MORNING_HOUR, 0, 0, 0);
}

/** The presets with distinct times. On a Friday, for one, `nextWeek` repeats `threeDays`. */
export function listDueChoices(startAt: Instant): { preset: DuePreset; dueAt: Instant }[] {
  const choices = DUE_PRESETS.map((preset) => ({
    preset,
    dueAt: calculatePresetDueAt(preset, startAt),
  }));
  return choices.filter((choice) => choice === choices.find(({ dueAt }) => dueAt === choice.dueAt));
}

export function isTaskOverdue(task: ScheduledTask, now: Instant): boolean {
  return !task.done && task.dueAt <= now;
}

/** `timeZone` is the company's, which decides where today ends. */
export function getTaskGroup(task: ScheduledTask, now: Instant, timeZone: string): TaskGroup {
  if (task.done) return 'done';
  if (isTaskOverdue(task, now)) return 'overdue';
  return getBusinessDate(task.dueAt, timeZone) === getBusinessDate(now, timeZone)
    ? 'today'
    : 'upcoming';
}
