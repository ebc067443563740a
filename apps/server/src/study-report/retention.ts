import { computeSum } from '@daymark/domain';

/** Participants with the same number of days from joining to their last entry. */
export type FollowUpGroup = { dayCount: number; participantCount: number; endedCount: number };

export type RetentionPoint = { week: number; share: number; followedCount: number };

/**
 * Returns, for each week from 0 to the longest follow-up, the Kaplan-Meier estimate of the share that makes an entry
 * at least that long after joining. Those who have not ended are censored at their last entry.
 */
export function estimateRetention(groups: FollowUpGroup[]): RetentionPoint[] {
  const countFollowed = (dayCount: number): number =>
    computeSum(groups.filter((group) => group.dayCount >= dayCount).map((group) => group.participantCount));
  const steps = groups.map(({ dayCount, endedCount }) => ({
    dayCount,
    factor: 1 - endedCount / countFollowed(dayCount),
  }));
  const lastWeek = Math.floor(Math.max(-1, ...groups.map(({ dayCount }) => dayCount)) / 7);
  return Array.from({ length: lastWeek + 1 }, (_, week) => ({
    week,
    share: steps.filter(({ dayCount }) => dayCount < week * 7).reduce((share, { factor }) => share * factor, 1),
    followedCount: countFollowed(week * 7),
  }));
}
