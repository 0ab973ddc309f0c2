import { describe, expect, it } from 'vitest';

import { type EditHistory, recordEdit, undoEdit } from './edit-history';

const INITIAL_HISTORY: EditHistory<string> = { past: [], present: 'a' };

describe('edit history', () => {
  it('undoes one edit at a time', () => {
    expect(undoEdit(recordEdit(recordEdit(INITIAL_HISTORY, 'b'), 'c')).present).toBe('b');
  });

  it('undoes consecutive edits with one merge key together', () => {
    const history = recordEdit(recordEdit(INITIAL_HISTORY, 'ab', 'name'), 'abc', 'name');
    expect(undoEdit(history).present).toBe('a');
  });

  it('records nothing for an unchanged value', () => {
    expect(recordEdit(INITIAL_HISTORY, 'a').past).toEqual([]);
  });

  it('keeps the value when there is nothing to undo', () => {
    expect(undoEdit(INITIAL_HISTORY).present).toBe('a');
  });
});
