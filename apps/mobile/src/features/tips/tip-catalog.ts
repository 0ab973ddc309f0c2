import { HEALTH_TIPS } from './health-tips';
import { TECHNIQUE_TIPS } from './technique-tips';
import type { Tip } from './tip';

const WORDS_PER_MINUTE = 150;

export const TIP_GROUPS = [
  { title: 'Train well', tips: TECHNIQUE_TIPS },
  { title: 'Stay healthy', tips: HEALTH_TIPS },
];

export const TIPS: readonly Tip[] = TIP_GROUPS.flatMap((group) => group.tips);

export function formatReadingTime(tip: Tip): string {
  const text = [...tip.sections.map((section) => section.text), tip.stopAdvice].join(' ');
  return `${Math.ceil(text.split(' ').length / WORDS_PER_MINUTE)} min read`;
}
