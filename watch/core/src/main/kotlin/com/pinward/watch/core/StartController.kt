package com.pinward.watch.core

import com.pinward.watch.core.golf.GeoPoint
import com.pinward.watch.core.golf.isOnCourse
import com.pinward.watch.core.protocol.CourseRequest
import com.pinward.watch.core.protocol.OfferedCourse
import com.pinward.watch.core.protocol.PhoneTransport
import com.pinward.watch.core.protocol.RoundChoice
import com.pinward.watch.core.protocol.StartFailure
import com.pinward.watch.core.protocol.StartRequest
import com.pinward.watch.core.protocol.send
import java.util.UUID

private const val COURSE_REQUEST_INTERVAL_MS = 15_000
private const val START_TIMEOUT_MS = 45_000

/** The screens before a round: start conditions, the golfer's choices, and the phone's reply. */
internal class StartController(
    private val transport: PhoneTransport,
) {
    private var courseRequest: CourseRequest? = null
    private val locatedRequestIds = mutableSetOf<String>()
    private var setup: RoundSetup? = null
    private var startRequest: StartRequest? = null

    fun buildScreen(conditions: Conditions): Screen {
        if (conditions.isConnected) startRequest?.let { return buildReplyScreen(it, conditions) }
        findBlockReason(conditions)?.let { return Screen.Blocked(it) }
        return setup?.question ?: Screen.Ready(checkNotNull(conditions.course).name, conditions.phone.status?.activeRound != null)
    }

    fun isAccepted(conditions: Conditions): Boolean {
        val result = conditions.phone.startResult ?: return false
        return result.requestId == startRequest?.id && result.failure == null
    }

    /** Asks once, again at the first fix, and then periodically for as long as Start is blocked. */
    fun requestCourseIfDue(conditions: Conditions) {
        if (!conditions.isConnected) return
        val previous = courseRequest
        val isDue =
            previous == null ||
                (previous.position == null && conditions.position != null) ||
                (conditions.nowMs - previous.sentAtMs >= COURSE_REQUEST_INTERVAL_MS && findBlockReason(conditions) != null)
        if (!isDue) return
        val request = CourseRequest(UUID.randomUUID().toString(), conditions.nowMs, conditions.position)
        courseRequest = request
        if (request.position != null) locatedRequestIds += request.id
        transport.send(request)
    }

    fun pressStart(conditions: Conditions) {
        val screen = buildScreen(conditions) as? Screen.Ready ?: return
        if (screen.isJoin) sendStartRequest(null, conditions) else setup = conditions.course?.let { RoundSetup(it) }
    }

    fun chooseOption(
        optionIndex: Int,
        conditions: Conditions,
    ) {
        if (buildScreen(conditions) !is Screen.Choice) return
        setup = setup?.chooseOption(optionIndex)
        setup?.takeIf { it.question == null }?.let { sendStartRequest(it.choice, conditions) }
    }

    fun reset() {
        setup = null
        startRequest = null
        courseRequest = null
    }

    private fun sendStartRequest(
        choice: RoundChoice?,
        conditions: Conditions,
    ) {
        val request = StartRequest(UUID.randomUUID().toString(), conditions.nowMs, checkNotNull(conditions.position), choice)
        setup = null
        startRequest = request
        transport.send(request)
    }

    private fun buildReplyScreen(
        request: StartRequest,
        conditions: Conditions,
    ): Screen {
        val result = conditions.phone.startResult?.takeIf { it.requestId == request.id }
        return when {
            result?.failure != null -> Screen.StartFailed(result.failure)
            conditions.nowMs - request.sentAtMs >= START_TIMEOUT_MS -> Screen.StartFailed(StartFailure.NO_REPLY)
            else -> Screen.Starting
        }
    }

    private fun findBlockReason(conditions: Conditions): BlockReason? {
        val status = conditions.phone.status
        return when {
            !conditions.isConnected -> BlockReason.PHONE_DISCONNECTED
            conditions.phone.hasOtherVersion -> BlockReason.UPDATE_REQUIRED
            status == null -> BlockReason.WAITING_FOR_PHONE
            !status.isSignedIn -> BlockReason.SIGNED_OUT
            !status.hasPass -> BlockReason.NO_PASS
            !conditions.isLocationAvailable -> BlockReason.LOCATION_UNAVAILABLE
            else -> findCourseBlockReason(conditions)
        }
    }

    private fun findCourseBlockReason(conditions: Conditions): BlockReason? {
        val position = conditions.position ?: return BlockReason.WAITING_FOR_GPS
        val course = conditions.course
        val offer = conditions.phone.offer?.takeIf { it.requestId in locatedRequestIds }
        return when {
            course != null && isOnCourse(position, course.area) -> BlockReason.NO_COURSE_MAP.takeIf { course.layouts.isEmpty() }
            conditions.phone.status?.activeRound != null -> BlockReason.ROUND_ELSEWHERE
            offer == null -> BlockReason.FINDING_COURSE
            offer.isOffline -> BlockReason.PHONE_OFFLINE
            else -> BlockReason.OFF_COURSE
        }
    }
}

private val Conditions.position: GeoPoint? get() = usableFix?.let { GeoPoint(it.lat, it.lng) }

private val Conditions.course: OfferedCourse? get() = phone.status?.activeRound?.course ?: phone.offer?.course
