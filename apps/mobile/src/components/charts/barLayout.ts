import type { ChartDay } from "@minutebook/domain/stats/weekChart";

const SEGMENT_GAP = 2;
/** A gap takes at most this share of a segment, so thin segments stay visible. */
const MAX_GAP_RATIO = 0.3;

type SegmentRect = { subjectId: string; color: string; y: number; height: number };

/** Stacks the segments of `day` from the bottom. `y` is measured from the top of the bar. */
export function layoutSegments(day: ChartDay, barHeight: number): SegmentRect[] {
  let segmentTop = barHeight;
  return day.segments.map(({ subject, minutes }, index) => {
    const height = (minutes / day.minutes) * barHeight;
    const isTopSegment = index === day.segments.length - 1;
    const gap = isTopSegment ? 0 : Math.min(SEGMENT_GAP, height * MAX_GAP_RATIO);
    segmentTop -= height;
    return {
      subjectId: subject.id,
      color: subject.color,
      y: segmentTop + gap,
      height: height - gap,
    };
  });
}
