package com.pinward.watch.harness

import com.google.gson.JsonObject
import com.google.gson.JsonParser
import com.google.gson.JsonPrimitive
import com.google.gson.JsonSerializer
import com.pinward.watch.core.Screen
import com.pinward.watch.core.StateStore
import com.pinward.watch.core.WatchSession
import com.pinward.watch.core.golf.Fix
import com.pinward.watch.core.protocol.gson
import com.pinward.watch.ui.getMessage
import java.io.File
import java.time.temporal.Temporal

private val temporalSerializer = JsonSerializer<Temporal> { value, _, _ -> JsonPrimitive(value.toString()) }
private val eventGson = gson.newBuilder().registerTypeHierarchyAdapter(Temporal::class.java, temporalSerializer).create()

/**
 * Runs a [WatchSession] for the link test, with one JSON command per input line and one JSON event per output line.
 * The only argument is the path of the state file.
 */
fun main(arguments: Array<String>) {
    var clockOffsetMs = 0L
    val getNowMs = { System.currentTimeMillis() + clockOffsetMs }
    val session =
        WatchSession(
            transport = { topic, payload -> printEvent("event" to "publish", "topic" to topic, "payload" to payload) },
            store = StateStore(File(arguments.single())),
            getNowMs = getNowMs,
            onScreen = ::printScreen,
        )
    System.`in`.bufferedReader().forEachLine { line ->
        val command = JsonParser.parseString(line).asJsonObject
        clockOffsetMs += command["advanceMs"]?.asLong ?: 0
        runCommand(session, command, getNowMs())
    }
}

private fun runCommand(
    session: WatchSession,
    command: JsonObject,
    nowMs: Long,
) {
    when (val name = command["command"].asString) {
        "setConnected" -> session.setConnected(command["isConnected"].asBoolean)
        "receiveMessage" -> session.receiveMessage(command["topic"].asString, command["payload"].asString)
        "receiveFix" -> session.receiveFix(Fix(command["lat"].asDouble, command["lng"].asDouble, 5.0, nowMs))
        "tick" -> session.tick()
        "pressStart" -> session.pressStart()
        "chooseOption" -> session.chooseOption(command["optionIndex"].asInt)
        "markShot" -> session.markShot()
        else -> error("unknown command $name")
    }
}

private fun printScreen(screen: Screen) {
    val message = (screen as? Screen.Blocked)?.let { getMessage(it.reason) }
    val texts = message?.let { mapOf("title" to getEnglishString(it.titleId), "body" to getEnglishString(it.bodyId)) }
    printEvent("event" to "screen", "name" to screen.javaClass.simpleName, "screen" to screen, "message" to texts)
}

private fun printEvent(vararg fields: Pair<String, Any?>) = println(eventGson.toJson(fields.toMap()))
