import { groupExerciseLines } from './group-exercise-lines';

describe('groupExerciseLines', () => {
  it('merges repeating steps into rounds', () => {
    const lines = ['3 s', '6 s', '3 s', '6 s'].map((details) => ({ title: 'Edge', details }));

    expect(groupExerciseLines(lines)).toEqual([{ title: 'Edge', details: '2 rounds of 3 s, 6 s' }]);
  });

  it('shows a shared note once', () => {
    const lines = ['Jug', 'Edge'].map((title) => ({ title, details: '7 s', note: 'Slowly' }));

    expect(groupExerciseLines(lines).map(({ note }) => note)).toEqual(['Slowly', undefined]);
  });
});
