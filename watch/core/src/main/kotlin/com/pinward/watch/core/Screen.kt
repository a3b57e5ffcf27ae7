package com.pinward.watch.core

import com.pinward.watch.core.golf.DistanceUnit
import com.pinward.watch.core.protocol.StartFailure
import java.time.LocalDate
import java.time.LocalDateTime

/** Everything that the watch app draws. */
sealed interface Screen {
    data class Blocked(
        val reason: BlockReason,
    ) : Screen

    data class Ready(
        val courseName: String,
        val isJoin: Boolean,
    ) : Screen

    /** On [ChoiceStep.SECOND_LAYOUT], the null option plays nine holes only. */
    data class Choice(
        val step: ChoiceStep,
        val options: List<String?>,
    ) : Screen

    data object Starting : Screen

    data class StartFailed(
        val failure: StartFailure,
    ) : Screen

    data class Playing(
        val hole: HoleLabel,
        val holes: List<HoleLabel>,
        val distances: Distances?,
        val warnings: List<Warning>,
        /** Null unless the phone is connected but offline. */
        val lastPinUpdate: PinUpdate?,
        val isCompetition: Boolean,
        val queuedShotCount: Int,
        /** The measured green of a two-green hole without a pin, where the golfer can switch. */
        val switchableGreen: GreenSide?,
        /** The hole just left by an automatic advance, while it can be undone. */
        val undoHole: Int?,
    ) : Screen
}

enum class BlockReason {
    PHONE_DISCONNECTED,
    UPDATE_REQUIRED,
    WAITING_FOR_PHONE,
    SIGNED_OUT,
    NO_PASS,
    LOCATION_UNAVAILABLE,
    WAITING_FOR_GPS,
    FINDING_COURSE,
    PHONE_OFFLINE,
    OFF_COURSE,
    ROUND_ELSEWHERE,
    NO_COURSE_MAP,
}

enum class ChoiceStep { FIRST_LAYOUT, SECOND_LAYOUT, TEE }

enum class Warning { NOT_CONNECTED, LOCATION_UNAVAILABLE, NO_HOLE_MAP, NO_FIX, LOW_ACCURACY }

/** In the order of a hole's greens. */
enum class GreenSide { LEFT, RIGHT }

enum class MarkResult { MARKED, NO_FIX, FAR_FROM_HOLE, REPEATED_PRESS, STORAGE_FAILED }

data class HoleLabel(
    val number: Int,
    val par: Int,
)

/** [time] and [isToday] are in the course's time zone. */
data class PinUpdate(
    val time: LocalDateTime,
    val isToday: Boolean,
)

/** Whole units of [unit]. */
data class Distances(
    val front: Int?,
    val target: Int,
    val back: Int?,
    val adjustedTarget: Int?,
    val unit: DistanceUnit,
    val isPin: Boolean,
    val isFromTee: Boolean,
    /** The course-local date on which the pin was set, if that is before today. */
    val earlierPinDate: LocalDate? = null,
)
