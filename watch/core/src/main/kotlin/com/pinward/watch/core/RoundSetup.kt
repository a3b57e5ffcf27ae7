package com.pinward.watch.core

import com.pinward.watch.core.protocol.OfferedCourse
import com.pinward.watch.core.protocol.OfferedLayout
import com.pinward.watch.core.protocol.RoundChoice

/** The golfer's choices so far. A step with one possible answer is skipped. */
internal data class RoundSetup(
    private val course: OfferedCourse,
    private val first: OfferedLayout? = course.layouts.singleOrNull(),
    private val second: OfferedLayout? = null,
    private val hasChosenSecond: Boolean = false,
    private val tee: String? = null,
) {
    private val layouts get() = listOfNotNull(first, second)
    private val tees get() = layouts.flatMap { it.tees }.distinct()

    /** The usual next nine comes first and the same nine again last, before the null option. */
    private val secondOptions: List<OfferedLayout?>
        get() {
            val nextIndex = course.layouts.indexOf(first) + 1
            return course.layouts.drop(nextIndex) + course.layouts.take(nextIndex) + null
        }

    /** Null when every choice is made. */
    val question: Screen.Choice?
        get() =
            when {
                first == null -> Screen.Choice(ChoiceStep.FIRST_LAYOUT, course.layouts.map { it.name })
                !hasChosenSecond -> Screen.Choice(ChoiceStep.SECOND_LAYOUT, secondOptions.map { it?.name })
                tee == null && tees.size > 1 -> Screen.Choice(ChoiceStep.TEE, tees)
                else -> null
            }

    val choice: RoundChoice get() = RoundChoice(course.id, layouts.map { it.id }, tee ?: tees.firstOrNull())

    fun chooseOption(optionIndex: Int): RoundSetup {
        val question = question?.takeIf { optionIndex in it.options.indices } ?: return this
        return when (question.step) {
            ChoiceStep.FIRST_LAYOUT -> copy(first = course.layouts[optionIndex])
            ChoiceStep.SECOND_LAYOUT -> copy(second = secondOptions[optionIndex], hasChosenSecond = true)
            ChoiceStep.TEE -> copy(tee = tees[optionIndex])
        }
    }
}
