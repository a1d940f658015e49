use std::collections::BTreeSet;

use rust_decimal::Decimal;
use uuid::Uuid;

use super::Planner;
use crate::assistant::dialogue::Question;
use crate::assistant::interpretation::{Answer, Intent, Unresolved};
use crate::assistant::model::HandoffReason;
use crate::assistant::plan::{Action, Statement};
use crate::catalog::model::CatalogItem;
use crate::deals::model::DealMilestone;

const MAX_LISTED_ITEM_COUNT: usize = 12;
const MAX_OPTION_COUNT: usize = 8;
/// A package of several services is not suggested above this multiple of what was asked for.
const MAX_PACKAGE_PRICE_FACTOR: i64 = 4;

impl<'a> Planner<'a> {
    pub(super) fn list_selected_items(&self) -> Vec<&'a CatalogItem> {
        self.knowledge.list_items(&self.state.item_ids)
    }

    pub(super) fn select_items(&mut self, item_ids: Vec<Uuid>) {
        self.has_named_items = !item_ids.is_empty();
        if item_ids != self.state.item_ids {
            self.have_items_changed = true;
            self.state.payment_link_id = None;
            self.state.has_booked = false;
        }
        self.state.item_ids = item_ids;
    }

    pub(super) fn has_booked_selected_item(&self) -> bool {
        self.customer.appointments.iter().any(|appointment| {
            appointment
                .catalog_item_id
                .is_some_and(|item_id| self.state.item_ids.contains(&item_id))
        })
    }

    pub(super) fn has_unknown_item(&self) -> bool {
        matches!(self.interpretation.unresolved, Some(Unresolved::Item(_)))
    }

    pub(super) fn apply_item_choice(&mut self, item_ids: &[Uuid], intents: BTreeSet<Intent>) {
        let has_mention = !self.interpretation.item_mentions.is_empty();
        let chosen_id = match (self.interpretation.answer, item_ids) {
            (Some(Answer::Choice(index)), _) => item_ids.get(index),
            (Some(Answer::Yes), [item_id]) => Some(item_id),
            (Some(Answer::No), [_, ..]) if !has_mention => {
                self.state.booking = None;
                return self.hand_off(HandoffReason::UnknownItem);
            }
            _ => None,
        };
        if let Some(item_id) = chosen_id {
            self.select_items(vec![*item_id]);
        }
        if chosen_id.is_some() || has_mention {
            self.intents.extend(intents);
        }
    }

    /// Returns false if the customer must first say which item is meant.
    pub(super) fn resolve_item_mentions(&mut self) -> bool {
        let mentions = &self.interpretation.item_mentions;
        let mut item_ids =
            if self.interpretation.is_addition { self.state.item_ids.clone() } else { Vec::new() };
        for mention in mentions {
            let current_id =
                mention.candidate_ids.iter().find(|item_id| self.state.item_ids.contains(item_id));
            match (current_id, &mention.candidate_ids[..]) {
                (Some(item_id), _) | (None, [item_id]) if !mention.is_uncertain => {
                    item_ids.extend((!item_ids.contains(item_id)).then_some(item_id))
                }
                (_, candidate_ids) => {
                    self.ask_which_item(
                        &candidate_ids[..candidate_ids.len().min(MAX_OPTION_COUNT)],
                    );
                    return false;
                }
            }
        }
        if !mentions.is_empty() || (self.has_unknown_item() && self.state.booking.is_none()) {
            self.select_items(
                self.find_equivalent_package(&item_ids)
                    .map_or(item_ids, |package| vec![package.id]),
            );
        }
        true
    }

    /// A customer who asks for exactly a package's services gets its lower price.
    fn find_equivalent_package(&self, item_ids: &[Uuid]) -> Option<&'a CatalogItem> {
        self.knowledge.catalog.iter().find(|package| {
            package.contents.len() == item_ids.len()
                && package
                    .contents
                    .iter()
                    .all(|content| content.qty == 1 && item_ids.contains(&content.item_id))
                && self.compute_saving(package).is_some()
        })
    }

    /// With no `item_ids`, asks an open question.
    pub(super) fn ask_which_item(&mut self, item_ids: &[Uuid]) {
        let intents = self
            .intents
            .iter()
            .copied()
            .filter(|intent| {
                intent.is_buying_intent()
                    || matches!(intent, Intent::Duration | Intent::Description)
            })
            .collect();
        self.statements.push(Statement::WhichItem(self.knowledge.list_items(item_ids)));
        self.ask_question(Question::Items { item_ids: item_ids.to_vec(), intents });
    }

    pub(super) fn answer_item_questions(&mut self) {
        let items = self.list_selected_items();
        let asks_details = [Intent::Price, Intent::Duration, Intent::Description]
            .into_iter()
            .any(|intent| self.has_intent(intent));
        if self.has_intent(Intent::Services) && !self.has_named_items {
            return self.list_services();
        }
        if self.has_unknown_item() && !self.has_named_items {
            return;
        }
        let is_price_known = matches!(self.previous_question, Some(Question::Package(_)))
            && self.has_intent(Intent::Booking);
        let introduces_items = self.has_named_items
            && !is_price_known
            && self.appointment_id.is_none()
            && (self.have_items_changed || self.state.booking.is_none());
        if !asks_details && !introduces_items {
            return;
        }
        if items.is_empty() {
            self.actions.push(Action::UpdateDeal(DealMilestone::Opened));
            return self.ask_which_item(&[]);
        }

        for item in &items {
            self.describe_item(item);
        }
        if items.len() > 1 && !items.iter().any(|item| item.is_from_price) {
            self.statements.push(Statement::Total(items.iter().map(|item| item.price).sum()));
        }
        self.actions.push(Action::UpdateDeal(DealMilestone::Quoted));
        self.suggest_package(&items);
    }

    /// After a price, asks whether to take the package or to book.
    pub(super) fn propose_next_step(&mut self) {
        let has_quoted =
            self.statements.iter().any(|statement| matches!(statement, Statement::Price(_)));
        let has_other_outcome =
            self.actions.iter().any(|action| !matches!(action, Action::UpdateDeal(_)));
        if !has_quoted
            || self.has_booked_selected_item()
            || self.state.has_multiple_booking_request
            || has_other_outcome
            || self.state.question.is_some()
            || self.state.booking.is_some()
        {
            return;
        }
        match self.statements.last() {
            Some(&Statement::PackageSuggestion { package, .. }) => {
                self.add_phrase("ask-package");
                self.ask_question(Question::Package(package.id));
            }
            _ => self.offer_booking(),
        }
    }

    pub(super) fn offer_booking(&mut self) {
        self.add_phrase("ask-booking");
        self.ask_question(Question::StartBooking);
    }

    fn list_services(&mut self) {
        let catalog = &self.knowledge.catalog;
        if catalog.is_empty() {
            return self.hand_off(HandoffReason::UnansweredQuestion);
        }
        let items: Vec<_> = catalog.iter().take(MAX_LISTED_ITEM_COUNT).collect();
        let item_ids = items.iter().map(|item| item.id).collect();
        self.statements.push(Statement::Services(items));
        self.add_phrase(if catalog.len() > MAX_LISTED_ITEM_COUNT {
            "more-services"
        } else {
            "which-service"
        });
        self.ask_question(Question::Items { item_ids, intents: BTreeSet::new() });
    }

    fn describe_item(&mut self, item: &'a CatalogItem) {
        self.statements.push(Statement::Price(item));
        let has_description = !item.description.is_empty() || !item.contents.is_empty();
        if self.has_intent(Intent::Description) && has_description {
            self.statements.push(Statement::Description(item));
        }
        if (self.has_intent(Intent::Description) && !has_description)
            || (self.has_intent(Intent::Duration) && item.duration_min.is_none())
        {
            self.hand_off(HandoffReason::UnansweredQuestion);
        }
    }

    /// Suggests, once per conversation, the cheapest package that contains all of `items`.
    fn suggest_package(&mut self, items: &[&CatalogItem]) {
        let requested_price: Decimal = items.iter().map(|item| item.price).sum();
        let is_eligible = |package: &&CatalogItem| {
            items
                .iter()
                .all(|item| package.contents.iter().any(|content| content.item_id == item.id))
                && (package.contents.len() == items.len()
                    || package.price <= requested_price * Decimal::from(MAX_PACKAGE_PRICE_FACTOR))
        };
        let package =
            self.knowledge.catalog.iter().filter(is_eligible).min_by_key(|package| package.price);
        if let Some(package) = package.filter(|_| self.state.suggested_package_id.is_none()) {
            self.state.suggested_package_id = Some(package.id);
            self.statements.push(Statement::PackageSuggestion {
                package,
                saving: self.compute_saving(package),
            });
        }
    }

    /// `None` unless every price involved is fixed and the package is really cheaper.
    fn compute_saving(&self, package: &CatalogItem) -> Option<Decimal> {
        let get_fixed_price = |item: &CatalogItem| (!item.is_from_price).then_some(item.price);
        let separate_price: Option<Decimal> = package
            .contents
            .iter()
            .map(|content| {
                Some(
                    get_fixed_price(self.knowledge.find_item(content.item_id)?)?
                        * Decimal::from(content.qty),
                )
            })
            .sum();
        Some(separate_price? - get_fixed_price(package)?).filter(|saving| *saving > Decimal::ZERO)
    }
}
