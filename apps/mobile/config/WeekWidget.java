// with-widget-midnight-update.ts copies this file into the Android project and adds its package.

import android.app.AlarmManager;
import android.app.PendingIntent;
import android.appwidget.AppWidgetManager;
import android.content.ComponentName;
import android.content.Context;
import android.content.Intent;
import android.os.Build;

import com.reactnativeandroidwidget.RNWidgetProvider;

import java.util.Calendar;

public class WeekWidget extends RNWidgetProvider {
    private static final String ACTION_MIDNIGHT = "hangboard.action.MIDNIGHT";
    // The shortest window that Android 12 allows for an inexact alarm.
    private static final long INEXACT_WINDOW_MS = 10 * 60 * 1000L;

    @Override
    public void onReceive(Context context, Intent intent) {
        String action = intent.getAction();
        boolean mayDateDiffer = ACTION_MIDNIGHT.equals(action)
            || Intent.ACTION_TIME_CHANGED.equals(action)
            || Intent.ACTION_TIMEZONE_CHANGED.equals(action);
        if (!mayDateDiffer) {
            super.onReceive(context, intent);
            return;
        }
        AppWidgetManager manager = AppWidgetManager.getInstance(context);
        int[] widgetIds = manager.getAppWidgetIds(new ComponentName(context, WeekWidget.class));
        if (widgetIds.length > 0) {
            onUpdate(context, manager, widgetIds);
        }
    }

    @Override
    public void onUpdate(Context context, AppWidgetManager manager, int[] widgetIds) {
        super.onUpdate(context, manager, widgetIds);
        scheduleMidnightUpdate(context);
    }

    private static long getNextMidnightMs() {
        Calendar midnight = Calendar.getInstance();
        midnight.add(Calendar.DAY_OF_MONTH, 1);
        midnight.set(Calendar.HOUR_OF_DAY, 0);
        midnight.set(Calendar.MINUTE, 0);
        midnight.set(Calendar.SECOND, 0);
        midnight.set(Calendar.MILLISECOND, 0);
        return midnight.getTimeInMillis();
    }

    // An RTC alarm does not wake the phone: it is delivered when the phone next wakes.
    private static void scheduleMidnightUpdate(Context context) {
        Intent intent = new Intent(context, WeekWidget.class).setAction(ACTION_MIDNIGHT);
        PendingIntent operation = PendingIntent.getBroadcast(
            context, 0, intent, PendingIntent.FLAG_UPDATE_CURRENT | PendingIntent.FLAG_IMMUTABLE);
        AlarmManager alarms = (AlarmManager) context.getSystemService(Context.ALARM_SERVICE);
        if (Build.VERSION.SDK_INT < Build.VERSION_CODES.S || alarms.canScheduleExactAlarms()) {
            alarms.setExact(AlarmManager.RTC, getNextMidnightMs(), operation);
        } else {
            alarms.setWindow(AlarmManager.RTC, getNextMidnightMs(), INEXACT_WINDOW_MS, operation);
        }
    }
}
