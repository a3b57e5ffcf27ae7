package com.pinward.watch.core.golf

/** WGS 84 degrees. [elevM] is a stored course elevation, never a GPS altitude. */
interface Position {
    val lat: Double
    val lng: Double
    val elevM: Double? get() = null
}

data class GeoPoint(
    override val lat: Double,
    override val lng: Double,
    override val elevM: Double? = null,
) : Position

data class TeeBox(
    val name: String,
    override val lat: Double,
    override val lng: Double,
    override val elevM: Double?,
) : Position

data class Green(
    val key: String,
    val front: GeoPoint,
    val centre: GeoPoint,
    val back: GeoPoint,
    val outline: List<GeoPoint>?,
)

data class HoleGeometry(
    val lineOfPlay: List<GeoPoint>,
    val tees: List<TeeBox>,
    val greens: List<Green>,
)

private const val MAX_DISTANCE_FROM_HOLE_M = 150.0

/** Returns the tee named [teeName], or the back tee on a hole that has no such tee. */
fun HoleGeometry.selectTee(teeName: String?): TeeBox = tees.find { it.name == teeName } ?: tees.first()

/** Returns the pin's green, else the green that the golfer chose, else the first. */
fun HoleGeometry.selectGreen(
    pin: Pin?,
    chosenGreenKey: String?,
): Green = greens.find { it.key == pin?.greenKey } ?: greens.find { it.key == chosenGreenKey } ?: greens.first()

/** Returns whether distances are measured from [position] rather than from the tee. */
fun HoleGeometry.isNear(position: Position): Boolean {
    val path = (tees + lineOfPlay).map(Projection(position)::project)
    return measureDistanceToSegments(path.zipWithNext()) <= MAX_DISTANCE_FROM_HOLE_M
}
