package com.pinward.watch.core

import com.pinward.watch.core.golf.DistanceUnit
import com.pinward.watch.core.golf.ElevationGrid
import com.pinward.watch.core.golf.Frame
import com.pinward.watch.core.golf.Green
import com.pinward.watch.core.protocol.HoleTerrain
import com.pinward.watch.core.protocol.PinList
import org.junit.Assert.assertEquals
import org.junit.Assert.assertNull
import org.junit.Assert.assertTrue
import org.junit.Test
import java.time.Instant
import java.time.LocalDate
import java.time.LocalDateTime

class DistancesTest : SessionTestCase() {
    private val flatGrid = ElevationGrid(Frame(createPosition(0, 0), 0.0, 50.0, 50.0), 1, 1, listOf(130.0))
    private val seoulMidnightMs = Instant.parse("2027-01-14T15:00:00Z").toEpochMilli()
    private val twoGreens = listOf(createGreen("main", 0, 300), createGreen("side", 0, 260))
    private val twoGreenRound = ROUND.copy(holes = listOf(createHole(1, 0, twoGreens)))

    private fun receivePins(vararg pins: Map<String, Any>) = receive("pins", mapOf("pins" to pins, "clockOffsetMs" to 0))

    @Test
    fun `without a pin, the middle figure is the centre`() {
        enterRound()
        assertEquals(Distances(285, 300, 315, 310, DistanceUnit.METRES, isPin = false, isFromTee = false), playing.distances)
    }

    @Test
    fun `distances are in the golfer's unit`() {
        enterRound(ROUND.copy(unit = DistanceUnit.YARDS))
        assertEquals(328, playing.distances?.target)
    }

    @Test
    fun `a new pin changes the middle figure`() {
        enterRound()
        receivePins(createPin(308))
        assertEquals(308, playing.distances?.target)
    }

    @Test
    fun `a scheduled pin takes effect on time while disconnected`() {
        enterRound()
        receivePins(createPin(308), createPin(292, START_MS + 10_000))
        session.setConnected(false)
        advanceSeconds(9)
        assertEquals(308, playing.distances?.target)
        advanceSeconds(1)
        assertEquals(292, playing.distances?.target)
    }

    @Test
    fun `a pin set at the course's midnight has no date`() {
        enterRound()
        receivePins(createPin(308, seoulMidnightMs))
        assertNull(playing.distances!!.earlierPinDate)
    }

    @Test
    fun `a pin set before the course's midnight shows its date`() {
        enterRound()
        receivePins(createPin(308, seoulMidnightMs - 1))
        assertEquals(LocalDate.of(2027, 1, 14), playing.distances?.earlierPinDate)
    }

    @Test
    fun `an unknown time zone still gives distances`() {
        enterRound(ROUND.copy(timeZone = "Asia/Unknown"))
        receivePins(createPin(308))
        assertEquals(308, playing.distances?.target)
    }

    @Test
    fun `with the phone offline, the course-local time of the last pin update is shown`() {
        enterRound()
        receive("pins", PinList(emptyList(), clockOffsetMs = 0, staleSinceMs = START_MS))
        assertEquals(PinUpdate(LocalDateTime.of(2027, 1, 15, 17, 0), isToday = true), playing.lastPinUpdate)
    }

    @Test
    fun `a pin update before the course's midnight is not today's`() {
        enterRound()
        receive("pins", PinList(emptyList(), clockOffsetMs = 0, staleSinceMs = seoulMidnightMs - 1))
        assertEquals(false, playing.lastPinUpdate?.isToday)
    }

    @Test
    fun `pins without staleSinceMs show no update time`() {
        enterRound()
        receivePins(createPin(308))
        assertNull(playing.lastPinUpdate)
    }

    @Test
    fun `competition mode is shown and has no adjusted figure`() {
        enterRound(ROUND.copy(isCompetition = true))
        assertTrue(playing.isCompetition)
        assertNull(playing.distances!!.adjustedTarget)
    }

    @Test
    fun `the terrain grid gives the golfer's elevation`() {
        enterRound()
        receive("terrain-1", HoleTerrain(ROUND.id, flatGrid))
        assertEquals(280, playing.distances?.adjustedTarget)
    }

    @Test
    fun `the terrain grid of another round is ignored`() {
        enterRound()
        receive("terrain-1", HoleTerrain("earlier", flatGrid))
        assertEquals(310, playing.distances?.adjustedTarget)
    }

    @Test
    fun `a stale fix removes the distances`() {
        enterRound()
        advanceSeconds(16)
        assertNull(playing.distances)
        assertEquals(listOf(Warning.NO_FIX), playing.warnings)
    }

    @Test
    fun `a fix worse than 15 m is flagged`() {
        enterRound()
        moveTo(0, accuracyM = 16.0)
        assertEquals(listOf(Warning.LOW_ACCURACY), playing.warnings)
    }

    @Test
    fun `on disconnection the last distances stay, labelled`() {
        enterRound()
        session.setConnected(false)
        assertEquals(300, playing.distances?.target)
        assertEquals(listOf(Warning.NOT_CONNECTED), playing.warnings)
    }

    @Test
    fun `while disconnected, distances that outlast their fix are flagged`() {
        enterRound()
        session.setConnected(false)
        advanceSeconds(60)
        assertEquals(300, playing.distances?.target)
        assertEquals(listOf(Warning.NOT_CONNECTED, Warning.NO_FIX), playing.warnings)
    }

    @Test
    fun `while disconnected, a fix worse than 15 m is flagged`() {
        enterRound()
        session.setConnected(false)
        moveTo(0, accuracyM = 16.0)
        assertEquals(listOf(Warning.NOT_CONNECTED, Warning.LOW_ACCURACY), playing.warnings)
    }

    @Test
    fun `while disconnected, distances follow the watch's own fixes`() {
        enterRound()
        session.setConnected(false)
        moveTo(160)
        assertEquals(140, playing.distances?.target)
    }

    @Test
    fun `the last distances of one hole are never shown for another`() {
        enterRound()
        session.setConnected(false)
        advanceSeconds(60)
        session.selectHole(2)
        assertNull(playing.distances)
    }

    @Test
    fun `a distant hole is measured from its tee`() {
        enterRound()
        session.selectHole(3)
        assertEquals(300 to true, playing.distances?.let { it.target to it.isFromTee })
    }

    @Test
    fun `a hole without geometry is reported`() {
        enterRound(ROUND.copy(holes = listOf(createHole(1, 0).copy(geometry = null))))
        assertEquals(listOf(Warning.NO_HOLE_MAP), playing.warnings)
    }

    @Test
    fun `without a pin, the golfer can switch to the other green`() {
        enterRound(twoGreenRound)
        session.switchGreen()
        assertEquals(GreenSide.RIGHT to 260, playing.switchableGreen to playing.distances?.target)
    }

    @Test
    fun `with a pin, the green cannot be switched`() {
        enterRound(twoGreenRound)
        receivePins(createPin(308))
        assertNull(playing.switchableGreen)
    }

    @Test
    fun `a green stored as one point has no front or back`() {
        val centre = createPosition(0, 300)
        enterRound(ROUND.copy(holes = listOf(createHole(1, 0, listOf(Green("main", centre, centre, centre, null))))))
        assertEquals(Triple(null, 300, null), playing.distances?.let { Triple(it.front, it.target, it.back) })
    }
}
