import { Button, HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  buttonStyle,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  shapes,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetDay, WidgetState, WidgetTap } from '@hangboard/core';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetContent, WidgetPalette } from './widget-service';

export interface IosWidgetProps {
  /** Absent in the system's placeholder and after the last day of the timeline. */
  content?: {
    state: WidgetState;
    checkedInState: WidgetState;
    palettes: WidgetContent['palettes'];
    urlPrefix: string;
  };
  taps?: WidgetTap[];
  isPressed?: boolean;
}

/**
 * The `widget` directive compiles this function to a string that runs in the widget extension.
 * It can use its parameters, JavaScript built-ins and `@expo/ui`, and nothing else of this module.
 */
export function IosWidgetLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  const content = props.content;
  const labelFont = font({ size: 14, weight: 'semibold' });
  if (!content) {
    const systemBackground = environment.colorScheme === 'dark' ? 'black' : 'white';
    return (
      <VStack spacing={8} modifiers={[containerBackground(systemBackground, 'widget')]}>
        <Image systemName="calendar" size={24} />
        <Text modifiers={[labelFont]}>Open the app to see your week</Text>
      </VStack>
    );
  }

  // A tinted home screen draws only opacity, so a solid fill would hide the text on it.
  const isTinted = ['accented', 'vibrant'].includes(environment.widgetRenderingMode ?? '');
  const palette = content.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const state = props.isPressed ? content.checkedInState : content.state;
  const button = state.button;

  function getFill(colorName: keyof WidgetPalette): string {
    return isTinted ? '#FFFFFF33' : palette[colorName];
  }

  function createUrl(path: string): string {
    return content?.urlPrefix + path.slice(1);
  }

  // The device's date, not the entry's: after travel the entries start at another zone's midnight.
  function recordTap(habitId: string, needsConfirmation: boolean): IosWidgetProps {
    const now = new Date();
    const localTime = new Date(now.getTime() - now.getTimezoneOffset() * 60000);
    const tap = { habitId, date: localTime.toISOString().slice(0, 10), needsConfirmation };
    return { isPressed: true, taps: (props.taps ?? []).concat(tap) };
  }

  function renderDayMark(day: WidgetDay): JSX.Element {
    const size = frame({ width: 28, height: 28 });
    if (day.status === 'done') {
      return (
        <Image
          systemName="checkmark"
          modifiers={[
            font({ size: 13, weight: 'bold' }),
            foregroundStyle(palette.onAccent),
            size,
            background(getFill('success'), shapes.circle()),
          ]}
        />
      );
    }
    const hasRing = day.isToday || day.status === 'planned';
    const ring = strokeBorder({
      content: day.isToday ? palette.accent : palette.textMuted,
      style: { lineWidth: 2, dash: day.isToday ? [] : [4, 3] },
      shape: 'circle',
    });
    const modifiers = [
      labelFont,
      foregroundStyle(hasRing ? palette.text : palette.textMuted),
      size,
    ];
    return <Text modifiers={hasRing ? modifiers.concat(ring) : modifiers}>{day.dayOfMonth}</Text>;
  }

  function renderDay(day: WidgetDay): JSX.Element {
    return (
      <VStack
        key={day.dayOfMonth}
        spacing={2}
        modifiers={[
          frame({ maxWidth: Infinity }),
          accessibilityElement('ignore'),
          accessibilityLabel(day.accessibilityLabel),
        ]}
      >
        <Text
          modifiers={[
            font({ size: 11, weight: 'semibold' }),
            foregroundStyle(day.isToday ? palette.text : palette.textMuted),
          ]}
        >
          {day.initial}
        </Text>
        {renderDayMark(day)}
      </VStack>
    );
  }

  const isCheckedIn = button.type === 'checkedIn';
  const buttonFace = (
    <HStack
      spacing={6}
      modifiers={[
        foregroundStyle(isCheckedIn ? palette.text : palette.onAccent),
        frame({ maxWidth: Infinity, minHeight: 34, maxHeight: 44 }),
        background(
          getFill(isCheckedIn ? 'surfaceRaised' : 'accent'),
          shapes.roundedRectangle({ cornerRadius: 12 }),
        ),
      ]}
    >
      {isCheckedIn && (
        <Image systemName="checkmark.circle.fill" size={15} color={palette.success} />
      )}
      <Text modifiers={[labelFont, lineLimit(1)]}>{button.label}</Text>
    </HStack>
  );

  return (
    <VStack
      spacing={6}
      modifiers={[containerBackground(palette.surface, 'widget'), widgetURL(createUrl(state.path))]}
    >
      <HStack spacing={4} modifiers={[foregroundStyle(palette.text)]}>
        <Text modifiers={[labelFont, lineLimit(1)]}>{state.headline}</Text>
        <Spacer />
        {state.streak > 0 && <Image systemName="flame.fill" size={13} color={palette.accent} />}
        {state.streak > 0 && (
          <Text modifiers={[labelFont, accessibilityLabel(state.streak + '-day streak')]}>
            {state.streak}
          </Text>
        )}
      </HStack>
      <HStack spacing={0}>{state.days.map(renderDay)}</HStack>
      {button.type === 'checkIn' ? (
        <Button
          target="checkIn"
          modifiers={[buttonStyle('plain')]}
          onPress={() => recordTap(button.habitId, button.needsConfirmation)}
        >
          {buttonFace}
        </Button>
      ) : (
        <Link destination={createUrl(button.path)}>{buttonFace}</Link>
      )}
    </VStack>
  );
}
