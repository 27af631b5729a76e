// Every topic of the assistant's guide.
import type { GuideTopic } from './topic';

export const GUIDE_TOPICS: GuideTopic[] = [];
