export type AgendaRoutes = {
  Appointment: { appointmentId: string };
  /** Without `appointmentId`, the other parameters prefill a new appointment. */
  AppointmentEditor: {
    appointmentId?: string;
    customerId?: string;
    conversationId?: string;
    ownerId?: string;
    catalogItemId?: string | null;
    durationMin?: number;
    date?: string;
    time?: string;
  };
  Reschedule: { appointmentId: string };
  /** Without `userId`, the workspace's hours. */
  WorkingHours: { userId?: string };
  TimeOff: undefined;
  TimeOffEditor: undefined;
  BookingRules: undefined;
};
