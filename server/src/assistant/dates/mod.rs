//! Finds the date and the time in a message. The rules here are the same for every language;
//! `locales/<language>/dates.toml` supplies the words.

mod calendar_date;
mod clock_time;
mod scanner;

use jiff::ToSpan;
use jiff::civil::{Date, DateTime, Time};
use serde::{Deserialize, Serialize};

use self::scanner::Scanner;
use super::language::lexicon::Lexicon;
use super::language::term::{FunctionWord, Lexeme, Term};

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct TimePreference {
    pub date: Option<Date>,
    /// `date` was given only as a weekday, so it can also mean that day of an offered week.
    pub is_weekday_only: bool,
    /// The start of a period such as "next week".
    pub earliest_date: Option<Date>,
    pub time: Option<Time>,
    /// The other reading of a time given without "am", "pm" or a part of the day.
    pub alternative_time: Option<Time>,
    /// The first and last start for "in the morning" or "after 5".
    pub window: Option<(Time, Time)>,
}

impl TimePreference {
    pub fn is_empty(&self) -> bool {
        *self == Self::default()
    }

    /// The day from which free slots are searched.
    pub fn find_first_date(&self, today: Date) -> Date {
        self.date.or(self.earliest_date).unwrap_or(today).max(today)
    }

    pub fn allows_start(&self, start: DateTime) -> bool {
        let is_same_day = |date: Date| {
            date == start.date()
                || (self.is_weekday_only
                    && date.weekday() == start.weekday()
                    && date < start.date())
        };
        self.date.is_none_or(is_same_day)
            && self.earliest_date.is_none_or(|date| date <= start.date())
            && self.time.is_none_or(|time| {
                time == start.time() || self.alternative_time == Some(start.time())
            })
            && self.window.is_none_or(|(first, last)| (first..=last).contains(&start.time()))
    }

    /// "No, make it 4" keeps the day, and "on the 6th instead" keeps the time.
    pub fn merge(self, mut update: Self) -> Self {
        // After "next week", "Tuesday" is the one of that week.
        while update.is_weekday_only && update.date < self.earliest_date {
            update.date = update.date.map(|date| date + 1.week());
        }
        let repeats_weekday = update.is_weekday_only
            && update.date.map(Date::weekday) == self.date.map(Date::weekday)
            && self.date > update.date;
        let day = if update.date.or(update.earliest_date).is_some() && !repeats_weekday {
            update
        } else {
            self
        };
        let clock = if update.time.is_some() || update.window.is_some() { update } else { self };
        Self {
            time: clock.time,
            alternative_time: clock.alternative_time,
            window: clock.window,
            ..day
        }
    }
}

pub struct DateContext {
    pub now: DateTime,
    /// "3/7" means 7 March.
    pub is_month_first: bool,
    /// The dialogue is about a time, so a bare number can be one: "make it 4".
    pub expects_time: bool,
}

/// The lexemes that express the result become fillers, so that nothing else interprets them.
pub fn extract_time_preference(
    lexemes: &mut [Lexeme],
    lexicon: &Lexicon,
    context: &DateContext,
) -> TimePreference {
    let mut scanner = Scanner::new(lexemes);
    let mut preference = calendar_date::read_date(&mut scanner, context);
    clock_time::read_time(&mut scanner, lexicon, context, &mut preference);
    let consumed_flags = scanner.into_consumed_flags();
    for (lexeme, _) in
        lexemes.iter_mut().zip(consumed_flags).filter(|(_, is_consumed)| *is_consumed)
    {
        lexeme.terms = vec![Term::Function(FunctionWord::Filler)];
    }
    preference
}
