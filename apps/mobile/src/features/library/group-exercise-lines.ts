interface ExerciseLine {
  title: string;
  details: string;
  note?: string;
}

/** Returns "3 rounds of a, b" for a repeating list, otherwise the joined `details`. */
function joinRounds(details: readonly string[]): string {
  const roundDetails = [...new Set(details)];
  const roundCount = details.length / roundDetails.length;
  const isRepeating =
    Number.isInteger(roundCount) &&
    details.every((text, index) => text === roundDetails[index % roundDetails.length]);
  if (!isRepeating || roundCount === 1) return details.join('\n');
  return `${roundCount} rounds of ${roundDetails.join(', ')}`;
}

/**
 * Merges consecutive lines with the same title and note, such as the steps of a ladder, and keeps
 * each note only at its first occurrence.
 */
export function groupExerciseLines(lines: readonly ExerciseLine[]): ExerciseLine[] {
  const groups: (Omit<ExerciseLine, 'details'> & { details: string[] })[] = [];
  for (const { title, details, note } of lines) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.title === title && lastGroup.note === note) lastGroup.details.push(details);
    else groups.push({ title, note, details: [details] });
  }
  return groups.map(({ title, details, note }, groupIndex) => ({
    title,
    details: joinRounds(details),
    note: groups.findIndex((group) => group.note === note) === groupIndex ? note : undefined,
  }));
}
