package com.pinward.watch.core

import com.pinward.watch.core.golf.Fix
import com.pinward.watch.core.protocol.PROTOCOL_VERSION
import com.pinward.watch.core.protocol.WatchRound
import com.pinward.watch.core.protocol.decodeEnvelope
import com.pinward.watch.core.protocol.encodeEnvelope
import org.junit.Before
import org.junit.Rule
import org.junit.rules.TemporaryFolder
import java.io.File

abstract class SessionTestCase {
    @get:Rule
    val directory = TemporaryFolder()

    val sentPayloads = mutableMapOf<String, String>()
    var nowMs = START_MS
    lateinit var session: WatchSession
    lateinit var screen: Screen

    val stateFile get() = File(directory.root, "state.json")
    val playing get() = screen as Screen.Playing

    @Before
    fun launchSession() {
        sentPayloads.clear()
        session = WatchSession(sentPayloads::set, StateStore(stateFile), { nowMs }, { screen = it })
        session.setConnected(true)
    }

    inline fun <reified T> readSent(topic: String): T? = sentPayloads[topic]?.let(::decodeEnvelope)?.readBody()

    fun receive(
        topic: String,
        body: Any?,
    ) = session.receiveMessage(topic, encodeEnvelope(PROTOCOL_VERSION, body))

    fun moveTo(
        northM: Int,
        accuracyM: Double = 5.0,
    ) {
        val position = createPosition(0, northM)
        session.receiveFix(Fix(position.lat, position.lng, accuracyM, nowMs))
    }

    fun advanceSeconds(seconds: Int) {
        nowMs += seconds * 1000
        session.tick()
    }

    /** A directory at the temporary file's path makes every write fail. */
    fun blockWrites() = File("${stateFile.path}.tmp").mkdir()

    fun enterRound(round: WatchRound = ROUND) {
        receive("round", round)
        moveTo(0)
    }
}
