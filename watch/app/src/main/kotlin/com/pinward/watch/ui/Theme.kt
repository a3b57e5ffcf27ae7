package com.pinward.watch.ui

import androidx.compose.runtime.Composable
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.text.TextStyle
import androidx.compose.ui.text.font.Font
import androidx.compose.ui.text.font.FontFamily
import androidx.compose.ui.text.font.FontWeight
import androidx.compose.ui.text.style.TextAlign
import androidx.compose.ui.unit.TextUnit
import androidx.compose.ui.unit.dp
import androidx.compose.ui.unit.sp
import androidx.wear.compose.material3.ColorScheme
import androidx.wear.compose.material3.MaterialTheme
import com.pinward.watch.R

/** The phone's dark theme. */
object Colors {
    val background = Color(0xFF000000)
    val card = Color(0xFF1A1A1F)
    val accent = Color(0xFFD4A93F)
    val text = Color(0xFFEBE9DF)
    val textSecondary = Color(0xFF9A978A)
    val danger = Color(0xFFE0605A)
}

object Sizes {
    val gap = 4.dp
    val gutter = 12.dp
    val icon = 32.dp
    val annotationWidth = 44.dp
    val shotButtonHeight = 36.dp
    val burnInShift = 2.dp

    /** The smallest Galaxy Watch display, for which the distance screen is laid out. */
    val referenceDisplay = 192.dp
}

object TextStyles {
    val target = createNumeralStyle(54.sp)
    val edge = createNumeralStyle(22.sp)
    val annotation = createNumeralStyle(16.sp)
    val label = TextStyle(fontSize = 10.sp, lineHeight = 12.sp, fontWeight = FontWeight.Bold, textAlign = TextAlign.Center)
    val button = TextStyle(fontSize = 13.sp, fontWeight = FontWeight.Bold)
    val title = TextStyle(fontSize = 15.sp, fontWeight = FontWeight.Bold, textAlign = TextAlign.Center)
    val body = TextStyle(fontSize = 12.sp, textAlign = TextAlign.Center)
}

private fun createNumeralStyle(size: TextUnit) =
    TextStyle(
        fontFamily = FontFamily(Font(R.font.fraunces_bold, FontWeight.Bold)),
        fontWeight = FontWeight.Bold,
        fontSize = size,
    )

@Composable
fun WatchTheme(content: @Composable () -> Unit) {
    val colorScheme =
        ColorScheme(
            primary = Colors.accent,
            onPrimary = Colors.background,
            surfaceContainer = Colors.card,
            onSurface = Colors.text,
            onSurfaceVariant = Colors.textSecondary,
            outline = Colors.accent,
            background = Colors.background,
            onBackground = Colors.text,
            error = Colors.danger,
        )
    MaterialTheme(colorScheme = colorScheme, content = content)
}
