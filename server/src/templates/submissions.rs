//! The text of the starter templates in each language.

use super::starter::{FOLLOW_UP_NAME, QUOTE_NAME, REMINDER_NAME};
use crate::channels::model::Platform;
use crate::localization::translate;

/// Meta's codes of the languages in `locales/`.
const LOCALE_CODES: [&str; 12] =
    ["en", "es", "pt_BR", "de", "fr", "it", "nl", "tr", "ru", "ar", "hi", "id"];
/// The last reminder is sent 2 hours ahead, and must not arrive after its appointment.
const REMINDER_TIME_TO_LIVE_SECONDS: u32 = 2 * 60 * 60;
const NAME_EXAMPLE: (&str, &str) = ("name", "Ana");

type ParameterExamples = &'static [(&'static str, &'static str)];

/// The name, Fluent message, category and parameters of each starter template.
const STARTERS: [(&str, &str, &str, ParameterExamples); 3] = [
    (FOLLOW_UP_NAME, "template-follow-up", "MARKETING", &[NAME_EXAMPLE, ("topic", "Balayage")]),
    (
        REMINDER_NAME,
        "template-reminder",
        "UTILITY",
        &[NAME_EXAMPLE, ("service", "Balayage"), ("time", "18/03, 14:00")],
    ),
    (
        QUOTE_NAME,
        "template-quote",
        "UTILITY",
        &[
            NAME_EXAMPLE,
            ("number", "Q-0142"),
            ("total", "€108"),
            ("link", "https://example.com/q/7Kq2"),
        ],
    ),
];

pub struct TemplateSubmission {
    pub name: &'static str,
    pub language: &'static str,
    pub category: &'static str,
    pub body: String,
    pub examples: ParameterExamples,
    pub buttons: Vec<String>,
    pub time_to_live_seconds: Option<u32>,
}

/// Messenger takes utility templates only, and those without quick-reply buttons.
pub fn list_starter_submissions(platform: Platform) -> Vec<TemplateSubmission> {
    let is_whatsapp = platform == Platform::WhatsApp;
    let mut submissions = Vec::new();
    for locale_code in LOCALE_CODES {
        let language = &locale_code[..2];
        for (name, message_id, category, examples) in STARTERS {
            let placeholders: Vec<_> = examples
                .iter()
                .map(|(name, _)| (*name, format!("{{{{{name}}}}}").into()))
                .collect();
            let mut submission = TemplateSubmission {
                name,
                language: locale_code,
                category,
                body: translate(language, message_id, &placeholders),
                examples,
                buttons: Vec::new(),
                time_to_live_seconds: None,
            };
            if is_whatsapp && name == REMINDER_NAME {
                submission.buttons = ["template-confirm", "template-reschedule", "template-cancel"]
                    .map(|message_id| translate(language, message_id, &[]))
                    .into();
                submission.time_to_live_seconds = Some(REMINDER_TIME_TO_LIVE_SECONDS);
            }
            submissions.push(submission);
        }
    }
    submissions.retain(|submission| is_whatsapp || submission.category == "UTILITY");
    submissions
}
