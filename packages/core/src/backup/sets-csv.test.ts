import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { buildExercise, buildWorkout, buildWorkoutExercise } from '../../test/builders';
import { convertToKg } from '../common';
import { type CsvOptions, formatSetsCsv } from './sets-csv';

const OPTIONS: CsvOptions = { weightUnit: 'kg', hasDecimalComma: false };

function buildOneSetWorkout(exercise = {}, workout = {}) {
  const exercises = [buildWorkoutExercise(buildExercise({ sets: 1, ...exercise }))];
  return buildWorkout({ exercises, ...workout });
}

function exportRows(workouts, options = {}) {
  const csv = formatSetsCsv(workouts, { ...OPTIONS, ...options });
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

describe('formatSetsCsv', () => {
  it('writes the planned and actual values of a set', () => {
    const workout = buildOneSetWorkout({ addedKg: 10, gripPosition: 'halfCrimp' });
    Object.assign(workout.exercises[0].sets[0], { addedKg: 7.5, repsDone: 5, hangTimeSec: 35 });

    expect(formatSetsCsv([workout], OPTIONS).split('\r\n')[1]).toBe(
      '2027-01-04,Repeaters,,1,strength,hang,no,no,half crimp,20 mm edge,20,20 mm edge,20,' +
        '1,both,7,3,6,5,35,10,7.5,70,77.5,3,,,2027-01-04T09:00:00.000Z',
    );
  });

  it('writes one row for each set, oldest workout first', () => {
    const rows = exportRows([buildOneSetWorkout({}, { date: '2027-01-06' }), buildWorkout()]);

    expect(rows.map((row) => `${row.Date} ${row.Set}`)).toEqual([
      '2027-01-04 1',
      '2027-01-04 2',
      '2027-01-04 3',
      '2027-01-06 1',
    ]);
  });

  it('starts with a byte order mark and the header, even without workouts', () => {
    expect(formatSetsCsv([], OPTIONS)).toMatch(/^\uFEFFDate,Workout,[^\n]+\r\n$/);
  });

  it("writes weights in the user's unit", () => {
    const workout = buildOneSetWorkout({ addedKg: convertToKg(25, 'lb') });

    expect(exportRows([workout], { weightUnit: 'lb' })[0]['Added weight (lb)']).toBe('25');
  });

  it('leaves the total load empty without a body weight', () => {
    expect(exportRows([buildOneSetWorkout({}, { bodyWeightKg: null })])[0]['Total load (kg)']).toBe(
      '',
    );
  });

  it('keeps assistance a negative number', () => {
    expect(exportRows([buildOneSetWorkout({ addedKg: -7.5 })])[0]['Added weight (kg)']).toBe(
      '-7.5',
    );
  });

  it('uses semicolons and decimal commas where the locale does', () => {
    const workout = buildOneSetWorkout({ addedKg: -7.5 });

    expect(formatSetsCsv([workout], { ...OPTIONS, hasDecimalComma: true })).toContain(
      ';"-7,5";70;"62,5";',
    );
  });

  it('keeps quotes, delimiters, line breaks and accents in a note', () => {
    const note = 'Süß, "crimpy";\nsecond line 🧗';

    expect(exportRows([buildOneSetWorkout({}, { note })])[0]['Workout note']).toBe(note);
  });

  it.each(['=1+1', '+5 kg next', '-2+3', '@home', '\t=1', ' =1', '=1+1\nsecond line', '＝1+1'])(
    'marks the note %j as text',
    (note) => {
      expect(exportRows([buildOneSetWorkout({}, { note })])[0]['Workout note']).toBe(`'${note}`);
    },
  );

  it('quotes a note that holds the delimiter of another locale', () => {
    const workout = buildOneSetWorkout({}, { note: 'good;=1+1' });

    expect(formatSetsCsv([workout], OPTIONS)).toContain(',"good;=1+1",');
  });
});
