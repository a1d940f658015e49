use jiff::civil::Date;
use jiff::{Span, ToSpan};

use super::scanner::{Position, Scanner};
use super::{DateContext, TimePreference};
use crate::assistant::language::term::{Lexeme, Marker, Term};
use crate::availability::local_time::LocalDate;

/// How far ahead "Tuesday the 25th" is searched.
const MAX_MONTHS_AHEAD: i8 = 3;
const CLOCK_MARKERS: [Marker; 3] = [Marker::Am, Marker::Pm, Marker::TimeSuffix];

#[derive(Clone, Copy)]
struct DayOfMonth {
    day: i8,
    month: Option<i8>,
    year: Option<i16>,
}

pub fn read_date(scanner: &mut Scanner, context: &DateContext) -> TimePreference {
    let today = context.now.date();
    let interval = scanner.positions().find_map(|position| take_interval(scanner, position));
    let has_named_weekday =
        scanner.positions().any(|position| scanner.find_value(position, Term::Weekday).is_some());
    let full_dates: Vec<_> = scanner
        .positions()
        .filter_map(|position| {
            take_numeric_date(scanner, position, context)
                .or_else(|| take_month_date(scanner, position))
        })
        .collect();
    let day_of_month = full_dates.last().copied().or_else(|| {
        scanner
            .positions()
            .rev()
            .find_map(|position| take_bare_day(scanner, position, has_named_weekday))
    });

    let month_offset = scanner.take_last_value(Term::MonthOffset);
    let week_start =
        scanner.take_last_value(Term::WeekOffset).map(|offset| get_monday(today) + offset.weeks());
    let has_this_marker =
        scanner.positions().any(|position| scanner.has_marker(position, Marker::This));
    let find_last_position = |constructor| {
        scanner.positions().rfind(|position| scanner.find_value(*position, constructor).is_some())
    };
    let is_weekday_last = find_last_position(Term::Weekday) > find_last_position(Term::DayOffset);
    let weekday = scanner.take_last_value(Term::Weekday);
    let relative_day = scanner.take_last_value(Term::DayOffset).map(|offset| today + offset.days());

    let mut preference = TimePreference::default();
    if let Some(day_of_month) = day_of_month {
        preference.date = resolve_day_of_month(day_of_month, today, month_offset, weekday);
    } else if let Some(interval) = interval {
        let date = relative_day.unwrap_or(today) + interval;
        preference.date =
            Some(weekday.map_or(date, |weekday| find_next_weekday(get_monday(date), weekday)));
    } else if let Some(weekday) = weekday.filter(|_| is_weekday_last || relative_day.is_none()) {
        let first_candidate =
            week_start.unwrap_or(if has_this_marker || relative_day == Some(today) {
                today
            } else {
                today + 1.day()
            });
        preference.date = Some(find_next_weekday(first_candidate, weekday));
        preference.is_weekday_only = week_start.is_none();
    } else if relative_day.is_some() {
        preference.date = relative_day;
    } else {
        preference.earliest_date =
            week_start.or(month_offset.map(|offset| today.first_of_month() + offset.months()));
    }
    preference
}

fn get_monday(date: Date) -> Date {
    date - date.weekday().to_monday_zero_offset().days()
}

fn find_next_weekday(first_candidate: Date, weekday: i8) -> Date {
    first_candidate
        + (weekday - first_candidate.weekday().to_monday_one_offset()).rem_euclid(7).days()
}

fn resolve_day_of_month(
    DayOfMonth { day, month, year }: DayOfMonth,
    today: Date,
    month_offset: Option<i8>,
    weekday: Option<i8>,
) -> Option<Date> {
    let find_day_in_month =
        |offset: i8| (today.first_of_month() + offset.months()).with().day(day).build().ok();
    match (month, year, month_offset) {
        (Some(month), Some(year), _) => {
            Date::new(year, month, day).ok().filter(|date| LocalDate::try_from(*date).is_ok())
        }
        (Some(month), None, _) => [today.year(), today.year() + 1]
            .into_iter()
            .filter_map(|year| Date::new(year, month, day).ok())
            .find(|date| *date >= today),
        (None, _, Some(offset)) => find_day_in_month(offset),
        (None, _, None) => (0..=MAX_MONTHS_AHEAD).filter_map(find_day_in_month).find(|date| {
            *date >= today
                && weekday.is_none_or(|weekday| weekday == date.weekday().to_monday_one_offset())
        }),
    }
}

/// "in two weeks", "3 days from today"
fn take_interval(scanner: &mut Scanner, position: Position) -> Option<Span> {
    let unit = scanner.find_marker(position, &[Marker::Days, Marker::Weeks, Marker::Months])?;
    let count = scanner.find_number(position - 1).filter(|count| *count <= 365)?;
    if !scanner.has_marker(position - 2, Marker::In)
        && !scanner.has_marker(position + 1, Marker::Later)
    {
        return None;
    }
    scanner.consume_positions(
        position - 1..=position + Position::from(scanner.has_marker(position + 1, Marker::Later)),
    );
    Some(match unit {
        Marker::Days => count.days(),
        Marker::Weeks => count.weeks(),
        _ => count.months(),
    })
}

/// "22/04", "22.12.2030", "2030-12-22"
fn take_numeric_date(
    scanner: &mut Scanner,
    position: Position,
    context: &DateContext,
) -> Option<DayOfMonth> {
    let text = scanner.find_numeric_text(position)?;
    let parts: Vec<i16> =
        text.split(['/', '.', '-']).map(str::parse).collect::<Result<_, _>>().ok()?;
    let order_parts = |first: i16, second: i16| {
        if second > 12 || (context.is_month_first && first <= 12) {
            (second, first)
        } else {
            (first, second)
        }
    };
    let ((day, month), year) = match parts[..] {
        [year, month, day] if year > 31 => ((day, month), Some(year)),
        [first, second, year] => {
            (order_parts(first, second), Some(if year < 100 { 2000 + year } else { year }))
        }
        [first, second] if text.contains('/') => (order_parts(first, second), None),
        [day, month] if text.contains('.') && !is_dotted_time(scanner, position, day, month) => {
            ((day, month), None)
        }
        _ => return None,
    };
    if !(1..=31).contains(&day) || !(1..=12).contains(&month) {
        return None;
    }
    scanner.consume_positions(position..=position);
    Some(DayOfMonth { day: day as i8, month: Some(month as i8), year })
}

/// Without another cue "12.10" is a time, but "12.03" is a date: nobody asks for 12:03.
fn is_dotted_time(scanner: &Scanner, position: Position, hour: i16, minute: i16) -> bool {
    let has_time_context = scanner.has_marker(position - 1, Marker::TimePrefix)
        || scanner.find_marker(position + 1, &CLOCK_MARKERS).is_some();
    has_time_context
        || (hour < 24 && minute % 5 == 0 && !scanner.has_marker(position - 1, Marker::DayPrefix))
}

/// "the 2nd of May", "2. Mai 2030", "May twenty one"
fn take_month_date(scanner: &mut Scanner, position: Position) -> Option<DayOfMonth> {
    let month = scanner.find_value(position, Term::Month)?;
    let is_period =
        |position| scanner.get(position).is_some_and(|lexeme| lexeme.tokens[0].text == ".");
    let find_day_position = |adjacent_position: Position, step: Position| {
        let after_linkers = scanner.skip_linkers(adjacent_position, step);
        let has_suffix = scanner.has_ordinal_suffix(after_linkers) || is_period(after_linkers);
        [
            adjacent_position,
            adjacent_position + step,
            after_linkers + step * Position::from(has_suffix),
        ]
        .into_iter()
        .filter(|candidate| (candidate - after_linkers) * step <= Position::from(has_suffix))
        .find_map(|candidate| Some((candidate, find_day_number(scanner, candidate)?)))
    };
    let day_before = find_day_position(position - 1, -1);
    let day_after = find_day_position(position + 1, 1).filter(|(day_position, _)| {
        scanner.find_marker(day_position + 1, &CLOCK_MARKERS).is_none()
    });
    let precedes_time = day_before
        .is_some_and(|(day_position, _)| scanner.has_marker(day_position - 1, Marker::TimePrefix));
    let (day_position, day) =
        if precedes_time { day_after.or(day_before) } else { day_before.or(day_after) }?;

    let mut last_position =
        position.max(day_position + Position::from(scanner.has_ordinal_suffix(day_position + 1)));
    let year_position =
        scanner.skip_linkers(last_position + 1 + Position::from(is_period(last_position + 1)), 1);
    let year = scanner.find_number(year_position).filter(|year| (2000..2100).contains(year));
    if year.is_some() {
        last_position = year_position;
    }
    scanner.consume_positions(position.min(day_position)..=last_position);
    Some(DayOfMonth { day, month: Some(month), year })
}

/// "on the 12th", "el martes once", "21 de este mes"
fn take_bare_day(
    scanner: &mut Scanner,
    position: Position,
    has_named_weekday: bool,
) -> Option<DayOfMonth> {
    let day = find_day_number(scanner, position)?;
    let is_digits = scanner.find_numeric_text(position).is_some();
    let has_suffix = (is_digits && scanner.has_ordinal_suffix(position + 1))
        || scanner.has_marker(position + 1, Marker::DaySuffix);
    let next_position = position + 1 + Position::from(has_suffix);
    let has_prefix = scanner.has_marker(position - 1, Marker::DayPrefix);
    let is_ordinal_word = scanner.find_value(position, Term::Ordinal).is_some();

    let is_time = scanner.has_marker(position - 1, Marker::TimePrefix)
        || (!is_digits && scanner.has_marker(next_position, Marker::MinutesPast))
        || (!has_suffix && scanner.find_marker(next_position, &CLOCK_MARKERS).is_some());
    // "The second one" and "the 2nd one" choose from a list.
    let is_choice = day <= 3
        && !has_named_weekday
        && (is_ordinal_word || scanner.find_value(next_position, Term::Number) == Some(1));
    let is_quantity = !has_suffix && scanner.get(next_position).is_some_and(is_counted_noun);
    let has_month =
        scanner.find_value(scanner.skip_linkers(next_position, 1), Term::MonthOffset).is_some();
    let is_day = has_suffix || (has_prefix && (is_digits || is_ordinal_word || day > 1));
    let is_date = has_month || (is_day && !is_choice && !is_quantity);
    if !is_date
        || is_time
        || scanner.is_rejected(position)
        || scanner.find_value(position, Term::Weekday).is_some()
    {
        return None;
    }
    scanner.consume_positions(position..=next_position - 1);
    Some(DayOfMonth { day, month: None, year: None })
}

fn is_counted_noun(lexeme: &Lexeme) -> bool {
    lexeme.concepts().next().is_some()
        || lexeme.has_marker(Marker::Minutes)
        || lexeme.has_marker(Marker::Hours)
}

fn find_day_number(scanner: &Scanner, position: Position) -> Option<i8> {
    let number = scanner.find_number(position).and_then(|number| i8::try_from(number).ok());
    number
        .or_else(|| scanner.find_value(position, Term::Ordinal))
        .filter(|day| (1..=31).contains(day))
}
