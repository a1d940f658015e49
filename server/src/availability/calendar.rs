//! The one definition of a free slot, for the booking form, rescheduling and the assistant.

use std::collections::BTreeSet;
use std::ops::Range;

use jiff::civil::Date;
use jiff::tz::TimeZone;
use jiff::{SignedDuration, ToSpan};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::booking_rules::BookingRule;
use super::local_time::{build_day_range, to_instant, to_local};
use super::working_hours::WorkingInterval;
use crate::clock::Timestamp;

/// The duration of an appointment whose service states none.
pub const DEFAULT_DURATION_MIN: i32 = 30;
const SLOT_INTERVAL: SignedDuration = SignedDuration::from_mins(30);

/// A snapshot of the active members' schedules over the period that it was loaded for.
#[derive(Clone)]
pub struct Calendar {
    pub time_zone: TimeZone,
    pub now: Timestamp,
    pub members: Vec<MemberSchedule>,
    pub rules: Vec<BookingRule>,
}

#[derive(Clone)]
pub struct MemberSchedule {
    pub user_id: Uuid,
    pub name: String,
    pub intervals: Vec<WorkingInterval>,
    pub time_off: Vec<Range<Timestamp>>,
    pub bookings: Vec<BookedPeriod>,
}

#[derive(Clone)]
pub struct BookedPeriod {
    pub appointment_id: Uuid,
    pub catalog_item_id: Option<Uuid>,
    pub period: Range<Timestamp>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct SlotRequest {
    pub catalog_item_id: Option<Uuid>,
    pub duration_min: i32,
    /// `None` accepts any member.
    pub owner_id: Option<Uuid>,
    /// An appointment that is being moved, and therefore does not block its own new time.
    pub moved_appointment_id: Option<Uuid>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Slot {
    pub start: Timestamp,
    pub owner_id: Uuid,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum SlotConflict {
    Past,
    Overlap,
    TimeOff,
    OutsideWorkingHours,
    NotPerformer,
    Buffer,
}

impl Calendar {
    pub fn find_member(&self, user_id: Uuid) -> Option<&MemberSchedule> {
        self.members.iter().find(|member| member.user_id == user_id)
    }

    pub fn check_slot(
        &self,
        member: &MemberSchedule,
        request: &SlotRequest,
        start: Timestamp,
    ) -> Result<(), SlotConflict> {
        let period = start..start + SignedDuration::from_mins(request.duration_min.into());
        let buffered_period = self.add_buffer(&period, request.catalog_item_id);
        let mut bookings = member
            .bookings
            .iter()
            .filter(|booking| Some(booking.appointment_id) != request.moved_appointment_id);
        let performer_ids =
            self.find_rule(request.catalog_item_id).map_or(&[][..], |rule| &rule.performer_ids);

        if start <= self.now {
            Err(SlotConflict::Past)
        } else if bookings.clone().any(|booking| has_overlap(&booking.period, &period)) {
            Err(SlotConflict::Overlap)
        } else if member.time_off.iter().any(|time_off| has_overlap(time_off, &period)) {
            Err(SlotConflict::TimeOff)
        } else if !self.is_within_working_hours(member, &period) {
            Err(SlotConflict::OutsideWorkingHours)
        } else if !performer_ids.is_empty() && !performer_ids.contains(&member.user_id) {
            Err(SlotConflict::NotPerformer)
        } else if bookings.any(|booking| {
            has_overlap(
                &self.add_buffer(&booking.period, booking.catalog_item_id),
                &buffered_period,
            )
        }) {
            Err(SlotConflict::Buffer)
        } else {
            Ok(())
        }
    }

    /// Assigns `start` to the requested member, else to the free one with the fewest bookings
    /// that day.
    pub fn find_slot(&self, request: &SlotRequest, start: Timestamp) -> Option<Slot> {
        let date = to_local(&self.time_zone, start).date();
        let day = build_day_range(&self.time_zone, date, 1);
        self.list_candidates(request)
            .filter(|member| self.check_slot(member, request, start).is_ok())
            .min_by_key(|member| {
                member.bookings.iter().filter(|booking| day.contains(&booking.period.start)).count()
            })
            .map(|member| Slot { start, owner_id: member.user_id })
    }

    /// Tries each half hour of a shift, and the end of each booking so that no gap is left.
    pub fn list_free_slots(&self, request: &SlotRequest, date: Date) -> Vec<Slot> {
        let mut starts = BTreeSet::new();
        for member in self.list_candidates(request) {
            for shift in self.list_shifts(member, date) {
                starts.extend(
                    std::iter::successors(Some(shift.start), |start| Some(*start + SLOT_INTERVAL))
                        .take_while(|start| *start < shift.end),
                );
                let booking_ends = member
                    .bookings
                    .iter()
                    .filter(|booking| Some(booking.appointment_id) != request.moved_appointment_id)
                    .map(|booking| self.add_buffer(&booking.period, booking.catalog_item_id).end);
                starts.extend(booking_ends.filter(|end| shift.contains(end)));
            }
        }
        starts.into_iter().filter_map(|start| self.find_slot(request, start)).collect()
    }

    /// The member's shifts on `date`, less time off.
    pub fn list_open_periods(&self, member: &MemberSchedule, date: Date) -> Vec<Range<Timestamp>> {
        let mut periods: Vec<_> = self.list_shifts(member, date).collect();
        for time_off in &member.time_off {
            let remainders = periods.iter().flat_map(|period| {
                [
                    period.start..period.end.min(time_off.start),
                    period.start.max(time_off.end)..period.end,
                ]
            });
            periods = remainders.filter(|period| !period.is_empty()).collect();
        }
        periods
    }

    pub fn is_open_on(&self, request: &SlotRequest, date: Date) -> bool {
        self.list_candidates(request).any(|member| !self.list_open_periods(member, date).is_empty())
    }

    fn list_candidates(&self, request: &SlotRequest) -> impl Iterator<Item = &MemberSchedule> {
        self.members
            .iter()
            .filter(|member| request.owner_id.is_none_or(|owner_id| owner_id == member.user_id))
    }

    fn list_shifts(
        &self,
        member: &MemberSchedule,
        date: Date,
    ) -> impl Iterator<Item = Range<Timestamp>> {
        let weekday = date.weekday().to_monday_one_offset();
        member.intervals.iter().filter(move |interval| interval.weekday == weekday).map(
            move |interval| {
                to_instant(&self.time_zone, interval.start.to_datetime(date))
                    ..to_instant(&self.time_zone, interval.end.to_datetime(date))
            },
        )
    }

    /// Shifts that touch, also across midnight, count as one.
    fn is_within_working_hours(&self, member: &MemberSchedule, period: &Range<Timestamp>) -> bool {
        let date = to_local(&self.time_zone, period.start).date();
        let mut covered_until = period.start;
        for shift in self.list_shifts(member, date).chain(self.list_shifts(member, date + 1.day()))
        {
            if shift.contains(&covered_until) {
                covered_until = shift.end;
            }
        }
        covered_until >= period.end
    }

    fn find_rule(&self, catalog_item_id: Option<Uuid>) -> Option<&BookingRule> {
        self.rules.iter().find(|rule| Some(rule.catalog_item_id) == catalog_item_id)
    }

    fn add_buffer(
        &self,
        period: &Range<Timestamp>,
        catalog_item_id: Option<Uuid>,
    ) -> Range<Timestamp> {
        let buffer_min = self.find_rule(catalog_item_id).map_or(0, |rule| rule.buffer_min);
        period.start..period.end + SignedDuration::from_mins(buffer_min.into())
    }
}

/// Periods are half-open, so 10:30 may follow 10:00–10:30.
fn has_overlap(left: &Range<Timestamp>, right: &Range<Timestamp>) -> bool {
    left.start < right.end && right.start < left.end
}
