"""Splits the lines of a cell into phrases, and classifies each by its wording."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto

from rapidfuzz import fuzz

from lusoma.scan.builtin.content.codes import Code, find_codes
from lusoma.scan.builtin.layout.clock_times import extract_time_range
from lusoma.scan.builtin.layout.weekdays import parse_day_label
from lusoma.scan.builtin.text import TextLine, compute_confidence


class Role(Enum):
    CODE = auto()
    ROOM = auto()
    LECTURER = auto()
    # A student group that introduces its own class, as "A1-" does in "A1-Physics A2-Biology".
    BATCH = auto()
    # A kind of session, a student group or other text that belongs in no field.
    NOTE = auto()
    BRACKETED = auto()
    TEXT = auto()


@dataclass(frozen=True)
class Phrase:
    text: str
    role: Role
    line: TextLine
    code: Code | None = None

    @property
    def confidence(self) -> float:
        """Tesseract's confidence in those words of the line that make up this phrase."""
        words = (word for word in self.line.words if fuzz.partial_ratio(word.text, self.text) > 70)
        return compute_confidence(tuple(words) or self.line.words)


BREAK_WORDS = ("break", "lunch", "recess", "interval", "lunchbreak", "teabreak", "shortbreak")
MIN_BREAK_SIMILARITY = 80

_NO_CLASS_PATTERN = re.compile(
    r"(free|off|holiday|nil|none|n/?a|tb[ad]|empty|vacant|tea|weekend|day off)"
    r"( ?(slot|period|day|hour|time))?|.*\b(no|n.t have|don.?t have) (class|lecture).*|end of .*",
    re.IGNORECASE,
)
_TITLE = r"(?:Dr|Mr|Mrs|Ms|Miss|Prof|Engr|Er|Sir|Madam|Mdm|Rev|Assoc|Asst|Smt)"
_ROOM_WORD = r"(?i:room|rm|hall|venue|block|bldg|building|theat(?:re|er)|auditorium|location)"
_ONLINE = r"(?i:online|virtual|zoom)\s?\d*"
_LECTURER_PATTERN = re.compile(
    rf"\b(?:{_TITLE}\b[., ]|(?:DR|MRS?|MS|PROF)(?:\.| (?=[A-Z]\w{{3}}))"
    r"|(?i:lecturer|instructor|teacher|faculty|staff) ?:)"
)
_TRAILING_ROOM_PATTERN = re.compile(
    rf"(?<=\w)(?:[ ,/@–—-]+(?={_ROOM_WORD}\b[ .:#-]*(?i:no\W*)?\w*\d|{_ONLINE}$"
    rf"|(?:[A-Z]\d?[- ]?)?\d{{3}}[A-Z]?$|(?:L?LT|LH|LR|CR)[- ]?\d)"
    r"| ?[-–—,/@]+ ?(?=(?i:lab)\W?\d)| [-–—@] (?=[A-Z]{1,4}\d))"
)
_ROOM_PATTERN = re.compile(
    rf".*\b(?:{_ROOM_WORD}\b|(?i:lab)\W?(?:[A-F]?\d|[A-H]\b)).*|{_ONLINE}"
    rf"|(?:[A-Z]{{1,4}}[-_ ]){{0,2}}[A-Z]{{0,4}}\d[-\w/.]{{0,6}}(?: [A-Z])?"
    rf"|[a-z]-\d+|L?LT ?\w{{1,2}}|\w+_\w*\d"
)
_NOTE_PATTERN = re.compile(
    r"(?i:(?:\d+ )?(?:lecture|lec|theory|practicals?|tutorial|tut|class|on.campus)s?(?: ?\d+)?"
    r"|(?:group|grp|batch|section|sec|weeks?|wks?|year)\b[ :.-]*(?:\w{1,2}\b.*))"
    r"|[A-Z]\d(?:[+/,&] ?[A-Z]\d)+|\d{1,2}[:.]\d\d ?(?i:[ap]m)?"
)
_BATCH_PATTERN = re.compile(r"(?:^|(?<=[ /,]))([A-HS](?:\d|[Il](?=-\w{2})) ?[-:] ?)(?=[A-Za-z]{2})")
_STRAY_MARK_PATTERN = re.compile(r"\W*(?:[a-z]{1,2}|[A-Z])\W*")
_BRACKET_PATTERN = re.compile(r"[(\[{]([^()\[\]{}]*)(?:[)\]}]|$)")
_FIELD_LABEL_PATTERN = re.compile(
    r"(?i)^(?:lecturer|instructor|teacher|faculty|staff|venue|location|room|course|subject) ?: ?"
)


def is_break(text: str) -> bool:
    """Return whether `text` marks a break or a free period."""
    words = re.findall(r"[a-z]+", text.lower())
    spellings = ["".join(words), *(words if len(words) <= 4 else [])]
    return bool(_NO_CLASS_PATTERN.fullmatch(clean_text(text))) or any(
        fuzz.ratio(spelling, word) >= MIN_BREAK_SIMILARITY and spelling != "internal"
        for spelling in spellings
        for word in BREAK_WORDS
    )


def clean_text(text: str) -> str:
    """Strip stray marks from the ends of `text` and restore a misread capital I."""
    text = re.sub(r"(?<=[ -])[|Il]{1,3}(?=$|[ )])", lambda match: "I" * len(match[0]), text)
    text = re.sub(
        r"\b(?:[A-Z]+l[A-Z]*|lo?[A-Z]+)\b", lambda match: match[0].replace("l", "I"), text
    )
    text = re.sub(r"(?<=-) ?[!\]]$", "I", text)
    text = re.sub(r"^[^\w(]+|[^\w.)+#]+$", "", text.strip("_ "))
    return _FIELD_LABEL_PATTERN.sub("", text)


def split_phrases(lines: Sequence[TextLine]) -> list[Phrase]:
    phrases = []
    for text, line in _join_continued_lines(lines):
        text = extract_time_range(text)[1]
        position = 0
        for code in find_codes(text):
            before = text[position : code.start]
            if not _continues_room(before):
                phrases += _split_brackets(before.rstrip("(["), line)
                phrases.append(Phrase(code.text, Role.CODE, line, code))
                position = code.end
        phrases += _split_brackets(text[position:], line)
    return [phrase for phrase in phrases if any(map(str.isalnum, phrase.text))]


def _continues_room(before: str) -> bool:
    """Return whether a code that follows `before` is the end of a room's name."""
    return bool(re.search(rf"\b{_ROOM_WORD}\W*(?i:no\W*)?$|\([A-Z]+ $|@ ?$", before))


def _join_continued_lines(lines: Sequence[TextLine]) -> list[tuple[str, TextLine]]:
    """Join a line to the previous one where a code, a bracket or a batch was wrapped."""
    joined: list[tuple[str, TextLine]] = []
    for line in lines:
        if _STRAY_MARK_PATTERN.fullmatch(line.text) and not line.is_reliable:
            continue
        previous, first_line = joined[-1] if joined else ("", line)
        is_below = first_line.box.x.is_aligned_with(line.box.x)
        is_wrapped_code = re.fullmatch(r"[A-Z]{2,5}-?", previous) and re.match(
            r"\d{3,4}[A-Z]?\b(?![:.]\d)", line.text
        )
        if previous.count("(") > previous.count(")") and ")" in line.text:
            space = "" if line.text.isupper() and len(line.text) <= 3 else " "
            joined[-1] = (previous + space + line.text, first_line)
        elif re.search(r"\b[A-H]\d-$", previous):
            joined[-1] = (previous + line.text, first_line)
        elif is_wrapped_code and is_below and _is_leading_line(first_line, lines):
            joined[-1] = (f"{previous} {line.text}", first_line)
        else:
            readings = (line.text, *line.alternatives)
            joined.append((next(filter(_starts_with_code, readings), line.text), line))
    return joined


def _starts_with_code(text: str) -> bool:
    return any(code.start <= 1 and len(code.prefix) > 2 for code in find_codes(text))


def _is_leading_line(line: TextLine, lines: Sequence[TextLine]) -> bool:
    """Return whether only smaller print precedes `line`."""
    earlier = lines[: lines.index(line)]
    return all(other.box.y.length < 0.8 * line.box.y.length for other in earlier)


def _split_brackets(text: str, line: TextLine) -> list[Phrase]:
    phrases: list[Phrase] = []
    for index, part in enumerate(_BRACKET_PATTERN.split(text)):
        if index % 2 == 0:
            # After a bracket, a slash starts another class.
            for piece in part.split("/") if index else [part]:
                phrases += _split_fields(piece, line)
        elif part.strip().lower() == "lab" and phrases:
            phrases[-1] = replace(phrases[-1], text=f"{phrases[-1].text} ({part})")
        else:
            role = _classify_text(part)
            phrases.append(
                Phrase(clean_text(part), Role.BRACKETED if role is Role.TEXT else role, line)
            )
    return phrases


def _split_fields(text: str, line: TextLine) -> list[Phrase]:
    phrases = []
    for index, part in enumerate(_BATCH_PATTERN.split(text)):
        if index % 2:
            phrases.append(Phrase(part, Role.BATCH, line))
            continue
        for field in _TRAILING_ROOM_PATTERN.split(part.strip(), maxsplit=1):
            lecturer = _LECTURER_PATTERN.search(field)
            position = lecturer.start() if lecturer else 0
            phrases += [
                Phrase(clean_text(piece), _classify_text(piece), line)
                for piece in (field[:position], field[position:])
                if clean_text(piece)
            ]
    return phrases


def _classify_text(text: str) -> Role:
    if _LECTURER_PATTERN.match(text):
        return Role.LECTURER
    cleaned = clean_text(text)
    if _NOTE_PATTERN.fullmatch(cleaned) or (len(cleaned) > 2 and parse_day_label(cleaned)):
        return Role.NOTE
    is_room = _ROOM_PATTERN.fullmatch(cleaned) or _ROOM_PATTERN.fullmatch(text)
    return Role.ROOM if is_room else Role.TEXT
