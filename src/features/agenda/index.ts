import type { ScreenRegistry } from '@shared/types/navigation';

import { AppointmentEditorScreen } from './screens/AppointmentEditorScreen';
import { AppointmentScreen } from './screens/AppointmentScreen';
import { RescheduleScreen } from './screens/RescheduleScreen';

export { useAgendaPrefetch } from './hooks/useAgenda';
export { AgendaScreen } from './screens/AgendaScreen';

export const agendaScreens: ScreenRegistry = {
  Appointment: AppointmentScreen,
  AppointmentEditor: AppointmentEditorScreen,
  Reschedule: RescheduleScreen,
};
