//! A report as CSV rows with one figure each. A figure without data has an empty value.

use super::model::{Performance, Report, ReportTotals};

pub const CSV_HEADER: [&str; 4] = ["Section", "Item", "Figure", "Value"];
const WEEKDAYS: [&str; 7] =
    ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

type Figures = Vec<(&'static str, String)>;

pub fn build_csv_rows(report: &Report, currency: &str) -> anyhow::Result<Vec<[String; 4]>> {
    let mut rows = Vec::new();
    let mut add_rows = |section: &str, item: &str, figures: Figures| {
        for (figure, value) in figures {
            rows.push([section.to_owned(), item.to_owned(), figure.to_owned(), value]);
        }
    };
    add_rows("Totals", "Workspace", vec![("Currency", currency.to_owned())]);
    add_rows("Totals", "This period", list_totals(&report.totals));
    add_rows("Totals", "Previous period", list_totals(&report.previous));
    for bucket in &report.revenue_series {
        let figures = vec![
            ("Revenue", bucket.revenue.to_string()),
            ("AI revenue", bucket.ai_revenue.to_string()),
        ];
        add_rows("Revenue over time", &bucket.from.0.to_string(), figures);
    }
    for channel in &report.channels {
        let figures = vec![("Conversations", channel.conversation_count.to_string())];
        add_rows("Channel mix", channel.platform.get_name(), figures);
    }
    add_rows("AI", "AI assistant", list_performance(&report.assistant));
    for (section, subjects) in [("People", &report.members), ("Departments", &report.departments)] {
        for subject in subjects {
            add_rows(section, &subject.name, list_performance(&subject.performance));
        }
    }
    for row in &report.lost_reasons {
        add_rows("Lost reasons", &row.reason, vec![("Deals", row.deal_count.to_string())]);
    }
    for stage in &report.pipeline {
        let figures = vec![
            ("Deals", stage.deal_count.to_string()),
            ("Value", stage.value.to_string()),
            ("Weighted value", stage.weighted_value.to_string()),
        ];
        add_rows("Pipeline", &stage.name, figures);
    }
    for row in &report.handoffs {
        let reason: String = serde_json::from_value(serde_json::to_value(row.reason)?)?;
        add_rows(
            "Handovers",
            &reason.replace('_', " "),
            vec![("Handovers", row.handoff_count.to_string())],
        );
    }
    for (weekday, counts) in WEEKDAYS.iter().zip(&report.busiest_hours) {
        for (hour, count) in counts.iter().enumerate().filter(|(_, count)| **count > 0) {
            add_rows(
                "Busiest hours",
                &format!("{weekday} {hour:02}:00"),
                vec![("Messages", count.to_string())],
            );
        }
    }
    Ok(rows)
}

fn list_totals(totals: &ReportTotals) -> Figures {
    vec![
        ("From", totals.from.0.to_string()),
        ("To", totals.to.0.to_string()),
        ("Revenue", totals.revenue.to_string()),
        ("Deals won", totals.won_count.to_string()),
        ("Deals lost", totals.lost_count.to_string()),
        ("Conversion rate", format_optional(totals.conversion_rate, 4)),
        ("Median first response (s)", format_optional(totals.median_first_response_seconds, 1)),
        ("Conversations", totals.conversation_count.to_string()),
        ("Handled without a person", totals.ai_only_count.to_string()),
        ("AI bookings", totals.ai_booking_count.to_string()),
        ("AI revenue", totals.ai_revenue.to_string()),
        ("Appointments attended", totals.attended_count.to_string()),
        ("No-shows", totals.no_show_count.to_string()),
        ("No-show rate", format_optional(totals.no_show_rate, 4)),
    ]
}

fn list_performance(performance: &Performance) -> Figures {
    vec![
        ("Conversations handled", performance.handled_count.to_string()),
        ("Median response (s)", format_optional(performance.median_response_seconds, 1)),
        ("Deals won", performance.won_count.to_string()),
        ("Revenue", performance.revenue.to_string()),
    ]
}

fn format_optional(value: Option<f64>, precision: usize) -> String {
    value.map(|value| format!("{value:.precision$}")).unwrap_or_default()
}
