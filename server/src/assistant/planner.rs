use super::model::{DialogueState, HandoffReason, Intent, Interpretation, ReplyPlan, Statement};

/// Decides what to say and do. It is pure, and prices reach it only as catalog items.
pub fn plan_reply<'a>(
    interpretation: &Interpretation<'a>,
    state: &DialogueState,
    is_handed_off: bool,
) -> ReplyPlan<'a> {
    let mut statements = Vec::new();
    if !state.has_greeted {
        statements.push(Statement::Introduction);
    }
    for candidates in &interpretation.item_mentions {
        statements.push(match candidates.as_slice() {
            [item] => Statement::Price(item),
            _ => Statement::AskWhichItem(candidates.clone()),
        });
    }

    let handoff_reason = find_handoff_reason(interpretation);
    if handoff_reason.is_none() && interpretation.item_mentions.is_empty() {
        statements.extend(choose_prompt(interpretation));
    }
    let handoff_reason = handoff_reason.filter(|_| !is_handed_off);
    if handoff_reason.is_some() {
        statements.push(Statement::FollowUpNotice);
    }
    ReplyPlan { statements, handoff_reason, next_state: DialogueState { has_greeted: true } }
}

fn find_handoff_reason(interpretation: &Interpretation) -> Option<HandoffReason> {
    let intents = &interpretation.intents;
    if interpretation.has_unknown_subject && intents.contains(&Intent::Price) {
        Some(HandoffReason::UnknownItem)
    } else if interpretation.has_unknown_subject
        || intents.contains(&Intent::Booking)
        || intents.contains(&Intent::Payment)
    {
        Some(HandoffReason::UnansweredQuestion)
    } else {
        interpretation.has_unreadable_message.then_some(HandoffReason::UnreadableMessage)
    }
}

fn choose_prompt(interpretation: &Interpretation) -> Option<Statement<'static>> {
    let prompts = [
        (Intent::Price, Statement::AskForService),
        (Intent::Thanks, Statement::AcknowledgeThanks),
        (Intent::Greeting, Statement::OfferHelp),
    ];
    prompts
        .into_iter()
        .find(|(intent, _)| interpretation.intents.contains(intent))
        .map(|(_, prompt)| prompt)
}
