const MAX_UNDO_COUNT = 100;

export interface EditHistory<Value> {
  /** Oldest first. Values share their unchanged parts, so a long history stays small. */
  past: readonly Value[];
  present: Value;
  /** Consecutive edits with one key, such as the keystrokes in a field, are one undo step. */
  mergeKey?: string;
}

export function recordEdit<Value>(
  history: EditHistory<Value>,
  present: Value,
  mergeKey?: string,
): EditHistory<Value> {
  if (present === history.present) return history;
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  const past = isMerged ? history.past : [...history.past, history.present].slice(-MAX_UNDO_COUNT);
  return { past, present, mergeKey };
}

export function undoEdit<Value>(history: EditHistory<Value>): EditHistory<Value> {
  const present = history.past.at(-1);
  return present === undefined ? history : { past: history.past.slice(0, -1), present };
}
