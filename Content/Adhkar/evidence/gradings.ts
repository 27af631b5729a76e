// The gradings that the checked citations carry, by grader.
import type { Grading } from '../types';

export const ALBANI = {
  sahih: { grade: 'sahih', grader: 'albani' },
  hasan: { grade: 'hasan', grader: 'albani' },
  hasanChain: { grade: 'hasanChain', grader: 'albani' },
  daif: { grade: 'daif', grader: 'albani' },
  mawdu: { grade: 'mawdu', grader: 'albani' },
} satisfies Record<string, Grading>;

export const DARUSSALAM = {
  sahih: { grade: 'sahih', grader: 'darussalam' },
  hasan: { grade: 'hasan', grader: 'darussalam' },
  daif: { grade: 'daif', grader: 'darussalam' },
} satisfies Record<string, Grading>;
