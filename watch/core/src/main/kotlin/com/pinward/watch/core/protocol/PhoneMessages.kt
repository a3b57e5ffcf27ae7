package com.pinward.watch.core.protocol

import com.google.gson.annotations.SerializedName
import com.pinward.watch.core.golf.CourseArea
import com.pinward.watch.core.golf.DistanceUnit
import com.pinward.watch.core.golf.ElevationGrid
import com.pinward.watch.core.golf.HoleGeometry
import com.pinward.watch.core.golf.Pin

// The phone's side of these types is mobile/features/watch/protocol.ts.

private const val TERRAIN_TOPIC_PREFIX = "terrain-"

data class OfferedLayout(
    val id: String,
    val name: String,
    val tees: List<String>,
)

data class OfferedCourse(
    val id: String,
    val name: String,
    val area: CourseArea,
    /** Only layouts with GPS maps. */
    val layouts: List<OfferedLayout>,
)

data class JoinableRound(
    val id: String,
    val course: OfferedCourse,
)

data class PhoneStatus(
    val isSignedIn: Boolean,
    val hasPass: Boolean,
    val activeRound: JoinableRound?,
)

data class CourseOffer(
    val requestId: String,
    val course: OfferedCourse?,
    val isOffline: Boolean,
)

enum class StartFailure {
    @SerializedName("offCourse")
    OFF_COURSE,

    @SerializedName("noPass")
    NO_PASS,

    @SerializedName("phoneError")
    PHONE_ERROR,

    NO_REPLY,
}

data class StartResult(
    val requestId: String,
    val failure: StartFailure?,
)

data class WatchHole(
    val number: Int,
    val par: Int,
    val layoutId: String?,
    val layoutHoleNumber: Int,
    val geometry: HoleGeometry?,
)

/** Sent only for a round that a pass covers. */
data class WatchRound(
    val id: String,
    val startedAtMs: Long,
    /** The course's IANA time zone. */
    val timeZone: String,
    val tee: String?,
    val unit: DistanceUnit,
    val isCompetition: Boolean,
    val isAutoAdvance: Boolean,
    val currentHole: Int,
    /** In play order. */
    val holes: List<WatchHole>,
)

data class PinList(
    val pins: List<Pin>,
    /** The server's clock minus the phone's. */
    val clockOffsetMs: Long,
    /** When the pins were last current, while the phone cannot reach the server. Phone app 1.0.0 omits it. */
    val staleSinceMs: Long?,
)

data class HoleTerrain(
    val roundId: String,
    val grid: ElevationGrid,
)

/** A round has megabytes of grids, so only the current hole's is parsed. */
data class TerrainPayload(
    private val payload: String,
) {
    val terrain: HoleTerrain? by lazy { decodeEnvelope(payload)?.takeIf { it.version == PROTOCOL_VERSION }?.readBody() }
}

data class ShotReceipt(
    val shotIds: List<String>,
)

/** The latest message of each topic. Topics arrive in any order, and may arrive again. */
data class PhoneState(
    val hasOtherVersion: Boolean = false,
    val status: PhoneStatus? = null,
    val offer: CourseOffer? = null,
    val startResult: StartResult? = null,
    val round: WatchRound? = null,
    val pinList: PinList? = null,
    private val terrainPayloads: Map<String, TerrainPayload> = emptyMap(),
    val shotReceipt: ShotReceipt? = null,
) {
    fun findTerrainGrid(
        roundId: String,
        hole: Int,
    ): ElevationGrid? = terrainPayloads["$TERRAIN_TOPIC_PREFIX$hole"]?.terrain?.takeIf { it.roundId == roundId }?.grid

    fun applyMessage(
        topic: String,
        payload: String,
    ): PhoneState {
        if (topic.startsWith(TERRAIN_TOPIC_PREFIX)) return copy(terrainPayloads = terrainPayloads + (topic to TerrainPayload(payload)))
        val envelope = decodeEnvelope(payload) ?: return this
        // Items of an earlier version can remain on other topics, so only `status` reports the phone's version.
        if (envelope.version != PROTOCOL_VERSION) return if (topic == "status") copy(hasOtherVersion = true) else this
        return when (topic) {
            "status" -> copy(status = envelope.readBody(), hasOtherVersion = false)
            "offer" -> copy(offer = envelope.readBody())
            "startResult" -> copy(startResult = envelope.readBody())
            "round" -> copy(round = envelope.readBody())
            "pins" -> copy(pinList = envelope.readBody())
            "shotReceipt" -> copy(shotReceipt = envelope.readBody())
            else -> this
        }
    }
}
