package com.pinward.watch.core.golf

private const val MIN_GREEN_DEPTH_M = 1.0

/** Front and back are null for a green that is stored as a single point. */
data class GreenDistances(
    /** Also null when the golfer stands on the green. */
    val frontM: Double?,
    val targetM: Double,
    val backM: Double?,
)

/** Measures front and back to the outline's nearest and farthest crossing of the ray from [origin] through [target]. */
fun measureGreenDistances(
    origin: Position,
    target: Position,
    green: Green,
): GreenDistances {
    val targetM = measureDistanceM(origin, target)
    val projection = createProjectionAlong(origin, target)
    val ring = green.outline.orEmpty().map(projection::project)
    val crossings = findForwardCrossings(ring).map { y -> measureDistanceM(origin, projection.unproject(Point(0.0, y))) }
    return when {
        crossings.isNotEmpty() -> GreenDistances(crossings.first().takeUnless { containsOrigin(ring) }, targetM, crossings.last())
        measureDistanceM(green.front, green.back) < MIN_GREEN_DEPTH_M -> GreenDistances(null, targetM, null)
        else -> GreenDistances(measureDistanceM(origin, green.front), targetM, measureDistanceM(origin, green.back))
    }
}

/** Returns 0 on the green. A green without an outline is a circle from its front to its back. */
fun measureDistanceToGreenM(
    position: Position,
    green: Green,
): Double {
    if (green.outline != null) return measureDistanceToPolygon(listOf(green.outline.map(Projection(position)::project)))
    return (measureDistanceM(position, green.centre) - measureDistanceM(green.front, green.back) / 2).coerceAtLeast(0.0)
}
