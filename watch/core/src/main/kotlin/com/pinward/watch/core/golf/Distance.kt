package com.pinward.watch.core.golf

import com.google.gson.annotations.SerializedName
import java.lang.Math.toRadians
import kotlin.math.asin
import kotlin.math.cos
import kotlin.math.min
import kotlin.math.pow
import kotlin.math.roundToInt
import kotlin.math.sin
import kotlin.math.sqrt

const val EARTH_RADIUS_M = 6_371_008.8

enum class DistanceUnit(
    private val unitsPerMetre: Double,
) {
    @SerializedName("metres")
    METRES(1.0),

    @SerializedName("yards")
    YARDS(1.0936),
    ;

    /** Rounds to a whole unit. Add adjustments before calling. */
    fun convertMetres(distanceM: Double): Int = (distanceM * unitsPerMetre).roundToInt()

    /** Returns the slope-adjusted distance in whole units. */
    fun convertAdjusted(
        distanceM: Double,
        elevationChangeM: Double?,
    ): Int? = elevationChangeM?.let { convertMetres((distanceM + it).coerceAtLeast(0.0)) }
}

/** Returns the haversine distance. */
fun measureDistanceM(
    start: Position,
    end: Position,
): Double {
    val latTerm = sin(toRadians(end.lat - start.lat) / 2).pow(2)
    val lngTerm = sin(toRadians(end.lng - start.lng) / 2).pow(2)
    val latFactor = cos(toRadians(start.lat)) * cos(toRadians(end.lat))
    return 2 * EARTH_RADIUS_M * asin(min(1.0, sqrt(latTerm + latFactor * lngTerm)))
}
