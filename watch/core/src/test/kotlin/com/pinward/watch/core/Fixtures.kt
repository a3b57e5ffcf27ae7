package com.pinward.watch.core

import com.pinward.watch.core.golf.CourseArea
import com.pinward.watch.core.golf.DistanceUnit
import com.pinward.watch.core.golf.GeoPoint
import com.pinward.watch.core.golf.Green
import com.pinward.watch.core.golf.HoleGeometry
import com.pinward.watch.core.golf.Point
import com.pinward.watch.core.golf.Projection
import com.pinward.watch.core.golf.TeeBox
import com.pinward.watch.core.protocol.OfferedCourse
import com.pinward.watch.core.protocol.OfferedLayout
import com.pinward.watch.core.protocol.WatchHole
import com.pinward.watch.core.protocol.WatchRound
import java.time.Instant

/** 2027-01-15 at 08:00 UTC, which is 17:00 in Seoul. */
const val START_MS = 1_800_000_000_000
const val HOUR_SECONDS = 3600

fun createPosition(
    eastM: Int,
    northM: Int,
    elevM: Double? = null,
) = Projection(GeoPoint(37.4, 127.1)).unproject(Point(eastM.toDouble(), northM.toDouble())).copy(elevM = elevM)

fun createGreen(
    key: String,
    eastM: Int,
    northM: Int,
) = Green(key, createPosition(eastM, northM - 15), createPosition(eastM, northM, 110.0), createPosition(eastM, northM + 15), null)

/** A hole that runs 300 m north from a tee at 100 m to a green at 110 m. */
fun createHole(
    number: Int,
    teeNorthM: Int,
    greens: List<Green> = listOf(createGreen("main", 0, teeNorthM + 300)),
): WatchHole {
    val tee = createPosition(0, teeNorthM)
    val geometry = HoleGeometry(listOf(tee, greens.first().centre), listOf(TeeBox("White", tee.lat, tee.lng, 100.0)), greens)
    return WatchHole(number, 4, "lake", number, geometry)
}

fun createPin(
    northM: Int,
    effectiveFromMs: Long = START_MS,
) = mapOf(
    "id" to "pin-$northM",
    "layoutId" to "lake",
    "holeNumber" to 1,
    "greenKey" to "main",
    "lat" to createPosition(0, northM).lat,
    "lng" to createPosition(0, northM).lng,
    "effectiveFrom" to Instant.ofEpochMilli(effectiveFromMs).toString(),
    "publishedAt" to Instant.ofEpochMilli(START_MS).toString(),
)

val ROUND =
    WatchRound(
        id = "round",
        startedAtMs = START_MS,
        timeZone = "Asia/Seoul",
        tee = "White",
        unit = DistanceUnit.METRES,
        isCompetition = false,
        isAutoAdvance = true,
        currentHole = 1,
        holes = listOf(createHole(1, 0), createHole(2, 360), createHole(3, 720)),
    )

val COURSE =
    OfferedCourse(
        id = "course",
        name = "Pine Hill",
        area = CourseArea(37.4, 127.1, null),
        layouts = listOf("Lake", "Hill", "Valley").map { OfferedLayout(it.lowercase(), it, listOf("Blue", "White")) },
    )
