"""Tells a room, a lecturer, a note and a break from their wording."""

import re
from enum import Enum, auto

from rapidfuzz import fuzz

from lusoma.scan.builtin.layout.weekdays import parse_day_label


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


BREAK_SPELLINGS = ("break", "lunch", "recess", "lunchbreak", "teabreak", "shortbreak")
MIN_BREAK_SIMILARITY = 80

_ROOM_WORD = r"(?i:room|rm|hall|venue|block|bldg|theat(?:re|er)|auditorium|location)"
_ONLINE = r"(?i:online|virtual|zoom|google.meet)\s?\d*"

_BREAK_PATTERN = re.compile(
    r"""(\w+\W+){0,3} (break|lunch|recess) (\W+\w+){0,3}
    | (\w+\W+)? (interval|prayers?)
    | (free|off|holiday|nil|no|none|x+|n/?a|tb[ad]|empty|vacant|tea|assembly|weekend|day\ off)
      (\ ?(slot|period|day|hour|time))?
    | .* \b (no|don.?t\ have) \ (class|lecture) .*
    | end\ of\ .*""",
    re.IGNORECASE | re.VERBOSE,
)
_LECTURER_PATTERN = re.compile(
    r"""\b(?: (?:Dr|Mr|Mrs|Ms|Miss|Prof|Engr|Er|Sir|Madam|Mdm|Rev|Assoc|Asst|Smt) \b [.,\ ]
    | (?:DR|MRS?|MS|PROF) (?: \. | \ (?=[A-Z]\w{3}) )
    | (?i:lecturer|instructor|teacher|tutor|faculty|staff) \ ?: )""",
    re.VERBOSE,
)
_ROOM_PATTERN = re.compile(
    rf""".* \b {_ROOM_WORD} \b .*
    | .+ \ (?i:building) \b .*
    | .* \b (?i:lab) \W? (?: [A-F]?\d | [A-H]\b ) .*
    | {_ONLINE}
    | (?:[A-Z]{{1,4}}[-_\ ]){{0,2}} [A-Z]{{0,4}} (?!0[a-z]{{3}})  # Not a misread "Object"
      \d [-\w/.]{{0,6}} (?:\ [A-Z])?  # PR B3-25, 503
    | [a-z]-\d+ | \w+_\w*\d
    | [A-Z]{{1,2}} L[TRH]  # Main Lecture Theatre, Room or Hall
    | L?LT \ ? \w{{1,2}}  # A lecture theatre, even with a misread number""",
    re.VERBOSE,
)
# Matches the punctuation between a name and the room that follows it on the same line.
_ROOM_BOUNDARY_PATTERN = re.compile(
    rf"""(?<=\w\w) (?:
    [\ ,/@–—-]+ (?= (?i:room|rm|venue) \b [\ .:\#-]* (?i:no\W*)? \w*\d
                  | {_ONLINE}$
                  | (?:[A-Z]\d?[-\ ]?)? \d{{3}} [A-Z]? $
                  | (?:L?LT|LH|LR|CR) [-\ ]? \d )
    | \ ? [-–—,/@]+ \ ? (?= (?i:lab) \W? \d )
    | \ [-–—@] \ (?= [A-Z]{{1,4}} \d ) )""",
    re.VERBOSE,
)
_NOTE_PATTERN = re.compile(
    r"""(?i: (?:\d+\ )? (?:lecture|lec|theory|practical|prac|tutorial|tut|class) s? \ ?\d* )
    | (?i: section | on.campus | tb[ad] | \d\ ?cu )
    | (?i: (?:group|grp|batch|section|sec|weeks?|wks?|year) \b [\ :.-]* \w{1,2} \b .* )
    | [A-Z]\d (?: [+/,&] \ ? [A-Z]\d )+  # Several batches
    | \d{1,2} [:.] \d\d \ ? (?i:[ap]m)?""",
    re.VERBOSE,
)
# Applied in order, each as a pattern and its replacement.
_CLEANING_RULES = (
    # A capital I that was read as a bar or a small L: in a numeral, or among capitals.
    (r"(?<=[ -])[|Il]{3}(?=$|[ )])|(?<=[A-Z]{2}[ -])[Iilt]{3}$", "III"),
    (r"(?<=[ -])[|Il]{2}(?=$|[ )])|(?<=[A-Z]{2}[ -])[Iilt]{2}$", "II"),
    (r"(?<=[ -])[|l](?=$|[ )])|(?<=-) ?[!\]](?=$| )", "I"),
    (r"(?<=[A-Z])l(?=[A-Z]*\b)|\bl(?=o?[A-Z]+\b)|\b1(?=[Oo]T\b)", "I"),
    (r"\b0(?=[a-z]{3})", "O"),
    (r"(?<=[A-Z]{2})O(?=\d\b)", "0"),
    (r"\b((?i:lab|room|hall)|LLT)(?=\d)", r"\1 "),
    # Stray marks at the ends, and the label of a field.
    (r"^(?:[^\w(]|_)+|(?:[^\w.)+#]|_)+$", ""),
    (r"(?i)^(lecturer|instructor|teacher|tutor|faculty|staff|venue|location|room) ?: ?", ""),
    (r"(?i)^((course|unit|course unit|subject) ?: ?|(course )?code$)", ""),
)
_CLEANING_PATTERNS = [
    (re.compile(pattern), replacement) for pattern, replacement in _CLEANING_RULES
]


def clean_text(text: str) -> str:
    for pattern, replacement in _CLEANING_PATTERNS:
        text = pattern.sub(replacement, text)
    return text


def is_break(text: str) -> bool:
    """Return whether `text` marks a break or a free period."""
    letters = re.sub(r"[^a-z]", "", text.lower())
    return bool(_BREAK_PATTERN.fullmatch(clean_text(text))) or any(
        fuzz.ratio(letters, spelling) >= MIN_BREAK_SIMILARITY for spelling in BREAK_SPELLINGS
    )


def classify_text(text: str) -> Role:
    if _LECTURER_PATTERN.match(text):
        return Role.LECTURER
    cleaned = clean_text(text)
    if _NOTE_PATTERN.fullmatch(cleaned) or (len(cleaned) > 2 and parse_day_label(cleaned)):
        return Role.NOTE
    is_room = _ROOM_PATTERN.fullmatch(cleaned) or _ROOM_PATTERN.fullmatch(text)
    return Role.ROOM if is_room else Role.TEXT


def split_fields(text: str) -> list[str]:
    """Split one line at its bars, and before its room, its student group and its lecturer."""
    fields = []
    parts = _ROOM_BOUNDARY_PATTERN.split(text.strip(), maxsplit=1)
    # "Gates Hall 114" and "SST2-703" are one room each.
    is_one_room = introduces_room(parts[0]) or re.fullmatch(r" ?\w+\d-\w+", text)
    for part in [text] if is_one_room else parts:
        # A bar before "Lab" or a bracket is a misread numeral, as in "Physics I (Lab)".
        for field in re.split(r" \| (?=\w)(?!(?i:lab))| (?=(?i:batch|group|gr?p) \w\d?\b)", part):
            lecturer = _LECTURER_PATTERN.search(field)
            position = lecturer.start() if lecturer else 0
            fields += [field[:position], field[position:]]
    return list(filter(clean_text, fields))


def find_group_number(text: str) -> str | None:
    match = re.search(r"\b(?:(?i:group|grp|batch)|GR?)[ .-]*(\d)\b", text)
    return match[1] if match else None


def introduces_room(text: str) -> bool:
    """Return whether a code that follows `text` is part of a room's name."""
    return bool(re.search(rf"\b{_ROOM_WORD}\W*(?i:no\W*)?$|\([A-Z]+ $|@ ?$", text))
