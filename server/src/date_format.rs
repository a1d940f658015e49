//! Dates and times in a customer's language.

use icu_datetime::DateTimeFormatter;
use icu_datetime::fieldsets::builder::{DateFields, FieldSetBuilder};
use icu_datetime::input::DateTime as IcuDateTime;
use icu_datetime::options::{Length, TimePrecision};
use icu_locale_core::Locale;
use jiff::civil::DateTime;
use jiff_icu::ConvertFrom;

#[derive(Clone, Copy)]
pub enum DateStyle {
    /// "Friday, March 8 at 2:30 PM"
    DayAndTime,
    /// "Friday, March 8"
    Day,
    /// "Fri 2:30 PM"
    WeekdayAndTime,
    /// "Mar 8, 2:30 PM"
    ShortDayAndTime,
    /// "Fri"
    Weekday,
    /// "2:30 PM"
    Time,
}

pub fn format_datetime(local: DateTime, style: DateStyle, language: &str) -> String {
    let (date_fields, length, has_time) = match style {
        DateStyle::DayAndTime => (Some(DateFields::MDE), Length::Long, true),
        DateStyle::Day => (Some(DateFields::MDE), Length::Long, false),
        DateStyle::WeekdayAndTime => (Some(DateFields::E), Length::Medium, true),
        DateStyle::ShortDayAndTime => (Some(DateFields::MD), Length::Medium, true),
        DateStyle::Weekday => (Some(DateFields::E), Length::Medium, false),
        DateStyle::Time => (None, Length::Medium, true),
    };
    let mut builder = FieldSetBuilder::new();
    builder.date_fields = date_fields;
    builder.length = Some(length);
    builder.time_precision = has_time.then_some(TimePrecision::Minute);
    let field_set = builder.build_composite_datetime().expect("each style is a valid field set");

    let locale = language.parse().unwrap_or(Locale::UNKNOWN);
    let formatter = DateTimeFormatter::try_new(locale.into(), field_set)
        .expect("compiled data falls back to the root locale");
    formatter.format(&IcuDateTime::convert_from(local)).to_string()
}
