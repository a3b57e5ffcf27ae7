package com.pinward.watch.core

import com.pinward.watch.core.protocol.Heartbeat
import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertTrue
import org.junit.Test

class RoundTest : SessionTestCase() {
    private fun standAt(
        northM: Int,
        seconds: Int,
    ) = repeat(seconds) {
        advanceSeconds(1)
        moveTo(northM)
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
    fun `after selecting a hole by hand, advancing needs 40 m of movement`() {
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
    fun `without the phone, a round ends on the watch 12 hours after its start`() {
        enterRound()
        session.setConnected(false)
        advanceSeconds(12 * HOUR_SECONDS - 1)
        assertTrue(screen is Screen.Playing)
        advanceSeconds(1)
        assertEquals(Screen.Blocked(BlockReason.PHONE_DISCONNECTED), screen)
    }

    @Test
    fun `with the phone connected, a round lasts beyond 12 hours`() {
        enterRound()
        advanceSeconds(13 * HOUR_SECONDS)
        assertTrue(screen is Screen.Playing)
    }

    @Test
    fun `with a full disk, the round opens and the hole can be changed`() {
        blockWrites()
        enterRound()
        session.selectHole(2)
        assertEquals(2, playing.hole.number)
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
