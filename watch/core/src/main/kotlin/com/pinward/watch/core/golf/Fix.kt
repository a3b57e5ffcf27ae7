package com.pinward.watch.core.golf

import kotlin.math.abs

private const val MAX_FIX_AGE_MS = 15_000
private const val MAX_GOOD_ACCURACY_M = 15.0

data class Fix(
    override val lat: Double,
    override val lng: Double,
    val accuracyM: Double?,
    val timestampMs: Long,
) : Position {
    val isValid: Boolean
        get() {
            val hasPosition = abs(lat) <= 90 && abs(lng) <= 180 && (lat != 0.0 || lng != 0.0)
            return hasPosition && (accuracyM == null || (accuracyM.isFinite() && accuracyM >= 0))
        }
}

enum class FixQuality(
    val isUsable: Boolean,
) {
    GOOD(true),
    LOW_ACCURACY(true),
    STALE(false),
    NONE(false),
}

fun classifyFix(
    fix: Fix?,
    nowMs: Long,
): FixQuality =
    when {
        fix == null || !fix.isValid -> FixQuality.NONE
        nowMs - fix.timestampMs > MAX_FIX_AGE_MS -> FixQuality.STALE
        fix.accuracyM == null || fix.accuracyM > MAX_GOOD_ACCURACY_M -> FixQuality.LOW_ACCURACY
        else -> FixQuality.GOOD
    }
