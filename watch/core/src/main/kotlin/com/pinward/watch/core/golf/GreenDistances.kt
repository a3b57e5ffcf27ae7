package com.pinward.watch.core.golf

data class GreenDistances(
    /** Null when the golfer stands on the green. */
    val frontM: Double?,
    val targetM: Double,
    val backM: Double,
)

/** Front and back are where the ray from [origin] through [target] first enters and last leaves the green. */
fun measureGreenDistances(
    origin: Position,
    target: Position,
    green: Green,
): GreenDistances {
    val targetM = measureDistanceM(origin, target)
    val projection = createProjectionAlong(origin, target)
    val ring = green.outline.orEmpty().map(projection::project)
    val crossings = findForwardCrossings(ring).map { y -> measureDistanceM(origin, projection.unproject(Point(0.0, y))) }
    if (crossings.isEmpty()) return GreenDistances(measureDistanceM(origin, green.front), targetM, measureDistanceM(origin, green.back))
    return GreenDistances(crossings.first().takeUnless { containsOrigin(ring) }, targetM, crossings.last())
}

/** Returns 0 on the green. A green without an outline is a circle from its front to its back. */
fun measureDistanceToGreenM(
    position: Position,
    green: Green,
): Double {
    if (green.outline != null) return measureDistanceToPolygon(listOf(green.outline.map(Projection(position)::project)))
    return (measureDistanceM(position, green.centre) - measureDistanceM(green.front, green.back) / 2).coerceAtLeast(0.0)
}
