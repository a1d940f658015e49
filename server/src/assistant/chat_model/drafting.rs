use serde::{Deserialize, Serialize};
use serde_json::json;

use super::ModelSession;
use crate::assistant::knowledge::Knowledge;

#[derive(Serialize)]
pub struct ThreadMessage {
    pub is_from_customer: bool,
    pub text: String,
}

#[derive(Deserialize)]
struct Draft {
    text: String,
}

impl ModelSession<'_> {
    /// The model words this freely, so the result must reach a member and never a customer.
    pub async fn reword_draft(
        &self,
        draft: &str,
        thread: &[ThreadMessage],
        knowledge: &Knowledge,
    ) -> Option<String> {
        let instructions = format!(
            "Write the next message of a staff member of {} in a {} tone and in the customer's \
             language. The input has the thread and a factual draft. State no price, time, \
             discount or promise that is not in the draft. Answer as JSON: {{\"text\": string}}.",
            knowledge.workspace.name,
            knowledge.settings.tone.as_str(),
        );
        let input = json!({ "thread": thread, "draft": draft }).to_string();
        let result: Draft = self
            .complete_json(&instructions, &input, json!({ "text": { "type": "string" } }))
            .await?;
        Some(result.text).filter(|text| !text.trim().is_empty())
    }
}
