package com.pinward.watch

import android.content.Context
import android.net.Uri
import android.util.Log
import com.google.android.gms.common.api.ApiException
import com.google.android.gms.wearable.CapabilityClient
import com.google.android.gms.wearable.CapabilityInfo
import com.google.android.gms.wearable.DataClient
import com.google.android.gms.wearable.DataEvent
import com.google.android.gms.wearable.DataEventBuffer
import com.google.android.gms.wearable.DataItem
import com.google.android.gms.wearable.PutDataRequest
import com.google.android.gms.wearable.Wearable
import com.pinward.watch.core.WatchSession
import com.pinward.watch.core.protocol.PhoneTransport
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.Dispatchers
import kotlinx.coroutines.launch
import kotlinx.coroutines.sync.Mutex
import kotlinx.coroutines.sync.withLock
import kotlinx.coroutines.tasks.await
import kotlinx.coroutines.withContext
import java.io.ByteArrayOutputStream
import java.util.zip.GZIPInputStream
import java.util.zip.GZIPOutputStream

private const val LOG_TAG = "PhoneLink"
private const val PHONE_CAPABILITY = "pinward_phone"
private const val WATCH_PATH_PREFIX = "/pinward/watch/"
private val PHONE_ITEMS_URI = Uri.parse("wear://*/pinward/phone/")

/** The watch's end of the Data Layer, with one gzipped JSON item per topic. Play services calls back on the main thread. */
class PhoneLink(
    context: Context,
    private val scope: CoroutineScope,
    private val getSession: () -> WatchSession,
) : PhoneTransport {
    private val dataClient = Wearable.getDataClient(context)
    private val capabilityClient = Wearable.getCapabilityClient(context)

    // An event that arrives during a read is applied after it, or the read's older value would replace the event's.
    private val deliveryLock = Mutex()

    fun addListeners() {
        dataClient.addListener(::receiveEvents, PHONE_ITEMS_URI, DataClient.FILTER_PREFIX)
        capabilityClient.addListener(::receiveCapability, PHONE_CAPABILITY)
    }

    /** Reads what the phone published while this process was not running. */
    fun refresh() {
        scope.launch {
            try {
                deliveryLock.withLock { readMessages().forEach(::receiveMessage) }
                receiveCapability(capabilityClient.getCapability(PHONE_CAPABILITY, CapabilityClient.FILTER_REACHABLE).await())
            } catch (error: ApiException) {
                Log.w(LOG_TAG, "Reading the Data Layer failed", error)
                getSession().setConnected(false)
            }
        }
    }

    override fun publish(
        topic: String,
        payload: String,
    ) {
        val buffer = ByteArrayOutputStream()
        GZIPOutputStream(buffer).use { it.write(payload.toByteArray()) }
        dataClient
            .putDataItem(PutDataRequest.create(WATCH_PATH_PREFIX + topic).setData(buffer.toByteArray()).setUrgent())
            .addOnFailureListener { Log.w(LOG_TAG, "putDataItem failed for topic $topic", it) }
    }

    private suspend fun readMessages(): List<Pair<String, String>> {
        val items = dataClient.getDataItems(PHONE_ITEMS_URI, DataClient.FILTER_PREFIX).await()
        try {
            return withContext(Dispatchers.Default) { items.mapNotNull(::decodeItem) }
        } finally {
            items.release()
        }
    }

    private fun receiveEvents(events: DataEventBuffer) {
        // Play services releases `events` when this callback returns.
        val messages = events.filter { it.type == DataEvent.TYPE_CHANGED }.mapNotNull { decodeItem(it.dataItem) }
        scope.launch { deliveryLock.withLock { messages.forEach(::receiveMessage) } }
    }

    private fun receiveMessage(message: Pair<String, String>) = getSession().receiveMessage(message.first, message.second)

    /** Returns the topic and the payload. */
    private fun decodeItem(item: DataItem): Pair<String, String>? {
        val data = item.data ?: return null
        val payload = GZIPInputStream(data.inputStream()).use { it.readBytes().decodeToString() }
        return item.uri.lastPathSegment.orEmpty() to payload
    }

    // A phone that is reachable only through the cloud is not nearby.
    private fun receiveCapability(capability: CapabilityInfo) = getSession().setConnected(capability.nodes.any { it.isNearby })
}
