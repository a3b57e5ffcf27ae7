package com.pinward.watch.core

import com.pinward.watch.core.protocol.ShotQueue
import com.pinward.watch.core.protocol.ShotReceipt
import org.junit.Assert.assertEquals
import org.junit.Test

class ShotQueueTest : SessionTestCase() {
    private val sentShots get() = readSent<ShotQueue>("shots")!!.shots

    private fun markShots(shotCount: Int) {
        enterRound()
        repeat(shotCount) {
            advanceSeconds(3)
            moveTo(0)
            session.markShot()
        }
    }

    @Test
    fun `a shot carries the round, the hole and the fix`() {
        enterRound()
        session.selectHole(2)
        moveTo(400)
        session.markShot()
        assertEquals(Triple(ROUND.id, 2, createPosition(0, 400).lat), sentShots.single().let { Triple(it.roundId, it.hole, it.lat) })
    }

    @Test
    fun `queued shots keep their ids across a restart`() {
        session.setConnected(false)
        markShots(3)
        val queuedShots = sentShots
        launchSession()
        assertEquals(3, sentShots.size)
        assertEquals(queuedShots, sentShots)
    }

    @Test
    fun `only the shots that the phone stored are deleted`() {
        markShots(3)
        val queuedShots = sentShots
        receive("shotReceipt", ShotReceipt(queuedShots.take(2).map { it.id }))
        assertEquals(queuedShots.drop(2), sentShots)
        assertEquals(1, playing.queuedShotCount)
    }

    @Test
    fun `queued shots outlive their round`() {
        markShots(2)
        receive("round", null)
        launchSession()
        assertEquals(2, sentShots.size)
    }

    @Test
    fun `a fix that is 5 s old marks a shot`() {
        enterRound()
        advanceSeconds(5)
        assertEquals(MarkResult.MARKED, session.markShot())
    }

    @Test
    fun `a fix that is 6 s old marks no shot`() {
        enterRound()
        advanceSeconds(6)
        assertEquals(MarkResult.NO_FIX, session.markShot())
        assertEquals(0, playing.queuedShotCount)
    }

    @Test
    fun `far from the displayed hole, no shot is marked`() {
        enterRound()
        moveTo(720)
        assertEquals(MarkResult.FAR_FROM_HOLE, session.markShot())
        assertEquals(0, playing.queuedShotCount)
    }

    @Test
    fun `a hole without geometry accepts a shot`() {
        enterRound(ROUND.copy(holes = listOf(createHole(1, 0).copy(geometry = null))))
        assertEquals(MarkResult.MARKED, session.markShot())
    }

    @Test
    fun `a double press marks one shot`() {
        markShots(1)
        advanceSeconds(1)
        assertEquals(MarkResult.REPEATED_PRESS, session.markShot())
        assertEquals(1, playing.queuedShotCount)
    }

    @Test
    fun `a failed write is reported and keeps the earlier shots`() {
        markShots(1)
        blockWrites()
        advanceSeconds(3)
        assertEquals(MarkResult.STORAGE_FAILED, session.markShot())
        assertEquals(1, playing.queuedShotCount)
    }

    @Test
    fun `an unreadable state file starts an empty queue`() {
        stateFile.writeText("{\"version\":")
        launchSession()
        assertEquals(0, sentShots.size)
    }
}
