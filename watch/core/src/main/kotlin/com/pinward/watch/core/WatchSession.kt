package com.pinward.watch.core

import com.pinward.watch.core.golf.Fix
import com.pinward.watch.core.golf.isNear
import com.pinward.watch.core.protocol.Heartbeat
import com.pinward.watch.core.protocol.PhoneTransport
import com.pinward.watch.core.protocol.Shot
import com.pinward.watch.core.protocol.ShotQueue
import com.pinward.watch.core.protocol.WatchRound
import com.pinward.watch.core.protocol.send
import java.util.UUID

private const val HEARTBEAT_INTERVAL_MS = 30_000
private const val MIN_SHOT_INTERVAL_MS = 2000
private const val MAX_ROUND_DURATION_MS = 12 * 60 * 60 * 1000

/** Stricter than for a distance, because no later fix corrects a shot. */
private const val MAX_SHOT_FIX_AGE_MS = 5000

/**
 * All of the watch's behaviour. The app passes in events and draws each [Screen] given to [onScreen].
 * Call every method on one thread.
 */
class WatchSession(
    private val transport: PhoneTransport,
    private val store: StateStore,
    private val getNowMs: () -> Long,
    private val onScreen: (Screen) -> Unit,
) {
    private var conditions = Conditions(getNowMs())
    private val startController = StartController(transport)
    private var roundController: RoundController? = null
    private var lastHeartbeat: Heartbeat? = null
    private var lastShotAtMs: Long? = null

    fun setConnected(isConnected: Boolean) =
        handleEvent {
            if (isConnected && !conditions.isConnected) sendShotQueue()
            conditions = conditions.copy(isConnected = isConnected)
        }

    fun setLocationAvailable(isAvailable: Boolean) = handleEvent { conditions = conditions.copy(isLocationAvailable = isAvailable) }

    fun receiveFix(fix: Fix) =
        handleEvent {
            if (fix.isValid) {
                conditions = conditions.copy(latestFix = fix)
                conditions.usableFix?.let { roundController?.addFix(it) }
            }
        }

    fun receiveMessage(
        topic: String,
        payload: String,
    ) = handleEvent {
        conditions = conditions.copy(phone = conditions.phone.applyMessage(topic, payload))
        removeStoredShots()
        if (startController.isAccepted(conditions)) store.update { copy(stoppedRoundId = null) }
    }

    /** Call every second while the app is visible or a round is tracked. It ages the fix and applies scheduled pins. */
    fun tick() =
        handleEvent {
            val heartbeatAgeMs = conditions.nowMs - (lastHeartbeat?.sentAtMs ?: 0)
            when {
                roundController == null -> startController.requestCourseIfDue(conditions)
                conditions.isConnected && heartbeatAgeMs >= HEARTBEAT_INTERVAL_MS -> sendHeartbeat()
            }
        }

    fun pressStart() = handleEvent { if (roundController == null) startController.pressStart(conditions) }

    fun chooseOption(optionIndex: Int) = handleEvent { startController.chooseOption(optionIndex, conditions) }

    fun cancelStart() = handleEvent { startController.reset() }

    fun selectHole(number: Int) = handleEvent { roundController?.selectHole(number) }

    fun switchGreen() = handleEvent { roundController?.switchGreen() }

    /** Ends tracking on the watch. The round continues on the phone, and queued shots are still delivered. */
    fun stopRound() = handleEvent { roundController?.let { store.update { copy(stoppedRoundId = it.round.id, progress = null) } } }

    fun markShot(): MarkResult {
        var result = MarkResult.NO_FIX
        handleEvent { result = queueShot() }
        return result
    }

    private fun queueShot(): MarkResult {
        val controller = roundController ?: return MarkResult.NO_FIX
        val fix = conditions.usableFix?.takeIf { conditions.nowMs - it.timestampMs <= MAX_SHOT_FIX_AGE_MS } ?: return MarkResult.NO_FIX
        if (controller.hole.geometry?.isNear(fix) == false) return MarkResult.FAR_FROM_HOLE
        if (lastShotAtMs?.let { conditions.nowMs - it in 0..<MIN_SHOT_INTERVAL_MS } == true) return MarkResult.REPEATED_PRESS
        val shot = Shot(UUID.randomUUID().toString(), controller.round.id, controller.hole.number, fix.lat, fix.lng, conditions.nowMs)
        if (!store.updateDurably { copy(queuedShots = queuedShots + shot) }) return MarkResult.STORAGE_FAILED
        lastShotAtMs = conditions.nowMs
        sendShotQueue()
        return MarkResult.MARKED
    }

    private fun removeStoredShots() {
        val storedIds = conditions.phone.shotReceipt?.shotIds ?: return
        if (store.state.queuedShots.none { it.id in storedIds }) return
        store.update { copy(queuedShots = queuedShots.filter { it.id !in storedIds }) }
        sendShotQueue()
    }

    private fun sendShotQueue() = transport.send(ShotQueue(store.state.queuedShots))

    private fun sendHeartbeat() {
        lastHeartbeat = Heartbeat(roundController?.round?.id, conditions.nowMs).also(transport::send)
    }

    private fun handleEvent(applyEvent: () -> Unit) {
        conditions = conditions.copy(nowMs = getNowMs())
        applyEvent()
        followPhoneRound()
        onScreen(roundController?.buildScreen(conditions) ?: startController.buildScreen(conditions))
    }

    /** The Data Layer keeps an unfinished round indefinitely, and only the phone can confirm that an old one is active. */
    private fun isOutdated(round: WatchRound) = !conditions.isConnected && conditions.nowMs - round.startedAtMs >= MAX_ROUND_DURATION_MS

    private fun followPhoneRound() {
        val round = conditions.phone.round?.takeUnless { it.id == store.state.stoppedRoundId || isOutdated(it) }
        if (round?.id == roundController?.round?.id) {
            if (round != null) roundController?.round = round
            return
        }
        roundController = round?.let { RoundController(it, store) }
        startController.reset()
        sendHeartbeat()
    }
}
