package com.pinward.watch.core.golf

private const val BOUNDARY_TOLERANCE_M = 30.0
private const val RADIUS_WITHOUT_BOUNDARY_M = 1500.0

/** GeoJSON: polygons, then rings, then [lng, lat] pairs. */
data class MultiPolygon(
    val coordinates: List<List<List<List<Double>>>>,
)

data class CourseArea(
    override val lat: Double,
    override val lng: Double,
    val boundary: MultiPolygon?,
) : Position

/** Returns whether a round may start at [position]. */
fun isOnCourse(
    position: Position,
    area: CourseArea,
): Boolean {
    val boundary = area.boundary ?: return measureDistanceM(position, area) <= RADIUS_WITHOUT_BOUNDARY_M
    val projection = Projection(position)
    return boundary.coordinates.any { polygon ->
        val rings = polygon.map { ring -> ring.map { (lng, lat) -> projection.project(GeoPoint(lat, lng)) } }
        measureDistanceToPolygon(rings) <= BOUNDARY_TOLERANCE_M
    }
}
