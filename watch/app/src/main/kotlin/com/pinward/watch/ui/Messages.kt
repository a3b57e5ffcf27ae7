package com.pinward.watch.ui

import com.pinward.watch.R
import com.pinward.watch.core.BlockReason
import com.pinward.watch.core.ChoiceStep
import com.pinward.watch.core.GreenSide
import com.pinward.watch.core.MarkResult
import com.pinward.watch.core.Warning
import com.pinward.watch.core.protocol.StartFailure

// watch/check.sh compiles this file without the Android SDK, so it imports only R and the core.

class Message(
    val iconId: Int,
    val titleId: Int,
    val bodyId: Int,
)

val STARTING_MESSAGE = Message(R.drawable.flag, R.string.starting_title, R.string.starting_body)
private val START_FAILED_MESSAGE = Message(R.drawable.phone, R.string.start_failed_title, R.string.start_failed_body)

fun getMessage(reason: BlockReason): Message =
    when (reason) {
        BlockReason.PHONE_DISCONNECTED -> Message(R.drawable.phone, R.string.phone_disconnected_title, R.string.phone_disconnected_body)
        BlockReason.UPDATE_REQUIRED -> Message(R.drawable.phone, R.string.update_required_title, R.string.update_required_body)
        BlockReason.WAITING_FOR_PHONE -> Message(R.drawable.phone, R.string.waiting_for_phone_title, R.string.waiting_for_phone_body)
        BlockReason.SIGNED_OUT -> Message(R.drawable.phone, R.string.signed_out_title, R.string.signed_out_body)
        BlockReason.NO_PASS -> Message(R.drawable.pass, R.string.no_pass_title, R.string.no_pass_body)
        BlockReason.LOCATION_UNAVAILABLE -> Message(R.drawable.location, R.string.no_location_title, R.string.no_location_body)
        BlockReason.WAITING_FOR_GPS -> Message(R.drawable.location, R.string.waiting_for_gps_title, R.string.waiting_for_gps_body)
        BlockReason.FINDING_COURSE -> Message(R.drawable.flag, R.string.finding_course_title, R.string.finding_course_body)
        BlockReason.PHONE_OFFLINE -> Message(R.drawable.phone, R.string.phone_offline_title, R.string.phone_offline_body)
        BlockReason.OFF_COURSE -> Message(R.drawable.flag, R.string.off_course_title, R.string.off_course_body)
        BlockReason.ROUND_ELSEWHERE -> Message(R.drawable.flag, R.string.off_course_title, R.string.round_elsewhere_body)
        BlockReason.NO_COURSE_MAP -> Message(R.drawable.flag, R.string.no_course_map_title, R.string.no_course_map_body)
    }

fun getMessage(failure: StartFailure): Message =
    when (failure) {
        StartFailure.OFF_COURSE -> getMessage(BlockReason.OFF_COURSE)
        StartFailure.NO_PASS -> getMessage(BlockReason.NO_PASS)
        StartFailure.PHONE_ERROR, StartFailure.NO_REPLY -> START_FAILED_MESSAGE
    }

fun getLabelId(step: ChoiceStep): Int =
    when (step) {
        ChoiceStep.FIRST_LAYOUT -> R.string.first_layout
        ChoiceStep.SECOND_LAYOUT -> R.string.second_layout
        ChoiceStep.TEE -> R.string.tee
    }

fun getLabelId(warning: Warning): Int =
    when (warning) {
        Warning.NOT_CONNECTED -> R.string.not_connected
        Warning.LOCATION_UNAVAILABLE -> R.string.location_off
        Warning.NO_HOLE_MAP -> R.string.no_hole_map
        Warning.NO_FIX -> R.string.no_fix
        Warning.LOW_ACCURACY -> R.string.low_accuracy
    }

fun getLabelId(side: GreenSide): Int =
    when (side) {
        GreenSide.LEFT -> R.string.left_green
        GreenSide.RIGHT -> R.string.right_green
    }

fun getLabelId(result: MarkResult): Int =
    when (result) {
        MarkResult.MARKED, MarkResult.REPEATED_PRESS -> R.string.shot_marked
        MarkResult.NO_FIX -> R.string.shot_needs_gps
        MarkResult.FAR_FROM_HOLE -> R.string.shot_far_from_hole
        MarkResult.STORAGE_FAILED -> R.string.shot_not_saved
    }
