package com.pinward.watch.core.golf

private const val MAX_ACCURACY_M = 40.0
private const val ARRIVAL_DISTANCE_M = 8.0
private const val STOP_DURATION_MS = 20_000
private const val STOP_RADIUS_M = 8.0
private const val DEPARTURE_DISTANCE_M = 25.0
private const val DEPARTURE_DURATION_MS = 6000
private const val MANUAL_HOLD_DISTANCE_M = 40.0
private const val SMOOTHING_WINDOW_MS = 5000

/** Detects that the golfer has stopped at one hole's green and then left it for the next tee. */
class HoleAdvanceDetector(
    isManualChoice: Boolean,
) {
    private var recentFixes = emptyList<Fix>()
    private var stopStart: Fix? = null
    private var hasReachedGreen = false
    private var departedAtMs: Long? = null
    private var isHeld = isManualChoice
    private var holdPosition: Position? = null

    /** Returns whether to advance to the next hole. */
    fun addFix(
        fix: Fix,
        greens: List<Green>,
        nextTees: List<Position>,
    ): Boolean {
        if (fix.accuracyM == null || fix.accuracyM > MAX_ACCURACY_M) return false
        recentFixes = (recentFixes + fix).filter { fix.timestampMs - it.timestampMs < SMOOTHING_WINDOW_MS }
        val position = GeoPoint(recentFixes.map(Fix::lat).average(), recentFixes.map(Fix::lng).average())
        val edgeM = greens.minOf { measureDistanceToGreenM(position, it) }
        val centreM = greens.minOf { measureDistanceM(position, it.centre) }
        val nextTeeM = nextTees.minOf { measureDistanceM(position, it) }

        stopStart = if (edgeM <= ARRIVAL_DISTANCE_M) findStopStart(fix.copy(lat = position.lat, lng = position.lng)) else null
        hasReachedGreen = hasReachedGreen || stopStart?.let { fix.timestampMs - it.timestampMs >= STOP_DURATION_MS } == true
        val hasDeparted = hasReachedGreen && edgeM > ARRIVAL_DISTANCE_M && centreM >= DEPARTURE_DISTANCE_M && nextTeeM < edgeM
        departedAtMs = if (hasDeparted) departedAtMs ?: fix.timestampMs else null
        updateHold(position)
        return !isHeld && departedAtMs?.let { fix.timestampMs - it >= DEPARTURE_DURATION_MS } == true
    }

    private fun findStopStart(averagedFix: Fix): Fix =
        stopStart?.takeIf { measureDistanceM(it, averagedFix) <= STOP_RADIUS_M } ?: averagedFix

    private fun updateHold(position: Position) {
        val origin = holdPosition ?: position.also { holdPosition = it }
        isHeld = isHeld && measureDistanceM(origin, position) < MANUAL_HOLD_DISTANCE_M
    }
}
