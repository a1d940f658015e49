export { AppointmentCard } from './components/AppointmentCard';
export { AppointmentRow } from './components/AppointmentRow';
export { AppointmentStatusTag } from './components/AppointmentStatusTag';
export { CustomerAppointments } from './components/CustomerAppointments';
export { DateTile } from './components/DateTile';
export { DateTimeField } from './components/DateTimeField';
export { isActiveAppointment, useAppointmentLabels } from './hooks/useAppointmentLabels';
export { useDateTimePicker } from './hooks/useDateTimePicker';
