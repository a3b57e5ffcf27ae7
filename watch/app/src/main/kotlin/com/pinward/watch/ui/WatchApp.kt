package com.pinward.watch.ui

import androidx.activity.compose.BackHandler
import androidx.compose.runtime.Composable
import androidx.compose.runtime.key
import androidx.compose.runtime.rememberCoroutineScope
import androidx.compose.ui.res.stringResource
import androidx.wear.compose.foundation.pager.HorizontalPager
import androidx.wear.compose.foundation.pager.rememberPagerState
import androidx.wear.compose.material3.AppScaffold
import androidx.wear.compose.material3.HorizontalPagerScaffold
import com.pinward.watch.R
import com.pinward.watch.core.BlockReason
import com.pinward.watch.core.Screen
import com.pinward.watch.core.WatchSession
import kotlinx.coroutines.launch

private const val DISTANCE_PAGE = 0
private const val PAGE_COUNT = 2

@Composable
fun WatchApp(
    screen: Screen,
    session: WatchSession,
    isAmbient: Boolean,
    onOpenSettings: () -> Unit,
) {
    BackHandler(enabled = screen is Screen.Choice || screen is Screen.StartFailed, onBack = session::cancelStart)
    WatchTheme {
        // The clock would overlap the hole's label.
        AppScaffold(timeText = {}) {
            when (screen) {
                is Screen.Blocked -> {
                    BlockedScreen(screen.reason, onOpenSettings.takeUnless { isAmbient })
                }

                is Screen.Ready -> {
                    ReadyScreen(screen, session::pressStart)
                }

                is Screen.Choice -> {
                    key(screen.step) { ChoiceScreen(screen, session::chooseOption, session::cancelStart) }
                }

                is Screen.Starting -> {
                    MessageScreen(STARTING_MESSAGE, null)
                }

                is Screen.StartFailed -> {
                    MessageScreen(
                        getMessage(screen.failure),
                        Action(stringResource(R.string.back), session::cancelStart),
                    )
                }

                is Screen.Playing -> {
                    if (isAmbient) AmbientDistanceScreen(screen) else RoundPager(screen, session)
                }
            }
        }
    }
}

@Composable
private fun BlockedScreen(
    reason: BlockReason,
    onOpenSettings: (() -> Unit)?,
) {
    val settingsAction = onOpenSettings?.let { Action(stringResource(R.string.open_settings), it) }
    MessageScreen(getMessage(reason), settingsAction.takeIf { reason == BlockReason.LOCATION_UNAVAILABLE })
}

@Composable
private fun RoundPager(
    screen: Screen.Playing,
    session: WatchSession,
) {
    val pagerState = rememberPagerState { PAGE_COUNT }
    val scope = rememberCoroutineScope()
    HorizontalPagerScaffold(pagerState = pagerState) {
        HorizontalPager(state = pagerState) { page ->
            if (page == DISTANCE_PAGE) {
                DistanceScreen(screen, session::markShot, session::selectHole)
            } else {
                HoleListScreen(screen, session) { scope.launch { pagerState.animateScrollToPage(DISTANCE_PAGE) } }
            }
        }
    }
}
