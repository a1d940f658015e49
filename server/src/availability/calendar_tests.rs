use jiff::SignedDuration;
use jiff::civil::{Date, date};
use jiff::tz::TimeZone;
use uuid::Uuid;

use super::booking_rules::BookingRule;
use super::calendar::{BookedPeriod, Calendar, MemberSchedule, SlotRequest};
use super::local_time::{to_instant, to_local};
use super::working_hours::{TimeOfDay, WorkingInterval};
use crate::clock::Timestamp;

const MONDAY: Date = date(2030, 3, 4);
const SERVICE_ID: Uuid = Uuid::from_u128(100);
const REQUEST: SlotRequest = SlotRequest {
    catalog_item_id: Some(SERVICE_ID),
    duration_min: 30,
    owner_id: None,
    moved_appointment_id: None,
};

/// Each member works every day during `shift_hours`.
fn build_calendar(zone_name: &str, member_count: u128, shift_hours: &[(u16, u16)]) -> Calendar {
    let intervals: Vec<_> = (1..=7)
        .flat_map(|weekday| {
            shift_hours.iter().map(move |(start, end)| WorkingInterval {
                weekday,
                start: TimeOfDay(start * 60),
                end: TimeOfDay(end * 60),
            })
        })
        .collect();
    let members = (0..member_count).map(|index| MemberSchedule {
        user_id: Uuid::from_u128(index),
        name: String::new(),
        intervals: intervals.clone(),
        time_off: Vec::new(),
        bookings: Vec::new(),
    });
    Calendar {
        time_zone: TimeZone::get(zone_name).unwrap(),
        now: jiff::Timestamp::UNIX_EPOCH.into(),
        members: members.collect(),
        rules: Vec::new(),
    }
}

fn get_monday_instant(hour: i8, minute: i8) -> Timestamp {
    to_instant(&TimeZone::UTC, MONDAY.at(hour, minute, 0, 0))
}

fn book_first_member(calendar: &mut Calendar, start: Timestamp, duration_min: i64) {
    let period = start..start + SignedDuration::from_mins(duration_min);
    calendar.members[0].bookings.push(BookedPeriod {
        appointment_id: Uuid::new_v4(),
        catalog_item_id: Some(SERVICE_ID),
        period,
    });
}

fn list_local_starts(calendar: &Calendar, date: Date) -> Vec<String> {
    calendar
        .list_free_slots(&REQUEST, date)
        .iter()
        .map(|slot| to_local(&calendar.time_zone, slot.start).strftime("%H:%M").to_string())
        .collect()
}

#[test]
fn omits_break_of_split_shift() {
    let calendar = build_calendar("UTC", 1, &[(9, 10), (14, 15)]);

    assert_eq!(list_local_starts(&calendar, MONDAY), ["09:00", "09:30", "14:00", "14:30"]);
}

#[test]
fn keeps_buffer_on_both_sides_of_booking() {
    let mut calendar = build_calendar("UTC", 1, &[(9, 12)]);
    calendar.rules.push(BookingRule {
        catalog_item_id: SERVICE_ID,
        performer_ids: Vec::new(),
        buffer_min: 15,
    });
    book_first_member(&mut calendar, get_monday_instant(10, 0), 60);

    assert_eq!(list_local_starts(&calendar, MONDAY), ["09:00", "11:15", "11:30"]);
}

#[test]
fn assigns_member_with_fewest_bookings() {
    let mut calendar = build_calendar("UTC", 2, &[(9, 12)]);
    book_first_member(&mut calendar, get_monday_instant(9, 0), 30);

    let slot = calendar.find_slot(&REQUEST, get_monday_instant(11, 0)).unwrap();

    assert_eq!(slot.owner_id, calendar.members[1].user_id);
}

#[test]
fn assigns_only_performers() {
    let mut calendar = build_calendar("UTC", 2, &[(9, 12)]);
    let performer_id = calendar.members[1].user_id;
    calendar.rules.push(BookingRule {
        catalog_item_id: SERVICE_ID,
        performer_ids: vec![performer_id],
        buffer_min: 0,
    });

    let slot = calendar.find_slot(&REQUEST, get_monday_instant(11, 0)).unwrap();

    assert_eq!(slot.owner_id, performer_id);
}

#[test]
fn omits_hour_skipped_by_daylight_saving() {
    let calendar = build_calendar("Europe/Vienna", 1, &[(1, 4)]);

    assert_eq!(
        list_local_starts(&calendar, date(2030, 3, 31)),
        ["01:00", "01:30", "03:00", "03:30"]
    );
}
