package com.pinward.watch.core.golf

import java.lang.Math.toDegrees
import java.lang.Math.toRadians
import kotlin.math.atan2
import kotlin.math.cos
import kotlin.math.hypot
import kotlin.math.sin

private val METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M)

data class Point(
    val x: Double,
    val y: Double,
)

/** An equirectangular plane in metres around [origin], whose y axis points along [bearingDeg]. */
class Projection(
    private val origin: Position,
    bearingDeg: Double = 0.0,
) {
    private val metresPerLngDegree = METRES_PER_DEGREE * cos(toRadians(origin.lat))
    private val cosine = cos(toRadians(bearingDeg))
    private val sine = sin(toRadians(bearingDeg))

    fun project(position: Position): Point {
        val eastM = (position.lng - origin.lng) * metresPerLngDegree
        val northM = (position.lat - origin.lat) * METRES_PER_DEGREE
        return Point(eastM * cosine - northM * sine, eastM * sine + northM * cosine)
    }

    fun unproject(point: Point): GeoPoint =
        GeoPoint(
            lat = origin.lat + (point.y * cosine - point.x * sine) / METRES_PER_DEGREE,
            lng = origin.lng + (point.x * cosine + point.y * sine) / metresPerLngDegree,
        )
}

/** Returns a projection with its origin at [start] and [end] on its positive y axis. */
fun createProjectionAlong(
    start: Position,
    end: Position,
): Projection {
    val (x, y) = Projection(start).project(end)
    return Projection(start, toDegrees(atan2(x, y)))
}

fun interpolate(
    start: Double,
    end: Double,
    fraction: Double,
): Double = start + (end - start) * fraction

private fun listRingSegments(ring: List<Point>): List<Pair<Point, Point>> = (ring + ring.take(1)).zipWithNext()

/** Returns the positive y values at which [ring] crosses the y axis, in ascending order. */
fun findForwardCrossings(ring: List<Point>): List<Double> =
    listRingSegments(ring)
        .filter { (start, end) -> (start.x > 0) != (end.x > 0) }
        .map { (start, end) -> interpolate(start.y, end.y, start.x / (start.x - end.x)) }
        .filter { it > 0 }
        .sorted()

fun containsOrigin(ring: List<Point>): Boolean = findForwardCrossings(ring).size % 2 == 1

/** Returns the distance from the origin to the nearest segment. */
fun measureDistanceToSegments(segments: List<Pair<Point, Point>>): Double =
    segments.minOfOrNull { (start, end) ->
        val deltaX = end.x - start.x
        val deltaY = end.y - start.y
        val squaredLength = deltaX * deltaX + deltaY * deltaY
        val fraction = if (squaredLength == 0.0) 0.0 else (-(start.x * deltaX + start.y * deltaY) / squaredLength).coerceIn(0.0, 1.0)
        hypot(start.x + deltaX * fraction, start.y + deltaY * fraction)
    } ?: Double.POSITIVE_INFINITY

/** Returns the distance from the origin to a polygon, or 0 inside it. Inner rings are holes. */
fun measureDistanceToPolygon(rings: List<List<Point>>): Double =
    if (rings.count(::containsOrigin) % 2 == 1) 0.0 else measureDistanceToSegments(rings.flatMap(::listRingSegments))
