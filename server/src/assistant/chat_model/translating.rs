//! Translates a rendered reply. This call never sees the customer's text.

use serde::Deserialize;
use serde_json::json;

use super::ModelSession;
use crate::assistant::renderer::{MAX_TITLE_LENGTH, RenderedReply};

#[derive(Deserialize)]
struct Translation {
    texts: Vec<String>,
}

impl ModelSession<'_> {
    /// Leaves `reply` unchanged if it needs no translation, or if the result changes a fact.
    pub async fn translate_reply(&self, reply: &mut RenderedReply) {
        if !reply.needs_translation || reply.content.text.is_empty() {
            return;
        }
        let Some(mut texts) = self.translate_texts(reply).await else { return };
        reply.content.text = texts.remove(0);
        for (button, title) in reply.content.buttons.iter_mut().zip(texts) {
            if title.chars().count() <= MAX_TITLE_LENGTH {
                button.title = title;
            }
        }
    }

    /// Returns the text, followed by the button titles.
    async fn translate_texts(&self, reply: &RenderedReply) -> Option<Vec<String>> {
        let mut values: Vec<_> = reply.protected_values.iter().map(String::as_str).collect();
        values.sort_by_key(|value| std::cmp::Reverse(value.len()));
        let titles = reply.content.buttons.iter().map(|button| &button.title);
        let sources: Vec<_> = [&reply.content.text]
            .into_iter()
            .chain(titles)
            .map(|text| mask_values(text, &values))
            .collect();
        let instructions = format!(
            "Translate each text into the language with the ISO 639-1 code \"{}\". Copy every \
             placeholder such as ⟦0⟧, every number and every link unchanged. Add nothing. Answer \
             as JSON: {{\"texts\": [string]}}.",
            reply.language,
        );
        let properties = json!({ "texts": { "type": "array", "items": { "type": "string" } } });
        let Translation { texts } = self
            .complete_json(&instructions, &json!({ "texts": sources }).to_string(), properties)
            .await?;

        let preserves_facts = |(source, text): (&String, &String)| {
            !text.trim().is_empty() && list_facts(source) == list_facts(text)
        };
        let are_facts_preserved =
            texts.len() == sources.len() && sources.iter().zip(&texts).all(preserves_facts);
        are_facts_preserved
            .then(|| texts.iter().map(|text| restore_values(text, &values)).collect())
    }
}

fn format_placeholder(index: usize) -> String {
    format!("⟦{index}⟧")
}

fn mask_values(text: &str, values: &[&str]) -> String {
    values.iter().enumerate().fold(text.to_owned(), |text, (index, value)| {
        text.replace(value, &format_placeholder(index))
    })
}

fn restore_values(text: &str, values: &[&str]) -> String {
    values.iter().enumerate().fold(text.to_owned(), |text, (index, value)| {
        text.replace(&format_placeholder(index), value)
    })
}

/// The placeholders, numbers, percent signs and links of a masked text. Their order counts, since
/// swapping two prices would also change a fact.
fn list_facts(text: &str) -> Vec<&str> {
    let figures = text
        .split(|character: char| !(character.is_numeric() || "⟦⟧%".contains(character)))
        .filter(|figure| !figure.is_empty());
    let links = text
        .split_whitespace()
        .filter(|word| word.contains("://") || word.starts_with("www."))
        .map(|link| link.trim_end_matches(['.', ',', '!', '?']));
    figures.chain(links).collect()
}
