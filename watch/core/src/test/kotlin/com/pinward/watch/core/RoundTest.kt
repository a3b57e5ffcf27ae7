package com.pinward.watch.core

import com.pinward.watch.core.golf.DistanceUnit
import com.pinward.watch.core.golf.ElevationGrid
import com.pinward.watch.core.golf.Frame
import com.pinward.watch.core.golf.Green
import com.pinward.watch.core.protocol.Heartbeat
import com.pinward.watch.core.protocol.HoleTerrain
import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertNull
import org.junit.Assert.assertTrue
import org.junit.Test

class RoundTest : SessionTestCase() {
    private val flatGrid = ElevationGrid(Frame(createPosition(0, 0), 0.0, 50.0, 50.0), 1, 1, listOf(130.0))

    private fun receivePins(vararg pins: Map<String, Any>) = receive("pins", mapOf("pins" to pins, "clockOffsetMs" to 0))

    private fun standAt(
        northM: Int,
        seconds: Int,
    ) = repeat(seconds) {
        advanceSeconds(1)
        moveTo(northM)
    }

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
        assertEquals(Warning.NO_FIX, playing.warning)
    }

    @Test
    fun `a fix worse than 15 m is flagged`() {
        enterRound()
        moveTo(0, accuracyM = 16.0)
        assertEquals(Warning.LOW_ACCURACY, playing.warning)
    }

    @Test
    fun `on disconnection the last distances stay, labelled`() {
        enterRound()
        session.setConnected(false)
        advanceSeconds(60)
        assertEquals(300, playing.distances?.target)
        assertEquals(Warning.NOT_CONNECTED, playing.warning)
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
        assertEquals(Warning.NO_HOLE_MAP, playing.warning)
    }

    @Test
    fun `without a pin, the golfer can switch to the other green`() {
        enterRound(ROUND.copy(holes = listOf(createHole(1, 0, listOf(createGreen("main", 0, 300), createGreen("side", 0, 260))))))
        session.switchGreen()
        assertEquals(260, playing.distances?.target)
    }

    @Test
    fun `leaving the green for the next tee advances the hole with undo`() {
        enterRound()
        standAt(300, 30)
        standAt(360, 15)
        assertEquals(2 to 1, playing.hole.number to playing.undoHole)
    }

    @Test
    fun `with automatic advance off, the hole stays`() {
        enterRound(ROUND.copy(isAutoAdvance = false))
        standAt(300, 30)
        standAt(360, 15)
        assertEquals(1, playing.hole.number)
    }

    @Test
    fun `passing the next tee before reaching the green does not advance`() {
        enterRound()
        advanceSeconds(10)
        standAt(360, 30)
        assertEquals(1, playing.hole.number)
    }

    @Test
    fun `crossing the green without a stop does not advance`() {
        enterRound()
        standAt(300, 15)
        standAt(360, 30)
        assertEquals(1, playing.hole.number)
    }

    @Test
    fun `a green stored as one point has no front or back`() {
        val centre = createPosition(0, 300)
        enterRound(ROUND.copy(holes = listOf(createHole(1, 0, listOf(Green("main", centre, centre, centre, null))))))
        assertEquals(Triple(null, 300, null), playing.distances?.let { Triple(it.front, it.target, it.back) })
    }

    @Test
    fun `a manual choice holds until the golfer has moved 40 m`() {
        enterRound()
        session.selectHole(1)
        standAt(320, 30)
        standAt(350, 30)
        assertEquals(1, playing.hole.number)
        standAt(365, 10)
        assertEquals(2, playing.hole.number)
    }

    @Test
    fun `the phone's hole does not move the watch's`() {
        enterRound()
        receive("round", ROUND.copy(currentHole = 3))
        assertEquals(1, playing.hole.number)
    }

    @Test
    fun `the chosen hole survives a restart`() {
        enterRound()
        session.selectHole(3)
        launchSession()
        enterRound()
        assertEquals(3, playing.hole.number)
    }

    @Test
    fun `a round finished on the phone ends on the watch`() {
        enterRound()
        receive("round", null)
        assertFalse(screen is Screen.Playing)
    }

    @Test
    fun `a stopped round stays stopped after a restart`() {
        enterRound()
        session.stopRound()
        launchSession()
        enterRound()
        assertFalse(screen is Screen.Playing)
    }

    @Test
    fun `a heartbeat is sent every 30 s`() {
        enterRound()
        advanceSeconds(30)
        assertEquals(Heartbeat(ROUND.id, nowMs), readSent<Heartbeat>("heartbeat"))
    }

    @Test
    fun `stopping tells the phone`() {
        enterRound()
        session.stopRound()
        assertEquals(Heartbeat(null, nowMs), readSent<Heartbeat>("heartbeat"))
    }
}
