import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { createFakeHapticsService } from '../../dev/fakes/fake-haptics-service';
import { ServicesContext } from '../services/services-context';
import { createFormatters } from './formatters';
import { Stepper } from './stepper';
import { FormattersContext } from './use-formatters';

function renderStepper(initialValue, props = {}) {
  const onChange = jest.fn();
  function Form() {
    const [value, setValue] = useState(initialValue);
    function changeValue(nextValue) {
      setValue(nextValue);
      onChange(nextValue);
    }
    const range = { min: -50, max: 100 };
    return <Stepper label="Load" value={value} onChange={changeValue} range={range} {...props} />;
  }
  render(
    <ServicesContext value={{ haptics: createFakeHapticsService() }}>
      <FormattersContext value={createFormatters({ languageTag: 'en-GB', timeZone: 'UTC' }, 'kg')}>
        <Form />
      </FormattersContext>
    </ServicesContext>,
  );
  return { onChange, input: screen.getByLabelText('Load') };
}

it('reads a decimal comma', () => {
  const { input, onChange } = renderStepper(0);

  fireEvent.changeText(input, '2,5');

  expect(onChange).toHaveBeenLastCalledWith(2.5);
});

it('keeps text that is not a number after the field loses focus', () => {
  const { input } = renderStepper(0);

  fireEvent.changeText(input, '2,5,');
  fireEvent(input, 'blur');

  expect(input).toHaveDisplayValue('2,5,');
});

it('makes a value negative without a minus key', () => {
  const { onChange } = renderStepper(20);

  fireEvent.press(screen.getByLabelText('Switch sign of Load'));

  expect(onChange).toHaveBeenLastCalledWith(-20);
});

it('steps to the next multiple of the step', () => {
  const { onChange } = renderStepper(7.3, { step: 0.5 });

  fireEvent.press(screen.getByLabelText('Increase Load'));

  expect(onChange).toHaveBeenLastCalledWith(7.5);
});

it('steps no further than the range', () => {
  const { onChange } = renderStepper(100);

  fireEvent.press(screen.getByLabelText('Increase Load'));

  expect(onChange).toHaveBeenLastCalledWith(100);
});

it('repeats the step only while the button is held', () => {
  jest.useFakeTimers();
  const { onChange } = renderStepper(0);
  const button = screen.getByLabelText('Increase Load');

  fireEvent(button, 'longPress');
  act(() => jest.advanceTimersByTime(90));
  fireEvent(button, 'pressOut');
  act(() => jest.advanceTimersByTime(900));

  expect(onChange).toHaveBeenLastCalledWith(2);
});

it('shows a duration of 180 s as 3:00', () => {
  const { input } = renderStepper(180, { format: 'duration', range: { min: 0, max: 900 } });

  expect(input).toHaveDisplayValue('3:00');
});

it('keeps the text of a duration when the field gains focus', () => {
  const { input } = renderStepper(180, { format: 'duration', range: { min: 0, max: 900 } });

  fireEvent(input, 'focus');

  expect(input).toHaveDisplayValue('3:00');
});

it('reads a duration edited to 2:30 as 150 s', () => {
  const { input, onChange } = renderStepper(180, {
    format: 'duration',
    range: { min: 0, max: 900 },
  });

  fireEvent.changeText(input, '2:30');

  expect(onChange).toHaveBeenLastCalledWith(150);
});

it('stops selecting its text once the user types', () => {
  const { input } = renderStepper(20);

  fireEvent.changeText(input, '1');

  expect(input).toHaveProp('selectTextOnFocus', false);
});
