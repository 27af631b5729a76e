// How a count maps onto a ring of beads.
const MAX_BEAD_COUNT = 50;

/** Returns how full each bead is, from 0 to 1. Up to a goal of 50 a bead is one tap; above it, a fiftieth of the goal. */
export function getBeadFills(count: number, goal: number): number[] {
  const beadCount = Math.min(goal, MAX_BEAD_COUNT);
  const filledBeadCount = (count * beadCount) / goal;
  return Array.from({ length: beadCount }, (_, index) => Math.min(1, Math.max(0, filledBeadCount - index)));
}
