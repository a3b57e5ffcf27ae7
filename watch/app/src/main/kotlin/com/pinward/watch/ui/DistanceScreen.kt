package com.pinward.watch.ui

import android.text.format.DateFormat
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.BoxWithConstraints
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.Spacer
import androidx.compose.foundation.layout.fillMaxSize
import androidx.compose.foundation.layout.height
import androidx.compose.foundation.layout.offset
import androidx.compose.foundation.layout.width
import androidx.compose.foundation.layout.wrapContentHeight
import androidx.compose.runtime.Composable
import androidx.compose.runtime.CompositionLocalProvider
import androidx.compose.runtime.LaunchedEffect
import androidx.compose.runtime.getValue
import androidx.compose.runtime.mutableStateOf
import androidx.compose.runtime.remember
import androidx.compose.runtime.setValue
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.hapticfeedback.HapticFeedbackType
import androidx.compose.ui.platform.LocalConfiguration
import androidx.compose.ui.platform.LocalDensity
import androidx.compose.ui.platform.LocalHapticFeedback
import androidx.compose.ui.res.stringResource
import androidx.compose.ui.semantics.contentDescription
import androidx.compose.ui.semantics.semantics
import androidx.compose.ui.text.TextStyle
import androidx.compose.ui.unit.Density
import androidx.wear.compose.material3.Button
import androidx.wear.compose.material3.ButtonDefaults
import androidx.wear.compose.material3.Text
import com.pinward.watch.R
import com.pinward.watch.core.MarkResult
import com.pinward.watch.core.Screen
import com.pinward.watch.core.Warning
import com.pinward.watch.core.golf.DistanceUnit
import kotlinx.coroutines.delay
import java.time.LocalDate
import java.time.LocalTime
import java.time.format.DateTimeFormatter

private const val MISSING_VALUE = "—"
private const val MARK_FEEDBACK_DURATION_MS = 1500L
private val TIME_FORMAT = DateTimeFormatter.ofPattern("HH:mm")

@Composable
fun DistanceScreen(
    screen: Screen.Playing,
    onMarkShot: () -> MarkResult,
    onSelectHole: (number: Int) -> Unit,
) {
    val isConnected = Warning.NOT_CONNECTED !in screen.warnings
    val undoHole = screen.undoHole
    val haptics = LocalHapticFeedback.current
    LaunchedEffect(undoHole) { if (undoHole != null) haptics.performHapticFeedback(HapticFeedbackType.LongPress) }
    Figures(screen, if (isConnected) Colors.accent else Colors.textSecondary, Modifier) {
        if (undoHole == null) {
            MarkShotButton(isConnected, screen.queuedShotCount, onMarkShot)
        } else {
            PillButton(stringResource(R.string.undo_advance, undoHole), isFilled = false) { onSelectHole(undoHole) }
        }
    }
}

/** Has no filled areas, and shifts every minute against burn-in. */
@Composable
fun AmbientDistanceScreen(screen: Screen.Playing) {
    val shift = Sizes.burnInShift * (LocalTime.now().minute % 3 - 1)
    Figures(screen, Colors.text, Modifier.offset(shift, shift)) { Spacer(Modifier.height(Sizes.shotButtonHeight)) }
}

@Composable
private fun Figures(
    screen: Screen.Playing,
    targetColor: Color,
    modifier: Modifier,
    footer: @Composable () -> Unit,
) {
    val distances = screen.distances
    BoxWithConstraints(modifier.fillMaxSize()) {
        // The figures already fill the display, so they scale with it rather than with the font setting.
        val density = Density(LocalDensity.current.density * (maxHeight / Sizes.referenceDisplay), fontScale = 1f)
        CompositionLocalProvider(LocalDensity provides density) {
            Column(Modifier.fillMaxSize(), Arrangement.Center, Alignment.CenterHorizontally) {
                Heading(screen)
                EdgeFigure(R.string.back_distance, distances?.back)
                TargetRow(screen, targetColor)
                EdgeFigure(R.string.front_distance, distances?.front)
                Spacer(Modifier.height(Sizes.gap))
                footer()
            }
        }
    }
}

@Composable
private fun Heading(screen: Screen.Playing) {
    if (screen.warnings.isEmpty() && screen.lastPinUpdate == null) {
        Label(stringResource(R.string.hole_and_par, screen.hole.number, screen.hole.par))
    } else {
        Label(stringResource(R.string.hole_number, screen.hole.number))
        screen.lastPinUpdate?.let { (time, isToday) ->
            val text = if (isToday) time.format(TIME_FORMAT) else formatMonthAndDay(time.toLocalDate())
            Label(stringResource(R.string.pin_last_updated, text), Colors.danger)
        }
        screen.warnings.forEach { Label(stringResource(getLabelId(it)), Colors.danger) }
    }
}

@Composable
private fun TargetRow(
    screen: Screen.Playing,
    color: Color,
) {
    val distances = screen.distances
    Row(verticalAlignment = Alignment.CenterVertically) {
        SideColumn {
            if (distances != null) {
                screen.switchableGreen?.let { Label(stringResource(getLabelId(it)), Colors.text) }
                Label(stringResource(if (distances.isPin) R.string.pin else R.string.centre))
                distances.earlierPinDate?.let { Label(formatMonthAndDay(it), Colors.text) }
                Label(stringResource(if (distances.unit == DistanceUnit.YARDS) R.string.yards else R.string.metres))
                if (distances.isFromTee) Label(stringResource(R.string.from_tee), Colors.text)
            }
        }
        Numeral(distances?.target?.toString() ?: MISSING_VALUE, TextStyles.target, color)
        SideColumn {
            if (screen.isCompetition) Label(stringResource(R.string.competition))
            distances?.adjustedTarget?.let {
                Label(stringResource(R.string.slope))
                Numeral(it.toString(), TextStyles.annotation, Colors.text)
            }
        }
    }
}

@Composable
private fun formatMonthAndDay(date: LocalDate): String {
    val locale = LocalConfiguration.current.locales[0]
    return date.format(DateTimeFormatter.ofPattern(DateFormat.getBestDateTimePattern(locale, "MMMd"), locale))
}

@Composable
private fun SideColumn(content: @Composable () -> Unit) {
    Column(Modifier.width(Sizes.annotationWidth), horizontalAlignment = Alignment.CenterHorizontally) { content() }
}

@Composable
private fun EdgeFigure(
    descriptionId: Int,
    distance: Int?,
) {
    val figure = distance?.toString() ?: MISSING_VALUE
    val description = stringResource(descriptionId, figure)
    Numeral(figure, TextStyles.edge, Colors.text, Modifier.semantics { contentDescription = description })
}

/** Digits need none of the font's space for accents and descenders, so a line is as high as its font size. */
@Composable
private fun Numeral(
    text: String,
    style: TextStyle,
    color: Color,
    modifier: Modifier = Modifier,
) {
    val height = with(LocalDensity.current) { style.fontSize.toDp() }
    Text(text, modifier.height(height).wrapContentHeight(unbounded = true), color = color, style = style, maxLines = 1)
}

@Composable
private fun Label(
    text: String,
    color: Color = Colors.textSecondary,
) = Text(text.uppercase(), color = color, style = TextStyles.label)

@Composable
private fun MarkShotButton(
    isConnected: Boolean,
    queuedShotCount: Int,
    onMarkShot: () -> MarkResult,
) {
    val haptics = LocalHapticFeedback.current
    var result by remember { mutableStateOf<MarkResult?>(null) }
    LaunchedEffect(result) {
        delay(MARK_FEEDBACK_DURATION_MS)
        result = null
    }
    val idleLabel =
        if (queuedShotCount > 0) {
            stringResource(R.string.mark_shot_queued, queuedShotCount)
        } else {
            stringResource(R.string.mark_shot)
        }
    PillButton(result?.let { stringResource(getLabelId(it)) } ?: idleLabel, isFilled = isConnected) {
        result = onMarkShot()
        val isStored = result == MarkResult.MARKED || result == MarkResult.REPEATED_PRESS
        haptics.performHapticFeedback(if (isStored) HapticFeedbackType.Confirm else HapticFeedbackType.Reject)
    }
}

/** Compose extends the touch target to 48 dp. */
@Composable
private fun PillButton(
    label: String,
    isFilled: Boolean,
    onClick: () -> Unit,
) {
    Button(
        onClick = onClick,
        modifier = Modifier.height(Sizes.shotButtonHeight),
        colors = if (isFilled) ButtonDefaults.buttonColors() else ButtonDefaults.outlinedButtonColors(contentColor = Colors.accent),
        border = if (isFilled) null else ButtonDefaults.outlinedButtonBorder(enabled = true),
    ) {
        Text(label, Modifier.align(Alignment.CenterVertically), style = TextStyles.button, maxLines = 1)
    }
}
