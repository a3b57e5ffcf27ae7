package com.pinward.watch.core

import com.pinward.watch.core.protocol.CourseOffer
import com.pinward.watch.core.protocol.CourseRequest
import com.pinward.watch.core.protocol.JoinableRound
import com.pinward.watch.core.protocol.OfferedCourse
import com.pinward.watch.core.protocol.OfferedLayout
import com.pinward.watch.core.protocol.PROTOCOL_VERSION
import com.pinward.watch.core.protocol.PhoneStatus
import com.pinward.watch.core.protocol.RoundChoice
import com.pinward.watch.core.protocol.StartFailure
import com.pinward.watch.core.protocol.StartRequest
import com.pinward.watch.core.protocol.StartResult
import com.pinward.watch.core.protocol.encodeEnvelope
import org.junit.Assert.assertEquals
import org.junit.Assert.assertNotEquals
import org.junit.Assert.assertNull
import org.junit.Assert.assertTrue
import org.junit.Test

class StartTest : SessionTestCase() {
    private val status = PhoneStatus(isSignedIn = true, hasPass = true, activeRound = null)
    private val courseRequest get() = readSent<CourseRequest>("courseRequest")!!
    private val startRequest get() = readSent<StartRequest>("startRequest")!!

    private fun offerCourse(
        course: OfferedCourse? = COURSE,
        isOffline: Boolean = false,
    ) {
        receive("status", status)
        moveTo(0)
        session.tick()
        receive("offer", CourseOffer(courseRequest.id, course, isOffline))
    }

    private fun startWithOptions(vararg optionIndexes: Int) {
        session.pressStart()
        optionIndexes.forEach(session::chooseOption)
    }

    private fun assertBlocked(reason: BlockReason) = assertEquals(Screen.Blocked(reason), screen)

    @Test
    fun `with the phone, the course and a pass, Start appears`() {
        offerCourse()
        assertEquals(Screen.Ready("Pine Hill", isJoin = false), screen)
    }

    @Test
    fun `with the phone disconnected, Start is blocked and sends nothing`() {
        offerCourse()
        session.setConnected(false)
        startWithOptions(0, 0, 0)
        assertBlocked(BlockReason.PHONE_DISCONNECTED)
        assertNull(sentPayloads["startRequest"])
    }

    @Test
    fun `without a pass, Start is blocked`() {
        offerCourse()
        receive("status", status.copy(hasPass = false))
        assertBlocked(BlockReason.NO_PASS)
    }

    @Test
    fun `with the phone signed out, Start is blocked`() {
        receive("status", status.copy(isSignedIn = false))
        assertBlocked(BlockReason.SIGNED_OUT)
    }

    @Test
    fun `outside the offered course, Start is blocked`() {
        offerCourse()
        moveTo(5000)
        assertBlocked(BlockReason.OFF_COURSE)
    }

    @Test
    fun `away from the course of the phone's round, that round is the reason`() {
        receive("status", status.copy(activeRound = JoinableRound(ROUND.id, COURSE)))
        moveTo(5000)
        assertBlocked(BlockReason.ROUND_ELSEWHERE)
    }

    @Test
    fun `an offer from an earlier visit does not report the golfer as off the course`() {
        receive("status", status)
        receive("offer", CourseOffer("earlier", COURSE, isOffline = false))
        moveTo(5000)
        assertBlocked(BlockReason.FINDING_COURSE)
    }

    @Test
    fun `a phone that cannot look up courses is reported as offline`() {
        offerCourse(null, isOffline = true)
        assertBlocked(BlockReason.PHONE_OFFLINE)
    }

    @Test
    fun `a course without maps is reported`() {
        offerCourse(COURSE.copy(layouts = emptyList()))
        assertBlocked(BlockReason.NO_COURSE_MAP)
    }

    @Test
    fun `a stale fix blocks Start`() {
        offerCourse()
        advanceSeconds(16)
        assertBlocked(BlockReason.WAITING_FOR_GPS)
    }

    @Test
    fun `unavailable location blocks Start`() {
        offerCourse()
        session.setLocationAvailable(false)
        assertBlocked(BlockReason.LOCATION_UNAVAILABLE)
    }

    @Test
    fun `another protocol version asks for an update`() {
        session.receiveMessage("status", encodeEnvelope(PROTOCOL_VERSION + 1, status))
        assertBlocked(BlockReason.UPDATE_REQUIRED)
    }

    @Test
    fun `a malformed message changes nothing`() {
        offerCourse()
        session.receiveMessage("status", "{\"version\":1,\"body\":[")
        assertTrue(screen is Screen.Ready)
    }

    @Test
    fun `while Start is blocked, the course is requested again after 15 s`() {
        offerCourse(null)
        val firstId = courseRequest.id
        advanceSeconds(14)
        assertEquals(firstId, courseRequest.id)
        advanceSeconds(1)
        assertNotEquals(firstId, courseRequest.id)
    }

    @Test
    fun `the second nine lists the next layout first and nine holes last`() {
        offerCourse()
        startWithOptions(1)
        assertEquals(Screen.Choice(ChoiceStep.SECOND_LAYOUT, listOf("Valley", "Lake", "Hill", null)), screen)
    }

    @Test
    fun `the chosen layouts and tee are sent to the phone`() {
        offerCourse()
        startWithOptions(1, 1, 1)
        assertEquals(RoundChoice("course", listOf("hill", "lake"), "White"), startRequest.choice)
        assertEquals(Screen.Starting, screen)
    }

    @Test
    fun `a single layout and a single tee are not asked for`() {
        offerCourse(COURSE.copy(layouts = listOf(OfferedLayout("lake", "Lake", listOf("Red")))))
        startWithOptions(1)
        assertEquals(RoundChoice("course", listOf("lake"), "Red"), startRequest.choice)
    }

    @Test
    fun `the phone's refusal is shown`() {
        offerCourse()
        startWithOptions(0, 0, 0)
        receive("startResult", StartResult(startRequest.id, StartFailure.NO_PASS))
        assertEquals(Screen.StartFailed(StartFailure.NO_PASS), screen)
    }

    @Test
    fun `a request without a reply times out after 45 s`() {
        offerCourse()
        startWithOptions(0, 0, 0)
        advanceSeconds(45)
        assertEquals(Screen.StartFailed(StartFailure.NO_REPLY), screen)
    }

    @Test
    fun `a stopped round can be joined again`() {
        receive("status", status.copy(activeRound = JoinableRound(ROUND.id, COURSE)))
        enterRound()
        session.stopRound()
        assertEquals(Screen.Ready("Pine Hill", isJoin = true), screen)
        session.pressStart()
        receive("startResult", StartResult(startRequest.id, null))
        assertTrue(screen is Screen.Playing)
    }
}
