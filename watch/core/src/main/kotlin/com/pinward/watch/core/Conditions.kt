package com.pinward.watch.core

import com.pinward.watch.core.golf.Fix
import com.pinward.watch.core.golf.FixQuality
import com.pinward.watch.core.golf.classifyFix
import com.pinward.watch.core.protocol.PhoneState

/** The watch's inputs at one instant. */
internal data class Conditions(
    val nowMs: Long,
    val phone: PhoneState = PhoneState(),
    val isConnected: Boolean = false,
    val isLocationAvailable: Boolean = true,
    val latestFix: Fix? = null,
) {
    val fixQuality: FixQuality get() = classifyFix(latestFix, nowMs)
    val usableFix: Fix? get() = latestFix.takeIf { fixQuality.isUsable }

    /** Pins take effect by the server's clock. */
    val serverTimeMs: Long get() = nowMs + (phone.pinList?.clockOffsetMs ?: 0)
}
