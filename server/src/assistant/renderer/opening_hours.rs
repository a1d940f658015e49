use jiff::ToSpan;
use jiff::civil::{Date, date};

use super::Renderer;
use crate::availability::working_hours::WorkingInterval;
use crate::date_format::{DateStyle, format_datetime};

/// Any Sunday: adding a weekday's number gives a date with that weekday.
const REFERENCE_SUNDAY: Date = date(2024, 1, 7);

impl Renderer<'_> {
    /// Quotes the owner's text, or else describes the working hours.
    pub(super) fn render_opening_hours(&self, intervals: &[WorkingInterval]) -> String {
        let heading = self.format_message("opening-hours", []);
        let owner_text = &self.knowledge.settings.business_hours_text;
        if !owner_text.is_empty() {
            return format!("{heading} {owner_text}");
        }

        let days: Vec<_> =
            (1..=7).map(|weekday| (weekday, self.format_shifts(intervals, weekday))).collect();
        let format_weekday = |weekday: i8| {
            format_datetime(
                (REFERENCE_SUNDAY + weekday.days()).into(),
                DateStyle::Weekday,
                self.language,
            )
        };
        let lines = days
            .chunk_by(|left, right| left.1 == right.1)
            .filter(|group| !group[0].1.is_empty())
            .map(|group| match group {
                [(first, shifts), .., (last, _)] => {
                    format!("\n{}–{}: {shifts}", format_weekday(*first), format_weekday(*last))
                }
                _ => format!("\n{}: {}", format_weekday(group[0].0), group[0].1),
            });
        heading + &lines.collect::<String>()
    }

    fn format_shifts(&self, intervals: &[WorkingInterval], weekday: i8) -> String {
        let format_shift = |interval: &WorkingInterval| {
            [interval.start, interval.end]
                .map(|time| {
                    format_datetime(
                        time.to_datetime(REFERENCE_SUNDAY),
                        DateStyle::Time,
                        self.language,
                    )
                })
                .join("–")
        };
        intervals
            .iter()
            .filter(|interval| interval.weekday == weekday)
            .map(format_shift)
            .collect::<Vec<_>>()
            .join(", ")
    }
}
