-code-notice = It works once, for 15 minutes. If you didn't ask for it, ignore this email.

mail-verify-email-subject = Confirm your email for Deskbell
mail-verify-email-body =
    Enter this code in Deskbell, under Settings and then Your profile:

    { $code }

    { -code-notice }

mail-reset-password-subject = Reset your Deskbell password
mail-reset-password-body =
    Enter this code in Deskbell to choose a new password:

    { $code }

    { -code-notice }

mail-link-google-subject = Sign in to Deskbell with Google
mail-link-google-body =
    Enter this code in Deskbell to link Google to your account:

    { $code }

    { -code-notice }

mail-password-changed-subject = Your Deskbell password was changed
mail-password-changed-body =
    Your password was changed, and your other phones were signed out.
    If this wasn't you, choose "Forgot password?" in Deskbell now.

mail-invite-subject = Join { $workspace } on Deskbell
mail-invite-body =
    You're invited to join the team of { $workspace }.
    Open Deskbell, choose "Join with a code" and enter:

    { $code }

    The code works once, for 7 days.

mail-ownership-subject = You now own { $workspace } on Deskbell
mail-ownership-body =
    You now manage the team, channels and plan of { $workspace }.
    The previous owner's store account is billed until they cancel there.

mail-workspace-deleted-subject = { $workspace } was deleted
mail-workspace-deleted-body =
    The owner deleted { $workspace }, with its data and its team's accounts.
    A store subscription continues until its buyer cancels it in the store.

mail-plan-grace-subject = Your Deskbell plan didn't renew
mail-plan-grace-body =
    The store couldn't renew the plan of { $workspace }.
    Update your payment method there within 3 days to keep answering customers.

mail-plan-expired-subject = Your Deskbell plan has ended
mail-plan-expired-body =
    The plan of { $workspace } has ended. Messages still arrive, but the AI
    is paused and nobody can reply. Open Deskbell to renew.

mail-urgent-conversation-subject = { $customer } is waiting for a person
mail-urgent-conversation-body =
    The assistant handed over the conversation with { $customer } 10 minutes
    ago, and nobody has read it yet. It's at the top of your Deskbell inbox.
