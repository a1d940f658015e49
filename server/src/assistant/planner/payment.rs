use super::Planner;
use crate::assistant::interpretation::Intent;
use crate::assistant::model::HandoffReason;
use crate::assistant::plan::{Action, Payment, Statement};
use crate::catalog::model::CatalogItem;

impl Planner<'_> {
    pub(super) fn answer_payment_request(&mut self) {
        let is_link_sent =
            self.actions.iter().any(|action| matches!(action, Action::SendPaymentLink(_)));
        let is_claim = self.has_intent(Intent::PaymentClaim);
        if !(is_claim || self.has_intent(Intent::Payment))
            || is_link_sent
            || self.has_unknown_item()
        {
            return;
        }
        if self.state.item_ids.is_empty() {
            self.state.item_ids.extend(
                self.customer
                    .appointments
                    .first()
                    .and_then(|appointment| appointment.catalog_item_id),
            );
        }

        if self.is_paid() {
            self.add_phrase("payment-received");
        } else if is_claim {
            // A customer's word never marks a link as paid.
            self.hand_off(HandoffReason::PaymentClaim);
        } else if self.state.item_ids.is_empty()
            && self.can_send_payment_link()
            && self.state.question.is_none()
        {
            self.ask_which_item(&[]);
        } else if !self.send_payment_link() {
            self.hand_off(HandoffReason::PaymentRequest);
        }
    }

    /// Returns false if the settings or the prices allow no link.
    pub(super) fn send_payment_link(&mut self) -> bool {
        let payment =
            compute_payment(&self.list_selected_items()).filter(|_| self.can_send_payment_link());
        self.actions.extend(payment.map(Action::SendPaymentLink));
        self.statements.extend(payment.map(Statement::PaymentLink));
        payment.is_some()
    }

    pub(super) fn is_paid(&self) -> bool {
        self.customer.has_paid && self.state.payment_link_id.is_some()
    }

    fn can_send_payment_link(&self) -> bool {
        self.knowledge.settings.payment_links_enabled && self.business.has_payment_method
    }
}

/// The deposit if there is one, else the full price unless it is only a minimum.
fn compute_payment(items: &[&CatalogItem]) -> Option<Payment> {
    let deposit =
        Payment { amount: items.iter().filter_map(|item| item.deposit).sum(), is_deposit: true };
    let full_price =
        Payment { amount: items.iter().map(|item| item.price).sum(), is_deposit: false };
    let is_fixed = !items.iter().any(|item| item.is_from_price);
    [Some(deposit), is_fixed.then_some(full_price)]
        .into_iter()
        .flatten()
        .find(|payment| !payment.amount.is_zero())
}
