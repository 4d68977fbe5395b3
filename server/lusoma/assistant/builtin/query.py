"""A question after classification and extraction."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Literal

from lusoma.assistant.builtin.intents import Intent
from lusoma.assistant.schemas import DegreeClass

MentionKind = Literal["course", "lecturer", "room", "event", "deadline"]


@dataclass(frozen=True)
class Mention:
    """Words of the question that name something.

    `candidates` holds the course codes, or for other kinds the names, that fit equally well.
    It is empty when the snapshot has nothing of that name.
    """

    kind: MentionKind
    text: str
    candidates: tuple[str, ...]


@dataclass(frozen=True)
class TimeWindow:
    """A part of a day, as offsets from midnight. `start` equals `end` for a single moment."""

    start: timedelta
    end: timedelta
    label: str | None = None

    def get_bounds(self, day: date) -> tuple[datetime, datetime]:
        midnight = datetime.combine(day, time.min)
        return midnight + self.start, midnight + self.end


@dataclass(frozen=True)
class Query:
    intent: Intent
    tokens: tuple[str, ...] = ()
    mentions: tuple[Mention, ...] = ()
    dates: tuple[date, ...] = ()
    has_invalid_date: bool = False
    window: TimeWindow | None = None
    # Indexes into `Snapshot.semesters`: None when no semester is named, empty when none matches.
    semester_indexes: tuple[int, ...] | None = None
    degree_class: DegreeClass | None = None
    # How many times "and after that?" has followed the question.
    skip_count: int = 0

    def has_any_word(self, *words: str) -> bool:
        return any(word in self.tokens for word in words)

    def get_mentions(self, kind: MentionKind) -> list[Mention]:
        return [mention for mention in self.mentions if mention.kind == kind]

    def get_candidates(self, kind: MentionKind) -> set[str]:
        return {name for mention in self.get_mentions(kind) for name in mention.candidates}
