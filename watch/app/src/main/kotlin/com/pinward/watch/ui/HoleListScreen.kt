package com.pinward.watch.ui

import androidx.compose.foundation.layout.fillMaxWidth
import androidx.compose.runtime.Composable
import androidx.compose.runtime.getValue
import androidx.compose.runtime.mutableStateOf
import androidx.compose.runtime.remember
import androidx.compose.runtime.setValue
import androidx.compose.ui.Modifier
import androidx.compose.ui.res.stringResource
import androidx.compose.ui.semantics.selected
import androidx.compose.ui.semantics.semantics
import androidx.wear.compose.foundation.lazy.ScalingLazyColumn
import androidx.wear.compose.foundation.lazy.items
import androidx.wear.compose.foundation.lazy.rememberScalingLazyListState
import androidx.wear.compose.material3.AlertDialog
import androidx.wear.compose.material3.AlertDialogDefaults
import androidx.wear.compose.material3.Button
import androidx.wear.compose.material3.ButtonDefaults
import androidx.wear.compose.material3.ListHeader
import androidx.wear.compose.material3.OutlinedButton
import androidx.wear.compose.material3.ScreenScaffold
import androidx.wear.compose.material3.Text
import com.pinward.watch.R
import com.pinward.watch.core.HoleLabel
import com.pinward.watch.core.Screen
import com.pinward.watch.core.WatchSession

/** The Stop button and the heading. */
private const val LEADING_ITEM_COUNT = 2

@Composable
fun HoleListScreen(
    screen: Screen.Playing,
    session: WatchSession,
    onShowDistances: () -> Unit,
) {
    val listState = rememberScalingLazyListState(initialCenterItemIndex = screen.holes.indexOf(screen.hole) + LEADING_ITEM_COUNT)
    ScreenScaffold(scrollState = listState) { padding ->
        ScalingLazyColumn(state = listState, contentPadding = padding) {
            item { StopButton(session::stopRound) }
            item { ListHeader { Text(stringResource(R.string.holes)) } }
            items(screen.holes) { hole ->
                val isCurrent = hole == screen.hole
                val switchesGreen = isCurrent && screen.switchableGreen != null
                HoleButton(hole, isCurrent, switchesGreen) {
                    if (switchesGreen) session.switchGreen() else session.selectHole(hole.number)
                    onShowDistances()
                }
            }
        }
    }
}

@Composable
private fun HoleButton(
    hole: HoleLabel,
    isCurrent: Boolean,
    switchesGreen: Boolean,
    onClick: () -> Unit,
) {
    Button(
        onClick = onClick,
        modifier = Modifier.fillMaxWidth().semantics { selected = isCurrent },
        colors = if (isCurrent) ButtonDefaults.buttonColors() else ButtonDefaults.filledTonalButtonColors(),
        secondaryLabel = { if (switchesGreen) Text(stringResource(R.string.switch_green)) },
        label = { Text(stringResource(R.string.hole_and_par, hole.number, hole.par)) },
    )
}

@Composable
private fun StopButton(onStop: () -> Unit) {
    var isConfirming by remember { mutableStateOf(false) }
    OutlinedButton(onClick = { isConfirming = true }, label = { Text(stringResource(R.string.stop)) })
    AlertDialog(
        visible = isConfirming,
        onDismissRequest = { isConfirming = false },
        title = { Text(stringResource(R.string.stop_title)) },
        text = { Text(stringResource(R.string.stop_body)) },
        confirmButton = { AlertDialogDefaults.ConfirmButton(onClick = onStop) },
    )
}
