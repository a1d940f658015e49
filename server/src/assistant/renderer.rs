use super::model::{ReplyPlan, ReplySource, Statement};
use crate::catalog::model::CatalogItem;
use crate::localization::translate;
use crate::messages::model::MessageContent;
use crate::money::format_price;
use crate::workspaces::model::Workspace;

/// Fills the Fluent messages of `language` with the plan's facts.
pub fn render_reply(plan: &ReplyPlan, workspace: &Workspace, language: &str) -> MessageContent {
    let sentences: Vec<_> = plan
        .statements
        .iter()
        .map(|statement| render_statement(statement, workspace, language))
        .collect();
    let sources = plan.statements.iter().filter_map(|statement| match statement {
        Statement::Price(item) => {
            let name = item.name.get_text(&workspace.default_lang, language).to_owned();
            Some(ReplySource::CatalogItem { id: item.id, name })
        }
        _ => None,
    });
    MessageContent {
        text: sentences.join(" "),
        sources: sources.collect(),
        ..MessageContent::default()
    }
}

fn render_statement(statement: &Statement, workspace: &Workspace, language: &str) -> String {
    let get_name =
        |item: &CatalogItem| item.name.get_text(language, &workspace.default_lang).to_owned();
    match statement {
        Statement::Introduction => translate(
            language,
            "assistant-introduction",
            &[("business", workspace.name.as_str().into())],
        ),
        Statement::Price(item) => {
            let price = format_price(item.price, &workspace.currency, language);
            translate(
                language,
                "assistant-price",
                &[("item", get_name(item).into()), ("price", price.into())],
            )
        }
        Statement::AskWhichItem(items) => {
            let names: Vec<_> = items.iter().map(|item| get_name(item)).collect();
            translate(language, "assistant-which-item", &[("items", names.join(", ").into())])
        }
        Statement::AskForService => translate(language, "assistant-which-service", &[]),
        Statement::OfferHelp => translate(language, "assistant-offer-help", &[]),
        Statement::AcknowledgeThanks => translate(language, "assistant-thanks", &[]),
        Statement::FollowUpNotice => translate(language, "assistant-follow-up", &[]),
    }
}
