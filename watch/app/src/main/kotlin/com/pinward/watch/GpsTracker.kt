package com.pinward.watch

import android.Manifest
import android.annotation.SuppressLint
import android.content.Context
import android.content.pm.PackageManager
import android.location.Location
import android.location.LocationListener
import android.location.LocationManager
import android.os.Looper
import android.os.SystemClock
import com.pinward.watch.core.WatchSession
import com.pinward.watch.core.golf.Fix
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.Job
import kotlinx.coroutines.delay
import kotlinx.coroutines.launch
import java.util.concurrent.TimeUnit

private const val UPDATE_INTERVAL_MS = 1000L

fun Context.hasPreciseLocation(): Boolean =
    checkSelfPermission(Manifest.permission.ACCESS_FINE_LOCATION) == PackageManager.PERMISSION_GRANTED

/**
 * Feeds fixes and ticks to [session] while it has a holder.
 * It uses GPS_PROVIDER because the fused provider can return the position of the phone in the cart.
 */
class GpsTracker(
    private val context: Context,
    private val scope: CoroutineScope,
    private val session: WatchSession,
) {
    private val locationManager = context.getSystemService(LocationManager::class.java)
    private val holders = mutableSetOf<Any>()
    private var tickJob: Job? = null

    private val listener =
        object : LocationListener {
            override fun onLocationChanged(location: Location) {
                val ageMs = TimeUnit.NANOSECONDS.toMillis(SystemClock.elapsedRealtimeNanos() - location.elapsedRealtimeNanos)
                val accuracyM = if (location.hasAccuracy()) location.accuracy.toDouble() else null
                session.receiveFix(Fix(location.latitude, location.longitude, accuracyM, System.currentTimeMillis() - ageMs))
                // The tick timer pauses while the processor sleeps between fixes.
                session.tick()
            }

            override fun onProviderEnabled(provider: String) = session.setLocationAvailable(true)

            override fun onProviderDisabled(provider: String) = session.setLocationAvailable(false)
        }

    /** Call again after the permission changes. */
    @SuppressLint("MissingPermission")
    fun retain(holder: Any) {
        holders += holder
        val hasPermission = context.hasPreciseLocation()
        session.setLocationAvailable(hasPermission && locationManager.isProviderEnabled(LocationManager.GPS_PROVIDER))
        if (hasPermission) {
            locationManager.requestLocationUpdates(LocationManager.GPS_PROVIDER, UPDATE_INTERVAL_MS, 0f, listener, Looper.getMainLooper())
        }
        if (tickJob == null) tickJob = scope.launch { runTicks() }
    }

    fun release(holder: Any) {
        holders -= holder
        if (holders.isNotEmpty()) return
        locationManager.removeUpdates(listener)
        tickJob?.cancel()
        tickJob = null
    }

    private suspend fun runTicks() {
        while (true) {
            delay(UPDATE_INTERVAL_MS)
            session.tick()
        }
    }
}
