use jiff::SignedDuration;
use jiff::civil::{Time, time};

use super::scanner::{DAY_PARTS, Position, Scanner};
use super::{DateContext, TimePreference};
use crate::assistant::language::lexicon::Lexicon;
use crate::assistant::language::term::{Marker, Term};

const END_OF_DAY: Time = time(23, 59, 0, 0);
/// Without "am" or "pm", hours up to this one are in the afternoon, when businesses are open.
const LAST_IMPLIED_PM_HOUR: i16 = 7;
const MERIDIEMS: [Marker; 2] = [Marker::Am, Marker::Pm];
const UNITS: [Marker; 5] =
    [Marker::Minutes, Marker::Hours, Marker::Days, Marker::Weeks, Marker::Months];

/// How sure it is that a number is a time.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Evidence {
    Context,
    Preposition,
    Notation,
}

#[derive(Default)]
struct ClockReading {
    first_position: Position,
    next_position: Position,
    hour: i16,
    /// Negative for "quarter to".
    minute_offset: i16,
    meridiem: Option<Marker>,
    has_leading_zero: bool,
    /// Minutes, "o'clock", "pm" or the like mark the number as a time.
    has_notation: bool,
}

pub fn read_time(
    scanner: &mut Scanner,
    lexicon: &Lexicon,
    context: &DateContext,
    preference: &mut TimePreference,
) {
    let day_part =
        scanner.positions().rev().find_map(|position| scanner.find_marker(position, &DAY_PARTS));
    let expects_time = context.expects_time || preference.date.is_some();

    let mut readings = Vec::new();
    let mut position = 0;
    while scanner.positions().contains(&position) {
        let reading = parse_reading(scanner, position, lexicon);
        position += 1;
        if let Some(reading) = reading
            && let Some(evidence) = classify_evidence(scanner, &reading, expects_time)
        {
            position = reading.next_position;
            readings.extend(
                (!scanner.is_rejected(reading.first_position)).then_some((evidence, reading)),
            );
        }
    }
    let Some((_, reading)) = readings.into_iter().max_by_key(|(evidence, _)| *evidence) else {
        match day_part {
            Some(Marker::Noon) => preference.time = Some(time(12, 0, 0, 0)),
            Some(Marker::Morning) => preference.window = Some((Time::MIN, time(11, 59, 0, 0))),
            Some(Marker::Afternoon) => {
                preference.window = Some((time(12, 0, 0, 0), time(17, 59, 0, 0)))
            }
            Some(_) => preference.window = Some((time(17, 0, 0, 0), END_OF_DAY)),
            None => {}
        }
        return;
    };

    let (clock_time, alternative_time) = resolve_reading(&reading, day_part);
    match find_bound(scanner, &reading, lexicon) {
        Some((position, bound)) => {
            scanner.consume_positions(position..=position);
            preference.window = Some(if bound == Marker::After {
                (clock_time, END_OF_DAY)
            } else {
                (Time::MIN, clock_time - SignedDuration::from_mins(1))
            });
        }
        None => {
            preference.time = Some(clock_time);
            preference.alternative_time = alternative_time;
        }
    }
    scanner.consume_positions(reading.first_position..=reading.next_position - 1);
}

/// `[10 past] [half] HOUR [o'clock] [pm] [and a half | 30] [pm]`
fn parse_reading(
    scanner: &Scanner,
    first_position: Position,
    lexicon: &Lexicon,
) -> Option<ClockReading> {
    let mut reading =
        ClockReading { first_position, next_position: first_position, ..ClockReading::default() };
    parse_leading_minutes(scanner, &mut reading);
    if let Some(offset) = scanner.find_value(reading.next_position, Term::BeforeHour) {
        reading.add_minutes(offset.into(), 1);
    }
    let has_minutes = parse_hour(scanner, &mut reading, lexicon)? || reading.has_notation;
    reading.has_notation = has_minutes;
    parse_suffixes(scanner, &mut reading);
    if !has_minutes {
        parse_trailing_minutes(scanner, &mut reading);
        parse_suffixes(scanner, &mut reading);
    }
    Some(reading)
}

impl ClockReading {
    fn add_minutes(&mut self, minutes: i16, lexeme_count: Position) {
        self.minute_offset += minutes;
        self.next_position += lexeme_count;
        self.has_notation = true;
    }
}

/// "Ten past", "20 minutes to". "3 to 5" is a range, so other counts need the word "minutes".
fn parse_leading_minutes(scanner: &Scanner, reading: &mut ClockReading) {
    let Some(minutes) = scanner.find_number(reading.next_position).filter(|minutes| *minutes < 60)
    else {
        return;
    };
    let has_unit = scanner.has_marker(reading.next_position + 1, Marker::Minutes);
    let lexeme_count = 2 + Position::from(has_unit);
    match scanner.find_marker(
        reading.next_position + lexeme_count - 1,
        &[Marker::MinutesPast, Marker::MinutesTo],
    ) {
        Some(Marker::MinutesPast) => reading.add_minutes(minutes, lexeme_count),
        Some(_) if has_unit || minutes % 5 == 0 => reading.add_minutes(-minutes, lexeme_count),
        _ => {}
    }
}

/// Returns whether the same token also holds the minutes: "14:30", "14.30", "340pm".
fn parse_hour(scanner: &Scanner, reading: &mut ClockReading, lexicon: &Lexicon) -> Option<bool> {
    let position = reading.next_position;
    let (hour, minute) = match scanner.find_numeric_text(position) {
        Some(text) => {
            let text = text.split('-').next()?;
            reading.has_leading_zero = text.starts_with('0');
            let has_time_marker = scanner.find_marker(position + 1, &MERIDIEMS).is_some()
                || scanner.has_marker(position - 1, Marker::TimePrefix);
            match text.split([':', '.']).collect::<Vec<_>>()[..] {
                [hour, minute, ..] if minute.len() == 2 => {
                    (hour.parse().ok()?, Some(minute.parse().ok()?))
                }
                [digits] if has_time_marker && (3..=4).contains(&digits.len()) => {
                    digits.parse::<i16>().ok().map(|value| (value / 100, Some(value % 100)))?
                }
                _ => (text.parse().ok()?, None),
            }
        }
        None => {
            let has_time_context = scanner
                .find_marker(position - 1, &[Marker::TimePrefix, Marker::WeakTimePrefix])
                .is_some()
                || scanner.find_value(position + 1, Term::AfterHour).is_some()
                || scanner.find_marker(position + 1, &DAY_PARTS).is_some();
            let allows_ordinal =
                reading.has_notation || (lexicon.grammar.has_ordinal_hours && has_time_context);
            let ordinal = scanner.find_value(position, Term::Ordinal).filter(|_| allows_ordinal);
            (scanner.find_value(position, Term::Number).or(ordinal)?.into(), None)
        }
    };
    reading.hour = hour;
    reading.minute_offset += minute.unwrap_or(0);
    reading.next_position += 1;
    (hour < 24 && minute.unwrap_or(0) < 60).then_some(minute.is_some())
}

fn parse_suffixes(scanner: &Scanner, reading: &mut ClockReading) {
    while let Some(marker) =
        scanner.find_marker(reading.next_position, &[Marker::Am, Marker::Pm, Marker::TimeSuffix])
    {
        reading.meridiem =
            Some(marker).filter(|marker| MERIDIEMS.contains(marker)).or(reading.meridiem);
        reading.add_minutes(0, 1);
    }
}

/// "y media", "menos diez", "seven thirty", "18 Uhr 12"
fn parse_trailing_minutes(scanner: &Scanner, reading: &mut ClockReading) {
    let position = reading.next_position;
    if let Some(offset) = scanner.find_value(position, Term::AfterHour) {
        return reading.add_minutes(offset.into(), 1);
    }
    let operator = scanner.find_marker(position, &[Marker::Plus, Marker::Minus]);
    let number_position = position + Position::from(operator.is_some());
    let Some(minutes) = scanner.find_number(number_position).filter(|minutes| *minutes < 60) else {
        return;
    };
    let has_unit = scanner.has_marker(number_position + 1, Marker::Minutes);
    let has_two_digits =
        scanner.find_numeric_text(number_position).is_some_and(|text| text.len() == 2);
    if minutes >= 5 || has_unit || has_two_digits {
        let end_position = number_position + 1 + Position::from(has_unit);
        let is_subtracted = operator == Some(Marker::Minus)
            || scanner.has_marker(end_position, Marker::TrailingMinus);
        reading
            .add_minutes(if is_subtracted { -minutes } else { minutes }, end_position - position);
    }
}

fn classify_evidence(
    scanner: &Scanner,
    reading: &ClockReading,
    expects_time: bool,
) -> Option<Evidence> {
    let (previous_position, next_position) = (reading.first_position - 1, reading.next_position);
    // "In 2 hours" is an interval, even where the word for "hours" also means "o'clock".
    if scanner.has_marker(next_position - 1, Marker::Hours)
        && scanner.has_marker(previous_position, Marker::In)
    {
        return None;
    }
    if reading.has_notation {
        return Some(Evidence::Notation);
    }
    let next_lexeme = scanner.get(next_position);
    let has_day_part =
        [scanner.skip_linkers(previous_position, -1), scanner.skip_linkers(next_position, 1)]
            .into_iter()
            .any(|position| scanner.find_marker(position, &DAY_PARTS).is_some());
    let is_followed_by_noun = next_lexeme.is_some_and(|lexeme| {
        lexeme.is_content() || lexeme.intents().any(|intent| intent.is_buying_intent())
    });
    // In most languages the word for 1 is also an article or a pronoun.
    let is_article = scanner.find_value(reading.first_position, Term::Number) == Some(1);
    let has_prefix = scanner.has_marker(previous_position, Marker::TimePrefix);
    let has_bound = [previous_position, next_position]
        .into_iter()
        .any(|position| scanner.find_marker(position, &[Marker::After, Marker::Before]).is_some());

    if scanner.find_marker(next_position, &UNITS).is_some() || (is_article && is_followed_by_noun) {
        None
    } else if has_prefix || has_day_part || has_bound {
        Some(Evidence::Preposition)
    } else if is_article || next_lexeme.is_some_and(|lexeme| lexeme.is_content()) {
        None
    } else {
        let is_bare_number =
            scanner.get(reading.first_position).is_some_and(|lexeme| lexeme.terms.len() <= 1);
        (is_bare_number
            && (expects_time || scanner.has_marker(previous_position, Marker::WeakTimePrefix)))
        .then_some(Evidence::Context)
    }
}

fn find_bound(
    scanner: &Scanner,
    reading: &ClockReading,
    lexicon: &Lexicon,
) -> Option<(Position, Marker)> {
    let previous_position = reading.first_position - 1;
    let position = if lexicon.grammar.has_postpositions {
        reading.next_position
    } else {
        previous_position
            - Position::from(scanner.has_marker(previous_position, Marker::TimePrefix))
    };
    Some((position, scanner.find_marker(position, &[Marker::After, Marker::Before])?))
}

fn resolve_reading(reading: &ClockReading, day_part: Option<Marker>) -> (Time, Option<Time>) {
    let build_time = |hour: i16| {
        Time::MIN
            .wrapping_add(SignedDuration::from_mins((hour * 60 + reading.minute_offset).into()))
    };
    let hour = reading.hour;
    match (reading.meridiem.or(day_part), hour) {
        (Some(Marker::Am), 12) => (build_time(0), None),
        (Some(Marker::Pm | Marker::Evening), 1..=11)
        | (Some(Marker::Noon | Marker::Afternoon), 1..=9) => (build_time(hour + 12), None),
        (None, 1..=LAST_IMPLIED_PM_HOUR) if !reading.has_leading_zero => {
            (build_time(hour + 12), Some(build_time(hour)))
        }
        (None, 1..=11) if !reading.has_leading_zero => {
            (build_time(hour), Some(build_time(hour + 12)))
        }
        _ => (build_time(hour), None),
    }
}
