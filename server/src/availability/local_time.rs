//! Dates and times as the API accepts them in the workspace's time zone.

use std::ops::{Range, RangeInclusive};

use jiff::ToSpan;
use jiff::civil::{Date, DateTime};
use jiff::tz::{AmbiguousOffset, TimeZone};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::clock::Timestamp;
use crate::error::{ApiError, ApiResult};

/// Keeps date arithmetic far from the limits of Jiff and PostgreSQL.
const SUPPORTED_YEARS: RangeInclusive<i16> = 2000..=2200;

/// A calendar date in the workspace's time zone.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "Date")]
#[schema(value_type = String, format = Date)]
pub struct LocalDate(pub Date);

impl TryFrom<Date> for LocalDate {
    type Error = String;

    fn try_from(date: Date) -> Result<Self, String> {
        if SUPPORTED_YEARS.contains(&date.year()) {
            Ok(Self(date))
        } else {
            Err(format!("expected a year in {SUPPORTED_YEARS:?}"))
        }
    }
}

/// RFC 3339, or `YYYY-MM-DDTHH:MM` in the workspace's time zone.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct TimeInput(ParsedTime);

#[derive(Clone, Copy)]
enum ParsedTime {
    Instant(Timestamp),
    Local(DateTime),
}

impl TryFrom<String> for TimeInput {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        if let Ok(instant) = text.parse::<jiff::Timestamp>() {
            LocalDate::try_from(TimeZone::UTC.to_datetime(instant).date())?;
            return Ok(Self(ParsedTime::Instant(instant.into())));
        }
        let local: DateTime = text.parse().map_err(|_| "expected RFC 3339 or YYYY-MM-DDTHH:MM")?;
        LocalDate::try_from(local.date())?;
        Ok(Self(ParsedTime::Local(local)))
    }
}

impl TimeInput {
    /// `field` names the input in the error for a time that a daylight-saving change skips.
    pub fn resolve(self, time_zone: &TimeZone, field: &str) -> ApiResult<Timestamp> {
        match self.0 {
            ParsedTime::Instant(instant) => Ok(instant),
            ParsedTime::Local(local) => find_instant(time_zone, local).ok_or_else(|| {
                ApiError::invalid_field(
                    field,
                    "nonexistent_time",
                    format!("{local} does not exist in the time zone"),
                )
            }),
        }
    }
}

/// Returns `None` for a skipped local time, and the first occurrence of a repeated one.
pub fn find_instant(time_zone: &TimeZone, local: DateTime) -> Option<Timestamp> {
    let is_skipped =
        matches!(time_zone.to_ambiguous_timestamp(local).offset(), AmbiguousOffset::Gap { .. });
    (!is_skipped).then(|| to_instant(time_zone, local))
}

/// Moves a skipped local time forward by the length of the gap.
pub fn to_instant(time_zone: &TimeZone, local: DateTime) -> Timestamp {
    time_zone.to_timestamp(local).expect("the year is within SUPPORTED_YEARS").into()
}

pub fn to_local(time_zone: &TimeZone, instant: Timestamp) -> DateTime {
    time_zone.to_datetime(instant.to_jiff())
}

/// The instants from the start of `first_date` to the end of its `day_count`th day.
pub fn build_day_range(time_zone: &TimeZone, first_date: Date, day_count: i64) -> Range<Timestamp> {
    to_instant(time_zone, first_date.into())
        ..to_instant(time_zone, (first_date + day_count.days()).into())
}
