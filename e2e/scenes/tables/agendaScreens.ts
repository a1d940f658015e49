import type { AgendaRoutes } from '../../../src/shared/types/agendaRoutes';
import { EMPTY, selectRadio, waitForText, WITHOUT_PARAMS } from '../steps';
import type { ScreenTable } from '../types';

export const AGENDA_SCREENS: ScreenTable<'Agenda' | keyof AgendaRoutes> = {
  Agenda: {
    scenes: {
      empty: EMPTY,
      sample: { user: 'sampleOwner' },

      // Seven columns beside the hours are narrower than 44 points on the small display.
      week: { steps: [selectRadio('Week')], allowedViolations: /^Target of 3[89] ×/ },
    },
  },
  Appointment: {
    getParams: ({ appointmentId }) => ({ appointmentId }),
    scenes: {
      cancelDialog: { steps: ['Cancel appointment'] },
      paidDialog: { steps: ['Done and paid'] },
    },
  },
  AppointmentEditor: {
    getParams: ({ appointmentId }) => ({ appointmentId }),
    scenes: {
      empty: WITHOUT_PARAMS,
      serviceSheet: { steps: [/^Service:/] },
      ownerSheet: { steps: [/^With:/] },
      overrideDialog: {
        getParams: ({ customerId, appointmentDate }) => ({
          customerId,
          date: appointmentDate,
          time: '22:00',
        }),
        steps: ['Book appointment', waitForText('Book anyway')],
      },
      overlap: {
        getParams: ({ customerId, managerId, appointmentDate }) => ({
          customerId,
          ownerId: managerId,
          date: appointmentDate,
          time: '10:15',
        }),
        steps: ['Book appointment'],
      },
    },
  },
  Reschedule: {
    getParams: ({ appointmentId }) => ({ appointmentId }),
    scenes: { ownerSheet: { steps: [/Venkatanarasimha/] } },
  },
  WorkingHours: {
    ...WITHOUT_PARAMS,
    scenes: {
      expired: { user: 'expiredOwner' },
      member: { getParams: ({ managerId }) => ({ userId: managerId }) },
    },
  },
  TimeOff: {
    scenes: {
      expired: { user: 'expiredOwner' },
      empty: EMPTY,
      deleteDialog: { steps: ['Delete'] },
    },
  },
  TimeOffEditor: {
    isStatic: true,
    scenes: {
      partOfDay: { steps: [page => page.getByRole('switch').click()] },
      memberSheet: { steps: [/^Who:/] },
    },
  },
  BookingRules: {
    scenes: {
      expired: { user: 'expiredOwner' },
      empty: EMPTY,
      ruleSheet: { steps: [/^All-inclusive/] },
    },
  },
};
