package com.pinward.watch.core.golf

import java.time.Instant
import java.time.LocalDate
import java.time.ZoneId

data class Pin(
    val id: String,
    val layoutId: String,
    val holeNumber: Int,
    val greenKey: String,
    override val lat: Double,
    override val lng: Double,
    override val elevM: Double?,
    val effectiveFrom: Instant,
    val publishedAt: Instant,
) : Position

/** Returns the hole's newest pin with `effectiveFrom` ≤ [nowMs]. */
fun selectPin(
    pins: List<Pin>,
    layoutId: String?,
    holeNumber: Int,
    nowMs: Long,
): Pin? =
    pins
        .filter { it.layoutId == layoutId && it.holeNumber == holeNumber && it.effectiveFrom.toEpochMilli() <= nowMs }
        .maxWithOrNull(compareBy(Pin::effectiveFrom, Pin::publishedAt))

/** Returns the date of `effectiveFrom` in [timeZone], or null if that is also the date of [nowMs]. */
fun Pin.findEarlierDate(
    timeZone: ZoneId,
    nowMs: Long,
): LocalDate? {
    val today = Instant.ofEpochMilli(nowMs).atZone(timeZone).toLocalDate()
    return effectiveFrom.atZone(timeZone).toLocalDate().takeIf { it < today }
}
