use jiff::civil::{Date, Time};
use jiff::{SignedDuration, ToSpan};

use crate::assistant::dates::TimePreference;
use crate::assistant::facts::{BusinessFacts, SEARCH_DAY_COUNT};
use crate::availability::calendar::{Calendar, SlotRequest};
use crate::availability::local_time::{find_instant, to_local};
use crate::clock::Timestamp;

/// WhatsApp shows at most three buttons.
const MAX_OFFER_COUNT: usize = 3;
/// The assistant does not itself propose a time that the customer could hardly reach.
const MIN_NOTICE: SignedDuration = SignedDuration::from_mins(45);

/// Returns exactly the requested time if it is free, else up to three starts on the first day
/// that has any.
pub fn search_slots(
    business: &BusinessFacts,
    request: &SlotRequest,
    preference: TimePreference,
) -> Vec<Timestamp> {
    let calendar = &business.calendar;
    let find_first_date = preference.find_first_date(business.today());
    let dates = (0..SEARCH_DAY_COUNT).map(|offset| find_first_date + offset.days());

    let mut requested_dates = dates
        .clone()
        .filter(|date| preference.date.is_none_or(|requested_date| requested_date == *date));
    if let Some(start) =
        requested_dates.find_map(|date| find_requested_start(calendar, request, preference, date))
    {
        return vec![start];
    }

    let list_starts = |window: Option<(Time, Time)>| {
        dates
            .clone()
            .map(|date| list_day_starts(calendar, request, date, window))
            .find(|starts| !starts.is_empty())
    };
    let mut starts =
        list_starts(preference.window).or_else(|| list_starts(None)).unwrap_or_default();
    match preference.time {
        Some(time) => {
            starts.sort_by_key(|start| {
                to_local(&calendar.time_zone, *start).time().duration_since(time).abs()
            });
            starts.truncate(MAX_OFFER_COUNT);
            starts.sort();
            starts
        }
        None => starts
            .iter()
            .copied()
            .step_by((starts.len() / MAX_OFFER_COUNT).max(1))
            .take(MAX_OFFER_COUNT)
            .collect(),
    }
}

fn find_requested_start(
    calendar: &Calendar,
    request: &SlotRequest,
    preference: TimePreference,
    date: Date,
) -> Option<Timestamp> {
    [preference.time, preference.alternative_time]
        .into_iter()
        .flatten()
        .filter_map(|time| find_instant(&calendar.time_zone, date.to_datetime(time)))
        .find(|start| calendar.find_slot(request, *start).is_some())
}

fn list_day_starts(
    calendar: &Calendar,
    request: &SlotRequest,
    date: Date,
    window: Option<(Time, Time)>,
) -> Vec<Timestamp> {
    let is_in_window = |start: Timestamp| {
        window.is_none_or(|(first, last)| {
            (first..=last).contains(&to_local(&calendar.time_zone, start).time())
        })
    };
    calendar
        .list_free_slots(request, date)
        .into_iter()
        .map(|slot| slot.start)
        .filter(|start| *start >= calendar.now + MIN_NOTICE && is_in_window(*start))
        .collect()
}
