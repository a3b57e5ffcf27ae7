package com.pinward.watch

import android.app.Application
import android.content.Context
import com.pinward.watch.core.BlockReason
import com.pinward.watch.core.Screen
import com.pinward.watch.core.StateStore
import com.pinward.watch.core.WatchSession
import kotlinx.coroutines.MainScope
import kotlinx.coroutines.flow.MutableStateFlow
import java.io.File

/** Holds the one [WatchSession] that the activity and [RoundService] share, on the main thread. */
class PinwardApplication : Application() {
    private val scope = MainScope()

    val screen = MutableStateFlow<Screen>(Screen.Blocked(BlockReason.WAITING_FOR_PHONE))
    val phoneLink: PhoneLink by lazy { PhoneLink(this, scope) { session } }
    val gpsTracker: GpsTracker by lazy { GpsTracker(this, scope, session) }
    val session: WatchSession by lazy {
        WatchSession(phoneLink, StateStore(File(filesDir, "state.json")), System::currentTimeMillis) { screen.value = it }
    }

    override fun onCreate() {
        super.onCreate()
        phoneLink.addListeners()
    }
}

val Context.pinward: PinwardApplication get() = applicationContext as PinwardApplication
