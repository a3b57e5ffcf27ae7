package com.pinward.watch

import android.Manifest
import android.content.Intent
import android.net.Uri
import android.os.Build
import android.os.Bundle
import android.provider.Settings
import androidx.activity.ComponentActivity
import androidx.activity.compose.setContent
import androidx.activity.result.contract.ActivityResultContracts.RequestMultiplePermissions
import androidx.compose.runtime.collectAsState
import androidx.compose.runtime.getValue
import androidx.compose.runtime.mutableStateOf
import androidx.compose.runtime.setValue
import androidx.lifecycle.Lifecycle
import androidx.lifecycle.lifecycleScope
import androidx.lifecycle.repeatOnLifecycle
import androidx.wear.ambient.AmbientLifecycleObserver
import com.pinward.watch.core.Screen
import com.pinward.watch.ui.WatchApp
import kotlinx.coroutines.flow.distinctUntilChanged
import kotlinx.coroutines.flow.map
import kotlinx.coroutines.launch

class MainActivity : ComponentActivity() {
    private var isAmbient by mutableStateOf(false)

    // onResume follows the permission dialog and applies its result.
    private val permissionLauncher = registerForActivityResult(RequestMultiplePermissions()) {}

    private val ambientCallback =
        object : AmbientLifecycleObserver.AmbientLifecycleCallback {
            override fun onEnterAmbient(ambientDetails: AmbientLifecycleObserver.AmbientDetails) {
                isAmbient = true
            }

            override fun onUpdateAmbient() = pinward.session.tick()

            override fun onExitAmbient() {
                isAmbient = false
                pinward.session.tick()
            }
        }

    override fun onCreate(savedInstanceState: Bundle?) {
        super.onCreate(savedInstanceState)
        lifecycle.addObserver(AmbientLifecycleObserver(this, ambientCallback))
        if (savedInstanceState == null) requestMissingPermissions()
        lifecycleScope.launch { repeatOnLifecycle(Lifecycle.State.RESUMED) { startServiceForEachRound() } }
        setContent {
            val screen by pinward.screen.collectAsState()
            WatchApp(screen, pinward.session, isAmbient, ::openLocationSettings)
        }
    }

    override fun onResume() {
        super.onResume()
        pinward.phoneLink.refresh()
        pinward.gpsTracker.retain(this)
    }

    override fun onStop() {
        pinward.gpsTracker.release(this)
        super.onStop()
    }

    private fun requestMissingPermissions() {
        val permissions = mutableListOf(Manifest.permission.ACCESS_FINE_LOCATION, Manifest.permission.ACCESS_COARSE_LOCATION)
        if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) permissions += Manifest.permission.POST_NOTIFICATIONS
        permissionLauncher.launch(permissions.toTypedArray())
    }

    private suspend fun startServiceForEachRound() {
        pinward.screen.map { it is Screen.Playing }.distinctUntilChanged().collect { isPlaying ->
            if (isPlaying && hasPreciseLocation()) startForegroundService(Intent(this, RoundService::class.java))
        }
    }

    private fun openLocationSettings() {
        val appSettings = Intent(Settings.ACTION_APPLICATION_DETAILS_SETTINGS, Uri.fromParts("package", packageName, null))
        startActivity(if (hasPreciseLocation()) Intent(Settings.ACTION_LOCATION_SOURCE_SETTINGS) else appSettings)
    }
}
