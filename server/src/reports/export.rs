//! A report as CSV rows with one figure each. A figure without data has an empty value.

use heck::ToKebabCase;
use serde::Deserialize;
use utoipa::IntoParams;
use validator::Validate;

use super::model::{Performance, Report, ReportTotals};
use crate::localization::{translate, validate_language};

const WEEKDAYS: [&str; 7] =
    ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];

/// Pairs of a label key and a value.
type Figures = Vec<(&'static str, String)>;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct ExportQuery {
    /// The language of the labels, by default the workspace's. English replaces any but `es`, `pt`
    /// and `tr`.
    #[validate(custom(function = validate_language))]
    pub language: Option<String>,
}

pub fn build_csv_header(language: &str) -> [String; 4] {
    ["section", "item", "figure", "value"].map(|key| translate_label(language, key))
}

pub fn build_csv_rows(
    report: &Report,
    currency: &str,
    language: &str,
) -> anyhow::Result<Vec<[String; 4]>> {
    let get_label = |key: &str| translate_label(language, key);
    let mut rows = Vec::new();
    let mut add_rows = |section_key: &str, item: &str, figures: Figures| {
        for (figure_key, value) in figures {
            rows.push([get_label(section_key), item.to_owned(), get_label(figure_key), value]);
        }
    };
    add_rows("totals", &get_label("workspace"), vec![("currency", currency.to_owned())]);
    add_rows("totals", &get_label("this-period"), list_totals(&report.totals));
    add_rows("totals", &get_label("previous-period"), list_totals(&report.previous));
    for bucket in &report.revenue_series {
        let figures = vec![
            ("revenue", bucket.revenue.to_string()),
            ("ai-revenue", bucket.ai_revenue.to_string()),
        ];
        add_rows("revenue-over-time", &bucket.from.0.to_string(), figures);
    }
    for channel in &report.channels {
        let figures = vec![("conversations", channel.conversation_count.to_string())];
        add_rows("channel-mix", channel.platform.get_name(), figures);
    }
    add_rows("ai", &get_label("ai-assistant"), list_performance(&report.assistant));
    for (section_key, subjects) in
        [("people", &report.members), ("departments", &report.departments)]
    {
        for subject in subjects {
            add_rows(section_key, &subject.name, list_performance(&subject.performance));
        }
    }
    for row in &report.lost_reasons {
        add_rows("lost-reasons", &row.reason, vec![("deals", row.deal_count.to_string())]);
    }
    for stage in &report.pipeline {
        let figures = vec![
            ("deals", stage.deal_count.to_string()),
            ("value", stage.value.to_string()),
            ("weighted-value", stage.weighted_value.to_string()),
        ];
        add_rows("pipeline", &stage.name, figures);
    }
    for row in &report.handoffs {
        let reason: String = serde_json::from_value(serde_json::to_value(row.reason)?)?;
        let item = get_label(&format!("handoff-{}", reason.to_kebab_case()));
        add_rows("handoffs", &item, vec![("handoffs", row.handoff_count.to_string())]);
    }
    for (weekday, counts) in WEEKDAYS.map(get_label).iter().zip(&report.busiest_hours) {
        for (hour, count) in counts.iter().enumerate().filter(|(_, count)| **count > 0) {
            let item = format!("{weekday} {hour:02}:00");
            add_rows("busiest-hours", &item, vec![("messages", count.to_string())]);
        }
    }
    Ok(rows)
}

fn translate_label(language: &str, key: &str) -> String {
    translate(language, &format!("report-{key}"), &[])
}

fn list_totals(totals: &ReportTotals) -> Figures {
    vec![
        ("from", totals.from.0.to_string()),
        ("to", totals.to.0.to_string()),
        ("revenue", totals.revenue.to_string()),
        ("deals-won", totals.won_count.to_string()),
        ("deals-lost", totals.lost_count.to_string()),
        ("conversion-rate", format_optional(totals.conversion_rate, 4)),
        ("median-first-response", format_optional(totals.median_first_response_seconds, 1)),
        ("conversations", totals.conversation_count.to_string()),
        ("handled-by-ai", totals.ai_only_count.to_string()),
        ("ai-bookings", totals.ai_booking_count.to_string()),
        ("ai-revenue", totals.ai_revenue.to_string()),
        ("appointments-attended", totals.attended_count.to_string()),
        ("no-shows", totals.no_show_count.to_string()),
        ("no-show-rate", format_optional(totals.no_show_rate, 4)),
    ]
}

fn list_performance(performance: &Performance) -> Figures {
    vec![
        ("conversations-handled", performance.handled_count.to_string()),
        ("median-response", format_optional(performance.median_response_seconds, 1)),
        ("deals-won", performance.won_count.to_string()),
        ("revenue", performance.revenue.to_string()),
    ]
}

fn format_optional(value: Option<f64>, precision: usize) -> String {
    value.map(|value| format!("{value:.precision$}")).unwrap_or_default()
}
