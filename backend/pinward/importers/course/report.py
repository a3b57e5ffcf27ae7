from collections import defaultdict


class CourseReport:
    """Collects a course's warnings, with one line for all holes that have the same warning."""

    def __init__(self, course_name: str) -> None:
        self._course_name = course_name
        self._course_warnings: list[str] = []
        self._hole_numbers: defaultdict[str, dict[str, list[int]]] = defaultdict(dict)

    def add_warning(self, message: str) -> None:
        self._course_warnings.append(message)

    def add_hole_warning(self, layout_name: str, number: int, message: str) -> None:
        self._hole_numbers[message].setdefault(layout_name, []).append(number)

    def list_warnings(self) -> list[str]:
        warnings = [f"{self._course_name}: {message}." for message in self._course_warnings]
        for message, numbers_by_layout in self._hole_numbers.items():
            holes = "; ".join(
                f"{layout} hole{'s' if len(numbers) > 1 else ''} {', '.join(map(str, numbers))}"
                for layout, numbers in numbers_by_layout.items()
            )
            warnings.append(f"{self._course_name}, {holes}: {message}.")
        return warnings
