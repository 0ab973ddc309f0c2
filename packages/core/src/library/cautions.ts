/** Texts for `caution` that several entries share. */
export const CAUTIONS = {
  light:
    'Anyone with finger pain or swelling that has not been assessed. Under-18s should train only with a qualified coach.',
  beginner:
    'Anyone with less than about a year of regular climbing, with finger, elbow or shoulder pain, or under 18 without a qualified coach.',
  intermediate:
    'Under-18s, anyone with finger, elbow or shoulder pain, and anyone who cannot yet hang from a 20 mm edge for 15 seconds.',
  heavy:
    'Under-18s, anyone with finger, elbow or shoulder pain, and anyone with less than two years of climbing or no earlier hangboard plan.',
  advanced:
    'Under-18s, anyone with a finger injury in the last six months, and anyone with less than two years of regular hangboard training.',
  oneArm:
    'Under-18s, anyone climbing below about 8a or V9, anyone with shoulder or elbow trouble, and anyone who needs more than 13 kg (30 lb) of assistance.',
  pulling:
    'Anyone with elbow or shoulder pain. Under-18s should train only with a qualified coach, and without added weight.',
} as const;
