package com.pinward.watch.ui

import androidx.compose.foundation.Image
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.fillMaxSize
import androidx.compose.foundation.layout.fillMaxWidth
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.rememberScrollState
import androidx.compose.foundation.verticalScroll
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.res.painterResource
import androidx.compose.ui.res.stringResource
import androidx.wear.compose.foundation.lazy.ScalingLazyColumn
import androidx.wear.compose.foundation.lazy.rememberScalingLazyListState
import androidx.wear.compose.material3.Button
import androidx.wear.compose.material3.FilledTonalButton
import androidx.wear.compose.material3.ListHeader
import androidx.wear.compose.material3.OutlinedButton
import androidx.wear.compose.material3.ScreenScaffold
import androidx.wear.compose.material3.Text
import com.pinward.watch.R
import com.pinward.watch.core.Screen

class Action(
    val label: String,
    val onClick: () -> Unit,
)

@Composable
fun MessageScreen(
    message: Message,
    action: Action?,
) = CentredMessage(message.iconId, stringResource(message.titleId), stringResource(message.bodyId), action)

@Composable
fun ReadyScreen(
    screen: Screen.Ready,
    onStart: () -> Unit,
) {
    val label = stringResource(if (screen.isJoin) R.string.join else R.string.start)
    CentredMessage(R.drawable.flag, screen.courseName, null, Action(label, onStart))
}

@Composable
fun ChoiceScreen(
    screen: Screen.Choice,
    onChoose: (optionIndex: Int) -> Unit,
    onCancel: () -> Unit,
) {
    val listState = rememberScalingLazyListState()
    ScreenScaffold(scrollState = listState) { padding ->
        ScalingLazyColumn(state = listState, contentPadding = padding) {
            item { ListHeader { Text(stringResource(getLabelId(screen.step))) } }
            items(screen.options.size) { index ->
                val label = screen.options[index] ?: stringResource(R.string.nine_holes_only)
                FilledTonalButton(onClick = { onChoose(index) }, modifier = Modifier.fillMaxWidth(), label = { Text(label) })
            }
            item { OutlinedButton(onClick = onCancel, label = { Text(stringResource(R.string.back)) }) }
        }
    }
}

@Composable
private fun CentredMessage(
    iconId: Int,
    title: String,
    body: String?,
    action: Action?,
) {
    Column(
        modifier = Modifier.fillMaxSize().verticalScroll(rememberScrollState()).padding(Sizes.gutter * 2),
        verticalArrangement = Arrangement.spacedBy(Sizes.gap, Alignment.CenterVertically),
        horizontalAlignment = Alignment.CenterHorizontally,
    ) {
        Image(painterResource(iconId), contentDescription = null, modifier = Modifier.size(Sizes.icon))
        Text(title, color = Colors.text, style = TextStyles.title)
        if (body != null) Text(body, color = Colors.textSecondary, style = TextStyles.body)
        if (action != null) Button(onClick = action.onClick, label = { Text(action.label) })
    }
}
