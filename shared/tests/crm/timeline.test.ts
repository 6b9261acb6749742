import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeTimelinePages } from '../../src/crm/timeline';

function loadPage(instants: number[], pageSize: number) {
  const records = instants
    .toSorted((first, second) => second - first)
    .map((createdAt) => ({ createdAt }));
  return { records: records.slice(0, pageSize), hasMore: records.length > pageSize };
}

describe('mergeTimelinePages', () => {
  it('interleaves fully loaded sources, newest first', () => {
    const entries = mergeTimelinePages([loadPage([1, 4], 10), loadPage([2, 3, 5], 10)]);

    expect(entries.map((entry) => entry.createdAt)).toEqual([5, 4, 3, 2, 1]);
  });

  it('never skips an entry that is not loaded yet', () => {
    fc.assert(
      fc.property(fc.array(fc.nat()), fc.array(fc.nat()), (noteTimes, activityTimes) => {
        const entries = mergeTimelinePages([loadPage(noteTimes, 3), loadPage(activityTimes, 3)]);
        expect(entries).toEqual(loadPage([...noteTimes, ...activityTimes], entries.length).records);
      }),
    );
  });
});
