package com.pinward.watch.core

import com.pinward.watch.core.golf.ElevationLookup
import com.pinward.watch.core.golf.Fix
import com.pinward.watch.core.golf.FixQuality
import com.pinward.watch.core.golf.HoleAdvanceDetector
import com.pinward.watch.core.golf.Pin
import com.pinward.watch.core.golf.findEarlierDate
import com.pinward.watch.core.golf.isNear
import com.pinward.watch.core.golf.measureGreenDistances
import com.pinward.watch.core.golf.selectGreen
import com.pinward.watch.core.golf.selectPin
import com.pinward.watch.core.golf.selectTee
import com.pinward.watch.core.protocol.WatchHole
import com.pinward.watch.core.protocol.WatchRound
import java.time.DateTimeException
import java.time.Instant
import java.time.LocalDateTime
import java.time.ZoneId

private const val UNDO_DURATION_MS = 10_000

private class Advance(
    val previousHole: Int,
    val atMs: Long,
)

/** The current hole of one round, and its distances. */
internal class RoundController(
    var round: WatchRound,
    private val store: StateStore,
) {
    private var advanceDetector = HoleAdvanceDetector(isManualChoice = false)
    private var lastAdvance: Advance? = null
    private var lastDistances: Distances? = null

    private val progress: RoundProgress
        get() = store.state.progress?.takeIf { it.roundId == round.id } ?: RoundProgress(round.id, round.currentHole)

    /** The watch's zone database can predate the course's zone name. */
    private val timeZone: ZoneId
        get() =
            try {
                ZoneId.of(round.timeZone)
            } catch (_: DateTimeException) {
                ZoneId.systemDefault()
            }

    val hole: WatchHole get() = round.holes.find { it.number == progress.hole } ?: round.holes.first()

    init {
        // From here on the watch's hole is independent of the phone's, which stays in the cart.
        store.update { copy(progress = this@RoundController.progress) }
    }

    fun selectHole(number: Int) {
        if (round.holes.any { it.number == number }) moveToHole(number, advance = null)
    }

    fun switchGreen() {
        val geometry = hole.geometry ?: return
        val otherGreen = (geometry.greens - geometry.selectGreen(null, progress.greenKey)).firstOrNull() ?: return
        store.update { copy(progress = RoundProgress(round.id, hole.number, otherGreen.key)) }
        lastDistances = null
    }

    fun addFix(fix: Fix) {
        if (!round.isAutoAdvance) return
        val nextHole = round.holes.getOrNull(round.holes.indexOf(hole) + 1) ?: return
        val greens = hole.geometry?.greens ?: return
        val nextTees = nextHole.geometry?.tees ?: return
        if (advanceDetector.addFix(fix, greens, nextTees)) moveToHole(nextHole.number, Advance(hole.number, fix.timestampMs))
    }

    fun buildScreen(conditions: Conditions): Screen.Playing {
        val pin = conditions.phone.pinList?.let { selectPin(it.pins, hole.layoutId, hole.layoutHoleNumber, conditions.serverTimeMs) }
        // Without the phone, the last distances stay when the fix is lost. The second warning tells them from live ones.
        lastDistances = measureDistances(pin, conditions) ?: lastDistances.takeUnless { conditions.isConnected }
        return Screen.Playing(
            hole = HoleLabel(hole.number, hole.par),
            holes = round.holes.map { HoleLabel(it.number, it.par) },
            distances = lastDistances,
            warnings = listOfNotNull(Warning.NOT_CONNECTED.takeUnless { conditions.isConnected }, findDistanceWarning(conditions)),
            lastPinUpdate = findLastPinUpdate(conditions),
            isCompetition = round.isCompetition,
            queuedShotCount = store.state.queuedShots.count { it.roundId == round.id },
            switchableGreen = if (pin == null) findGreenSide() else null,
            undoHole = lastAdvance?.takeIf { conditions.nowMs - it.atMs < UNDO_DURATION_MS }?.previousHole,
        )
    }

    private fun moveToHole(
        number: Int,
        advance: Advance?,
    ) {
        store.update { copy(progress = RoundProgress(round.id, number)) }
        advanceDetector = HoleAdvanceDetector(isManualChoice = advance == null)
        lastAdvance = advance
        lastDistances = null
    }

    private fun measureDistances(
        pin: Pin?,
        conditions: Conditions,
    ): Distances? {
        val geometry = hole.geometry ?: return null
        val fix = conditions.usableFix ?: return null
        val isFromTee = !geometry.isNear(fix)
        val origin = if (isFromTee) geometry.selectTee(round.tee) else fix
        val green = geometry.selectGreen(pin, progress.greenKey)
        val target = pin ?: green.centre
        val terrainGrid = conditions.phone.findTerrainGrid(round.id, hole.number)
        val elevations = if (round.isCompetition) null else ElevationLookup(geometry.tees, green, terrainGrid)
        val (frontM, targetM, backM) = measureGreenDistances(origin, target, green)
        return Distances(
            front = frontM?.let(round.unit::convertMetres),
            target = round.unit.convertMetres(targetM),
            back = backM?.let(round.unit::convertMetres),
            adjustedTarget = round.unit.convertAdjusted(targetM, elevations?.measureChangeM(origin, target)),
            unit = round.unit,
            isPin = pin != null,
            isFromTee = isFromTee,
            earlierPinDate = pin?.findEarlierDate(timeZone, conditions.serverTimeMs),
        )
    }

    private fun findLastPinUpdate(conditions: Conditions): PinUpdate? {
        if (!conditions.isConnected) return null
        val staleSinceMs = conditions.phone.pinList?.staleSinceMs ?: return null
        val time = convertToCourseTime(staleSinceMs)
        return PinUpdate(time, isToday = time.toLocalDate() == convertToCourseTime(conditions.nowMs).toLocalDate())
    }

    private fun convertToCourseTime(timeMs: Long) = LocalDateTime.ofInstant(Instant.ofEpochMilli(timeMs), timeZone)

    private fun findGreenSide(): GreenSide? {
        val geometry = hole.geometry?.takeIf { it.greens.size == GreenSide.entries.size } ?: return null
        return GreenSide.entries[geometry.greens.indexOf(geometry.selectGreen(null, progress.greenKey))]
    }

    private fun findDistanceWarning(conditions: Conditions): Warning? =
        when {
            !conditions.isLocationAvailable -> Warning.LOCATION_UNAVAILABLE
            hole.geometry == null -> Warning.NO_HOLE_MAP
            !conditions.fixQuality.isUsable -> Warning.NO_FIX
            conditions.fixQuality == FixQuality.LOW_ACCURACY -> Warning.LOW_ACCURACY
            else -> null
        }
}
