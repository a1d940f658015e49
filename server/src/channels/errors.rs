//! Classifies the error codes of all three platforms.

use super::graph::GraphError;
use super::outbound::SendError;
use crate::messages::model::FailureCode;

pub fn classify_graph_error(error: GraphError) -> SendError {
    match error {
        _ if error.is_token_rejection() => SendError::TokenRejected,
        // Meta also returns code 1 for a message that it sent.
        GraphError::Rejected { code: 1, .. } | GraphError::OutcomeUnknown => {
            SendError::OutcomeUnknown
        }
        GraphError::Unreachable => SendError::Retryable(FailureCode::PlatformUnavailable),
        GraphError::Rejected { code, subcode } => match map_error_code(code, subcode) {
            code @ (FailureCode::RateLimited | FailureCode::PlatformUnavailable) => {
                SendError::Retryable(code)
            }
            code => SendError::Permanent(code),
        },
    }
}

/// Maps the error of a send response or a `failed` status. Messenger and Instagram reuse the codes
/// 10, 100 and 200, so their subcode decides first.
pub fn map_error_code(code: i64, subcode: Option<i64>) -> FailureCode {
    match (code, subcode.unwrap_or_default()) {
        (_, 2018278 | 2018065 | 2534022) | (131047, _) => FailureCode::WindowClosed,
        (_, 1545041 | 2018108 | 2018001 | 2534014) => FailureCode::RecipientUnreachable,
        (_, 1893063 | 2534029) => FailureCode::AccountRestricted,
        (_, 2018300 | 2018321 | 2534037) => FailureCode::ThreadControlledByOtherApp,
        (_, 2018008 | 2018047 | 2018109) | (131053, _) => FailureCode::AttachmentRejected,
        (4 | 17 | 32 | 613 | 80002 | 80006 | 80007 | 130429 | 131056, _) => {
            FailureCode::RateLimited
        }
        (2 | 131000 | 131016 | 131057 | 133004, _) => FailureCode::PlatformUnavailable,
        (3 | 10 | 200..=299 | 131005, _) => FailureCode::ChannelPermissionMissing,
        (368 | 130497 | 131031 | 131042 | 131045 | 131048 | 131064 | 133010, _) => {
            FailureCode::AccountRestricted
        }
        (551 | 130472 | 131021 | 131026 | 131030 | 131049 | 131050 | 131062, _) => {
            FailureCode::RecipientUnreachable
        }
        (132000..=132018, _) => FailureCode::TemplateRejected,
        _ => FailureCode::MessageRejected,
    }
}
