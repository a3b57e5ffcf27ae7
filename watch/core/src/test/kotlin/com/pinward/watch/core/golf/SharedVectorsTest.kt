package com.pinward.watch.core.golf

import com.google.gson.JsonObject
import com.google.gson.JsonParser
import com.pinward.watch.core.protocol.gson
import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Test
import java.io.File
import java.time.Instant

/** The phone's tests read the same files. */
class SharedVectorsTest {
    @Test
    fun `haversine distances equal the phone's`() {
        forEachCase("distance", "distances") { case, file ->
            assertClose(case, case.read("expectedM"), measureDistanceM(case.read<GeoPoint>("start"), case.read<GeoPoint>("end")), file)
        }
    }

    @Test
    fun `displayed figures equal the phone's`() {
        forEachCase("distance", "readings") { case, _ ->
            val unit = case.read<DistanceUnit>("unit")
            val expected = case.getAsJsonObject("expected")
            val adjusted = unit.convertAdjusted(case.read("distanceM"), case.read("elevationChangeM"))
            assertEquals(case.name, expected.read<Int>("raw"), unit.convertMetres(case.read("distanceM")))
            assertEquals(case.name, expected.read<Int?>("adjusted"), adjusted)
        }
    }

    @Test
    fun `green distances equal the phone's`() {
        forEachCase("green-distances") { case, file ->
            val green = file.getAsJsonObject("greens").read<Green>(case.read("green"))
            val expected = case.read<GreenDistances>("expected")
            val actual = measureGreenDistances(case.read<GeoPoint>("origin"), case.read<GeoPoint>("target"), green)
            assertClose(case, expected.frontM, actual.frontM, file)
            assertClose(case, expected.targetM, actual.targetM, file)
            assertClose(case, expected.backM, actual.backM, file)
        }
    }

    @Test
    fun `elevations equal the phone's`() {
        forEachCase("elevation") { case, file ->
            val hole = file.getAsJsonObject("holes").getAsJsonObject(case.read("hole"))
            val lookup = ElevationLookup(hole.read<Array<TeeBox>>("tees").toList(), hole.read("green"), hole.read("terrainGrid"))
            assertClose(case, case.read("expectedM"), lookup.getElevationM(case.read<GeoPoint>("position")), file)
        }
    }

    @Test
    fun `pin selection equals the phone's`() {
        forEachCase("pins") { case, file ->
            val pins = file.read<Array<Pin>>("pins").toList()
            val pin = selectPin(pins, case.read("layoutId"), case.read("holeNumber"), case.read<Instant>("now").toEpochMilli())
            assertEquals(case.name, case.read<String?>("expectedPinId"), pin?.id)
        }
    }

    @Test
    fun `fix quality equals the phone's`() {
        forEachCase("fix-quality") { case, file ->
            val expected = FixQuality.valueOf(case.read<String>("expected").uppercase().replace('-', '_'))
            assertEquals(case.name, expected, classifyFix(case.read("fix"), file.read("nowMs")))
        }
    }

    @Test
    fun `the course boundary equals the phone's`() {
        forEachCase("boundary") { case, file ->
            val area = file.getAsJsonObject("courses").read<CourseArea>(case.read("course"))
            assertEquals(case.name, case.read<Boolean>("expected"), isOnCourse(case.read<GeoPoint>("position"), area))
        }
    }

    @Test
    fun `the hole advance equals the phone's`() {
        forEachCase("hole-advance") { case, file ->
            val detector = HoleAdvanceDetector(case.read("isManualChoice"))
            val greens = listOf(file.read<Green>("green"))
            val nextTees = listOf(file.getAsJsonObject("positions").read<GeoPoint>("next tee"))
            val results = listStopFixes(case, file).map { detector.addFix(it, greens, nextTees) }
            assertEquals(case.name, case.read<Boolean>("expected"), results.last())
        }
    }
}

private fun listStopFixes(
    case: JsonObject,
    file: JsonObject,
): List<Fix> =
    case.read<Array<JsonObject>>("stops").flatMapIndexed { stopIndex, stop ->
        val position = file.getAsJsonObject("positions").read<GeoPoint>(stop.read("position"))
        val startS = stopIndex * file.read<Int>("stopIntervalS")
        (0..stop.read<Int>("durationS")).map { second ->
            Fix(position.lat, position.lng, stop.read("accuracyM"), (startS + second) * 1000L)
        }
    }

private val JsonObject.name: String get() = read("name")

private inline fun <reified T> JsonObject.read(key: String): T = gson.fromJson(get(key), T::class.java)

private fun forEachCase(
    fileName: String,
    listKey: String = "cases",
    checkCase: (case: JsonObject, file: JsonObject) -> Unit,
) {
    val file = JsonParser.parseString(File(System.getProperty("testVectorsDirectory"), "$fileName.json").readText()).asJsonObject
    val cases = file.getAsJsonArray(listKey)
    assertFalse("$fileName.json has no $listKey", cases.isEmpty)
    cases.forEach { checkCase(it.asJsonObject, file) }
}

private fun assertClose(
    case: JsonObject,
    expected: Double?,
    actual: Double?,
    file: JsonObject,
) = assertEquals(case.name, expected ?: Double.NaN, actual ?: Double.NaN, file.read<Double>("toleranceM"))
