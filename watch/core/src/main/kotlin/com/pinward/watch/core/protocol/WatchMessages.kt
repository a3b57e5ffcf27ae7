package com.pinward.watch.core.protocol

import com.pinward.watch.core.golf.GeoPoint

// The phone's side of these types is mobile/features/watch/protocol.ts.

sealed class WatchMessage(
    @Transient val topic: String,
)

/** Wakes the phone, which refreshes its status and offers the course at [position]. */
data class CourseRequest(
    val id: String,
    val sentAtMs: Long,
    val position: GeoPoint?,
) : WatchMessage("courseRequest")

data class RoundChoice(
    val courseId: String,
    val layoutIds: List<String>,
    val tee: String?,
)

/** A null [choice] joins the phone's active round. */
data class StartRequest(
    val id: String,
    val sentAtMs: Long,
    val position: GeoPoint,
    val choice: RoundChoice?,
) : WatchMessage("startRequest")

data class Shot(
    val id: String,
    val roundId: String,
    val hole: Int,
    val lat: Double,
    val lng: Double,
    val recordedAtMs: Long,
)

/** Always the whole queue, so the Data Layer may skip intermediate values. */
data class ShotQueue(
    val shots: List<Shot>,
) : WatchMessage("shots")

/** Names the round that the watch shows. Each heartbeat wakes a locked phone. */
data class Heartbeat(
    val roundId: String?,
    val sentAtMs: Long,
) : WatchMessage("heartbeat")

/** Replaces the value of [topic]. The transport delivers it when the phone is reachable. */
fun interface PhoneTransport {
    fun publish(
        topic: String,
        payload: String,
    )
}

fun PhoneTransport.send(message: WatchMessage) = publish(message.topic, encodeEnvelope(PROTOCOL_VERSION, message))
