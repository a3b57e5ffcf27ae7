package com.pinward.watch.core

import com.pinward.watch.core.protocol.Shot
import com.pinward.watch.core.protocol.decodeEnvelope
import com.pinward.watch.core.protocol.encodeEnvelope
import java.io.File
import java.io.IOException
import java.nio.file.Files
import java.nio.file.StandardCopyOption

private const val STORAGE_VERSION = 1

data class RoundProgress(
    val roundId: String,
    val hole: Int,
    val greenKey: String? = null,
)

data class StoredState(
    val queuedShots: List<Shot> = emptyList(),
    val progress: RoundProgress? = null,
    /** The round that the golfer stopped on the watch. It continues on the phone. */
    val stoppedRoundId: String? = null,
)

/** The state that survives a restart. */
class StateStore(
    private val file: File,
) {
    var state: StoredState = readState() ?: StoredState()
        private set

    /** Keeps the change in memory even if the write fails, so that a full disk does not stop the distances. */
    fun update(change: StoredState.() -> StoredState) {
        val nextState = state.change()
        if (nextState != state) writeState(nextState)
        state = nextState
    }

    /** Returns false, and leaves [state] as it was, if the write fails. */
    fun updateDurably(change: StoredState.() -> StoredState): Boolean {
        val nextState = state.change()
        val isWritten = writeState(nextState)
        if (isWritten) state = nextState
        return isWritten
    }

    private fun writeState(nextState: StoredState): Boolean =
        try {
            val temporaryFile = File("${file.path}.tmp")
            temporaryFile.outputStream().use {
                it.write(encodeEnvelope(STORAGE_VERSION, nextState).toByteArray())
                it.fd.sync()
            }
            Files.move(temporaryFile.toPath(), file.toPath(), StandardCopyOption.ATOMIC_MOVE)
            true
        } catch (_: IOException) {
            false
        }

    private fun readState(): StoredState? {
        if (!file.exists()) return null
        return decodeEnvelope(file.readText())?.takeIf { it.version == STORAGE_VERSION }?.readBody()
    }
}
