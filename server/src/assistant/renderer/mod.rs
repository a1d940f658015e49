//! Fills the Fluent messages of `assistant.ftl` with a plan's facts.

mod buttons;
mod opening_hours;

use fluent_templates::fluent_bundle::FluentValue;
use rust_decimal::Decimal;

pub use self::buttons::MAX_TITLE_LENGTH;
use super::knowledge::Knowledge;
use super::language::lexicon::find_lexicon;
use super::model::ReplySource;
use super::plan::{ReplyPlan, Statement};
use crate::availability::local_time::to_local;
use crate::catalog::model::CatalogItem;
use crate::clock::Timestamp;
use crate::date_format::{DateStyle, format_datetime};
use crate::localization::{LocalizedText, translate};
use crate::messages::model::MessageContent;
use crate::money::format_price;

/// Stands for the payment link, which is created only when the reply is committed.
pub const PAYMENT_URL_PLACEHOLDER: &str = "\u{E000}";

pub struct RenderedReply {
    pub content: MessageContent,
    /// The prices, times and names in the text, which a translation must not change.
    pub protected_values: Vec<String>,
    pub language: String,
    /// Part of the text is not in `language`.
    pub needs_translation: bool,
}

struct Renderer<'a> {
    knowledge: &'a Knowledge,
    language: &'a str,
    protected_values: Vec<String>,
    needs_translation: bool,
}

pub fn render_reply(plan: &ReplyPlan, knowledge: &Knowledge, language: &str) -> RenderedReply {
    let protected_values =
        vec![PAYMENT_URL_PLACEHOLDER.to_owned(), knowledge.workspace.name.clone()];
    let mut renderer = Renderer {
        knowledge,
        language,
        protected_values,
        needs_translation: find_lexicon(language).is_none(),
    };
    let mut text = String::new();
    let mut is_previous_block = false;
    for statement in &plan.statements {
        let sentence = renderer.render_statement(statement);
        let is_block = sentence.contains('\n')
            || matches!(
                statement,
                Statement::PaymentLink(_)
                    | Statement::Slots { .. }
                    | Statement::Faq(_)
                    | Statement::Hours(_)
            );
        if !text.is_empty() {
            text.push_str(if is_block || is_previous_block { "\n\n" } else { " " });
        }
        text.push_str(&sentence);
        is_previous_block = is_block;
    }
    let buttons = renderer.render_buttons(&plan.state);
    let sources =
        plan.statements.iter().filter_map(|statement| find_source(statement, knowledge)).collect();
    RenderedReply {
        content: MessageContent { text, buttons, sources, ..MessageContent::default() },
        protected_values: renderer.protected_values,
        language: language.to_owned(),
        needs_translation: renderer.needs_translation,
    }
}

impl Renderer<'_> {
    fn render_statement(&mut self, statement: &Statement) -> String {
        match statement {
            Statement::Phrase(message_id) => self.format_message(message_id, []),
            Statement::Services(items) => {
                let lines: Vec<_> = items
                    .iter()
                    .map(|item| {
                        format!("{}: {}", self.format_name(item), self.format_item_price(item))
                    })
                    .collect();
                self.format_numbered_list("services", &lines)
            }
            Statement::Price(item) => self.render_price(item),
            Statement::Total(amount) => {
                let price = self.format_amount(*amount);
                self.format_message("total", [("price", price)])
            }
            Statement::Description(item) if item.description.is_empty() => {
                let contents = self.format_contents(item);
                self.format_message("contents", [("contents", contents)])
            }
            Statement::Description(item) => self.render_owner_text(&item.description),
            Statement::PackageSuggestion { package, saving } => {
                self.render_package_suggestion(package, *saving)
            }
            Statement::Hours(intervals) => self.render_opening_hours(intervals),
            Statement::Address => {
                let address = self.protect_value(self.knowledge.workspace.address.clone());
                self.format_message("address", [("address", address)])
            }
            Statement::Faq(entry) => self.render_owner_text(&entry.answer),
            Statement::WhichItem(items) => {
                match &items.iter().map(|item| self.format_name(item)).collect::<Vec<_>>()[..] {
                    [] => self.format_message("which-service", []),
                    [name] => self.format_message("confirm-item", [("item", name.clone())]),
                    names => self.format_numbered_list("which-option", names),
                }
            }
            Statement::WhichAppointment(appointments) => {
                let lines: Vec<_> = appointments
                    .iter()
                    .map(|appointment| self.format_time(appointment.start, DateStyle::DayAndTime))
                    .collect();
                self.format_numbered_list("which-option", &lines)
            }
            Statement::Slots { starts, owner_name } => self.render_slots(starts, *owner_name),
            Statement::Appointment { message_id, items, start } => {
                let service = if items.is_empty() {
                    self.knowledge.workspace.name.clone()
                } else {
                    self.knowledge.format_item_names(items, self.language)
                };
                let arguments = [
                    ("service", service.into()),
                    ("time", self.format_time(*start, DateStyle::DayAndTime).into()),
                ];
                translate(self.language, message_id, &arguments)
            }
            Statement::PaymentLink(payment) => {
                let arguments = [
                    ("price", self.format_amount(payment.amount)),
                    ("url", PAYMENT_URL_PLACEHOLDER.to_owned()),
                ];
                self.format_message(
                    if payment.is_deposit { "deposit-link" } else { "payment-link" },
                    arguments,
                )
            }
        }
    }

    fn render_price(&mut self, item: &CatalogItem) -> String {
        let (name, price) =
            (("item", self.format_name(item)), ("price", self.format_item_price(item)));
        let Some(duration_min) = item.duration_min else {
            return self.format_message("price", [name, price]);
        };
        let parts = [
            ("assistant-hours-count", duration_min / 60),
            ("assistant-minutes-count", duration_min % 60),
        ];
        let duration: Vec<_> = parts
            .into_iter()
            .filter(|(_, count)| *count > 0)
            .map(|(message_id, count)| {
                translate(self.language, message_id, &[("count", count.into())])
            })
            .collect();
        self.format_message("price-and-duration", [name, price, ("duration", duration.join(" "))])
    }

    fn render_package_suggestion(
        &mut self,
        package: &CatalogItem,
        saving: Option<Decimal>,
    ) -> String {
        let arguments = [
            ("item", self.format_name(package)),
            ("contents", self.format_contents(package)),
            ("price", self.format_item_price(package)),
        ];
        let suggestion = self.format_message("package", arguments);
        match saving.map(|saving| self.format_amount(saving)) {
            Some(saving) => {
                format!("{suggestion} {}", self.format_message("saving", [("price", saving)]))
            }
            None => suggestion,
        }
    }

    fn render_slots(&mut self, starts: &[Timestamp], owner_name: Option<&str>) -> String {
        let day_style = if starts.len() == 1 { DateStyle::DayAndTime } else { DateStyle::Day };
        let mut time = self.format_time(starts[0], day_style);
        if let Some(name) = owner_name {
            time = self
                .format_message("time-with-member", [("time", time), ("name", name.to_owned())]);
        }
        if starts.len() == 1 {
            return self.format_message("slot", [("time", time)]);
        }
        let times: Vec<_> =
            starts.iter().map(|start| self.format_time(*start, DateStyle::Time)).collect();
        self.format_message("slots", [("day", time), ("times", times.join(", "))])
    }

    fn format_message<const N: usize>(
        &self,
        message_id: &str,
        arguments: [(&'static str, String); N],
    ) -> String {
        let Knowledge { settings, workspace, .. } = self.knowledge;
        let mut values: Vec<(_, FluentValue)> = vec![
            ("tone", settings.tone.as_str().into()),
            ("business", workspace.name.as_str().into()),
        ];
        values.extend(arguments.map(|(name, value)| (name, value.into())));
        translate(self.language, &format!("assistant-{message_id}"), &values)
    }

    fn format_numbered_list(&self, heading_id: &str, lines: &[String]) -> String {
        let numbered_lines =
            lines.iter().zip(1..).map(|(line, number)| format!("\n{number}. {line}"));
        self.format_message(heading_id, []) + &numbered_lines.collect::<String>()
    }

    fn render_owner_text(&mut self, text: &LocalizedText) -> String {
        self.needs_translation |= text.iter().all(|(language, _)| language != self.language);
        self.get_text(text)
    }

    fn get_text(&self, text: &LocalizedText) -> String {
        text.get_text(self.language, &self.knowledge.workspace.default_lang).to_owned()
    }

    fn format_name(&self, item: &CatalogItem) -> String {
        self.get_text(&item.name)
    }

    fn format_contents(&self, package: &CatalogItem) -> String {
        let names = package.contents.iter().filter_map(|content| {
            let name = self.format_name(self.knowledge.find_item(content.item_id)?);
            Some(if content.qty > 1 { format!("{} × {name}", content.qty) } else { name })
        });
        names.collect::<Vec<_>>().join(" + ")
    }

    fn format_item_price(&mut self, item: &CatalogItem) -> String {
        let price = self.format_amount(item.price);
        if item.is_from_price {
            self.format_message("from-price", [("price", price)])
        } else {
            price
        }
    }

    fn format_amount(&mut self, amount: Decimal) -> String {
        self.protect_value(format_price(amount, &self.knowledge.workspace.currency, self.language))
    }

    fn format_time(&mut self, instant: Timestamp, style: DateStyle) -> String {
        self.protect_value(format_datetime(
            to_local(&self.knowledge.time_zone, instant),
            style,
            self.language,
        ))
    }

    fn protect_value(&mut self, value: String) -> String {
        self.protected_values.push(value.clone());
        value
    }
}

fn find_source(statement: &Statement, knowledge: &Knowledge) -> Option<ReplySource> {
    match statement {
        Statement::Price(item) | Statement::PackageSuggestion { package: item, .. } => {
            Some(ReplySource::CatalogItem {
                id: item.id,
                name: knowledge.format_item_names(&[item], &knowledge.workspace.default_lang),
            })
        }
        Statement::Services(_) => Some(ReplySource::Catalog),
        Statement::Faq(entry) => {
            Some(ReplySource::FaqEntry { id: entry.id, name: entry.question.clone() })
        }
        Statement::Hours(_) => Some(ReplySource::BusinessHours),
        Statement::Address => Some(ReplySource::Address),
        _ => None,
    }
}
