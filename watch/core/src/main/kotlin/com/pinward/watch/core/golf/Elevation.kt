package com.pinward.watch.core.golf

import kotlin.math.abs
import kotlin.math.ceil

data class Frame(
    val centre: GeoPoint,
    val bearingDeg: Double,
    val widthM: Double,
    val heightM: Double,
)

/** Cell-centre elevations over [frame], row by row from its top left. */
data class ElevationGrid(
    val frame: Frame,
    val columnCount: Int,
    val rowCount: Int,
    val elevationsM: List<Double?>,
) {
    /** Interpolates bilinearly. Returns null outside [frame] and beside a null cell. */
    fun sample(position: Position): Double? {
        val (x, y) = Projection(frame.centre, frame.bearingDeg).project(position)
        if (abs(x) > frame.widthM / 2 || abs(y) > frame.heightM / 2) return null
        val column = ((x / frame.widthM + 0.5) * columnCount - 0.5).coerceIn(0.0, columnCount - 1.0)
        val row = ((0.5 - y / frame.heightM) * rowCount - 0.5).coerceIn(0.0, rowCount - 1.0)
        val upperM = sampleRow(row.toInt(), column) ?: return null
        val lowerM = sampleRow(ceil(row).toInt(), column) ?: return null
        return interpolate(upperM, lowerM, row % 1)
    }

    private fun sampleRow(
        rowIndex: Int,
        column: Double,
    ): Double? {
        val leftM = elevationsM.getOrNull(rowIndex * columnCount + column.toInt()) ?: return null
        val rightM = elevationsM.getOrNull(rowIndex * columnCount + ceil(column).toInt()) ?: return null
        return interpolate(leftM, rightM, column % 1)
    }
}

/** The course's elevations on one hole: the terrain grid, else the stored tee and green elevations. */
class ElevationLookup(
    private val tees: List<TeeBox>,
    private val green: Green,
    private val terrainGrid: ElevationGrid?,
) {
    fun getElevationM(position: Position): Double? = position.elevM ?: terrainGrid?.sample(position) ?: interpolateStored(position)

    fun measureChangeM(
        start: Position,
        end: Position,
    ): Double? {
        val startM = getElevationM(start) ?: return null
        return getElevationM(end)?.minus(startM)
    }

    /** Linear along the axis from the back tee to the green's centre, and constant beyond both ends. */
    private fun interpolateStored(position: Position): Double? {
        val backTee = tees.firstOrNull { it.elevM != null } ?: return null
        val greenPoints = listOf(green.front, green.centre, green.back)
        if (greenPoints.all { it.elevM == null }) return null
        val axis = createProjectionAlong(backTee, green.centre)
        val profile = (tees + greenPoints).mapNotNull { point -> point.elevM?.let { Point(axis.project(point).y, it) } }.sortedBy { it.x }
        val offsetM = axis.project(position).y
        val (start, end) =
            profile.zipWithNext().find { (start, end) -> start.x <= offsetM && offsetM < end.x }
                ?: return if (offsetM < 0) profile.first().y else profile.last().y
        return interpolate(start.y, end.y, (offsetM - start.x) / (end.x - start.x))
    }
}
