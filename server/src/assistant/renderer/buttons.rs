use super::Renderer;
use crate::assistant::dialogue::{DialogueState, Question};
use crate::assistant::interpretation::Answer;
use crate::date_format::DateStyle;
use crate::messages::model::ReplyButton;

/// WhatsApp's limits, the strictest of the three platforms.
const MAX_BUTTON_COUNT: usize = 3;
pub const MAX_TITLE_LENGTH: usize = 20;

impl Renderer<'_> {
    /// The text repeats the options, so options that do not fit in buttons get none.
    pub(super) fn render_buttons(&mut self, state: &DialogueState) -> Vec<ReplyButton> {
        let build_option = |message_id, answer| (self.format_message(message_id, []), answer);
        let choices = (0..).map(Answer::Choice);
        let options: Vec<(String, Answer)> = match &state.question {
            Some(Question::StartBooking) => vec![build_option("button-see-times", Answer::Yes)],
            Some(Question::Package(_)) => vec![
                build_option("button-package", Answer::Yes),
                build_option("button-service-only", Answer::Choice(0)),
            ],
            Some(Question::Cancellation(_)) => {
                vec![build_option("button-yes", Answer::Yes), build_option("button-no", Answer::No)]
            }
            Some(Question::Items { item_ids, .. }) if item_ids.len() == 1 => {
                vec![build_option("button-yes", Answer::Yes), build_option("button-no", Answer::No)]
            }
            Some(Question::Slots(starts)) if starts.len() == 1 => vec![
                build_option("button-yes", Answer::Yes),
                build_option("button-other-time", Answer::No),
            ],
            Some(Question::Items { item_ids, .. }) => self
                .knowledge
                .list_items(item_ids)
                .into_iter()
                .map(|item| self.format_name(item))
                .zip(choices)
                .collect(),
            Some(Question::Slots(starts)) => starts
                .iter()
                .map(|start| self.format_time(*start, DateStyle::WeekdayAndTime))
                .zip(choices)
                .collect(),
            Some(Question::Appointments { .. }) | None => Vec::new(),
        };

        let is_usable = |(index, (title, _)): (usize, &(String, Answer))| {
            title.chars().count() <= MAX_TITLE_LENGTH
                && options[..index].iter().all(|(other_title, _)| other_title != title)
        };
        if options.len() > MAX_BUTTON_COUNT || !options.iter().enumerate().all(is_usable) {
            return Vec::new();
        }
        options
            .into_iter()
            .map(|(title, answer)| ReplyButton {
                title,
                payload: state.format_button_payload(answer),
            })
            .collect()
    }
}
