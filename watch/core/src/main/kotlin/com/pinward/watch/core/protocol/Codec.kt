package com.pinward.watch.core.protocol

import com.google.gson.Gson
import com.google.gson.GsonBuilder
import com.google.gson.JsonDeserializer
import com.google.gson.JsonElement
import com.google.gson.JsonParseException
import java.time.Instant

const val PROTOCOL_VERSION = 1

val gson: Gson =
    GsonBuilder()
        .serializeNulls()
        .registerTypeAdapter(Instant::class.java, JsonDeserializer { json, _, _ -> Instant.parse(json.asString) })
        .create()

/** The wrapper of every message, and of the state on disk. */
data class Envelope(
    val version: Int,
    val body: JsonElement?,
) {
    inline fun <reified T> readBody(): T? = gson.fromJson(body, T::class.java)
}

fun encodeEnvelope(
    version: Int,
    body: Any?,
): String = gson.toJson(Envelope(version, gson.toJsonTree(body)))

/** Returns null for malformed JSON. */
fun decodeEnvelope(json: String): Envelope? =
    try {
        gson.fromJson(json, Envelope::class.java)
    } catch (_: JsonParseException) {
        null
    }
