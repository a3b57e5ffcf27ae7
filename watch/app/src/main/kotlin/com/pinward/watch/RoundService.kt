package com.pinward.watch

import android.app.Notification
import android.app.NotificationChannel
import android.app.NotificationManager
import android.app.PendingIntent
import android.app.Service
import android.content.Intent
import android.content.pm.ServiceInfo
import android.os.IBinder
import androidx.core.app.NotificationCompat
import androidx.wear.ongoing.OngoingActivity
import com.pinward.watch.core.Screen
import kotlinx.coroutines.MainScope
import kotlinx.coroutines.cancel
import kotlinx.coroutines.flow.first
import kotlinx.coroutines.launch

private const val CHANNEL_ID = "round"
private const val NOTIFICATION_ID = 1

/** Keeps GPS running with the screen off, until the round ends or the golfer stops it. */
class RoundService : Service() {
    private val scope = MainScope()

    override fun onStartCommand(
        intent: Intent?,
        flags: Int,
        startId: Int,
    ): Int {
        startForeground(NOTIFICATION_ID, buildNotification(), ServiceInfo.FOREGROUND_SERVICE_TYPE_LOCATION)
        pinward.gpsTracker.retain(this)
        scope.launch {
            pinward.screen.first { it !is Screen.Playing }
            stopSelf()
        }
        // A location service may start only from a visible activity, so the system must not restart it.
        return START_NOT_STICKY
    }

    override fun onDestroy() {
        scope.cancel()
        pinward.gpsTracker.release(this)
        super.onDestroy()
    }

    override fun onBind(intent: Intent?): IBinder? = null

    private fun buildNotification(): Notification {
        val title = getString(R.string.round_in_progress)
        val channel = NotificationChannel(CHANNEL_ID, title, NotificationManager.IMPORTANCE_LOW)
        getSystemService(NotificationManager::class.java).createNotificationChannel(channel)
        val openIntent = PendingIntent.getActivity(this, 0, Intent(this, MainActivity::class.java), PendingIntent.FLAG_IMMUTABLE)
        val builder =
            NotificationCompat
                .Builder(this, CHANNEL_ID)
                .setSmallIcon(R.drawable.flag)
                .setContentTitle(getString(R.string.app_name))
                .setContentText(title)
                .setContentIntent(openIntent)
                .setCategory(NotificationCompat.CATEGORY_WORKOUT)
                .setOngoing(true)
        OngoingActivity
            .Builder(this, NOTIFICATION_ID, builder)
            .setStaticIcon(R.drawable.flag)
            .setTouchIntent(openIntent)
            .build()
            .apply(this)
        return builder.build()
    }
}
