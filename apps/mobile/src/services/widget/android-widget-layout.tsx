// The library calls these components as plain functions, which the React Compiler would break.
'use no memo';

import type { WidgetButton, WidgetDay, WidgetState } from '@hangboard/core';
import type { JSX } from 'react';
import {
  type ClickActionProps,
  type ColorProp,
  FlexWidget,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import { APP_URL_PREFIX, type WidgetPalette } from './widget-service';

export const CHECK_IN_ACTION = 'CHECK_IN';

const CHECK_PATH = 'M5 12.5l4.5 4.5L19 7.5';
const FLAME_PATH = 'M12 3c1 4.5 6 6.5 6 12a6 6 0 0 1-12 0c0-2 1-3.5 2-4.5 1 2 4 0 4-7.5z';
const DAY_MARK_SIZE = 28;
const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

interface PaletteProps {
  palette: WidgetPalette;
}

function createLinkAction(path: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: APP_URL_PREFIX + path.slice(1) } };
}

function Label({
  text,
  color,
  size = 14,
}: {
  text: string;
  color: ColorProp;
  size?: number;
}): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ color, fontSize: size, fontWeight: '600' }}
    />
  );
}

function Icon({
  path,
  color,
  isFilled,
}: {
  path: string;
  color: string;
  isFilled?: boolean;
}): JSX.Element {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${path}" fill="${isFilled ? color : 'none'}" stroke="${color}" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return <SvgWidget svg={svg} style={{ width: 16, height: 16 }} />;
}

function DayMark({ day, palette }: { day: WidgetDay } & PaletteProps): JSX.Element {
  const circle = {
    ...CENTERED,
    width: DAY_MARK_SIZE,
    height: DAY_MARK_SIZE,
    borderRadius: DAY_MARK_SIZE / 2,
  };
  if (day.status === 'done') {
    return (
      <FlexWidget style={{ ...circle, backgroundColor: palette.success }}>
        <Icon path={CHECK_PATH} color={palette.onAccent} />
      </FlexWidget>
    );
  }
  const hasRing = day.isToday || day.status === 'planned';
  const ring = day.isToday
    ? ({ borderWidth: 2, borderColor: palette.accent } as const)
    : ({ borderWidth: 2, borderColor: palette.textMuted, borderStyle: 'dashed' } as const);
  return (
    <FlexWidget style={hasRing ? { ...circle, ...ring } : circle}>
      <Label text={day.dayOfMonth} color={hasRing ? palette.text : palette.textMuted} />
    </FlexWidget>
  );
}

function ActionButton({ button, palette }: { button: WidgetButton } & PaletteProps): JSX.Element {
  const isCheckedIn = button.type === 'checkedIn';
  const action =
    button.type === 'checkIn'
      ? { clickAction: CHECK_IN_ACTION, clickActionData: { habitId: button.habitId } }
      : createLinkAction(button.path);
  return (
    <FlexWidget
      {...action}
      accessibilityLabel={button.label}
      style={{
        ...CENTERED,
        flexDirection: 'row',
        flexGap: 6,
        width: 'match_parent',
        height: 44,
        paddingHorizontal: 12,
        borderRadius: 12,
        backgroundColor: isCheckedIn ? palette.surfaceRaised : palette.accent,
      }}
    >
      {isCheckedIn && <Icon path={CHECK_PATH} color={palette.success} />}
      <Label text={button.label} color={isCheckedIn ? palette.text : palette.onAccent} />
    </FlexWidget>
  );
}

export function AndroidWidgetLayout({
  state,
  palette,
}: { state: WidgetState } & PaletteProps): JSX.Element {
  const dayLabels = state.days.map((day) => day.accessibilityLabel);
  return (
    <FlexWidget
      {...createLinkAction(state.path)}
      accessibilityLabel={[state.headline, `${state.streak}-day streak`, ...dayLabels].join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        paddingHorizontal: 14,
        paddingVertical: 12,
        borderRadius: 20,
        backgroundColor: palette.surface,
      }}
    >
      <FlexWidget
        style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', flexGap: 4 }}
      >
        <FlexWidget style={{ flex: 1, width: 0 }}>
          <Label text={state.headline} color={palette.text} />
        </FlexWidget>
        {state.streak > 0 && <Icon path={FLAME_PATH} color={palette.accent} isFilled />}
        {state.streak > 0 && <Label text={String(state.streak)} color={palette.text} />}
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row' }}>
        {state.days.map((day) => (
          <FlexWidget
            key={day.dayOfMonth}
            style={{ flex: 1, width: 0, alignItems: 'center', flexGap: 2 }}
          >
            <Label
              text={day.initial}
              size={11}
              color={day.isToday ? palette.text : palette.textMuted}
            />
            <DayMark day={day} palette={palette} />
          </FlexWidget>
        ))}
      </FlexWidget>
      <ActionButton button={state.button} palette={palette} />
    </FlexWidget>
  );
}

/** Shown when the widget is added before the app's first launch has supplied data and colours. */
export function AndroidWidgetPlaceholder(): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      style={{
        ...CENTERED,
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: 20,
        backgroundColor: '#000000',
      }}
    >
      <Label text="Open the app to see your week" color="#FFFFFF" />
    </FlexWidget>
  );
}
