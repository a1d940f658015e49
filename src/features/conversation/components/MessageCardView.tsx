import React from 'react';

import type { MessageCard } from '@core/api';
import { AppointmentCard } from '@features/appointments';
import { PaymentLinkCard } from '@features/payments';
import { QuoteCard } from '@features/quotes';

import { BubbleInset } from './BubbleInset';

interface MessageCardViewProps {
  card: MessageCard;
}

export const MessageCardView: React.FC<MessageCardViewProps> = ({ card: { type, id } }) => (
  <BubbleInset>
    {type === 'appointment' && <AppointmentCard appointmentId={id} />}
    {type === 'quote' && <QuoteCard quoteId={id} />}
    {type === 'payment_link' && <PaymentLinkCard paymentLinkId={id} />}
  </BubbleInset>
);
